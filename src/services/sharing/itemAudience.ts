import { isItemInScope, isShareOpen } from '../../domain/shareRecords';
import type { ShareView } from './sharingTypes';

export interface AudienceMember {
  share: ShareView;
  reason: 'full_vault' | 'chosen_item';
  /** False while the invitation is pending, the key is undelivered or emergency access is closed. */
  canOpenNow: boolean;
}

/** Who can see an own item, and why. `grantedShareIds` is the item's `granted_share_ids`. */
export function getItemAudience(
  outgoingShares: ShareView[],
  itemId: string,
  grantedShareIds: readonly string[],
): AudienceMember[] {
  return outgoingShares
    .filter(share => isShareOpen(share.record) && isItemInScope(share.terms, itemId))
    .map(share => ({
      share,
      reason: share.terms.scope === 'full_vault' ? 'full_vault' : 'chosen_item',
      canOpenNow:
        grantedShareIds.includes(share.record.id) &&
        (share.emergencyStatus === null || share.emergencyStatus === 'open'),
    }));
}
