import { cancelDocumentUploadOperation } from '../../../src/domain/operations/documentOperations';
import { defineHandler } from '../defineHandler';
import { discardUpload } from './discardUpload';

export const cancelDocumentUpload = defineHandler(
  cancelDocumentUploadOperation,
  async (context, { blob_ref }) => {
    await discardUpload(context, context.caller.id, blob_ref);
    return null;
  },
);
