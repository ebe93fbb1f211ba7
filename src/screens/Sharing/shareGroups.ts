import { isShareOpen } from '../../domain/shareRecords';
import type { ShareView } from '../../services/sharing/sharingTypes';

/** Splits `shares`, which is newest first, into the sections of the Family tab. */
export function groupShares(shares: ShareView[]) {
  const openShares = shares.filter(share => isShareOpen(share.record));
  const isNewestOfAddress = (share: ShareView) =>
    shares.find(({ peerEmail }) => peerEmail === share.peerEmail) === share;
  return {
    hasOpenShares: openShares.length > 0,
    activeShares: openShares.filter(share => share.record.state === 'active'),
    pendingShares: openShares.filter(share => share.record.state === 'pending'),
    endedShares: shares.filter(share => !isShareOpen(share.record) && isNewestOfAddress(share)),
  };
}

/** True when the grantee, `userId`, has the keys and no emergency delay withholds them. */
export function canOpenVault({ record, emergencyStatus }: ShareView, userId: string): boolean {
  return (
    record.state === 'active' &&
    record.grantee_id === userId &&
    record.keys_delivered_at !== null &&
    (emergencyStatus === null || emergencyStatus === 'open')
  );
}

/** True for the newer account of the grantee's address, which gets nothing until a renewal. */
export function isAwaitingRenewal({ record }: ShareView, userId: string): boolean {
  return record.replacement_grantee?.user_id === userId;
}

/** A full-vault share grants every record, so its owner is asked to compare safety codes. */
export function shouldCompareCodes({ terms, status, isVerified }: ShareView): boolean {
  return (
    terms.scope === 'full_vault' &&
    !isVerified &&
    (status === 'active' || status === 'awaiting_keys')
  );
}
