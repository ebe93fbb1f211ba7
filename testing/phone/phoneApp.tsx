/** Runs the whole app on the fake phone, connected to a `TestServer`. */
import { act, render, screen } from '@testing-library/react-native';

import { createFakeStoreClient } from '../../dev/billing/fakeStoreClient';
import { TEST_PIN } from '../../dev/testLogins';
import { App } from '../../src/App';
import type { AppDependencies } from '../../src/appDependencies';
import { createNativePlatform } from '../../src/platform/native/createNativePlatform';
import { createAccountService } from '../../src/services/account/createAccountService';
import { createAppServices } from '../../src/services/createAppServices';
import { createRunningClock } from '../fakes/manualClock';
import { createInProcessApi } from '../server/inProcessApi';
import { obtainSignInTicket, type SignedInDevice } from '../server/testDevice';
import { setUpTestServer, type TestServer } from '../server/testServer';
import { enterPin } from './userActions';

const CONFIG = {
  appVersion: '1.0.0',
  storeListingUrl: 'https://store.sandook.test/listing',
  feedbackEmail: 'feedback@sandook.test',
  webAppUrl: 'https://app.sandook.test',
};

/** Call at the top of a Jest file. The server's clock follows real time, as the phone's does. */
export function setUpPhoneServer(): TestServer {
  // Syncs finish between a test's steps, so React must not expect `act` around every update.
  beforeAll(() => {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  });
  return setUpTestServer({ clock: createRunningClock() });
}

export function createPhoneDependencies(server: TestServer): AppDependencies {
  const platform = createNativePlatform();
  const api = createInProcessApi(server, { connectivity: platform.connectivity });
  return { ...platform, config: CONFIG, api, storeClient: createFakeStoreClient() };
}

/** Signs the phone in to `owner`'s account without the screens, and leaves it locked. */
export async function signInPhone(
  server: TestServer,
  owner: SignedInDevice,
  { usesBiometrics = false } = {},
): Promise<AppDependencies> {
  const dependencies = createPhoneDependencies(server);
  const account = createAccountService(dependencies);
  const ticket = await obtainSignInTicket(server, { account }, owner.email);
  const signedIn = await account.restoreAccount(ticket, owner.recoveryPhrase);
  await account.setUpDevice(signedIn, TEST_PIN, usesBiometrics ? 'Turn on' : undefined);
  const { phase } = account.state.getState();
  if (phase.name === 'unlocked') {
    await phase.session.sync.syncNow();
  }
  account.lockApp();
  return dependencies;
}

export function launchApp(server: TestServer, dependencies: AppDependencies) {
  const services = createAppServices(dependencies);
  server.addCleanup(() => act(() => services.account.lockApp()));
  const element = <App dependencies={dependencies} services={services} />;
  render(element);
  return {
    /** Android does this when the font size or the language changes. The process lives on. */
    recreateActivity() {
      screen.unmount();
      render(element);
    },
  };
}

export async function waitForVaultHome(): Promise<void> {
  await screen.findByLabelText('Add to your vault');
}

/** Launches the app, signed in to `owner`'s account, and unlocks it with the PIN. */
export async function launchUnlockedApp(server: TestServer, owner: SignedInDevice) {
  const app = launchApp(server, await signInPhone(server, owner));
  await enterPin(TEST_PIN);
  await waitForVaultHome();
  return app;
}
