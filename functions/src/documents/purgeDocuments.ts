import type { Firestore } from 'firebase-admin/firestore';

import { SOFT_DELETE_RETENTION_DAYS } from '../../../src/domain/limits';
import { DAY_MS, type Timestamp } from '../../../src/domain/primitives';
import type { DocumentRecord } from '../../../src/domain/records';
import type { ServerDependencies } from '../context';
import { getCollections } from '../database';
import { writeSyncSignals } from '../notifications/writeNotifications';
import { beginVaultUpdate } from '../vault/vaultUpdate';
import { deleteBlob, listExpiredBlobs, listVaultBlobIds, markBlobReleased } from './blobStore';
import { discardUpload } from './discardUpload';

async function purgeDocument(
  { firestore, getTime }: ServerDependencies,
  { id, vault_id }: DocumentRecord,
  cutoff: Timestamp,
): Promise<void> {
  const reference = getCollections(firestore).documents.doc(id);
  await firestore.runTransaction(async transaction => {
    const update = await beginVaultUpdate(firestore, transaction, vault_id);
    const document = (await transaction.get(reference)).data();
    // The owner may have restored the document since the query.
    if (document === undefined || document.deleted_at === null || document.deleted_at > cutoff) {
      return;
    }
    transaction.delete(reference);
    markBlobReleased(firestore, transaction, document.blob_ref, getTime());
    update.addToCounter('purge_version', 1);
    update.writeVault();
    writeSyncSignals(firestore, transaction, [vault_id]);
  });
}

/** Deletes the documents whose retention has ended, then their blobs and every abandoned upload. */
export async function purgeDocuments(dependencies: ServerDependencies): Promise<void> {
  const { firestore, getTime } = dependencies;
  const cutoff = getTime() - SOFT_DELETE_RETENTION_DAYS * DAY_MS;
  const expired = await getCollections(firestore).documents.where('deleted_at', '<=', cutoff).get();
  for (const snapshot of expired.docs) {
    await purgeDocument(dependencies, snapshot.data(), cutoff);
  }

  for (const blob of await listExpiredBlobs(firestore, getTime())) {
    await discardUpload(dependencies, blob.vault_id, blob.id);
  }
}

/** Deletes every document and blob of a deleted account, including unfinished uploads. */
export async function purgeVaultDocuments(firestore: Firestore, vaultId: string): Promise<void> {
  const { documents } = getCollections(firestore);
  for (const snapshot of (await documents.where('vault_id', '==', vaultId).select().get()).docs) {
    await snapshot.ref.delete();
  }
  for (const blobId of await listVaultBlobIds(firestore, vaultId)) {
    await deleteBlob(firestore, blobId);
  }
}
