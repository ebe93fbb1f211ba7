/** The native sides of storage, connectivity, the app's state and the smaller libraries. */
import { DeviceEventEmitter, type AppStateStatus } from 'react-native';

import { createNativeError, fakePhone } from './fakePhone';

function getDatabase(name: string) {
  const database = fakePhone.databases.get(name) ?? new Map<string, string>();
  fakePhone.databases.set(name, database);
  return database;
}

const asyncStorageModule = {
  getValues: async (name: string, keys: string[]) =>
    keys.map(key => ({ key, value: getDatabase(name).get(key) ?? null })),
  async setValues(name: string, entries: { key: string; value: string }[]) {
    if (fakePhone.isDiskFull) {
      throw createNativeError('AsyncStorageError');
    }
    entries.forEach(({ key, value }) => getDatabase(name).set(key, value));
    return entries;
  },
  async removeValues(name: string, keys: string[]) {
    keys.forEach(key => getDatabase(name).delete(key));
  },
  getKeys: async (name: string) => [...getDatabase(name).keys()],
};

function getNetworkState() {
  const { isConnected } = fakePhone;
  return { type: isConnected ? 'wifi' : 'none', isConnected, details: null };
}

export function setPhoneConnected(isConnected: boolean | null) {
  fakePhone.isConnected = isConnected;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getNetworkState());
}

export function setAppState(status: AppStateStatus) {
  fakePhone.appState = status;
  DeviceEventEmitter.emit('appStateChange', status);
}

/** Replaces the preset's `AppState`, which sends no events. */
export const fakeAppState = {
  get currentState() {
    return fakePhone.appState;
  },
  addEventListener: (type: string, listener: (status: AppStateStatus) => void) =>
    DeviceEventEmitter.addListener(type === 'change' ? 'appStateChange' : type, listener),
};

async function requestReview() {
  fakePhone.reviewRequestCount += 1;
  return true;
}

const eventEmitterMethods = { addListener() {}, removeListeners() {} };

/** By the name under which each library looks up its native module. */
export const fakeSystemModules = {
  RNAsyncStorage: asyncStorageModule,
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure() {},
    getCurrentState: async () => getNetworkState(),
  },
  RNLocalize: { getLocales: () => [{ languageTag: 'en-IN' }, { languageTag: 'hi-IN' }] },
  RNCClipboard: {
    ...eventEmitterMethods,
    setString(text: string) {
      fakePhone.clipboardText = text;
    },
  },
  RNHapticFeedback: { trigger: (type: string) => fakePhone.hapticTypes.push(type) },
  RNBootSplash: {
    async hide() {
      fakePhone.isSplashVisible = false;
    },
  },
  InAppReviewModule: { show: requestReview },
  RNInAppReviewIOS: { isAvailable: true, requestReview },
  QuickBase64: {
    base64FromArrayBuffer: (buffer: ArrayBuffer) => Buffer.from(buffer).toString('base64'),
    base64ToArrayBuffer: (text: string) => Uint8Array.from(Buffer.from(text, 'base64')).buffer,
  },
  RNCDatePicker: {
    dismiss: async () => true,
    async open() {
      const timestamp = fakePhone.androidDateSelection?.getTime();
      return timestamp === undefined
        ? { action: 'dismissedAction' }
        : { action: 'dateSetAction', timestamp, utcOffset: 0 };
    },
  },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};
