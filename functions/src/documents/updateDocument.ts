import { AppError } from '../../../src/domain/errors';
import { updateDocumentOperation } from '../../../src/domain/operations/documentOperations';
import { defineHandler } from '../defineHandler';
import { modifyDocument } from './modifyDocument';

export const updateDocument = defineHandler(
  updateDocumentOperation,
  (context, { document_id, base_version, key_version, ...fields }) =>
    modifyDocument(context, document_id, document => {
      // The proof has a random nonce and survives key rotation, so it identifies a repeated request.
      if (document.link_proof === fields.link_proof && document.version === base_version + 1) {
        return null;
      }
      if (document.version !== base_version || document.key_version !== key_version) {
        throw new AppError(
          'version_conflict',
          `Document ${document_id} has version ${document.version} and key_version ${document.key_version}`,
        );
      }
      return { ...fields, version: base_version + 1, updated_at: context.getTime() };
    }),
);
