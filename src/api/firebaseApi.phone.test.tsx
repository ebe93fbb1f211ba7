import { randomUUID } from 'node:crypto';

import { getTestEnvironment } from '../../dev/nodeEnvironment';
import { fakePhone } from '../../testing/phone/fakePhone';
import { getServerTimeOperation } from '../domain/operations/accountOperations';
import { createNativeConnectivity } from '../platform/native/connectivity';
import { createFirebaseApi } from './firebaseApi';
import type { EmulatorAddresses } from './firebaseConfig';
import { createNativePersistence } from './nativePersistence';

const environment = getTestEnvironment();

/** The SDK is created under React Native's `URL`, which is more lenient than Node's. */
function createPhoneApi(emulators?: EmulatorAddresses) {
  const { URL } = jest.requireActual<typeof globalThis>('react-native/Libraries/Blob/URL');
  jest.spyOn(globalThis, 'URL').mockImplementation((url, base) => new URL(url, base));
  return createFirebaseApi({
    config: environment.firebaseConfig,
    persistence: createNativePersistence(),
    connectivity: createNativeConnectivity(),
    emulators,
    appName: randomUUID(),
  });
}

it('calls the function in its region in a release build', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({ result: {} }));
  const { projectId } = environment.firebaseConfig;

  await createPhoneApi().callOperation(getServerTimeOperation, {});

  expect(fetch.mock.lastCall?.[0]).toBe(
    `https://asia-south1-${projectId}.cloudfunctions.net/callOperation`,
  );
});

it('reaches the Functions emulator in a debug build', async () => {
  const reply = await createPhoneApi(environment).callOperation(getServerTimeOperation, {});

  expect(reply.server_time).toBeGreaterThan(0);
});

it('stores the signed-in user in AsyncStorage', async () => {
  const uid = randomUUID();

  // The Auth emulator accepts plain JSON as a custom token.
  await createPhoneApi(environment).signInWithToken(JSON.stringify({ uid }));

  const storedValues = [...(fakePhone.databases.get('sandook-auth')?.values() ?? [])];
  expect(storedValues).toEqual([expect.stringContaining(uid)]);
});
