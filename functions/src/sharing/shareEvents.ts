import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { ShareEvent, ShareRecord } from '../../../src/domain/shareRecords';
import { getShareEventCollection } from '../database';

export function writeShareEvent(
  firestore: Firestore,
  transaction: Transaction,
  share: ShareRecord,
  event: Omit<ShareEvent, 'id'>,
): void {
  const reference = getShareEventCollection(firestore, share.id).doc();
  transaction.create(reference, { ...event, id: reference.id });
}
