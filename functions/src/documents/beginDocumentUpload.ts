import { assertDocumentSize } from '../../../src/domain/documents/inspectFile';
import { AppError } from '../../../src/domain/errors';
import { beginDocumentUploadOperation } from '../../../src/domain/operations/documentOperations';
import { defineHandler } from '../defineHandler';
import { beginVaultUpdate } from '../vault/vaultUpdate';
import { createBlob, readBlob } from './blobStore';
import { reserveDocumentBytes } from './documentBytes';
import { createUploadReference } from './uploadReference';

export const beginDocumentUpload = defineHandler(
  beginDocumentUploadOperation,
  async (context, { blob_ref, size_bytes }) => {
    const { firestore, caller } = context;
    assertDocumentSize(size_bytes);

    const storedChunkCount = await firestore.runTransaction(async transaction => {
      const update = await beginVaultUpdate(firestore, transaction, caller.id);
      const blob = await readBlob(firestore, transaction, caller.id, blob_ref);
      if (blob?.state === 'released') {
        throw new AppError('upload_expired', `Blob ${blob_ref} is being deleted`);
      }
      if (blob !== null) {
        return blob.stored_chunk_count;
      }
      reserveDocumentBytes(update, size_bytes);
      const fields = { id: blob_ref, vault_id: caller.id, size_bytes };
      createBlob(firestore, transaction, fields, context.getTime());
      update.writeVault();
      return 0;
    });

    return {
      upload_reference: createUploadReference(context, blob_ref),
      stored_chunk_count: storedChunkCount,
    };
  },
);
