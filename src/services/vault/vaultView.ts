import type { VaultItem } from '../../domain/vaultContent';
import type { ItemHeader, ReplicaItem, VaultReplica } from '../sync/replicaTypes';
import { reuseIfEqual } from '../sync/reuseIfEqual';
import { isFailed, isPending, type QueuedMutation } from './queuedMutation';
import type { FailedMutation, VaultItems, VaultState } from './vaultTypes';

export function findItemHeader(
  replica: VaultReplica | undefined,
  itemId: string,
): ItemHeader | undefined {
  return replica?.items.get(itemId) ?? replica?.unreadableItems.get(itemId);
}

function convertReplicaItem(item: ReplicaItem): VaultItem {
  return {
    id: item.id,
    vault_id: item.vault_id,
    kind: item.kind,
    category: item.category,
    payload: item.payload,
    version: item.version,
    updated_by: item.updated_by,
    created_at: item.created_at,
    updated_at: item.updated_at,
    deleted_at: item.deleted_at,
    is_unsynced: false,
  };
}

function applyMutation(
  item: VaultItem | undefined,
  mutation: QueuedMutation,
  userId: string,
): VaultItem | undefined {
  const { status } = mutation;
  const isUnsynced = isPending(mutation);
  if (mutation.action !== 'save') {
    const deletedAt = mutation.action === 'delete' ? mutation.queued_at : null;
    return item && { ...item, deleted_at: deletedAt, is_unsynced: isUnsynced };
  }
  if (status.name === 'applied' && item !== undefined && item.version >= status.version) {
    return item;
  }
  return {
    ...mutation.content,
    id: mutation.item_id,
    vault_id: mutation.vault_id,
    // The replica's version would let the next edit replace a change that this content lacks.
    version: status.name === 'applied' ? status.version : mutation.base_version,
    updated_by: userId,
    created_at: item?.created_at ?? mutation.queued_at,
    updated_at: mutation.queued_at,
    deleted_at: null,
    is_unsynced: isUnsynced,
  };
}

/**
 * Returns a function that applies the queue to the replicas. Whatever did not change keeps its
 * identity from call to call, so that rows and lists do not render again.
 */
export function createVaultViewBuilder(userId: string) {
  const convertedItems = new WeakMap<ReplicaItem, VaultItem>();

  function getServerItem(replicaItem: ReplicaItem): VaultItem {
    const item = convertedItems.get(replicaItem) ?? convertReplicaItem(replicaItem);
    convertedItems.set(replicaItem, item);
    return item;
  }

  function buildVaultItems(
    replica: VaultReplica | undefined,
    mutations: QueuedMutation[],
    previous: VaultItems | undefined,
  ): VaultItems {
    const itemsById = new Map<string, VaultItem>();
    replica?.items.forEach((item, itemId) => itemsById.set(itemId, getServerItem(item)));
    for (const mutation of mutations) {
      const item = applyMutation(itemsById.get(mutation.item_id), mutation, userId);
      if (item !== undefined) {
        itemsById.set(item.id, item);
      }
    }
    const previousItems = new Map(previous?.items.map(item => [item.id, item]));
    const allItems = [...itemsById.values()].map(item =>
      reuseIfEqual(previousItems.get(item.id), item),
    );
    const items = allItems.filter(item => item.deleted_at === null);
    const deletedItems = allItems.filter(item => item.deleted_at !== null);
    const unreadableItems = [...(replica?.unreadableItems.values() ?? [])].filter(
      ({ id, deleted_at }) => deleted_at === null && !mutations.some(entry => entry.item_id === id),
    );
    return reuseIfEqual(previous, {
      items: reuseIfEqual(previous?.items, items),
      deletedItems: reuseIfEqual(previous?.deletedItems, deletedItems),
      unreadableItems: reuseIfEqual(previous?.unreadableItems, unreadableItems),
    });
  }

  function describeFailure(
    mutation: QueuedMutation,
    replica: VaultReplica | undefined,
  ): FailedMutation {
    const { status } = mutation;
    const common = {
      mutationId: mutation.id,
      vaultId: mutation.vault_id,
      itemId: mutation.item_id,
      action: mutation.action,
      localContent: mutation.content,
      queuedAt: mutation.queued_at,
    };
    if (status.name === 'refused') {
      const { error_code: errorCode, is_redacted: isRedacted } = status;
      return { ...common, cause: 'refusal', errorCode, isRedacted };
    }
    const replicaItem = replica?.items.get(mutation.item_id);
    return {
      ...common,
      cause: 'conflict',
      serverItem: replicaItem ? getServerItem(replicaItem) : null,
    };
  }

  return function buildVaultView(
    replicas: Record<string, VaultReplica>,
    mutations: QueuedMutation[],
    previous: VaultState | undefined,
  ): VaultState {
    const activeMutations = mutations.filter(mutation => !isFailed(mutation));
    const vaultIds = new Set(Object.keys(replicas));
    // The own vault takes new items before its first pull.
    if (activeMutations.some(mutation => mutation.vault_id === userId)) {
      vaultIds.add(userId);
    }
    const vaults: VaultState['vaults'] = {};
    for (const vaultId of vaultIds) {
      const replica = replicas[vaultId];
      const visibleMutations = activeMutations.filter(
        ({ vault_id, item_id }) =>
          vault_id === vaultId && (vaultId === userId || replica?.items.has(item_id)),
      );
      vaults[vaultId] = buildVaultItems(replica, visibleMutations, previous?.vaults[vaultId]);
    }
    const failedMutations = mutations
      .filter(isFailed)
      .map(mutation => describeFailure(mutation, replicas[mutation.vault_id]));
    return {
      vaults: reuseIfEqual(previous?.vaults, vaults),
      unsyncedCount: mutations.filter(isPending).length,
      failedMutations: reuseIfEqual(previous?.failedMutations, failedMutations),
    };
  };
}
