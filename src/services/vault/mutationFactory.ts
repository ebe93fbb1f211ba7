import { AppError } from '../../domain/errors';
import { createEmptyContent, getItemContent, listChangedKeys } from '../../domain/itemChanges';
import {
  assertItemSize,
  assertWithinItemLimits,
  type CountedItem,
  countItems,
  getCountDeltas,
  type ItemCounts,
} from '../../domain/itemLimits';
import { itemPayloadSchema } from '../../domain/items/itemPayload';
import { getEffectivePlan } from '../../domain/plans';
import type { ItemContent } from '../../domain/vaultContent';
import { getVaultRole } from '../../domain/vaultRole';
import type { ObservableState } from '../observableState';
import type { SessionContext } from '../session/sessionContext';
import type { ReplicaService } from '../sync/replicaTypes';
import type { SyncService } from '../sync/syncTypes';
import type { MutationQueue } from './mutationQueue';
import { isFailed, isPending, type QueuedMutation } from './queuedMutation';
import type { NewItem, SaveItemRequest, VaultState } from './vaultTypes';
import { findItemHeader } from './vaultView';

interface MutationSources {
  sync: SyncService;
  replica: ReplicaService;
  queue: MutationQueue;
  view: ObservableState<VaultState>;
}

type MutationFields = Pick<
  QueuedMutation,
  'vault_id' | 'item_id' | 'action' | 'base_version' | 'content'
>;

/** Builds mutations from the current state, and throws for one that the server is sure to refuse. */
export function createMutationFactory(
  { dependencies: { crypto, clock }, userId }: SessionContext,
  { sync, replica, queue, view }: MutationSources,
) {
  const getReplica = (vaultId: string) => replica.state.getState().vaults[vaultId];

  function listItems(vaultId: string) {
    const vault = view.getState().vaults[vaultId];
    return [...(vault?.items ?? []), ...(vault?.deletedItems ?? [])];
  }

  function getOwnItem(itemId: string) {
    const item = listItems(userId).find(({ id }) => id === itemId);
    const header = findItemHeader(getReplica(userId), itemId);
    const knownItem = item ?? (header && { ...header, ...createEmptyContent(header) });
    if (knownItem === undefined) {
      throw new AppError('not_found', `Item ${itemId} is not in vault ${userId}`);
    }
    return knownItem;
  }

  /** Before the first sync the plan is unknown, and only the server checks. */
  function assertOwnLimits(deltas: ItemCounts): void {
    const { account } = sync.state.getState();
    if (account !== null) {
      const plan = getEffectivePlan(account.entitlement, sync.getServerTime());
      assertWithinItemLimits(countItems(listItems(userId)), deltas, plan);
    }
  }

  /** Content that fails this check would be unreadable on every device once saved. */
  function validateContent({ kind, category, payload }: ItemContent): ItemContent {
    const json = JSON.stringify(payload);
    assertItemSize(crypto.encodeUtf8(json).length);
    const result = itemPayloadSchema.safeParse(JSON.parse(json));
    if (!result.success) {
      throw new AppError('invalid_input', 'The payload does not match itemPayloadSchema');
    }
    return { kind, category, payload: result.data };
  }

  function createMutation(fields: MutationFields, changedKeys: string[] = []): QueuedMutation {
    return {
      ...fields,
      id: crypto.createUuid(),
      changed_keys: changedKeys,
      restores_item: false,
      queued_at: clock.getTime(),
      status: { name: 'pending' },
    };
  }

  function createSave(request: SaveItemRequest & { itemId: string }): QueuedMutation {
    const { vaultId, itemId, baseVersion } = request;
    const content = validateContent(request.content);
    const item = listItems(vaultId).find(({ id }) => id === itemId);
    const role = getVaultRole(
      userId,
      vaultId,
      sync.state.getState().account?.incoming_shares ?? [],
    );
    if (role === 'owner') {
      const previous: CountedItem | undefined = item ?? findItemHeader(getReplica(userId), itemId);
      const next = { kind: content.kind, deleted_at: previous?.deleted_at ?? null };
      assertOwnLimits(getCountDeltas(previous, next));
    } else if (role !== 'editor' || item === undefined) {
      throw new AppError('permission_denied', `User ${userId} cannot edit item ${itemId}`);
    }
    const previousKeys = queue.state
      .getState()
      .entries.filter(mutation => isPending(mutation) && mutation.item_id === itemId)
      .flatMap(mutation => mutation.changed_keys);
    const newKeys = item === undefined ? [] : listChangedKeys(item.payload, content.payload);
    return createMutation(
      { vault_id: vaultId, item_id: itemId, action: 'save', base_version: baseVersion, content },
      [...new Set([...previousKeys, ...newKeys])],
    );
  }

  function createInserts(items: NewItem[]): QueuedMutation[] {
    const existingIds = new Set(listItems(userId).map(({ id }) => id));
    const newItems = items.filter(({ id }) => !existingIds.has(id));
    assertOwnLimits(countItems(newItems.map(({ content }) => ({ ...content, deleted_at: null }))));
    return newItems.map(({ id, content }) =>
      createMutation({
        vault_id: userId,
        item_id: id,
        action: 'save',
        base_version: 0,
        content: validateContent(content),
      }),
    );
  }

  function createDeletionChange(action: 'delete' | 'restore', itemId: string): QueuedMutation {
    const item = getOwnItem(itemId);
    if (action === 'restore') {
      assertOwnLimits(getCountDeltas(item, { ...item, deleted_at: null }));
    }
    return createMutation({
      vault_id: userId,
      item_id: itemId,
      action,
      base_version: item.version,
      content: getItemContent(item),
    });
  }

  function createVersionRestore(itemId: string, content: ItemContent): QueuedMutation {
    const baseVersion = getOwnItem(itemId).version;
    return createSave({ vaultId: userId, itemId, baseVersion, content });
  }

  /** A refused change keeps its base version, so that it cannot replace a later edit unasked. */
  function createRetry(mutationId: string): QueuedMutation {
    const failed = queue.state.getState().entries.find(({ id }) => id === mutationId);
    if (failed === undefined || !isFailed(failed)) {
      throw new AppError('not_found', `Mutation ${mutationId} has not failed`);
    }
    const retry = { ...failed, status: { name: 'pending' as const } };
    if (failed.status.name === 'refused') {
      if (failed.status.is_redacted) {
        throw new AppError('permission_denied', `Mutation ${mutationId} is redacted`);
      }
      return retry;
    }
    const header = findItemHeader(getReplica(failed.vault_id), failed.item_id);
    if (header !== undefined) {
      return { ...retry, base_version: header.version, restores_item: header.deleted_at !== null };
    }
    // Devices would take version 1 under a purged item's id for a rollback, so it gets a new id.
    return { ...retry, item_id: crypto.createUuid(), base_version: 0 };
  }

  return { createSave, createInserts, createDeletionChange, createVersionRestore, createRetry };
}
