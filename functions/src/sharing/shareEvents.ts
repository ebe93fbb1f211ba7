import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { ShareEvent, ShareRecord } from '../../../src/domain/shareRecords';
import { getCollections } from '../database';

export function getShareEventCollection(firestore: Firestore, shareId: string) {
  const collection = getCollections(firestore).shares.doc(shareId).collection('events');
  return collection as CollectionReference<ShareEvent, ShareEvent>;
}

export function writeShareEvent(
  firestore: Firestore,
  transaction: Transaction,
  share: ShareRecord,
  event: Omit<ShareEvent, 'id'>,
): void {
  const reference = getShareEventCollection(firestore, share.id).doc();
  transaction.create(reference, { ...event, id: reference.id });
}
