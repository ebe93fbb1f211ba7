/**
 * Runs before each `*.phone.test.tsx`. The adapters and the libraries' own JavaScript run for real,
 * over fakes of the native modules.
 */
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { fakeNitroModules } from './fakeCryptoObjects';
import {
  fakeDocumentPickerModule,
  fakeImagePickerModule,
  fakeImageResizerModule,
  fakeShareModule,
} from './fakeFileModules';
import { fakeBlobUtilModule } from './fakeFileSystem';
import { FakeModal } from './FakeModal';
import { resetFakePhone } from './fakePhone';
import { fakeBiometricsModule, fakeDeviceModule, fakeKeychainModule } from './fakeSecurityModules';
import { fakeAppState, fakeSystemModules } from './fakeSystemModules';
import { fakeVisionCamera } from './fakeVisionCamera';

// Jest shares Node's `Uint8Array` but not its `ArrayBuffer`, which breaks `instanceof`.
globalThis.ArrayBuffer = new Uint8Array().buffer.constructor as ArrayBufferConstructor;

Object.assign(NativeModules, fakeSystemModules, {
  ImagePicker: fakeImagePickerModule,
  ImageResizer: fakeImageResizerModule,
  ReactNativeBiometrics: fakeBiometricsModule,
  ReactNativeBlobUtil: fakeBlobUtilModule,
  RNDocumentPicker: fakeDocumentPickerModule,
  RNKeychainManager: fakeKeychainModule,
  RNShare: fakeShareModule,
  SandookDevice: fakeDeviceModule,
});

jest.doMock('react-native/Libraries/AppState/AppState', () => ({ default: fakeAppState }));
jest.doMock('react-native/Libraries/Modal/Modal', () => ({ default: FakeModal }));
jest.doMock('react-native-nitro-modules', () => fakeNitroModules);
jest.doMock('react-native-vision-camera', () => fakeVisionCamera);
jest.doMock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

// The app talks to the Firestore emulator, so a `findBy` query can need more than the default 1 s.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(resetFakePhone);
afterEach(() => jest.restoreAllMocks());
