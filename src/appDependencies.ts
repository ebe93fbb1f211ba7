import type { ServerApi } from './api/serverApi';
import type { PlatformComponents } from './platform/componentTypes';
import type { FilePicker, FileStorage, ImageProcessor, TemporaryFiles } from './platform/fileTypes';
import type {
  AppLifecycle,
  Clipboard,
  Clock,
  Connectivity,
  CryptoProvider,
  Haptics,
  InstanceLock,
  KeyStore,
  KeyValueStorage,
  Printer,
  ReviewPrompt,
  ScreenPrivacy,
} from './platform/types';
import type { StoreClient } from './services/billing/billingService';

interface AppConfig {
  appVersion: string;
  /** Null when not configured, which hides the control that would open it. */
  storeListingUrl: string | null;
  feedbackEmail: string | null;
  webAppUrl: string | null;
}

/** What services need. None of it depends on React, so tests and seeding run it under Node. */
export interface ServiceDependencies {
  config: AppConfig;
  api: ServerApi;
  /** Null in a build with no store, where only the trial is available. */
  storeClient: StoreClient | null;
  crypto: CryptoProvider;
  storage: KeyValueStorage;
  /** Null in a browser, where the server holds the device secret. */
  keyStore: KeyStore | null;
  fileStorage: FileStorage;
  temporaryFiles: TemporaryFiles;
  filePicker: FilePicker;
  imageProcessor: ImageProcessor;
  clock: Clock;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  instanceLock: InstanceLock;
  /** Null in a browser, which never prompts. */
  reviewPrompt: ReviewPrompt | null;
  /** BCP 47 tags in the user's order of preference. */
  deviceLanguages: string[];
}

/** What an entry point hands to `<App>`. */
export interface AppDependencies extends ServiceDependencies {
  clipboard: Clipboard;
  haptics: Haptics;
  screenPrivacy: ScreenPrivacy;
  printer: Printer;
  components: PlatformComponents;
}
