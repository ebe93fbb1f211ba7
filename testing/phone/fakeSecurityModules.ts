/** The native sides of react-native-keychain, react-native-biometrics and the app's own module. */
import { Platform } from 'react-native';
import type { SetOptions } from 'react-native-keychain';

import type { Spec } from '../../src/platform/native/specs/NativeSandookDevice';
import { createNativeError, fakePhone } from './fakePhone';

type Options = SetOptions & { service: string };

function throwIfCode(errorCode: string | null) {
  if (errorCode !== null) {
    throw createNativeError(errorCode);
  }
}

function showPrompt({ authenticationPrompt }: Options) {
  fakePhone.biometrics.promptTitles.push(String(authenticationPrompt?.title));
  throwIfCode(fakePhone.biometrics.promptErrorCode);
}

export const fakeKeychainModule = {
  getConstants: () => ({}),

  async setGenericPasswordForOptions(options: Options, userName: string, password: string) {
    throwIfCode(fakePhone.keychainErrorCode);
    if (Platform.OS === 'android') {
      throwIfCode(userName === '' || password === '' ? 'E_INVALID_PARAMETERS' : null);
      if (options.accessControl) {
        showPrompt(options);
      }
    }
    fakePhone.keychain.set(options.service, { password, options });
    fakePhone.biometrics.hasEnrollmentChanged &&=
      Platform.OS === 'android' || !options.accessControl;
    return { service: options.service };
  },

  async getGenericPasswordForOptions(options: Options) {
    throwIfCode(fakePhone.keychainErrorCode);
    const entry = fakePhone.keychain.get(options.service);
    if (entry?.options.accessControl) {
      // After a new enrolment iOS reports the entry as missing, while Android still releases it.
      if (Platform.OS === 'ios' && fakePhone.biometrics.hasEnrollmentChanged) {
        return false;
      }
      showPrompt(options);
    }
    return entry ? { service: options.service, password: entry.password } : false;
  },

  async resetGenericPasswordForOptions({ service }: Options) {
    throwIfCode(fakePhone.keychainErrorCode);
    fakePhone.keychain.delete(service);
    return true;
  },
};

export const fakeBiometricsModule = {
  async isSensorAvailable() {
    const { sensor } = fakePhone.biometrics;
    if (sensor === null) {
      return { available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' };
    }
    const iosType = sensor === 'face' ? 'FaceID' : 'TouchID';
    return { available: true, biometryType: Platform.OS === 'ios' ? iosType : 'Biometrics' };
  },
};

export const fakeDeviceModule: Spec = {
  getElapsedRealtime: () => Date.now() - fakePhone.bootTime,
  getCancelLabel: () => 'Cancel',
  setScreenshotsBlocked(isBlocked) {
    fakePhone.areScreenshotsBlocked = isBlocked;
  },
  async printHtml(html, jobName) {
    fakePhone.printJobs.push({ html, jobName });
  },
  async recordBiometricEnrollment() {
    fakePhone.biometrics.hasEnrollmentChanged &&= Platform.OS === 'ios';
  },
  hasBiometricEnrollmentChanged: async () =>
    Platform.OS === 'android' && fakePhone.biometrics.hasEnrollmentChanged,
};
