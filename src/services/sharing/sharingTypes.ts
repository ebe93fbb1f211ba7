import type { ShareEvent, ShareRecord, ShareTerms } from '../../domain/shareRecords';
import type { Unsubscribe } from '../../platform/types';
import type { ObservableState } from '../observableState';

export type ShareStatus =
  | 'pending'
  | 'awaiting_keys'
  | 'active'
  /** The other person's key differs from the pinned one, or the grantee's address has a new account. */
  | 'key_changed'
  /** The row has no authentic, current policy. It gets no keys and can only be revoked. */
  | 'invalid_policy'
  | 'declined'
  | 'revoked';

export type EmergencyAccessStatus = 'closed' | 'requested' | 'open';

/** A share as one of its two people sees it. */
export interface ShareView {
  record: ShareRecord;
  /** For the owner, the policy covers these terms unless `status` is `invalid_policy`. */
  terms: ShareTerms;
  status: ShareStatus;
  /** Null unless `terms.access_delay_days` is set. */
  emergencyStatus: EmergencyAccessStatus | null;
  /** The other person. The name is null until they accept. */
  peerName: string | null;
  peerEmail: string;
  /** The safety code, in groups of digits. With `key_changed` it is the new key's code. */
  keyFingerprint: string | null;
  isVerified: boolean;
}

export interface SharingState {
  outgoingShares: ShareView[];
  incomingShares: ShareView[];
}

/** Every action needs a connection, and resolves once `state` shows its result. */
export interface SharingService {
  state: ObservableState<SharingState>;
  /** Resolves to the share's id. */
  createShare(granteeEmail: string, terms: ShareTerms): Promise<string>;
  /** Calls `listener` each time this device has set up a share. */
  subscribeToCreatedShares(listener: () => void): Unsubscribe;
  updateShare(shareId: string, terms: ShareTerms): Promise<void>;
  resendInvitation(shareId: string): Promise<void>;
  /** Also cancels a pending invitation. */
  revokeShare(shareId: string): Promise<void>;
  /** Trusts the key whose code the user compared. Rejects if the key has changed again since. */
  renewShare(shareId: string, keyFingerprint: string): Promise<void>;
  acceptInvitation(shareId: string): Promise<void>;
  declineInvitation(shareId: string): Promise<void>;
  leaveShare(shareId: string): Promise<void>;
  setPeerVerified(shareId: string, isVerified: boolean): Promise<void>;
  /** Newest first. */
  getShareEvents(shareId: string): Promise<ShareEvent[]>;
  requestEmergencyAccess(shareId: string): Promise<void>;
  approveEmergencyAccess(shareId: string): Promise<void>;
  /** Declines a request, or closes access that is open. */
  closeEmergencyAccess(shareId: string): Promise<void>;
}
