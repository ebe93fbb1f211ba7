import { applyDocumentPatch } from '../../domain/documents/documentPatch';
import type { VaultDocument } from '../../domain/vaultContent';
import type { ReplicaDocument, VaultReplica } from '../sync/replicaTypes';
import type { QueuedChange, QueuedUpload } from './documentQueues';
import type { UploadStatus, VaultDocuments } from './documentTypes';

export interface UploadProgress {
  documentId: string;
  progress: number;
}

function convertReplicaDocument(document: ReplicaDocument): VaultDocument {
  const { id, vault_id, version, updated_by, created_at, updated_at, deleted_at } = document;
  const { mime, size_bytes, item_ids, payload } = document;
  const record = { id, vault_id, version, updated_by, created_at, updated_at, deleted_at };
  return { ...record, mime, size_bytes, item_ids, payload, is_unsynced: false };
}

export function convertQueuedUpload(upload: QueuedUpload): VaultDocument {
  const { id, vault_id, created_at, mime, size_bytes, item_ids, payload } = upload;
  const record = { id, vault_id, created_at, updated_at: created_at, updated_by: vault_id };
  const content = { mime, size_bytes, item_ids, payload };
  return { ...record, ...content, version: 0, deleted_at: null, is_unsynced: true };
}

function applyChange(document: VaultDocument, { action, created_at }: QueuedChange): VaultDocument {
  const unsynced = { ...document, is_unsynced: true };
  switch (action.type) {
    case 'update':
      return applyDocumentPatch(unsynced, action.patch);
    case 'delete':
      return { ...unsynced, deleted_at: document.deleted_at ?? created_at };
    case 'restore':
      return { ...unsynced, deleted_at: null };
  }
}

export function applyQueuedChanges(
  document: VaultDocument,
  changes: QueuedChange[],
): VaultDocument {
  return changes
    .filter(change => change.document_id === document.id && change.error_code === null)
    .reduce(applyChange, document);
}

/** The documents of one vault as screens see them. Only the own vault has queue entries. */
export function buildVaultDocuments(
  replica: VaultReplica | undefined,
  uploads: QueuedUpload[],
  changes: QueuedChange[],
): VaultDocuments {
  const stored = [...(replica?.documents.values() ?? [])].map(convertReplicaDocument);
  const queued = uploads.filter(({ id }) => !replica?.documents.has(id)).map(convertQueuedUpload);
  const documents = [...stored, ...queued]
    .map(document => applyQueuedChanges(document, changes))
    .sort((left, right) => right.created_at - left.created_at);
  return {
    documents: documents.filter(document => document.deleted_at === null),
    deletedDocuments: documents.filter(document => document.deleted_at !== null),
    unreadableCount: replica?.unreadableDocumentIds.size ?? 0,
  };
}

export function getUploadStatus(upload: QueuedUpload, active: UploadProgress | null): UploadStatus {
  if (upload.error_code !== null) {
    return { phase: 'refused', errorCode: upload.error_code };
  }
  return active?.documentId === upload.id
    ? { phase: 'uploading', progress: active.progress }
    : { phase: 'queued' };
}
