import { computeKeyFingerprint } from '../../crypto/keyFingerprint';
import type { Timestamp } from '../../domain/primitives';
import { isShareReadable, type ShareRecord } from '../../domain/shareRecords';
import { normalizeShareTerms } from '../../domain/sharing/shareTerms';
import type { SessionContext } from '../session/sessionContext';
import type { PeerKeys } from './peerKeys';
import type { ResolvedShare } from './resolvedShares';
import type { EmergencyAccessStatus, ShareView } from './sharingTypes';

function getEmergencyStatus(
  record: ShareRecord,
  syncTime: Timestamp,
): EmergencyAccessStatus | null {
  if (record.access_delay_days === null) {
    return null;
  }
  // The reply to an approval is newer than the last sync.
  if (isShareReadable(record, Math.max(syncTime, record.updated_at))) {
    return 'open';
  }
  return record.access_requested_at === null ? 'closed' : 'requested';
}

export async function createShareView(
  { dependencies, keys, userId }: SessionContext,
  peerKeys: PeerKeys,
  { record, status, peerPublicKey }: ResolvedShare,
  syncTime: Timestamp,
): Promise<ShareView> {
  const isOutgoing = record.vault_id === userId;
  return {
    record,
    terms: normalizeShareTerms(record),
    status,
    emergencyStatus: getEmergencyStatus(record, syncTime),
    peerName: isOutgoing ? record.grantee_name : record.owner_name,
    peerEmail: isOutgoing ? record.grantee_email : record.owner_email,
    keyFingerprint:
      peerPublicKey === null
        ? null
        : await computeKeyFingerprint(dependencies.crypto, keys.publicKey, peerPublicKey),
    isVerified:
      status !== 'key_changed' && peerPublicKey !== null && peerKeys.isKeyVerified(peerPublicKey),
  };
}
