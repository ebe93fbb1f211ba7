import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../src/domain/errors';
import { assertWithinItemLimits, getCountDeltas } from '../../../src/domain/itemLimits';
import type { MutationResult } from '../../../src/domain/operations/vaultOperations';
import { getEffectivePlan, type Plan } from '../../../src/domain/plans';
import type { Timestamp } from '../../../src/domain/primitives';
import type { ItemRecord } from '../../../src/domain/records';
import type { ShareRecord } from '../../../src/domain/shareRecords';
import type { CallerContext } from '../context';
import { getCollections } from '../database';
import { writeNotifications, writeSyncSignals } from '../notifications/writeNotifications';
import { getHolderIds, getRecordRole } from '../sharing/recordAccess';
import { readOpenShares } from '../sharing/shareQueries';
import { beginVaultUpdate, type VaultUpdate } from './vaultUpdate';

interface MutationTarget {
  mutation_id: string;
  vault_id: string;
  item_id: string;
}

/** What one item mutation has read. The caller is the vault's owner or an editor of the item. */
export interface ItemMutation extends Pick<CallerContext, 'firestore' | 'caller'> {
  transaction: Transaction;
  now: Timestamp;
  isOwner: boolean;
  vaultUpdate: VaultUpdate;
  /** The plan of the vault's owner, whoever calls. */
  plan: Plan;
  openShares: ShareRecord[];
  /** Undefined before the item is created and after it is purged. */
  storedItem: ItemRecord | undefined;
}

async function readItemMutation(
  { firestore, caller, getTime }: CallerContext,
  transaction: Transaction,
  { vault_id: vaultId, item_id: itemId }: MutationTarget,
): Promise<ItemMutation> {
  const { items, entitlements } = getCollections(firestore);
  const vaultUpdate = await beginVaultUpdate(firestore, transaction, vaultId);
  const [itemSnapshot, entitlementSnapshot, openShares] = await Promise.all([
    transaction.get(items.doc(itemId)),
    transaction.get(entitlements.doc(vaultId)),
    readOpenShares(firestore, transaction, vaultId),
  ]);
  const storedItem = itemSnapshot.data();
  const entitlement = entitlementSnapshot.data();
  const now = getTime();

  const isOwner = caller.id === vaultId;
  const isPermitted =
    storedItem === undefined
      ? isOwner
      : storedItem.vault_id === vaultId &&
        (isOwner || getRecordRole(caller.id, openShares, storedItem, now) === 'editor');
  if (!isPermitted) {
    throw new AppError('permission_denied', `User ${caller.id} cannot write item ${itemId}`);
  }
  const plan = entitlement === undefined ? 'free' : getEffectivePlan(entitlement, now);
  return {
    firestore,
    caller,
    transaction,
    now,
    isOwner,
    vaultUpdate,
    plan,
    openShares,
    storedItem,
  };
}

/** Runs `applyMutation` in a transaction, unless `target.mutation_id` has been applied before. */
export function runItemMutation(
  context: CallerContext,
  target: MutationTarget,
  applyMutation: (mutation: ItemMutation) => MutationResult | Promise<MutationResult>,
): Promise<MutationResult> {
  const { firestore, caller } = context;
  const resultReference = getCollections(firestore).mutationResults.doc(
    `${caller.id}_${target.mutation_id}`,
  );
  return firestore.runTransaction<MutationResult>(async transaction => {
    const storedResult = (await transaction.get(resultReference)).data();
    if (storedResult !== undefined) {
      return { status: 'applied', version: storedResult.version };
    }
    const mutation = await readItemMutation(context, transaction, target);
    const result = await applyMutation(mutation);
    if (result.status === 'applied') {
      transaction.set(resultReference, {
        user_id: caller.id,
        vault_id: target.vault_id,
        version: result.version,
        created_at: mutation.now,
      });
    }
    return result;
  });
}

export function assertOwner(mutation: ItemMutation, action: string): void {
  if (!mutation.isOwner) {
    throw new AppError('permission_denied', `Only the owner can ${action}`);
  }
}

/**
 * Checks the limits, then writes `item` and the vault's counters, and tells everyone who held the
 * item before the change. It is the mutation's last step.
 */
export function writeItem(
  mutation: ItemMutation,
  item: Omit<ItemRecord, 'change_sequence'>,
  notificationType: 'item_edited' | 'item_deleted' | null,
): MutationResult {
  const { firestore, transaction, caller, now, vaultUpdate, storedItem } = mutation;
  const deltas = getCountDeltas(storedItem, item);
  assertWithinItemLimits(vaultUpdate.vault, deltas, mutation.plan);
  vaultUpdate.addToCounter('asset_count', deltas.asset_count);
  vaultUpdate.addToCounter('item_count', deltas.item_count);
  transaction.set(getCollections(firestore).items.doc(item.id), {
    ...item,
    change_sequence: vaultUpdate.assignChangeSequence(),
  });
  vaultUpdate.writeVault();

  const holderIds = getHolderIds(mutation.openShares, storedItem ?? item, now);
  writeSyncSignals(firestore, transaction, holderIds);
  if (notificationType !== null) {
    writeNotifications(firestore, transaction, holderIds, {
      type: notificationType,
      ref_id: item.id,
      vault_id: item.vault_id,
      actor_id: caller.id,
      actor_name: caller.display_name,
      created_at: now,
    });
  }
  return { status: 'applied', version: item.version };
}
