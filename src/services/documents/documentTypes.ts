import type { DocumentMetadata, DocumentPatch } from '../../domain/documents/documentPatch';
import type { ErrorCode } from '../../domain/errors';
import type { Base64 } from '../../domain/primitives';
import type { DocumentMime } from '../../domain/records';
import type { VaultDocument } from '../../domain/vaultContent';
import type { PickedFile, TemporaryFile } from '../../platform/fileTypes';
import type { Bytes } from '../../platform/types';
import type { ObservableState } from '../observableState';
import type { ReplicaService } from '../sync/replicaTypes';
import type { SyncService } from '../sync/syncTypes';

export interface VaultDocuments {
  /** Newest first. */
  documents: VaultDocument[];
  deletedDocuments: VaultDocument[];
  /** Records that failed authentication. */
  unreadableCount: number;
}

export type UploadStatus =
  | { phase: 'queued' }
  | { phase: 'uploading'; /** From 0 to 1. */ progress: number }
  | { phase: 'refused'; errorCode: ErrorCode };

/** A queued change that the server did not apply. It stays until the user dismisses it. */
interface RefusedChange {
  id: string;
  fileName: string;
  errorCode: ErrorCode;
}

export interface DocumentState {
  /** By vault id, with queued uploads and changes applied. */
  vaults: Record<string, VaultDocuments>;
  /** By document id, for the documents that the server does not have yet. */
  uploads: Record<string, UploadStatus>;
  refusedChanges: RefusedChange[];
  /** Documents whose whole content is on this device, encrypted. */
  offlineDocumentIds: ReadonlySet<string>;
  unsyncedCount: number;
}

/** Content that is already validated, and is stored byte for byte. */
export interface DocumentContent {
  mime: DocumentMime;
  sizeBytes: number;
  thumbnail: Base64 | null;
  /** Called in order of `offset`, for at most `CHUNK_PLAINTEXT_BYTES` at a time. */
  readRange(offset: number, length: number): Promise<Bytes>;
}

export interface NewDocument extends DocumentMetadata {
  id: string;
  item_ids: string[];
  content: DocumentContent;
}

export interface TransferOptions {
  /** Aborting rejects with `cancelled` before the next chunk. */
  signal?: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress?(progress: number): void;
}

export interface OpenedDocument extends Pick<TemporaryFile, 'shareFile' | 'removeFile'> {
  uri: string;
}

/** Writes apply to the own vault, and resolve once the change is in the encrypted queue. */
export interface DocumentService {
  state: ObservableState<DocumentState>;
  /** Validates `file` and compresses it if it is an image. Resolves to the document's id. */
  addFile(file: PickedFile, itemIds: string[]): Promise<string>;
  /** Does nothing if the vault already has a document with that id. */
  addDocument(document: NewDocument): Promise<void>;
  updateDocument(documentId: string, patch: DocumentPatch): Promise<void>;
  deleteDocument(documentId: string): Promise<void>;
  restoreDocument(documentId: string): Promise<void>;
  dismissRefusedChange(changeId: string): Promise<void>;
  retryUpload(documentId: string): Promise<void>;
  /** Discards a document that the server does not have yet. */
  cancelUpload(documentId: string): Promise<void>;
  /** Resolves once each queued upload is stored or refused. Rejects if the server is unreachable. */
  flushUploads(): Promise<void>;
  /** Decrypts into a temporary file, which the caller removes, and keeps the offline copy. */
  openDocument(
    vaultId: string,
    documentId: string,
    options?: TransferOptions,
  ): Promise<OpenedDocument>;
  /** Hands the decrypted chunks to `onChunk` in order, without adding an offline copy. */
  readDocumentContent(
    vaultId: string,
    documentId: string,
    onChunk: (plaintext: Bytes) => Promise<void>,
    options?: TransferOptions,
  ): Promise<void>;
}

/** The part of a sync pass that belongs to documents. */
export interface DocumentSyncSteps {
  /**
   * Sends the queued changes and deletes the offline copies of documents that left the replica.
   * It starts the queued uploads without waiting for them, so they never delay an item's save.
   */
  flushDocumentQueue(): Promise<void>;
}

export interface DocumentCollaborators {
  /** Its cache is already loaded. */
  replica: ReplicaService;
  requestSync: SyncService['requestSync'];
}
