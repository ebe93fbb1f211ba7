import { AppError } from '../../../src/domain/errors';
import { uploadDocumentChunkOperation } from '../../../src/domain/operations/documentOperations';
import { defineHandler } from '../defineHandler';
import { appendChunk, readBlob } from './blobStore';
import { createUploadReference, verifyUploadReference } from './uploadReference';

export const uploadDocumentChunk = defineHandler(
  uploadDocumentChunkOperation,
  async (context, input) => {
    const { firestore, caller } = context;
    const blobId = verifyUploadReference(context, input.upload_reference);

    const storedChunkCount = await firestore.runTransaction(async transaction => {
      const blob = await readBlob(firestore, transaction, caller.id, blobId);
      if (blob === null || blob.state === 'released') {
        throw new AppError('upload_expired', `Blob ${blobId} was cancelled or purged`);
      }
      // A repeated or early chunk is ignored, and the reply names the one to send.
      if (input.chunk_index !== blob.stored_chunk_count) {
        return blob.stored_chunk_count;
      }
      const ciphertext = Buffer.from(input.ciphertext, 'base64');
      appendChunk(firestore, transaction, blob, ciphertext, context.getTime());
      return blob.stored_chunk_count + 1;
    });

    return {
      upload_reference: createUploadReference(context, blobId),
      stored_chunk_count: storedChunkCount,
    };
  },
);
