import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../src/domain/errors';
import type { EncryptedRecord, RecordType } from '../../../src/domain/records';
import type { ShareableRecord, ShareTerms } from '../../../src/domain/shareRecords';
import { isScopeEmpty, normalizeShareTerms } from '../../../src/domain/sharing/shareTerms';
import { getCollections } from '../database';

export interface RecordAddress {
  record_type: RecordType;
  record_id: string;
}

/** An item or document without its ciphertext. */
export type RecordHeader = ShareableRecord & Pick<EncryptedRecord, 'version' | 'key_version'>;

const HEADER_FIELDS: (keyof RecordHeader)[] = [
  'id',
  'vault_id',
  'deleted_at',
  'granted_share_ids',
  'item_ids',
  'version',
  'key_version',
];

export function getRecordReference(
  firestore: Firestore,
  address: RecordAddress,
): DocumentReference {
  const { items, documents } = getCollections(firestore);
  return (address.record_type === 'item' ? items : documents).doc(address.record_id);
}

/** In the order of `addresses`. An entry is undefined unless the vault has that record. */
export async function readRecordHeaders(
  firestore: Firestore,
  transaction: Transaction,
  vaultId: string,
  addresses: RecordAddress[],
): Promise<(RecordHeader | undefined)[]> {
  if (addresses.length === 0) {
    return [];
  }
  const references = addresses.map(address => getRecordReference(firestore, address));
  const snapshots = await transaction.getAll(...references, { fieldMask: HEADER_FIELDS });
  return snapshots.map(snapshot => {
    const header = snapshot.data() as RecordHeader | undefined;
    return header?.vault_id === vaultId ? header : undefined;
  });
}

/**
 * Returns the terms to store: `requestedTerms` without deleted records. An id that the server does
 * not have stays, because its record can still be in the owner's queue.
 */
export async function readStorableTerms(
  firestore: Firestore,
  transaction: Transaction,
  vaultId: string,
  requestedTerms: ShareTerms,
): Promise<ShareTerms> {
  async function filterDeletedIds(recordType: RecordType, ids: string[]) {
    const addresses = ids.map(id => ({ record_type: recordType, record_id: id }));
    const headers = await readRecordHeaders(firestore, transaction, vaultId, addresses);
    return ids.filter((_id, index) => (headers[index]?.deleted_at ?? null) === null);
  }

  const terms = normalizeShareTerms(requestedTerms);
  terms.item_ids = await filterDeletedIds('item', terms.item_ids);
  terms.document_ids = await filterDeletedIds('document', terms.document_ids);
  if (isScopeEmpty(terms)) {
    throw new AppError('share_scope_empty', 'item_ids and document_ids name no record');
  }
  return terms;
}
