import type { AppStateStatus } from 'react-native';

export interface DeviceFile {
  name: string;
  mime: string | null;
  content: Uint8Array;
}

interface KeychainEntry {
  password: string;
  options: { accessControl?: string; accessible?: string; storage?: string };
}

function createPhoneState() {
  return {
    appState: 'active' as AppStateStatus,
    isConnected: true as boolean | null,
    /** The time since boot follows `Date.now()`. */
    bootTime: Date.now() - 1_000_000,
    /** AsyncStorage's databases, by name. */
    databases: new Map<string, Map<string, string>>(),
    /** By absolute path. */
    files: new Map<string, Uint8Array>(),
    directories: new Set<string>(),
    isDiskFull: false,

    keychain: new Map<string, KeychainEntry>(),
    /** A react-native-keychain error code with which every keychain call rejects. */
    keychainErrorCode: null as string | null,
    biometrics: {
      sensor: 'fingerprint' as 'face' | 'fingerprint' | null,
      /** A react-native-keychain error code with which the prompt ends, or null for a match. */
      promptErrorCode: null as string | null,
      hasEnrollmentChanged: false,
      promptTitles: [] as string[],
    },

    camera: {
      permissionStatus: 'not-determined' as 'not-determined' | 'authorized' | 'denied',
      willGrantPermission: true,
      isAvailable: true,
      /** Null makes the capture fail. */
      photo: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0) as Uint8Array | null,
      torchMode: undefined as string | undefined,
    },
    /** What the user selects in the next photo or document picker. Empty means cancel. */
    selection: [] as DeviceFile[],
    /** What the user selects in Android's date dialog. Null means cancel. */
    androidDateSelection: null as Date | null,
    isPhotoAccessDenied: false,
    willCompleteShare: true,

    // What the app asked the system to do.
    resizeRequests: [] as { width: number; onlyScaleDown: boolean; keepMeta: boolean }[],
    sharedFiles: [] as { path: string; content: Uint8Array | undefined }[],
    printJobs: [] as { html: string; jobName: string }[],
    hapticTypes: [] as string[],
    clipboardText: null as string | null,
    reviewRequestCount: 0,
    areScreenshotsBlocked: false,
    isSplashVisible: true,
  };
}

/** The state behind the fake native modules. Tests set and read it; it is reset before each. */
export const fakePhone = createPhoneState();

export function resetFakePhone() {
  Object.assign(fakePhone, createPhoneState());
}

/** Creates an error in the shape with which a native module's promise rejects. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
