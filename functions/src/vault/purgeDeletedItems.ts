import type { Firestore } from 'firebase-admin/firestore';

import { SOFT_DELETE_RETENTION_DAYS } from '../../../src/domain/limits';
import { DAY_MS, type Timestamp } from '../../../src/domain/primitives';
import type { ServerDependencies } from '../context';
import { getCollections } from '../database';
import { writeSyncSignals } from '../notifications/writeNotifications';
import { listPreviousVersionReferences } from './itemHistory';
import { beginVaultUpdate } from './vaultUpdate';

function purgeItem(firestore: Firestore, itemId: string, cutoff: Timestamp): Promise<void> {
  const itemReference = getCollections(firestore).items.doc(itemId);
  return firestore.runTransaction(async transaction => {
    const item = (await transaction.get(itemReference)).data();
    // The owner may have restored the item since the query.
    if (item === undefined || item.deleted_at === null || item.deleted_at > cutoff) {
      return;
    }
    const vaultUpdate = await beginVaultUpdate(firestore, transaction, item.vault_id);
    for (const versionReference of listPreviousVersionReferences(firestore, item)) {
      transaction.delete(versionReference);
    }
    transaction.delete(itemReference);
    vaultUpdate.addToCounter('purge_version', 1);
    vaultUpdate.writeVault();
    writeSyncSignals(firestore, transaction, [item.vault_id]);
  });
}

/** Removes the items whose retention period has ended, with their history. It can be rerun. */
export async function purgeDeletedItems({ firestore, getTime }: ServerDependencies): Promise<void> {
  const cutoff = getTime() - SOFT_DELETE_RETENTION_DAYS * DAY_MS;
  const query = getCollections(firestore).items.where('deleted_at', '<=', cutoff).select();
  for (const { id } of (await query.get()).docs) {
    await purgeItem(firestore, id, cutoff);
  }
}
