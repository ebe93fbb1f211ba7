import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { NOTIFICATION_TYPES, type NotificationRecord } from '../../domain/accountRecords';
import { createMutex } from '../mutex';
import type { ObservableState } from '../observableState';
import { readIntactValue } from '../session/encryptedStorage';
import type { SessionContext } from '../session/sessionContext';
import type { SyncService } from '../sync/syncTypes';

const CACHE_NAME = 'notifications';

const cacheSchema = z.object({
  format_version: z.literal(1),
  server_notifications: z.array(z.custom<NotificationRecord>()).nullable(),
  /** Read on this device, and still unread on the server. */
  unsent_read_ids: z.array(z.string()),
});
type NotificationCache = z.infer<typeof cacheSchema>;

const EMPTY_CACHE: NotificationCache = {
  format_version: 1,
  server_notifications: null,
  unsent_read_ids: [],
};

export interface NotificationState {
  /** Newest first. Null until this device has first received the list. */
  notifications: NotificationRecord[] | null;
}

export interface NotificationService {
  state: ObservableState<NotificationState>;
  /** Shows in `state` at once, also offline. Resolves after the first attempt to send it. */
  markNotificationsRead(notificationIds: string[]): Promise<void>;
}

function createState(cache: NotificationCache): NotificationState {
  const readIds = new Set(cache.unsent_read_ids);
  const notifications = cache.server_notifications
    // A newer server can write types that this version has no translation for.
    ?.filter(({ type }) => NOTIFICATION_TYPES.includes(type))
    .map(record => (readIds.has(record.id) ? { ...record, read: true } : record));
  return { notifications: notifications ?? null };
}

export async function createNotificationService(
  { dependencies, encryptedStorage, userId, closeSignal }: SessionContext,
  sync: SyncService,
): Promise<NotificationService> {
  const { api } = dependencies;
  let cache = (await readIntactValue(encryptedStorage, CACHE_NAME, cacheSchema)) ?? EMPTY_CACHE;
  const state = createStore(() => createState(cache));
  const storageMutex = createMutex();

  async function updateCache(notifications: NotificationRecord[] | null, readIds: string[]) {
    const unsentReadIds = (notifications ?? [])
      .filter(({ id, read }) => !read && readIds.includes(id))
      .map(({ id }) => id);
    cache = { ...cache, server_notifications: notifications, unsent_read_ids: unsentReadIds };
    state.setState(createState(cache));
    // The server has the list, so a failed write costs only the offline copy.
    await storageMutex
      .runExclusive(() => encryptedStorage.writeValues({ [CACHE_NAME]: cache }))
      .catch(() => undefined);
  }

  async function sendReadIds() {
    if (cache.unsent_read_ids.length > 0 && !sync.state.getState().isOffline) {
      // The ids stay in the cache, and the next sync sends them again.
      await api.markNotificationsRead(cache.unsent_read_ids).catch(() => undefined);
    }
  }

  const subscriptions = [
    api.subscribeToNotifications(
      userId,
      notifications => void updateCache(notifications, cache.unsent_read_ids),
    ),
    sync.state.subscribe((syncState, previousState) => {
      if (previousState.isSyncing && !syncState.isSyncing) {
        void sendReadIds();
      }
    }),
  ];
  closeSignal.addEventListener('abort', () => subscriptions.forEach(unsubscribe => unsubscribe()));

  return {
    state,
    async markNotificationsRead(notificationIds) {
      await updateCache(cache.server_notifications, [...cache.unsent_read_ids, ...notificationIds]);
      await sendReadIds();
    },
  };
}
