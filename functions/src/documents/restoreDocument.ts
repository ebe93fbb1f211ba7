import { restoreDocumentOperation } from '../../../src/domain/operations/documentOperations';
import { defineHandler } from '../defineHandler';
import { reserveDocumentBytes } from './documentBytes';
import { modifyDocument } from './modifyDocument';

export const restoreDocument = defineHandler(restoreDocumentOperation, (context, { document_id }) =>
  modifyDocument(context, document_id, (document, update) => {
    if (document.deleted_at === null) {
      return null;
    }
    reserveDocumentBytes(update, document.size_bytes);
    return { deleted_at: null };
  }),
);
