import { FieldPath, FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { MAX_GRANTS_PER_BATCH } from '../../../src/domain/operations/shareOperations';
import { isRecordGranted, type ShareRecord } from '../../../src/domain/shareRecords';
import type { ServerDependencies } from '../context';
import { getCollections } from '../database';
import { writeSyncSignals } from '../notifications/writeNotifications';
import { beginVaultUpdate, type VaultUpdate } from '../vault/vaultUpdate';
import { logFailure } from './logFailure';
import { getRecordReference, type RecordHeader, readRecordHeaders } from './recordHeaders';

/**
 * Reads the batch of a share's grants that follows `cursor`, and deletes those for which `isRetained`
 * is false. Resolves to the next cursor, or to null after the last batch.
 */
export async function removeGrantBatch(
  firestore: Firestore,
  transaction: Transaction,
  vaultUpdate: VaultUpdate,
  shareId: string,
  cursor: string | null,
  isRetained: (record: RecordHeader) => boolean,
): Promise<string | null> {
  const vaultId = vaultUpdate.vault.id;
  const query = getCollections(firestore)
    .shareGrants.where('share_id', '==', shareId)
    .orderBy(FieldPath.documentId())
    .limit(MAX_GRANTS_PER_BATCH);
  const { docs } = await transaction.get(cursor === null ? query : query.startAfter(cursor));
  const grants = docs.map(snapshot => snapshot.data());
  const records = await readRecordHeaders(firestore, transaction, vaultId, grants);

  for (const [index, snapshot] of docs.entries()) {
    const record = records[index];
    if (record === undefined) {
      transaction.delete(snapshot.ref);
    } else if (!isRetained(record)) {
      transaction.delete(snapshot.ref);
      transaction.update(getRecordReference(firestore, snapshot.data()), {
        granted_share_ids: FieldValue.arrayRemove(shareId),
        needs_key_rotation: true,
        change_sequence: vaultUpdate.assignChangeSequence(),
      });
    }
  }
  vaultUpdate.writeVault();
  writeSyncSignals(firestore, transaction, [vaultId]);
  return docs[MAX_GRANTS_PER_BATCH - 1]?.id ?? null;
}

function removeStaleGrantBatch(firestore: Firestore, share: ShareRecord, cursor: string | null) {
  return firestore.runTransaction(async transaction => {
    const vaultUpdate = await beginVaultUpdate(firestore, transaction, share.vault_id);
    const reference = getCollections(firestore).shares.doc(share.id);
    const currentShare = (await transaction.get(reference)).data();
    if (currentShare === undefined) {
      return null;
    }
    const nextCursor = await removeGrantBatch(
      firestore,
      transaction,
      vaultUpdate,
      share.id,
      cursor,
      record => isRecordGranted(currentShare, record),
    );
    // A share that narrowed again during the scan can have stale grants before the cursor.
    if (nextCursor === null && currentShare.access_version === share.access_version) {
      transaction.update(reference, { has_stale_grants: false });
    }
    return nextCursor;
  });
}

/**
 * Deletes one batch, which keeps the reply prompt for any size of share. The stale grants already
 * give no access, and the owner's key rotation or `removeAllStaleGrants` deletes the rest.
 */
export async function startStaleGrantRemoval(
  firestore: Firestore,
  share: ShareRecord,
): Promise<void> {
  if (share.has_stale_grants) {
    await removeStaleGrantBatch(firestore, share, null).catch(logFailure('Grant removal', share));
  }
}

export async function removeStaleGrants(firestore: Firestore, share: ShareRecord): Promise<void> {
  let cursor: string | null = null;
  do {
    cursor = await removeStaleGrantBatch(firestore, share, cursor);
  } while (cursor !== null);
}

export async function removeAllStaleGrants({ firestore }: ServerDependencies): Promise<void> {
  const query = getCollections(firestore).shares.where('has_stale_grants', '==', true);
  for (const snapshot of (await query.get()).docs) {
    const share = snapshot.data();
    await removeStaleGrants(firestore, share).catch(logFailure('Grant removal', share));
  }
}
