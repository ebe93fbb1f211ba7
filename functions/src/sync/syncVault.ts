import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../src/domain/errors';
import type { OperationInput } from '../../../src/domain/operations/defineOperation';
import { syncVaultOperation, type VaultPage } from '../../../src/domain/operations/syncOperations';
import type { CallerContext } from '../context';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';
import { findReadableShare, readOpenShares } from '../sharing/shareQueries';
import { readChangedRecords, selectGrantedRecords } from './changedRecords';

/** `share` is null for the owner. */
async function readVaultAccess(context: CallerContext, transaction: Transaction, vaultId: string) {
  const { firestore, caller, getTime } = context;
  const vault = (await transaction.get(getCollections(firestore).vaults.doc(vaultId))).data();
  const share =
    caller.id === vaultId
      ? null
      : findReadableShare(
          await readOpenShares(firestore, transaction, vaultId),
          caller.id,
          getTime(),
        );
  if (vault === undefined || share === undefined) {
    throw new AppError('permission_denied', `User ${caller.id} cannot read vault ${vaultId}`);
  }
  const epoch =
    share === null ? `owner:${vault.purge_version}` : `${share.id}:${share.access_version}`;
  return { share, epoch, latestSequence: vault.change_sequence };
}

async function readVaultPage(
  context: CallerContext,
  transaction: Transaction,
  { vault_id: vaultId, cursor }: OperationInput<typeof syncVaultOperation>,
): Promise<VaultPage> {
  const { firestore } = context;
  const { share, epoch, latestSequence } = await readVaultAccess(context, transaction, vaultId);
  const canContinue = cursor?.epoch === epoch && cursor.change_sequence <= latestSequence;
  const afterSequence = canContinue ? cursor.change_sequence : 0;

  const { records, hasMore } =
    afterSequence === latestSequence
      ? { records: [], hasMore: false }
      : await readChangedRecords(firestore, transaction, { vaultId, share, afterSequence });
  const lastSequence = records.at(-1)?.record.change_sequence ?? afterSequence;
  return {
    records:
      share === null ? records : await selectGrantedRecords(firestore, transaction, share, records),
    starts_snapshot: !canContinue,
    cursor: { epoch, change_sequence: hasMore ? lastSequence : latestSequence },
    has_more: hasMore,
  };
}

/** A read-only transaction sees one instant, so no write can fall between the page and its cursor. */
export const syncVault = defineHandler(syncVaultOperation, (context, input) =>
  context.firestore.runTransaction(transaction => readVaultPage(context, transaction, input), {
    readOnly: true,
  }),
);
