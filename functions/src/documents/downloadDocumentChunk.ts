import { AppError } from '../../../src/domain/errors';
import { downloadDocumentChunkOperation } from '../../../src/domain/operations/documentOperations';
import type { CallerContext } from '../context';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';
import { getRecordRole } from '../sharing/recordAccess';
import { readOpenShares } from '../sharing/shareQueries';
import { readChunk } from './blobStore';

/** Resolves to null both for a missing document and for one that the caller may not read. */
function readAccessibleDocument({ firestore, caller, getTime }: CallerContext, documentId: string) {
  const reference = getCollections(firestore).documents.doc(documentId);
  return firestore.runTransaction(
    async transaction => {
      const document = (await transaction.get(reference)).data();
      if (document === undefined) {
        return null;
      }
      const shares = await readOpenShares(firestore, transaction, document.vault_id);
      return getRecordRole(caller.id, shares, document, getTime()) === null ? null : document;
    },
    { readOnly: true },
  );
}

/** Access is checked for each chunk, so a revocation also stops a download in progress. */
export const downloadDocumentChunk = defineHandler(
  downloadDocumentChunkOperation,
  async (context, { document_id, chunk_index }) => {
    const document = await readAccessibleDocument(context, document_id);
    if (document === null) {
      throw new AppError('permission_denied', `Document ${document_id} is not accessible`);
    }

    const ciphertext = await readChunk(context.firestore, document.blob_ref, chunk_index);
    if (ciphertext === null) {
      throw new AppError(
        'document_incomplete',
        `Document ${document_id} has no chunk ${chunk_index}`,
      );
    }
    return { ciphertext: ciphertext.toString('base64') };
  },
);
