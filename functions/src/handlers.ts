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
import { getBillingStatusHandler } from './billing/getBillingStatus';
import { startTrialHandler } from './billing/startTrial';
import { verifyPurchaseHandler } from './billing/verifyPurchase';
import type { OperationHandler } from './defineHandler';
import { beginDocumentUpload } from './documents/beginDocumentUpload';
import { cancelDocumentUpload } from './documents/cancelDocumentUpload';
import { createDocument } from './documents/createDocument';
import { deleteDocument } from './documents/deleteDocument';
import { downloadDocumentChunk } from './documents/downloadDocumentChunk';
import { restoreDocument } from './documents/restoreDocument';
import { updateDocument } from './documents/updateDocument';
import { uploadDocumentChunk } from './documents/uploadDocumentChunk';
import { claimRatingPromptHandler } from './rating/claimRatingPrompt';
import { releaseRatingPromptHandler } from './rating/releaseRatingPrompt';
import { acceptInvitationHandler } from './sharing/acceptInvitation';
import { approveEmergencyAccessHandler } from './sharing/approveEmergencyAccess';
import { closeEmergencyAccessHandler } from './sharing/closeEmergencyAccess';
import { createShareHandler } from './sharing/createShare';
import { declineInvitationHandler } from './sharing/declineInvitation';
import { deliverGrantsHandler } from './sharing/deliverGrants';
import { getShareEventsHandler } from './sharing/getShareEvents';
import { leaveShareHandler } from './sharing/leaveShare';
import { renewShareHandler } from './sharing/renewShare';
import { replaceSharePolicyHandler } from './sharing/replaceSharePolicy';
import { requestEmergencyAccessHandler } from './sharing/requestEmergencyAccess';
import { resendInvitationHandler } from './sharing/resendInvitation';
import { revokeShareHandler } from './sharing/revokeShare';
import { rotateKeysHandler } from './sharing/rotateKeys';
import { updateShareHandler } from './sharing/updateShare';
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
  acceptInvitationHandler,
  approveEmergencyAccessHandler,
  closeEmergencyAccessHandler,
  createShareHandler,
  declineInvitationHandler,
  deliverGrantsHandler,
  getShareEventsHandler,
  leaveShareHandler,
  renewShareHandler,
  replaceSharePolicyHandler,
  requestEmergencyAccessHandler,
  resendInvitationHandler,
  revokeShareHandler,
  rotateKeysHandler,
  updateShareHandler,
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
  getBillingStatusHandler,
  startTrialHandler,
  verifyPurchaseHandler,
  // Rating prompt
  claimRatingPromptHandler,
  releaseRatingPromptHandler,
];
