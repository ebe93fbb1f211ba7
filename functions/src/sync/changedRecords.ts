import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import type { SyncedRecord } from '../../../src/domain/operations/syncOperations';
import type { EncryptedRecord } from '../../../src/domain/records';
import { isRecordGranted, type ShareRecord } from '../../../src/domain/shareRecords';
import { getCollections, readQueryRecords } from '../database';
import { getGrantReference } from '../sharing/recordGrants';

const MAX_PAGE_RECORD_COUNT = 250;
/** A page must arrive within the request timeout on a slow mobile connection. */
const MAX_PAGE_CIPHERTEXT_LENGTH = 600_000;

export interface ChangeQuery {
  vaultId: string;
  /** Null for the owner. */
  share: ShareRecord | null;
  afterSequence: number;
}

/** `records` holds the owner's wrapped keys. */
export interface ChangedRecords {
  records: SyncedRecord[];
  hasMore: boolean;
}

async function queryChanges<Stored extends EncryptedRecord>(
  transaction: Transaction,
  collection: Query<Stored, Stored>,
  { vaultId, share, afterSequence }: ChangeQuery,
): Promise<Stored[]> {
  const visibleRecords =
    share === null
      ? collection.where('vault_id', '==', vaultId)
      : collection.where('granted_share_ids', 'array-contains', share.id);
  // The extra record shows whether another page follows.
  const query = visibleRecords
    .where('change_sequence', '>', afterSequence)
    .orderBy('change_sequence')
    .limit(MAX_PAGE_RECORD_COUNT + 1);
  return readQueryRecords(transaction, query);
}

function takePage(records: SyncedRecord[]): SyncedRecord[] {
  const page: SyncedRecord[] = [];
  let ciphertextLength = 0;
  for (const synced of records) {
    if (page.length === MAX_PAGE_RECORD_COUNT || ciphertextLength >= MAX_PAGE_CIPHERTEXT_LENGTH) {
      break;
    }
    page.push(synced);
    ciphertextLength += synced.record.ciphertext.length;
  }
  return page;
}

/** Reads one page of the items and documents that changed, in order of `change_sequence`. */
export async function readChangedRecords(
  firestore: Firestore,
  transaction: Transaction,
  changeQuery: ChangeQuery,
): Promise<ChangedRecords> {
  const collections = getCollections(firestore);
  const [items, documents] = await Promise.all([
    queryChanges(transaction, collections.items, changeQuery),
    queryChanges(transaction, collections.documents, changeQuery),
  ]);
  const allRecords = [
    ...items.map(({ wrapped_item_key_owner, ...record }): SyncedRecord => {
      return { record_type: 'item', record, wrapped_key: wrapped_item_key_owner };
    }),
    ...documents.map(({ wrapped_doc_key_owner, ...record }): SyncedRecord => {
      return { record_type: 'document', record, wrapped_key: wrapped_doc_key_owner };
    }),
  ].sort((left, right) => left.record.change_sequence - right.record.change_sequence);
  const records = takePage(allRecords);
  return { records, hasMore: records.length < allRecords.length };
}

/** Keeps the records that `share` grants, with the grantee's keys and without other shares' ids. */
export async function selectGrantedRecords(
  firestore: Firestore,
  transaction: Transaction,
  share: ShareRecord,
  records: SyncedRecord[],
): Promise<SyncedRecord[]> {
  const grantedRecords = records.filter(({ record }) => isRecordGranted(share, record));
  if (grantedRecords.length === 0) {
    return [];
  }
  const grantSnapshots = await transaction.getAll(
    ...grantedRecords.map(({ record }) => getGrantReference(firestore, share.id, record.id)),
  );
  return grantedRecords.flatMap(<Synced extends SyncedRecord>(synced: Synced, index: number) => {
    const grant = grantSnapshots[index]?.data();
    if (grant === undefined) {
      return [];
    }
    const record = { ...synced.record, granted_share_ids: [share.id] };
    return { ...synced, record, wrapped_key: grant.wrapped_key_for_grantee };
  });
}
