import { deleteAccount } from './account/deleteAccount';
import { getServerTime } from './account/getServerTime';
import { registerAccount } from './account/registerAccount';
import { registerDevice } from './account/registerDevice';
import { releaseDeviceSecret } from './account/releaseDeviceSecret';
import { removeDevice } from './account/removeDevice';
import { renewSession } from './account/renewSession';
import { requestSignInCode } from './account/requestSignInCode';
import { signIn } from './account/signIn';
import { verifySignInCode } from './account/verifySignInCode';
import { getBillingStatus } from './billing/getBillingStatus';
import { startTrial } from './billing/startTrial';
import { verifyPurchase } from './billing/verifyPurchase';
import type { OperationHandler } from './defineHandler';
import { beginDocumentUpload } from './documents/beginDocumentUpload';
import { cancelDocumentUpload } from './documents/cancelDocumentUpload';
import { createDocument } from './documents/createDocument';
import { deleteDocument } from './documents/deleteDocument';
import { downloadDocumentChunk } from './documents/downloadDocumentChunk';
import { restoreDocument } from './documents/restoreDocument';
import { updateDocument } from './documents/updateDocument';
import { uploadDocumentChunk } from './documents/uploadDocumentChunk';
import { claimRatingPrompt } from './rating/claimRatingPrompt';
import { releaseRatingPrompt } from './rating/releaseRatingPrompt';
import { acceptInvitation } from './sharing/acceptInvitation';
import { approveEmergencyAccess } from './sharing/approveEmergencyAccess';
import { closeEmergencyAccess } from './sharing/closeEmergencyAccess';
import { createShare } from './sharing/createShare';
import { declineInvitation } from './sharing/declineInvitation';
import { deliverGrants } from './sharing/deliverGrants';
import { getShareEvents } from './sharing/getShareEvents';
import { leaveShare } from './sharing/leaveShare';
import { renewShare } from './sharing/renewShare';
import { replaceSharePolicy } from './sharing/replaceSharePolicy';
import { requestEmergencyAccess } from './sharing/requestEmergencyAccess';
import { resendInvitation } from './sharing/resendInvitation';
import { revokeShare } from './sharing/revokeShare';
import { rotateKeys } from './sharing/rotateKeys';
import { updateShare } from './sharing/updateShare';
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
  getServerTime,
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
  acceptInvitation,
  approveEmergencyAccess,
  closeEmergencyAccess,
  createShare,
  declineInvitation,
  deliverGrants,
  getShareEvents,
  leaveShare,
  renewShare,
  replaceSharePolicy,
  requestEmergencyAccess,
  resendInvitation,
  revokeShare,
  rotateKeys,
  updateShare,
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
  getBillingStatus,
  startTrial,
  verifyPurchase,
  // Rating prompt
  claimRatingPrompt,
  releaseRatingPrompt,
];
