import { createStore } from 'zustand/vanilla';

import { createRecordKey, wrapRecordKey } from '../../crypto/keyWrapping';
import { AppError, getErrorCode, isRetryableError } from '../../domain/errors';
import {
  beginDocumentUploadOperation,
  cancelDocumentUploadOperation,
  createDocumentOperation,
  uploadDocumentChunkOperation,
} from '../../domain/operations/documentOperations';
import { createMutex } from '../mutex';
import { assertSessionOpen } from '../session/sessionContext';
import { type DocumentContext, encryptDocumentMetadata, findQueuedUpload } from './documentContext';
import type { QueuedUpload } from './documentQueues';
import { applyQueuedChanges, convertQueuedUpload, type UploadProgress } from './documentState';

const RETRY_DELAY_MS = 10_000;

/** Sends the queued uploads one at a time, outside the sync pass. */
export function createUploadWorker(context: DocumentContext) {
  const { api, connectivity, crypto } = context.dependencies;
  const { uploads, changes } = context.queues;
  const store = createStore<{ active: UploadProgress | null }>(() => ({ active: null }));
  const mutex = createMutex();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  context.closeSignal.addEventListener('abort', () => clearTimeout(retryTimer));

  function assertStillQueued(upload: QueuedUpload): void {
    assertSessionOpen(context.closeSignal);
    if (findQueuedUpload(context, upload.id) === undefined) {
      throw new AppError('cancelled', `Upload ${upload.id} left the queue`);
    }
  }

  async function sendChunks(upload: QueuedUpload): Promise<void> {
    const { id, blob_ref, size_bytes, payload } = upload;
    let position = await api.callOperation(beginDocumentUploadOperation, { blob_ref, size_bytes });
    while (position.stored_chunk_count < payload.chunk_count) {
      const chunkIndex = position.stored_chunk_count;
      store.setState({ active: { documentId: id, progress: chunkIndex / payload.chunk_count } });
      const ciphertext = await context.chunkFiles.readChunk(id, chunkIndex);
      assertStillQueued(upload);
      if (ciphertext === null) {
        throw new AppError('document_incomplete', `Upload ${id} has no chunk ${chunkIndex}`);
      }
      position = await api.callOperation(uploadDocumentChunkOperation, {
        upload_reference: position.upload_reference,
        chunk_index: chunkIndex,
        ciphertext: crypto.encodeBase64(ciphertext),
      });
    }
    store.setState({ active: { documentId: id, progress: 1 } });
  }

  /** Includes the queued changes, so that a link removed meanwhile never reaches the server. */
  async function createRecord(upload: QueuedUpload): Promise<void> {
    const document = {
      ...applyQueuedChanges(convertQueuedUpload(upload), changes.state.getState().entries),
      record_type: 'document' as const,
      record_key: createRecordKey(crypto),
      version: 1,
      key_version: 1,
    };
    const { ownWrappingKey } = context.keys;
    const wrappedKey = await wrapRecordKey(crypto, ownWrappingKey, document.record_key, document);
    const metadata = await encryptDocumentMetadata(context, document);
    assertStillQueued(upload);
    await api.callOperation(createDocumentOperation, {
      ...metadata,
      blob_ref: upload.blob_ref,
      mime: upload.mime,
      wrapped_doc_key_owner: wrappedKey,
    });
  }

  async function sendUpload(upload: QueuedUpload): Promise<void> {
    store.setState({ active: { documentId: upload.id, progress: 0 } });
    try {
      await sendChunks(upload);
      await createRecord(upload);
      await context.replica.pullOwnVault();
      await uploads.removeEntries([upload.id]);
    } catch (error) {
      assertSessionOpen(context.closeSignal);
      if (isRetryableError(error) || getErrorCode(error) === 'upload_expired') {
        throw error;
      }
      if (findQueuedUpload(context, upload.id) !== undefined) {
        await uploads.putEntries([{ ...upload, error_code: getErrorCode(error) }]);
      }
    } finally {
      store.setState({ active: null });
    }
    // The next pass sends the changes that waited for this record, and delivers its grants.
    context.requestSync();
  }

  function findNextUpload(): QueuedUpload | undefined {
    return uploads.state.getState().entries.find(upload => upload.error_code === null);
  }

  async function flushUploads(): Promise<void> {
    do {
      await mutex.runExclusive(async () => {
        const upload = findNextUpload();
        if (upload !== undefined) {
          await sendUpload(upload);
        }
      });
    } while (findNextUpload() !== undefined);
  }

  /** Without a connection it does nothing: the sync pass that follows reconnection calls it again. */
  function startUploads(): void {
    if (context.closeSignal.aborted || !connectivity.isOnline()) {
      return;
    }
    flushUploads().catch(() => {
      clearTimeout(retryTimer);
      if (!context.closeSignal.aborted) {
        retryTimer = setTimeout(startUploads, RETRY_DELAY_MS);
      }
    });
  }

  /** Runs after the request in flight. If it fails, the server purges the blob as abandoned. */
  function releaseBlob({ blob_ref }: QueuedUpload): void {
    mutex
      .runExclusive(() => api.callOperation(cancelDocumentUploadOperation, { blob_ref }))
      .catch(() => undefined);
  }

  return { state: store, flushUploads, startUploads, releaseBlob };
}
