/**
 * Runs before each `*.phone.test.tsx`. The adapters and the libraries' own JavaScript run for real,
 * over fakes of the native modules.
 */
import { NativeModules } from 'react-native';

import {
  fakeDocumentPickerModule,
  fakeImagePickerModule,
  fakeImageResizerModule,
  fakeShareModule,
} from './fakeFileModules';
import { fakeBlobUtilModule } from './fakeFileSystem';
import { fakeQuickCrypto, fakeVisionCamera } from './fakeNitroLibraries';
import { resetFakePhone } from './fakePhone';
import { fakeBiometricsModule, fakeDeviceModule, fakeKeychainModule } from './fakeSecurityModules';
import { fakeAppState, fakeSystemModules } from './fakeSystemModules';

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
jest.doMock('react-native-quick-crypto', () => fakeQuickCrypto);
jest.doMock('react-native-vision-camera', () => fakeVisionCamera);
jest.doMock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

beforeEach(resetFakePhone);
