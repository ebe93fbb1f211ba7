import type { ServiceDependencies } from '../../src/appDependencies';
import type { CryptoProvider } from '../../src/platform/types';
import { createWebCryptoProvider } from '../../src/platform/web/cryptoProvider';
import {
  createManualConnectivity,
  createManualLifecycle,
  createMemoryInstanceLock,
} from './deviceState';
import { createManualClock, type ManualClock } from './manualClock';
import {
  createMemoryFileStorage,
  createMemoryTemporaryFiles,
  createScriptedFilePicker,
} from './memoryFiles';
import { createMemoryKeyStore } from './memoryKeyStore';
import { createMemoryStorage } from './memoryStorage';

export interface FakePlatformOptions {
  clock?: ManualClock;
  crypto?: CryptoProvider;
  /** A browser has no key store. */
  kind?: 'phone' | 'browser';
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** One device's adapters, in memory. Only the cryptography is real. */
export function createFakePlatform({
  clock = createManualClock(),
  crypto = createWebCryptoProvider(),
  kind = 'phone',
}: FakePlatformOptions = {}) {
  return {
    config: { appVersion: '1.0.0', storeListingUrl: null, feedbackEmail: null, webAppUrl: null },
    crypto,
    storage: createMemoryStorage(),
    keyStore: kind === 'phone' ? createMemoryKeyStore() : null,
    fileStorage: createMemoryFileStorage(),
    temporaryFiles: createMemoryTemporaryFiles(),
    filePicker: createScriptedFilePicker(),
    imageProcessor: { convertToJpeg: file => file.readRange(0, file.sizeBytes) },
    clock,
    connectivity: createManualConnectivity(),
    lifecycle: createManualLifecycle(),
    instanceLock: createMemoryInstanceLock(),
    reviewPrompt: null,
    deviceLanguages: ['en-IN'],
  } satisfies Omit<ServiceDependencies, 'api' | 'storeClient'>;
}
