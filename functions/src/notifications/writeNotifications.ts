import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { NotificationRecord } from '../../../src/domain/accountRecords';
import { getCollections } from '../database';

export type NotificationContent = Omit<NotificationRecord, 'id' | 'user_id' | 'read'>;

/** Makes every open device of `userIds` sync. */
export function writeSyncSignals(
  firestore: Firestore,
  transaction: Transaction,
  userIds: string[],
): void {
  const { syncSignals } = getCollections(firestore);
  for (const userId of new Set(userIds)) {
    transaction.set(
      syncSignals.doc(userId),
      { sequence: FieldValue.increment(1) },
      { merge: true },
    );
  }
}

/** Notifies each of `userIds` once, except the actor. */
export function writeNotifications(
  firestore: Firestore,
  transaction: Transaction,
  userIds: string[],
  content: NotificationContent,
): void {
  const { notifications } = getCollections(firestore);
  const recipientIds = [...new Set(userIds)].filter(userId => userId !== content.actor_id);
  for (const userId of recipientIds) {
    const reference = notifications.doc();
    transaction.create(reference, { ...content, id: reference.id, user_id: userId, read: false });
  }
}
