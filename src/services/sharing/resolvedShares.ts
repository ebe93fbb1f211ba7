import type { WrappingKey } from '../../crypto/keyTypes';
import type { SharePolicy } from '../../crypto/sharePolicy';
import type { Base64 } from '../../domain/primitives';
import type { ShareRecord } from '../../domain/shareRecords';
import type { PeerKeys } from './peerKeys';
import type { ShareStatus } from './sharingTypes';

/** A share row together with what this device has checked about it. */
export interface ResolvedShare {
  record: ShareRecord;
  status: ShareStatus;
  /** The key whose safety code is shown. With `key_changed` it is the new key. */
  peerPublicKey: Base64 | null;
  /** For the trusted key of the other person. Null when there is none. */
  wrappingKey: WrappingKey | null;
}

export interface OutgoingShare extends ResolvedShare {
  /** Null unless the share is open and its policy passed verification. */
  policy: SharePolicy | null;
}

function getStoredStatus(record: ShareRecord): ShareStatus {
  if (record.state !== 'active') {
    return record.state;
  }
  return record.keys_delivered_at === null ? 'awaiting_keys' : 'active';
}

function resolveWithoutKeys(record: ShareRecord, status: ShareStatus): ResolvedShare {
  return { record, status, peerPublicKey: null, wrappingKey: null };
}

export async function resolveOutgoingShare(
  peerKeys: PeerKeys,
  record: ShareRecord,
  policy: SharePolicy | null,
): Promise<OutgoingShare> {
  if (record.state === 'declined' || record.state === 'revoked') {
    return { ...resolveWithoutKeys(record, record.state), policy: null };
  }
  if (policy === null) {
    return { ...resolveWithoutKeys(record, 'invalid_policy'), policy };
  }
  if (record.state === 'pending' || record.grantee_public_key === null) {
    return { ...resolveWithoutKeys(record, 'pending'), policy };
  }
  const trustedKey =
    policy.grantee_public_key ?? peerKeys.getPinnedKey(record) ?? record.grantee_public_key;
  const wrappingKey = await peerKeys.getWrappingKey(trustedKey, 'sender');
  const peerPublicKey = record.replacement_grantee?.public_key ?? record.grantee_public_key;
  const isKeyChanged = wrappingKey === null || peerPublicKey !== trustedKey;
  const status = isKeyChanged ? 'key_changed' : getStoredStatus(record);
  // Nothing is wrapped for a key until the policy holds it, whatever grants the server lists.
  const isKeyInPolicy = policy.grantee_public_key !== null;
  return { record, status, peerPublicKey, policy, wrappingKey: isKeyInPolicy ? wrappingKey : null };
}

export async function resolveIncomingShare(
  peerKeys: PeerKeys,
  record: ShareRecord,
  userId: string,
): Promise<ResolvedShare> {
  if (record.state !== 'active') {
    return resolveWithoutKeys(record, record.state);
  }
  const peerPublicKey = record.owner_public_key;
  const isTrusted =
    record.grantee_id === userId &&
    (peerKeys.getPinnedKey(record) ?? peerPublicKey) === peerPublicKey;
  const wrappingKey = isTrusted ? await peerKeys.getWrappingKey(peerPublicKey, 'recipient') : null;
  const status = wrappingKey === null ? 'key_changed' : getStoredStatus(record);
  return { record, status, peerPublicKey, wrappingKey };
}
