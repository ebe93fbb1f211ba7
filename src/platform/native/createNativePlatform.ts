import Clipboard from '@react-native-clipboard/clipboard';
import { Fragment } from 'react';
import HapticFeedback from 'react-native-haptic-feedback';
import InAppReview from 'react-native-in-app-review';
import { getLocales } from 'react-native-localize';

import { createAppLifecycle } from '../appLifecycle';
import type { PlatformDependencies } from '../platformDependencies';
import { CameraCapture } from './camera/CameraCapture';
import { createNativeConnectivity } from './connectivity';
import { createNativeCryptoProvider } from './cryptoProvider';
import { DatePicker } from './DatePicker';
import { createNativeFilePicker } from './files/filePicker';
import { createNativeFileStorage } from './files/fileStorage';
import { createNativeImageProcessor } from './files/imageProcessor';
import { createNativeTemporaryFiles } from './files/temporaryFiles';
import { createNativeKeyStore } from './keyStore';
import {
  FileDropZone,
  FormScrollView,
  KeyboardAvoidingView,
  KeyboardStickyView,
  RootProvider,
} from './layoutComponents';
import { PdfViewer } from './PdfViewer';
import { createNativeScreenPrivacy } from './screenPrivacy';
import SandookDevice from './specs/NativeSandookDevice';
import { createNativeStorage } from './storage';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createNativePlatform(): PlatformDependencies {
  return {
    crypto: createNativeCryptoProvider(),
    storage: createNativeStorage(),
    keyStore: createNativeKeyStore(),
    fileStorage: createNativeFileStorage(),
    temporaryFiles: createNativeTemporaryFiles(),
    filePicker: createNativeFilePicker(),
    imageProcessor: createNativeImageProcessor(),
    clock: {
      getTime: () => Date.now(),
      getMonotonicTime: () => SandookDevice.getElapsedRealtime(),
    },
    connectivity: createNativeConnectivity(),
    lifecycle: createAppLifecycle(),
    // A phone runs one instance of the app, so nothing competes for the lock.
    instanceLock: { acquireLock: async () => () => {} },
    reviewPrompt: {
      async requestReview() {
        await InAppReview.RequestInAppReview();
      },
    },
    deviceLanguages: getLocales().map(locale => locale.languageTag),
    clipboard: { copyText: async text => Clipboard.setString(text) },
    haptics: { playFeedback: kind => HapticFeedback.trigger(HAPTIC_TYPES[kind]) },
    screenPrivacy: createNativeScreenPrivacy(),
    printer: { printHtml: (html, jobName) => SandookDevice.printHtml(html, jobName) },
    components: {
      RootProvider,
      FormScrollView,
      KeyboardStickyView,
      // The native stack moves the focus itself.
      FocusScope: Fragment,
      KeyboardAvoidingView,
      DatePicker,
      CameraCapture,
      PdfViewer,
      FileDropZone,
    },
  };
}
