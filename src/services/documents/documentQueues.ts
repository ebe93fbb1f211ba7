import * as z from 'zod';

import { documentPatchSchema } from '../../domain/documents/documentPatch';
import { documentPayloadSchema } from '../../domain/documents/documentPayload';
import { ERROR_CODES } from '../../domain/errors';
import { CHANGE_QUEUE_NAMES } from '../session/damagedChanges';
import { openPersistentQueue, type PersistentQueue } from '../session/persistentQueue';
import type { EncryptedStorage } from '../session/sessionContext';

/** Not null once the server has refused the entry. */
const errorCodeSchema = z.enum(ERROR_CODES).catch('unknown').nullable();

/** A document that the server does not have yet. Its encrypted chunks are in `FileStorage`. */
const queuedUploadSchema = z.object({
  id: z.string(),
  vault_id: z.string(),
  blob_ref: z.string(),
  mime: z.enum(['application/pdf', 'image/jpeg']),
  size_bytes: z.int(),
  item_ids: z.array(z.string()),
  payload: documentPayloadSchema,
  created_at: z.number(),
  error_code: errorCodeSchema,
});

const documentActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('update'), patch: documentPatchSchema }),
  z.object({ type: z.literal('delete') }),
  z.object({ type: z.literal('restore') }),
]);

const queuedChangeSchema = z.object({
  id: z.string(),
  document_id: z.string(),
  /** Names the document in a refusal, even after it was purged. */
  file_name: z.string(),
  action: documentActionSchema,
  created_at: z.number(),
  error_code: errorCodeSchema,
});

export type QueuedUpload = z.infer<typeof queuedUploadSchema>;
export type DocumentAction = z.infer<typeof documentActionSchema>;
export type QueuedChange = z.infer<typeof queuedChangeSchema>;

export interface DocumentQueues {
  uploads: PersistentQueue<QueuedUpload>;
  changes: PersistentQueue<QueuedChange>;
}

export async function openDocumentQueues(storage: EncryptedStorage): Promise<DocumentQueues> {
  const [uploads, changes] = await Promise.all([
    openPersistentQueue(storage, CHANGE_QUEUE_NAMES.documentUploads, queuedUploadSchema),
    openPersistentQueue(storage, CHANGE_QUEUE_NAMES.documentChanges, queuedChangeSchema),
  ]);
  return { uploads, changes };
}
