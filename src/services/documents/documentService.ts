import { documentPatchSchema } from '../../domain/documents/documentPatch';
import { getInitialFileName } from '../../domain/documents/fileNames';
import { AppError } from '../../domain/errors';
import type { VaultDocument } from '../../domain/vaultContent';
import { assertSessionOpen, type SessionContext } from '../session/sessionContext';
import { createChunkFiles } from './chunkFiles';
import { type DocumentContext, findQueuedUpload } from './documentContext';
import { type DocumentAction, openDocumentQueues } from './documentQueues';
import { decryptToTemporaryFile, readChunks } from './documentReader';
import { createDocumentStateStore } from './documentStateStore';
import type {
  DocumentCollaborators,
  DocumentService,
  DocumentSyncSteps,
  NewDocument,
} from './documentTypes';
import { enqueueUpload } from './enqueueUpload';
import { flushChanges } from './flushChanges';
import { prepareContent } from './prepareContent';
import { createUploadWorker } from './uploadWorker';

export async function createDocumentService(
  sessionContext: SessionContext,
  collaborators: DocumentCollaborators,
): Promise<DocumentService & DocumentSyncSteps> {
  const { dependencies, userId, closeSignal } = sessionContext;
  const queues = await openDocumentQueues(sessionContext.encryptedStorage);
  const chunkFiles = createChunkFiles(dependencies.fileStorage, userId);
  const context: DocumentContext = { ...sessionContext, ...collaborators, queues, chunkFiles };
  const uploadWorker = createUploadWorker(context);
  const store = createDocumentStateStore(context, uploadWorker.state);
  /** Documents whose chunks are being written, and which have no queue entry yet. */
  const encryptingIds = new Set<string>();

  function listDocuments(): VaultDocument[] {
    return Object.values(store.getState().vaults).flatMap(vault => [
      ...vault.documents,
      ...vault.deletedDocuments,
    ]);
  }

  function findDocument(vaultId: string, documentId: string): VaultDocument | undefined {
    return listDocuments().find(({ id, vault_id }) => id === documentId && vault_id === vaultId);
  }

  function getDocument(vaultId: string, documentId: string): VaultDocument {
    const document = findDocument(vaultId, documentId);
    if (document === undefined) {
      throw new AppError('not_found', `Document ${documentId} is not in vault ${vaultId}`);
    }
    return document;
  }

  function markOffline(documentId: string): void {
    const { offlineDocumentIds } = store.getState();
    store.setState({ offlineDocumentIds: new Set(offlineDocumentIds).add(documentId) });
  }

  /** Deletes the chunks of documents that are gone. After a failure the next pass tries again. */
  async function pruneOfflineCopies(): Promise<void> {
    // After a lock this session's lists are stale, so it no longer decides what is obsolete.
    const chunkCounts = await chunkFiles.retainDocuments(() => {
      assertSessionOpen(context.closeSignal);
      return new Set([...encryptingIds, ...listDocuments().map(({ id }) => id)]);
    });
    const complete = listDocuments().filter(
      ({ id, payload }) => chunkCounts.get(id) === payload.chunk_count,
    );
    store.setState({ offlineDocumentIds: new Set(complete.map(({ id }) => id)) });
  }

  function removeQueuedChanges(documentId: string): Promise<void> {
    const { entries } = queues.changes.state.getState();
    const changes = entries.filter(change => change.document_id === documentId);
    return queues.changes.removeEntries(changes.map(({ id }) => id));
  }

  async function addDocument(document: NewDocument): Promise<void> {
    if (encryptingIds.has(document.id) || findDocument(userId, document.id) !== undefined) {
      return;
    }
    encryptingIds.add(document.id);
    try {
      // A cancelled upload with the same id may have left its deletion in the queue.
      await removeQueuedChanges(document.id);
      await enqueueUpload(context, document);
    } finally {
      encryptingIds.delete(document.id);
    }
    markOffline(document.id);
    uploadWorker.startUploads();
  }

  async function enqueueChange(documentId: string, action: DocumentAction): Promise<void> {
    await queues.changes.putEntries([
      {
        id: dependencies.crypto.createUuid(),
        document_id: documentId,
        file_name: getDocument(userId, documentId).payload.file_name,
        action,
        created_at: dependencies.clock.getTime(),
        error_code: null,
      },
    ]);
    collaborators.requestSync();
  }

  async function cancelUpload(documentId: string): Promise<void> {
    const upload = findQueuedUpload(context, documentId);
    if (upload === undefined) {
      return;
    }
    await removeQueuedChanges(documentId);
    // The server may already have created the record, with the reply still in flight or lost.
    await enqueueChange(documentId, { type: 'delete' });
    await queues.uploads.removeEntries([documentId]);
    uploadWorker.releaseBlob(upload);
    collaborators.requestSync();
    await pruneOfflineCopies();
  }

  function isUploading(documentId: string): boolean {
    const isActive = uploadWorker.state.getState().active?.documentId === documentId;
    return isActive || findQueuedUpload(context, documentId) !== undefined;
  }

  closeSignal.addEventListener('abort', () => {
    // The next launch removes whatever this call could not.
    dependencies.temporaryFiles.removeAllFiles().catch(() => undefined);
  });
  // Unlocking does not wait for the file listing, and the first sync pass repeats it.
  pruneOfflineCopies().catch(() => undefined);

  return {
    state: store,
    addDocument,
    cancelUpload,
    flushUploads: uploadWorker.flushUploads,
    deleteDocument: documentId => enqueueChange(documentId, { type: 'delete' }),
    restoreDocument: documentId => enqueueChange(documentId, { type: 'restore' }),
    dismissRefusedChange: changeId => queues.changes.removeEntries([changeId]),

    async updateDocument(documentId, patch) {
      const result = documentPatchSchema.safeParse(patch);
      if (!result.success) {
        throw new AppError('invalid_input', `The patch for document ${documentId} is invalid`);
      }
      await enqueueChange(documentId, { type: 'update', patch: result.data });
    },

    async addFile(file, itemIds) {
      const content = await prepareContent(dependencies, file);
      const id = dependencies.crypto.createUuid();
      const file_name = getInitialFileName(file.name, content.mime);
      const metadata = { file_name, label: null, original_location: '' };
      await addDocument({ ...metadata, id, item_ids: itemIds, content });
      return id;
    },

    async retryUpload(documentId) {
      const upload = findQueuedUpload(context, documentId);
      if (upload !== undefined) {
        await queues.uploads.putEntries([{ ...upload, error_code: null }]);
        uploadWorker.startUploads();
      }
    },

    async openDocument(vaultId, documentId, options = {}) {
      const opened = await decryptToTemporaryFile(
        context,
        getDocument(vaultId, documentId),
        options,
      );
      markOffline(documentId);
      return opened;
    },

    async readDocumentContent(vaultId, documentId, onChunk, options = {}) {
      const readOptions = { ...options, shouldKeepOffline: false };
      await readChunks(context, getDocument(vaultId, documentId), onChunk, readOptions);
    },

    async flushDocumentQueue() {
      uploadWorker.startUploads();
      await flushChanges(context, isUploading);
      await pruneOfflineCopies();
    },
  };
}
