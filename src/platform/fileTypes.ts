import type { Bytes } from './types';

/** A file that the user chose or captured. Its content is not read until `readRange`. */
export interface PickedFile {
  name: string;
  /** As the source reported it, so it can be missing or wrong. */
  mime: string | null;
  sizeBytes: number;
  /** A `file://` URI on the phone and an object URL in a browser. */
  uri: string;
  readRange(offset: number, length: number): Promise<Bytes>;
  /** Deletes the app's temporary copy. */
  releaseFile(): Promise<void>;
}

export type PickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' }
  | { status: 'permission_denied' };

export interface FilePicker {
  pickImages(): Promise<PickResult>;
  pickDocuments(): Promise<PickResult>;
  pickBackup(): Promise<PickResult>;
  /** Null where the platform has no settings page for the app. */
  openSystemSettings: (() => Promise<void>) | null;
}

export interface ImageProcessor {
  /** Returns an upright JPEG without metadata, no larger than `maxDimension` pixels a side. */
  convertToJpeg(
    file: PickedFile,
    options: { maxDimension: number; qualityPercent: number },
  ): Promise<Bytes>;
}

/** Durable storage for ciphertext that is too large for `KeyValueStorage`. */
export interface FileStorage {
  writeFile(name: string, content: Bytes): Promise<void>;
  readFile(name: string): Promise<Bytes | null>;
  listFileNames(): Promise<string[]>;
  removeFiles(names: string[]): Promise<void>;
}

/** A file for a viewer or for export. It may hold plaintext, so it is always removed. */
export interface TemporaryFile {
  appendBytes(content: Bytes): Promise<void>;
  /** Ends writing and returns a URI that `Image` and `PdfViewer` can open. */
  finishFile(): Promise<string>;
  /** Offers the finished file through the share sheet, or as a download in a browser. */
  shareFile(): Promise<'shared' | 'cancelled'>;
  removeFile(): Promise<void>;
}

export interface TemporaryFiles {
  createFile(name: string, mime: string): Promise<TemporaryFile>;
  /** Removes every `TemporaryFile`. Copies behind a `PickedFile` stay, since they outlive a lock. */
  removeAllFiles(): Promise<void>;
  /** Removes the copies behind every `PickedFile`. It is called at launch. */
  removePickedFiles(): Promise<void>;
}
