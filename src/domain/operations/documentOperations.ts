import * as z from 'zod';

import { CHUNK_PLAINTEXT_BYTES } from '../documents/chunkLayout';
import { MAX_ITEMS_PER_VAULT } from '../limits';
import { type Base64, base64Schema, idSchema, versionSchema } from '../primitives';
import { defineOperation } from './defineOperation';

/** Fits a thumbnail and the longest name and location, with room for later fields. */
const MAX_METADATA_BASE64_LENGTH = 32 * 1024;
const MAX_KEY_BASE64_LENGTH = 128;

const shortBytesSchema = base64Schema.max(MAX_KEY_BASE64_LENGTH);
const documentReferenceSchema = z.object({ document_id: idSchema });
const encryptedMetadataSchema = documentReferenceSchema.extend({
  ciphertext: base64Schema.max(MAX_METADATA_BASE64_LENGTH),
  nonce: shortBytesSchema,
  item_ids: z.array(idSchema).max(MAX_ITEMS_PER_VAULT),
  link_proof: shortBytesSchema,
});

export interface UploadPosition {
  /** Signed and short-lived. Each reply carries a fresh one. */
  upload_reference: string;
  /** Also the index of the next chunk to send. */
  stored_chunk_count: number;
}

/** Reserves `size_bytes` of the vault's limit. Calling it again resumes the upload. */
export const beginDocumentUploadOperation = defineOperation<UploadPosition>()(
  'beginDocumentUpload',
  z.object({ blob_ref: idSchema, size_bytes: z.int().nonnegative() }),
);

export const uploadDocumentChunkOperation = defineOperation<UploadPosition>()(
  'uploadDocumentChunk',
  z.object({
    upload_reference: z.string().max(256),
    chunk_index: z.int().nonnegative(),
    ciphertext: base64Schema.max(2 * CHUNK_PLAINTEXT_BYTES),
  }),
);

export const cancelDocumentUploadOperation = defineOperation<null>()(
  'cancelDocumentUpload',
  z.object({ blob_ref: idSchema }),
);

/** Creates version 1 of a document from a complete upload. */
export const createDocumentOperation = defineOperation<null>()(
  'createDocument',
  encryptedMetadataSchema.extend({
    blob_ref: idSchema,
    mime: z.enum(['application/pdf', 'image/jpeg']),
    wrapped_doc_key_owner: shortBytesSchema,
  }),
);

/** Rejects with `version_conflict` unless `base_version` and `key_version` are current. */
export const updateDocumentOperation = defineOperation<null>()(
  'updateDocument',
  encryptedMetadataSchema.extend({ base_version: versionSchema, key_version: versionSchema }),
);

export const deleteDocumentOperation = defineOperation<null>()(
  'deleteDocument',
  documentReferenceSchema,
);

export const restoreDocumentOperation = defineOperation<null>()(
  'restoreDocument',
  documentReferenceSchema,
);

export const downloadDocumentChunkOperation = defineOperation<{ ciphertext: Base64 }>()(
  'downloadDocumentChunk',
  documentReferenceSchema.extend({ chunk_index: z.int().nonnegative() }),
);
