import { createFakePlatform, type FakePlatform } from '../../../testing/fakes/fakePlatform';
import { createPreferencesService } from './createPreferencesService';

async function launchService(platform: FakePlatform, deviceLanguages = ['en-IN']) {
  const service = createPreferencesService({ storage: platform.storage, deviceLanguages });
  await service.loadPreferences();
  return service;
}

describe('preferences', () => {
  it('keeps earlier choices across launches when another one changes', async () => {
    const platform = createFakePlatform();
    await (await launchService(platform)).updatePreferences({ themeMode: 'dark' });
    await (await launchService(platform)).updatePreferences({ language: 'hi' });

    const { state } = await launchService(platform);

    expect(state.getState()).toMatchObject({ themeMode: 'dark', language: 'hi' });
  });

  it('follows the device language until the user picks one', async () => {
    const platform = createFakePlatform();
    await (await launchService(platform)).updatePreferences({ themeMode: 'dark' });

    const { state } = await launchService(platform, ['hi-IN']);

    expect(state.getState().language).toBe('hi');
  });

  it('starts with the defaults when storage cannot be read', async () => {
    const platform = createFakePlatform();
    platform.storage.readFaults.failNextCalls();

    const { state } = await launchService(platform);

    expect(state.getState()).toMatchObject({ themeMode: 'system', isLoaded: true });
  });
});
