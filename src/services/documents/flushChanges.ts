import { applyDocumentPatch, type DocumentPatch } from '../../domain/documents/documentPatch';
import { AppError, getErrorCode, isRetryableError } from '../../domain/errors';
import {
  deleteDocumentOperation,
  restoreDocumentOperation,
  updateDocumentOperation,
} from '../../domain/operations/documentOperations';
import { assertSessionOpen } from '../session/sessionContext';
import type { ReplicaDocument } from '../sync/replicaTypes';
import {
  type DocumentContext,
  encryptDocumentMetadata,
  findReplicaDocument,
} from './documentContext';
import type { QueuedChange } from './documentQueues';

async function sendPatch(
  context: DocumentContext,
  document: ReplicaDocument,
  patch: DocumentPatch,
) {
  const patched = applyDocumentPatch(document, patch);
  if (JSON.stringify(patched) === JSON.stringify(document)) {
    return;
  }
  await context.dependencies.api.callOperation(updateDocumentOperation, {
    ...(await encryptDocumentMetadata(context, { ...patched, version: document.version + 1 })),
    base_version: document.version,
    key_version: document.key_version,
  });
}

async function sendChange(context: DocumentContext, { document_id, action }: QueuedChange) {
  const { api } = context.dependencies;
  const document = findReplicaDocument(context, context.userId, document_id);
  if (action.type === 'delete') {
    if (document !== undefined) {
      await api.callOperation(deleteDocumentOperation, { document_id });
    }
  } else if (document === undefined) {
    throw new AppError('not_found', `Document ${document_id} is not in the replica`);
  } else if (action.type === 'restore') {
    await api.callOperation(restoreDocumentOperation, { document_id });
  } else {
    await sendPatch(context, document, action.patch);
  }
}

/** Sends the queued changes in order. Those of a document that `isUploading` wait for its record. */
export async function flushChanges(
  context: DocumentContext,
  isUploading: (documentId: string) => boolean,
): Promise<void> {
  const { changes } = context.queues;
  const sendableChanges = changes.state
    .getState()
    .entries.filter(change => change.error_code === null && !isUploading(change.document_id));

  for (const change of sendableChanges) {
    assertSessionOpen(context.closeSignal);
    try {
      await sendChange(context, change);
    } catch (error) {
      if (isRetryableError(error)) {
        throw error;
      }
      if (getErrorCode(error) === 'version_conflict') {
        // The next pass pulls the other device's version and applies the patch on top of it.
        context.requestSync();
        return;
      }
      await changes.putEntries([{ ...change, error_code: getErrorCode(error) }]);
      continue;
    }
    await context.replica.pullOwnVault();
    await changes.removeEntries([change.id]);
  }
}
