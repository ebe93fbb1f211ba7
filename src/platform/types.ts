/** Device interfaces. `native/` and `web/` implement them, and an entry point hands them in. */
import type { Base64, Timestamp } from '../domain/primitives';

export type Unsubscribe = () => void;
export type Bytes = Uint8Array<ArrayBuffer>;

export interface Argon2Parameters {
  password: Bytes;
  salt: Bytes;
  memoryKib: number;
  passCount: number;
  outputLength: number;
}

interface ByteCodec {
  encodeBase64(bytes: Uint8Array): Base64;
  decodeBase64(text: Base64): Bytes;
  encodeUtf8(text: string): Bytes;
  decodeUtf8(bytes: Uint8Array): string;
}

export interface CryptoProvider extends ByteCodec {
  subtle: SubtleCrypto;
  getRandomBytes(length: number): Bytes;
  createUuid(): string;
  deriveArgon2id(parameters: Argon2Parameters): Promise<Bytes>;
}

/** Unencrypted storage for strings under 1 MB. `setMany` and `removeMany` are atomic. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export type BiometricSensor = 'face' | 'fingerprint';

export type BiometricResult =
  | { status: 'success'; value: string }
  | { status: 'cancelled' }
  /** The enrolled biometrics changed, or the entry is missing. */
  | { status: 'invalidated' };

/** The phone's keychain, for this device only. Failures reject with `key_store_failed`. */
export interface KeyStore {
  getValue(name: string): Promise<string | null>;
  setValue(name: string, value: string): Promise<void>;
  removeValue(name: string): Promise<void>;
  getBiometricSensor(): Promise<BiometricSensor | null>;
  /** Resolves to false if the user cancels the prompt. */
  setBiometricValue(name: string, value: string, promptTitle: string): Promise<boolean>;
  getBiometricValue(name: string, promptTitle: string): Promise<BiometricResult>;
}

export interface Clock {
  /** The device's wall clock, which the user can change. */
  getTime(): Timestamp;
  /** Milliseconds since an arbitrary origin. It never goes back while the process lives. */
  getMonotonicTime(): number;
}

export interface Connectivity {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

/** Lets one browser tab at a time write the local data. */
export interface InstanceLock {
  /** Takes the lock from any other tab, whose `onLost` then runs. Resolves to the release call. */
  acquireLock(onLost: () => void): Promise<() => void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'error'): void;
}

export interface ScreenPrivacy {
  /** Blocks screenshots, where the platform allows it, until the returned function is called. */
  blockScreenshots(): Unsubscribe;
}

export interface ReviewPrompt {
  requestReview(): Promise<void>;
}

export interface Printer {
  /** Opens the system's print dialog, which also saves as PDF, for a complete HTML document. */
  printHtml(html: string, jobName: string): Promise<void>;
}
