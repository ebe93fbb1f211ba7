import type { ReplicaItem, VaultReplica } from '../sync/replicaTypes';

type Vaults = Record<string, VaultReplica>;

/** The items of other people's vaults that are in `previousVaults` and not in `vaults`. */
export function listRemovedSharedItems(
  previousVaults: Vaults,
  vaults: Vaults,
  ownVaultId: string,
): ReplicaItem[] {
  return Object.entries(previousVaults)
    .filter(([vaultId, vault]) => vaultId !== ownVaultId && vault !== vaults[vaultId])
    .flatMap(([vaultId, vault]) =>
      [...vault.items.values()].filter(item => vaults[vaultId]?.items.has(item.id) !== true),
    );
}
