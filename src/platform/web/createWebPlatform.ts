import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

import { createAppLifecycle } from '../appLifecycle';
import type { PlatformDependencies } from '../platformDependencies';
import { CameraCapture } from './CameraCapture';
import { createWebConnectivity } from './connectivity';
import { createWebCryptoProvider } from './cryptoProvider';
import { DatePicker } from './DatePicker';
import { FileDropZone } from './FileDropZone';
import { createWebFilePicker } from './filePicker';
import { FocusScope } from './FocusScope';
import { createWebImageProcessor } from './imageProcessor';
import { createWebInstanceLock } from './instanceLock';
import { PdfViewer } from './pdf/PdfViewer';
import { createWebPrinter } from './printer';
import { createWebStorage } from './storage';
import { createWebTemporaryFiles } from './temporaryFiles';

export function createWebPlatform(): PlatformDependencies {
  return {
    ...createWebStorage(),
    crypto: createWebCryptoProvider(),
    keyStore: null,
    temporaryFiles: createWebTemporaryFiles(),
    filePicker: createWebFilePicker(),
    imageProcessor: createWebImageProcessor(),
    clock: { getTime: () => Date.now(), getMonotonicTime: () => performance.now() },
    connectivity: createWebConnectivity(),
    lifecycle: createAppLifecycle(),
    instanceLock: createWebInstanceLock(),
    reviewPrompt: null,
    deviceLanguages: [...navigator.languages],
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    // A web page has no access to system haptics and cannot block screenshots.
    haptics: { playFeedback: () => {} },
    screenPrivacy: { blockScreenshots: () => () => {} },
    printer: createWebPrinter(),
    components: {
      RootProvider: Fragment,
      // The browser itself moves the page clear of the on-screen keyboard.
      FormScrollView: ScrollView,
      KeyboardStickyView: Fragment,
      KeyboardAvoidingView: View,
      FocusScope,
      DatePicker,
      CameraCapture,
      PdfViewer,
      FileDropZone,
    },
  };
}
