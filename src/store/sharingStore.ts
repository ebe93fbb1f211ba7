import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type AudienceMember, getItemAudience } from '../services/sharing/itemAudience';
import type { SharingService, SharingState, ShareView } from '../services/sharing/sharingTypes';
import { useVaultSession } from './appContext';

export function useSharingStore<Selection>(
  selector: (state: SharingState) => Selection,
): Selection {
  return useStore(useVaultSession().sharing.state, selector);
}

export function useSharingActions(): Omit<SharingService, 'state'> {
  return useVaultSession().sharing;
}

/** The outgoing or incoming share with this id. Undefined once the account no longer has it. */
export function useShare(shareId: string): ShareView | undefined {
  return useSharingStore(({ outgoingShares, incomingShares }) =>
    [...outgoingShares, ...incomingShares].find(share => share.record.id === shareId),
  );
}

/** Who can see an item of the own vault, and why. */
export function useItemAudience(itemId: string): AudienceMember[] {
  const { context, replica } = useVaultSession();
  const outgoingShares = useSharingStore(state => state.outgoingShares);
  const item = useStore(replica.state, state => state.vaults[context.userId]?.items.get(itemId));
  return useMemo(
    () => getItemAudience(outgoingShares, itemId, item?.granted_share_ids ?? []),
    [outgoingShares, itemId, item],
  );
}

/** How many invitations await this account's reply. */
export function useInvitationCount(): number {
  return useSharingStore(
    state => state.incomingShares.filter(share => share.status === 'pending').length,
  );
}
