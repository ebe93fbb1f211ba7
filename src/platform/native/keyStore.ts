import ReactNativeBiometrics, { BiometryTypes } from 'react-native-biometrics';
import * as Keychain from 'react-native-keychain';

import type { BiometricResult, BiometricSensor, KeyStore } from '../types';
import { wrapErrors } from '../wrapErrors';
import { getNativeErrorCode } from './nativeErrors';
import SandookDevice from './specs/NativeSandookDevice';

const { ACCESS_CONTROL, ACCESSIBLE, ERROR_CODE, STORAGE_TYPE } = Keychain;

/** Entries are told apart by their service. Android refuses an empty user name. */
const USER_NAME = 'sandook';

/** The prompt ended without a match. The entry is intact and a later prompt can succeed. */
const CANCELLED_CODES: unknown[] = [
  ERROR_CODE.AUTH_CANCELED,
  ERROR_CODE.AUTH_ERROR,
  ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED,
  ERROR_CODE.BIOMETRIC_TIMEOUT,
  ERROR_CODE.BIOMETRIC_LOCKOUT,
  ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT,
];

const INVALIDATED_CODES: unknown[] = [
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.BIOMETRIC_NOT_ENROLLED,
  ERROR_CODE.PASSCODE_NOT_SET,
];

function createBiometricOptions(name: string, promptTitle: string) {
  return {
    service: name,
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title: promptTitle, cancel: SandookDevice.getCancelLabel() },
  };
}

async function getValue(name: string): Promise<string | null> {
  const entry = await Keychain.getGenericPassword({ service: name });
  return entry ? entry.password : null;
}

async function setValue(name: string, value: string): Promise<void> {
  await Keychain.setGenericPassword(USER_NAME, value, {
    service: name,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

async function removeValue(name: string): Promise<void> {
  await Keychain.resetGenericPassword({ service: name });
}

/** Android does not say which sensor it has, and its strong sensors are nearly all fingerprint. */
async function getBiometricSensor(): Promise<BiometricSensor | null> {
  const { available, biometryType } = await new ReactNativeBiometrics().isSensorAvailable();
  if (!available) {
    return null;
  }
  return biometryType === BiometryTypes.FaceID ? 'face' : 'fingerprint';
}

async function getBiometricValue(name: string, promptTitle: string): Promise<BiometricResult> {
  // The key that react-native-keychain creates on Android survives a new enrolment.
  if (await SandookDevice.hasBiometricEnrollmentChanged()) {
    return { status: 'invalidated' };
  }
  try {
    const entry = await Keychain.getGenericPassword(createBiometricOptions(name, promptTitle));
    return entry ? { status: 'success', value: entry.password } : { status: 'invalidated' };
  } catch (error) {
    if (CANCELLED_CODES.includes(getNativeErrorCode(error))) {
      return { status: 'cancelled' };
    }
    if (INVALIDATED_CODES.includes(getNativeErrorCode(error))) {
      return { status: 'invalidated' };
    }
    throw error;
  }
}

async function setBiometricValue(name: string, value: string, promptTitle: string) {
  // On Android this also deletes an invalidated key, which would otherwise be reused.
  await removeValue(name);
  try {
    await Keychain.setGenericPassword(USER_NAME, value, {
      ...createBiometricOptions(name, promptTitle),
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      // Left unset, Android falls back to a key that needs no authentication.
      storage: STORAGE_TYPE.AES_GCM,
    });
  } catch (error) {
    if (CANCELLED_CODES.includes(getNativeErrorCode(error))) {
      return false;
    }
    throw error;
  }
  await SandookDevice.recordBiometricEnrollment();

  // iOS prompts only on a read. Android prompted on the write and accepts that for 5 seconds.
  const { status } = await getBiometricValue(name, promptTitle);
  if (status !== 'success') {
    await removeValue(name);
  }
  return status === 'success';
}

function wrapMethod<Arguments extends unknown[], Result>(
  method: (...methodArguments: Arguments) => Promise<Result>,
) {
  return (...methodArguments: Arguments) =>
    wrapErrors('key_store_failed', () => method(...methodArguments));
}

export function createNativeKeyStore(): KeyStore {
  return {
    getValue: wrapMethod(getValue),
    setValue: wrapMethod(setValue),
    removeValue: wrapMethod(removeValue),
    getBiometricSensor: wrapMethod(getBiometricSensor),
    setBiometricValue: wrapMethod(setBiometricValue),
    getBiometricValue: wrapMethod(getBiometricValue),
  };
}
