import { deleteAccount } from './account/deleteAccount';
import { registerAccount } from './account/registerAccount';
import { registerDevice } from './account/registerDevice';
import { releaseDeviceSecret } from './account/releaseDeviceSecret';
import { removeDevice } from './account/removeDevice';
import { renewSession } from './account/renewSession';
import { requestSignInCode } from './account/requestSignInCode';
import { signIn } from './account/signIn';
import { verifySignInCode } from './account/verifySignInCode';
import type { OperationHandler } from './defineHandler';
import { beginDocumentUpload } from './documents/beginDocumentUpload';
import { cancelDocumentUpload } from './documents/cancelDocumentUpload';
import { createDocument } from './documents/createDocument';
import { deleteDocument } from './documents/deleteDocument';
import { downloadDocumentChunk } from './documents/downloadDocumentChunk';
import { restoreDocument } from './documents/restoreDocument';
import { updateDocument } from './documents/updateDocument';
import { uploadDocumentChunk } from './documents/uploadDocumentChunk';
import { savePrivateState } from './sync/savePrivateState';
import { syncAccount } from './sync/syncAccount';
import { syncVault } from './sync/syncVault';
import { deleteItem } from './vault/deleteItem';
import { getItemHistory } from './vault/getItemHistory';
import { restoreItem } from './vault/restoreItem';
import { saveItem } from './vault/saveItem';

/** Every operation that `callOperation` serves. */
export const handlers: OperationHandler[] = [
  // Account
  deleteAccount,
  registerAccount,
  registerDevice,
  releaseDeviceSecret,
  removeDevice,
  renewSession,
  requestSignInCode,
  signIn,
  verifySignInCode,
  // Sync
  savePrivateState,
  syncAccount,
  syncVault,
  deleteItem,
  getItemHistory,
  restoreItem,
  saveItem,
  // Sharing
  // Documents
  beginDocumentUpload,
  cancelDocumentUpload,
  createDocument,
  deleteDocument,
  downloadDocumentChunk,
  restoreDocument,
  updateDocument,
  uploadDocumentChunk,
  // Billing
];
