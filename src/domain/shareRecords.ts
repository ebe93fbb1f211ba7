import { type Base64, MINUTE_MS, type Timestamp } from './primitives';
import type { EncryptedRecord, RecordType } from './records';

type ShareScope = 'items' | 'full_vault';
export type SharePermission = 'view' | 'edit';
export type ShareState = 'pending' | 'active' | 'declined' | 'revoked';

export const ACCESS_DELAY_DAYS = [7, 14, 30] as const;
export type AccessDelayDays = (typeof ACCESS_DELAY_DAYS)[number];

/** What the owner chose to share. */
export interface ShareTerms {
  scope: ShareScope;
  /** Both lists are empty when `scope` is `full_vault`. */
  item_ids: string[];
  document_ids: string[];
  permission: SharePermission;
  /** Not null for a share that opens only in an emergency. */
  access_delay_days: AccessDelayDays | null;
}

interface PeerIdentity {
  user_id: string;
  name: string;
  public_key: Base64;
}

/** `shares/{id}`. Only the server writes it. */
export interface ShareRecord extends ShareTerms {
  id: string;
  vault_id: string;
  state: ShareState;
  owner_name: string;
  owner_email: string;
  owner_public_key: Base64;
  owner_superseded_at: Timestamp | null;
  grantee_email: string;
  /** Null until acceptance, so that an invitation does not reveal whether an account exists. */
  grantee_id: string | null;
  grantee_name: string | null;
  grantee_public_key: Base64 | null;
  /** A newer account on `grantee_email`. It gets nothing until the owner renews the share. */
  replacement_grantee: PeerIdentity | null;
  /** A `SharePolicy` that the owner encrypted for the owner. */
  owner_policy: Base64;
  policy_version: number;
  /** Increments when a grant is removed, which makes the grantee's devices take a snapshot. */
  access_version: number;
  /** Set when the share ends or narrows, and cleared once the grants that it lost are deleted. */
  has_stale_grants: boolean;
  /** Null if the mail server refused the last invitation. */
  invitation_sent_at: Timestamp | null;
  keys_delivered_at: Timestamp | null;
  /** How many reminders about undelivered keys the owner has been sent. */
  key_reminder_count: number;
  access_requested_at: Timestamp | null;
  /** When an emergency share becomes readable. Null unless requested or approved. */
  access_opens_at: Timestamp | null;
  /** What the current emergency request needs next. `opening_mail` follows the in-app notice. */
  next_access_notice: 'request' | 'reminder' | 'opening' | 'opening_mail' | null;
  /** Increments with each operation on the share, so that a device can tell the newer of two copies. */
  revision: number;
  created_at: Timestamp;
  updated_at: Timestamp;
  responded_at: Timestamp | null;
  ended_at: Timestamp | null;
  ended_by: 'owner' | 'grantee' | null;
}

/** `shareGrants/{share_id}_{record_id}`. No client can read or write it. */
export interface ShareGrant {
  share_id: string;
  vault_id: string;
  record_type: RecordType;
  record_id: string;
  key_version: number;
  wrapped_key_for_grantee: Base64;
}

/** `shares/{share_id}/events/{id}`. Only the server reads and writes it. */
export interface ShareEvent {
  id: string;
  type:
    | 'invited'
    | 'accepted'
    | 'declined'
    | 'keys_delivered'
    | 'changed'
    | 'renewed'
    | 'revoked'
    | 'left'
    | 'item_edited'
    | 'access_requested'
    | 'access_approved'
    | 'access_declined'
    | 'access_closed';
  actor_id: string;
  item_id: string | null;
  created_at: Timestamp;
}

/** The fields of an item or document that decide who gets it. Only a document has `item_ids`. */
export type ShareableRecord = Pick<
  EncryptedRecord,
  'id' | 'vault_id' | 'deleted_at' | 'granted_share_ids'
> & { item_ids?: string[] };

/** The states that count toward the plan's share limit. */
export const OPEN_SHARE_STATES: readonly ShareState[] = ['pending', 'active'];

export function isShareOpen(share: Pick<ShareRecord, 'state'>): boolean {
  return OPEN_SHARE_STATES.includes(share.state);
}

const RESEND_INTERVAL_MS = 60 * MINUTE_MS;

/** The earliest time at which the invitation can be mailed again. */
export function getResendTime(share: ShareRecord): Timestamp {
  return share.invitation_sent_at === null ? 0 : share.invitation_sent_at + RESEND_INTERVAL_MS;
}

/** True when the server serves the share's records and keys to its grantee. */
export function isShareReadable(share: ShareRecord, now: Timestamp): boolean {
  if (share.state !== 'active') {
    return false;
  }
  if (share.access_delay_days === null) {
    return true;
  }
  return share.access_opens_at !== null && share.access_opens_at <= now;
}

export function isItemInScope(terms: ShareTerms, itemId: string): boolean {
  return terms.scope === 'full_vault' || terms.item_ids.includes(itemId);
}

export function isDocumentInScope(
  terms: ShareTerms,
  document: { id: string; item_ids: string[] },
): boolean {
  return (
    terms.scope === 'full_vault' ||
    terms.document_ids.includes(document.id) ||
    document.item_ids.some(itemId => terms.item_ids.includes(itemId))
  );
}

export function isRecordInScope(terms: ShareTerms, record: ShareableRecord): boolean {
  if (record.deleted_at !== null) {
    return false;
  }
  return record.item_ids === undefined
    ? isItemInScope(terms, record.id)
    : isDocumentInScope(terms, { id: record.id, item_ids: record.item_ids });
}

/**
 * True when `share` has a valid grant for `record`. Grants are deleted in batches after a share
 * ends or narrows, so `granted_share_ids` alone does not decide it.
 */
export function isRecordGranted(share: ShareRecord, record: ShareableRecord): boolean {
  return (
    share.state === 'active' &&
    record.granted_share_ids.includes(share.id) &&
    isRecordInScope(share, record)
  );
}
