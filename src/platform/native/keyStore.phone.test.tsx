import { Platform } from 'react-native';

import { fakePhone } from '../../../testing/phone/fakePhone';
import { createNativeKeyStore } from './keyStore';

const keyStore = createNativeKeyStore();
const enableBiometrics = () => keyStore.setBiometricValue('unlock', 'secret', 'Turn on');
const readBiometricValue = () => keyStore.getBiometricValue('unlock', 'Open Sandook');

test('returns null for a missing value', async () => {
  expect(await keyStore.getValue('secret')).toBeNull();
});

test('reads a plain value without a prompt', async () => {
  await keyStore.setValue('secret', 'value');

  expect(await keyStore.getValue('secret')).toBe('value');
  expect(fakePhone.biometrics.promptTitles).toEqual([]);
});

test('binds a value to this device', async () => {
  await keyStore.setValue('secret', 'value');

  expect(fakePhone.keychain.get('secret')?.options.accessible).toMatch(/ThisDeviceOnly$/);
});

test('protects a biometric value with access control and an authenticated key', async () => {
  await enableBiometrics();

  expect(fakePhone.keychain.get('unlock')?.options).toMatchObject({
    accessControl: 'BiometryCurrentSet',
    storage: 'KeystoreAESGCM',
  });
});

test('releases a biometric value after the prompt', async () => {
  await enableBiometrics();

  expect(await readBiometricValue()).toEqual({ status: 'success', value: 'secret' });
  expect(fakePhone.biometrics.promptTitles.at(-1)).toBe('Open Sandook');
});

test('stores nothing when the prompt to enable biometrics is cancelled', async () => {
  fakePhone.biometrics.promptErrorCode = 'E_AUTH_CANCELED';

  expect(await enableBiometrics()).toBe(false);
  expect(fakePhone.keychain.size).toBe(0);
});

test.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_BIOMETRIC_LOCKOUT', 'cancelled'],
  ['E_AUTH_INVALIDATED', 'invalidated'],
  ['E_BIOMETRIC_NOT_ENROLLED', 'invalidated'],
])('reports %s as %s', async (errorCode, status) => {
  await enableBiometrics();
  fakePhone.biometrics.promptErrorCode = errorCode;

  expect(await readBiometricValue()).toEqual({ status });
});

test('invalidates the biometric value when a fingerprint is enrolled', async () => {
  await enableBiometrics();
  fakePhone.biometrics.hasEnrollmentChanged = true;

  expect(await readBiometricValue()).toEqual({ status: 'invalidated' });
});

test('can enable biometrics again after an enrolment', async () => {
  await enableBiometrics();
  fakePhone.biometrics.hasEnrollmentChanged = true;

  expect(await enableBiometrics()).toBe(true);
});

test('rejects a keychain fault as key_store_failed instead of invalidating', async () => {
  await enableBiometrics();
  fakePhone.keychainErrorCode = 'E_STORAGE_ACCESS_ERROR';

  await expect(readBiometricValue()).rejects.toMatchObject({ code: 'key_store_failed' });
});

test('names the face sensor only where the system reports it', async () => {
  fakePhone.biometrics.sensor = 'face';

  expect(await keyStore.getBiometricSensor()).toBe(Platform.OS === 'ios' ? 'face' : 'fingerprint');
});

test('reports no sensor when nothing is enrolled', async () => {
  fakePhone.biometrics.sensor = null;

  expect(await keyStore.getBiometricSensor()).toBeNull();
});
