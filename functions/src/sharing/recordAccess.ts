import type { Timestamp } from '../../../src/domain/primitives';
import type { EncryptedRecord } from '../../../src/domain/records';
import {
  isRecordGranted,
  isShareReadable,
  type ShareableRecord,
  type ShareRecord,
} from '../../../src/domain/shareRecords';

export type RecordRole = 'owner' | 'editor' | 'viewer';

/** The shares whose grantee can read `record` at `now`. A closed emergency share is not one. */
function getHoldingShares(
  shares: ShareRecord[],
  record: ShareableRecord,
  now: Timestamp,
): ShareRecord[] {
  return shares.filter(share => isShareReadable(share, now) && isRecordGranted(share, record));
}

/** The owner and every grantee who can read `record` at `now`. */
export function getHolderIds(
  shares: ShareRecord[],
  record: ShareableRecord,
  now: Timestamp,
): string[] {
  const granteeIds = getHoldingShares(shares, record, now).flatMap(share => share.grantee_id ?? []);
  return [record.vault_id, ...granteeIds];
}

/** Null when `userId` cannot read `record` at `now`. */
export function getRecordRole(
  userId: string,
  shares: ShareRecord[],
  record: ShareableRecord,
  now: Timestamp,
): RecordRole | null {
  if (record.vault_id === userId) {
    return 'owner';
  }
  const share = getHoldingShares(shares, record, now).find(
    candidate => candidate.grantee_id === userId,
  );
  if (share === undefined) {
    return null;
  }
  return share.permission === 'edit' ? 'editor' : 'viewer';
}

/** True when someone who has lost `record` knows its key, even if their grant is not yet deleted. */
export function isKeyRotationDue(
  shares: ShareRecord[],
  record: ShareableRecord & Pick<EncryptedRecord, 'needs_key_rotation'>,
): boolean {
  const validGrantCount = shares.filter(share => isRecordGranted(share, record)).length;
  return record.needs_key_rotation || validGrantCount < record.granted_share_ids.length;
}
