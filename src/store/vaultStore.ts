import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { VaultItem } from '../domain/vaultContent';
import { getVaultRole, type VaultRole } from '../domain/vaultRole';
import type { VaultItems, VaultService, VaultState } from '../services/vault/vaultTypes';
import { useVaultSession } from './appContext';
import { useSyncStore } from './syncStore';

export function useVaultStore<Selected>(selector: (state: VaultState) => Selected): Selected {
  return useStore(useVaultSession().vault.state, selector);
}

export function useVaultActions(): Omit<VaultService, 'state'> {
  return useVaultSession().vault;
}

/** Also the id of the signed-in user. */
export function useOwnVaultId(): string {
  return useVaultSession().context.userId;
}

/** Undefined until the vault's first sync, and after access to it ends. */
export function useVaultItems(vaultId: string): VaultItems | undefined {
  return useVaultStore(state => state.vaults[vaultId]);
}

/** Undefined if the item is deleted, unreadable or no longer shared. */
export function useVaultItem(vaultId: string, itemId: string): VaultItem | undefined {
  return useVaultStore(state => state.vaults[vaultId]?.items.find(item => item.id === itemId));
}

export function useVaultRole(vaultId: string): VaultRole | null {
  const userId = useOwnVaultId();
  return useSyncStore(state => getVaultRole(userId, vaultId, state.account?.incoming_shares ?? []));
}

/** The lookup gives null for anyone but the user and the people who share with or from the user. */
export function usePersonName(): (userId: string) => string | null {
  const user = useSyncStore(state => state.account?.user);
  const outgoingShares = useSyncStore(state => state.account?.outgoing_shares);
  const incomingShares = useSyncStore(state => state.account?.incoming_shares);
  return useCallback(
    userId =>
      (userId === user?.id ? user.display_name : null) ??
      outgoingShares?.find(share => share.grantee_id === userId)?.grantee_name ??
      incomingShares?.find(share => share.vault_id === userId)?.owner_name ??
      null,
    [user, outgoingShares, incomingShares],
  );
}
