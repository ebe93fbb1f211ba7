import { deleteDocumentOperation } from '../../../src/domain/operations/documentOperations';
import { defineHandler } from '../defineHandler';
import { modifyDocument } from './modifyDocument';

export const deleteDocument = defineHandler(deleteDocumentOperation, (context, { document_id }) =>
  modifyDocument(context, document_id, (document, update) => {
    if (document.deleted_at !== null) {
      return null;
    }
    update.addToCounter('document_bytes', -document.size_bytes);
    return { deleted_at: context.getTime() };
  }),
);
