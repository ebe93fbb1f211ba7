import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  disableNetwork,
  doc,
  enableNetwork,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import type { NotificationRecord } from '../domain/accountRecords';
import type { Connectivity } from '../platform/types';
import type { EmulatorAddresses } from './firebaseConfig';
import { MAX_NOTIFICATION_COUNT } from './serverApi';
import type { Observer } from './subscribeWithRetry';

/** Without this, no event follows when the server confirms what the cache already held. */
const LISTENER_OPTIONS = { includeMetadataChanges: true };

export type FirestoreApi = ReturnType<typeof createFirestoreApi>;

/** Listeners skip snapshots from the cache, which is empty or stale while offline. */
export function createFirestoreApi(
  app: FirebaseApp,
  connectivity: Connectivity,
  emulators?: EmulatorAddresses,
) {
  const firestore = getFirestore(app);
  if (emulators !== undefined) {
    connectFirestoreEmulator(firestore, emulators.host, emulators.ports.firestore);
  }

  // In a browser, each failed connection makes the SDK request an image from www.google.com.
  function updateNetwork(isOnline: boolean): void {
    void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
  }
  updateNetwork(connectivity.isOnline());
  connectivity.subscribe(updateNetwork);

  return {
    updateDisplayName(userId: string, displayName: string) {
      return updateDoc(doc(firestore, 'users', userId), { display_name: displayName });
    },

    markNotificationsRead(notificationIds: string[]) {
      const batch = writeBatch(firestore);
      for (const notificationId of notificationIds) {
        batch.update(doc(firestore, 'notifications', notificationId), { read: true });
      }
      return batch.commit();
    },

    subscribeToSyncSignal(userId: string, { onValue, onError }: Observer<void>) {
      return onSnapshot(doc(firestore, 'syncSignals', userId), LISTENER_OPTIONS, {
        next(snapshot) {
          if (!snapshot.metadata.fromCache) {
            onValue();
          }
        },
        error: onError,
      });
    },

    subscribeToNotifications(userId: string, { onValue, onError }: Observer<NotificationRecord[]>) {
      const newestNotifications = query(
        collection(firestore, 'notifications'),
        where('user_id', '==', userId),
        orderBy('created_at', 'desc'),
        limit(MAX_NOTIFICATION_COUNT),
      );
      return onSnapshot(newestNotifications, LISTENER_OPTIONS, {
        next(snapshot) {
          if (!snapshot.metadata.fromCache) {
            onValue(snapshot.docs.map(notification => notification.data() as NotificationRecord));
          }
        },
        error: onError,
      });
    },
  };
}
