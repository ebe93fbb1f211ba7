import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { NOTIFICATION_TYPES, type NotificationRecord } from '../../domain/accountRecords';
import { createMutex } from '../mutex';
import type { ObservableState } from '../observableState';
import { readIntactValue } from '../session/encryptedStorage';
import type { SessionContext } from '../session/sessionContext';
import type { ReplicaService } from '../sync/replicaTypes';
import type { SyncService } from '../sync/syncTypes';
import { listRemovedSharedItems } from './removedItems';

const CACHE_NAME = 'notifications';

const cacheSchema = z.object({
  format_version: z.literal(1),
  server_notifications: z.array(z.custom<NotificationRecord>()).nullable(),
  /** Read on this device, and still unread on the server. */
  unsent_read_ids: z.array(z.string()),
  deleted_item_titles: z.record(z.string(), z.string()),
});
type NotificationCache = z.infer<typeof cacheSchema>;

const EMPTY_CACHE: NotificationCache = {
  format_version: 1,
  server_notifications: null,
  unsent_read_ids: [],
  deleted_item_titles: {},
};

export interface NotificationState {
  /** Newest first. Null until this device has first received the list. */
  notifications: NotificationRecord[] | null;
  /** By item id, for `item_deleted` notifications about a vault that the account can still read. */
  deletedItemTitles: Record<string, string>;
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
  return { notifications: notifications ?? null, deletedItemTitles: cache.deleted_item_titles };
}

export async function createNotificationService(
  { dependencies, encryptedStorage, userId, closeSignal }: SessionContext,
  { sync, replica }: { sync: SyncService; replica: Pick<ReplicaService, 'state'> },
): Promise<NotificationService> {
  const { api } = dependencies;
  let cache = (await readIntactValue(encryptedStorage, CACHE_NAME, cacheSchema)) ?? EMPTY_CACHE;
  const state = createStore(() => createState(cache));
  const storageMutex = createMutex();
  // The sync that removes an item can run before its notification arrives.
  const removedItemTitles = new Map<string, string>();

  function collectDeletedItemTitles(notifications: NotificationRecord[]) {
    const { vaults } = replica.state.getState();
    const titles: Record<string, string> = {};
    for (const { type, vault_id, ref_id } of notifications) {
      const title = removedItemTitles.get(ref_id) ?? cache.deleted_item_titles[ref_id];
      if (type === 'item_deleted' && vault_id in vaults && title !== undefined) {
        titles[ref_id] = title;
      }
    }
    return titles;
  }

  async function updateCache(notifications: NotificationRecord[] | null, readIds: string[]) {
    const unsentReadIds = (notifications ?? [])
      .filter(({ id, read }) => !read && readIds.includes(id))
      .map(({ id }) => id);
    cache = {
      ...cache,
      server_notifications: notifications,
      unsent_read_ids: unsentReadIds,
      deleted_item_titles: collectDeletedItemTitles(notifications ?? []),
    };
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
    replica.state.subscribe(({ vaults }, previousState) => {
      const removedItems = listRemovedSharedItems(previousState.vaults, vaults, userId);
      removedItems.forEach(item => removedItemTitles.set(item.id, item.payload.title));
      const hasRemovedVault = Object.keys(previousState.vaults).some(id => !(id in vaults));
      if (removedItems.length > 0 || hasRemovedVault) {
        void updateCache(cache.server_notifications, cache.unsent_read_ids);
      }
    }),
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
