import type { PlanEntitlement } from './plans';
import type { Base64, Timestamp } from './primitives';
import type { ShareRecord } from './shareRecords';

/** `users/{id}`. Its owner can read it and can write `display_name`. */
export interface UserRecord {
  id: string;
  email: string;
  display_name: string;
  public_key: Base64;
  wrapped_private_key: Base64;
  created_at: Timestamp;
  first_seen_at: Timestamp;
  last_rating_prompt_at: Timestamp | null;
  /** Set when a newer account took over the address. The recovery phrase still signs in. */
  superseded_at: Timestamp | null;
  /** Set when deletion was requested. The server refuses every call from then on. */
  deleted_at: Timestamp | null;
}

/** `accountAddresses/{sha256(email)}`. No client can read it. */
export interface AccountAddressRecord {
  /** Oldest first. The last account is the one that receives invitations. */
  user_ids: string[];
}

/** `privateStates/{user_id}`. The ciphertext holds a `PrivateState`. */
export interface PrivateStateRecord {
  user_id: string;
  format_version: 1;
  version: number;
  ciphertext: Base64;
}

/** The server's view of the account at the last sync. It is cached for offline use. */
export interface AccountSnapshot {
  user: UserRecord;
  entitlement: PlanEntitlement;
  outgoing_shares: ShareRecord[];
  /** Includes invitations to the address, and shares that await renewal for this account. */
  incoming_shares: ShareRecord[];
  document_bytes: number;
  server_time: Timestamp;
}

export const NOTIFICATION_TYPES = [
  'invite',
  'accepted',
  'declined',
  'share_changed',
  'revoked',
  'share_left',
  'item_edited',
  'item_deleted',
  'account_deleted',
  'account_superseded',
  'access_requested',
  'access_approved',
  'access_opened',
  'access_declined',
  'access_closed',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** `notifications/{id}`. Its owner can read it and can write `read`. */
export interface NotificationRecord {
  id: string;
  user_id: string;
  type: NotificationType;
  /** An item id for the `item_` types, otherwise a share id. */
  ref_id: string;
  vault_id: string;
  actor_id: string;
  actor_name: string;
  read: boolean;
  created_at: Timestamp;
}
