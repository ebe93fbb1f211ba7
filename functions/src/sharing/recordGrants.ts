import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { DocumentRecord, EncryptedRecord, ItemRecord } from '../../../src/domain/records';
import {
  isRecordGranted,
  type ShareableRecord,
  type ShareRecord,
} from '../../../src/domain/shareRecords';
import { getCollections, readQueryRecords } from '../database';
import type { VaultUpdate } from '../vault/vaultUpdate';

type GrantFields = Pick<EncryptedRecord, 'granted_share_ids' | 'needs_key_rotation'>;

export function getGrantReference(firestore: Firestore, shareId: string, recordId: string) {
  return getCollections(firestore).shareGrants.doc(`${shareId}_${recordId}`);
}

/** Makes the grantee's devices replace their copy of the vault with a snapshot. */
export function incrementAccessVersion(
  firestore: Firestore,
  transaction: Transaction,
  shareId: string,
): void {
  transaction.update(getCollections(firestore).shares.doc(shareId), {
    access_version: FieldValue.increment(1),
  });
}

/**
 * Deletes the grants that `record` loses by being deleted or detached, and takes a deleted record
 * out of the lists of `openShares`. Pass `record` as it will be stored, and store the returned
 * fields on it with a new `change_sequence`.
 */
export function removeRecordGrants(
  firestore: Firestore,
  transaction: Transaction,
  openShares: ShareRecord[],
  record: ShareableRecord & GrantFields,
): GrantFields {
  const retainedIds = openShares
    .filter(share => isRecordGranted(share, record))
    .map(({ id }) => id);
  const removedIds = record.granted_share_ids.filter(shareId => !retainedIds.includes(shareId));
  for (const shareId of removedIds) {
    transaction.delete(getGrantReference(firestore, shareId, record.id));
  }
  const listField = record.item_ids === undefined ? 'item_ids' : 'document_ids';
  for (const share of openShares) {
    if (removedIds.includes(share.id)) {
      incrementAccessVersion(firestore, transaction, share.id);
    }
    if (record.deleted_at !== null && share[listField].includes(record.id)) {
      transaction.update(getCollections(firestore).shares.doc(share.id), {
        [listField]: FieldValue.arrayRemove(record.id),
      });
    }
  }
  return {
    granted_share_ids: retainedIds,
    needs_key_rotation: record.needs_key_rotation || removedIds.length > 0,
  };
}

export async function readAttachedDocuments(
  firestore: Firestore,
  transaction: Transaction,
  item: Pick<ItemRecord, 'id' | 'vault_id'>,
): Promise<DocumentRecord[]> {
  const query = getCollections(firestore)
    .documents.where('vault_id', '==', item.vault_id)
    .where('item_ids', 'array-contains', item.id);
  return readQueryRecords(transaction, query);
}

/** Removes the grants of the documents that were in scope only through the deleted `itemId`. */
export function removeAttachedDocumentGrants(
  firestore: Firestore,
  transaction: Transaction,
  vaultUpdate: VaultUpdate,
  openShares: ShareRecord[],
  itemId: string,
  attachedDocuments: DocumentRecord[],
): void {
  const narrowedShares = openShares.map(share => ({
    ...share,
    item_ids: share.item_ids.filter(id => id !== itemId),
  }));
  for (const document of attachedDocuments) {
    const grantFields = removeRecordGrants(firestore, transaction, narrowedShares, document);
    if (grantFields.granted_share_ids.length < document.granted_share_ids.length) {
      transaction.update(getCollections(firestore).documents.doc(document.id), {
        ...grantFields,
        change_sequence: vaultUpdate.assignChangeSequence(),
      });
    }
  }
}
