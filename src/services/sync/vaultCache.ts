import {
  type SyncCursor,
  syncVaultOperation,
  type VaultPage,
} from '../../domain/operations/syncOperations';
import { assertSessionOpen, type SessionContext } from '../session/sessionContext';
import { type CacheEntry, createRemovedEntry, createVaultReplica } from './cacheEntries';
import { resolveCacheEntry, type VaultAccess } from './recordDecryption';
import type { VaultReplica } from './replicaTypes';
import { openVaultPages } from './vaultPages';

export interface VaultCache {
  /** Null until the first pull. It is the same object until a record changes. */
  getReplica(): VaultReplica | null;
  /** Stores all changes and the cursor together, or nothing. Calls must not overlap. */
  pullChanges(access: VaultAccess): Promise<void>;
}

interface PulledChanges {
  entries: Map<string, CacheEntry>;
  isSnapshot: boolean;
  cursor: SyncCursor;
}

async function fetchChanges(
  context: SessionContext,
  access: VaultAccess,
  initialCursor: SyncCursor | null,
  cachedEntries: ReadonlyMap<string, CacheEntry>,
): Promise<PulledChanges> {
  const entries = new Map<string, CacheEntry>();
  let isSnapshot = false;
  let cursor = initialCursor;
  let page: VaultPage;
  do {
    assertSessionOpen(context.closeSignal);
    page = await context.dependencies.api.callOperation(syncVaultOperation, {
      vault_id: access.vaultId,
      cursor,
    });
    if (page.starts_snapshot) {
      isSnapshot = true;
      entries.clear();
    }
    const pageEntries = await Promise.all(
      page.records.map(synced =>
        resolveCacheEntry(context, access, synced, cachedEntries.get(synced.record.id)),
      ),
    );
    pageEntries.forEach(entry => entries.set(entry.id, entry));
    cursor = page.cursor;
  } while (page.has_more);
  return { entries, isSnapshot, cursor };
}

/** Returns `cachedEntries` itself if no entry changes. */
function applyChanges(
  cachedEntries: ReadonlyMap<string, CacheEntry>,
  changes: PulledChanges,
): ReadonlyMap<string, CacheEntry> {
  const removedEntries = changes.isSnapshot
    ? [...cachedEntries.values()].filter(entry => !changes.entries.has(entry.id))
    : [];
  const changedEntries = [
    ...changes.entries.values(),
    ...removedEntries.map(createRemovedEntry),
  ].filter(entry => entry !== cachedEntries.get(entry.id));
  if (changedEntries.length === 0) {
    return cachedEntries;
  }
  const entries = new Map(cachedEntries);
  changedEntries.forEach(entry => entries.set(entry.id, entry));
  return entries;
}

export async function openVaultCache(
  context: SessionContext,
  vaultId: string,
): Promise<VaultCache> {
  const store = await openVaultPages(context.encryptedStorage, vaultId);
  let cursor = store.initialMetadata;
  let entries: ReadonlyMap<string, CacheEntry> = store.initialEntries;
  let replica = cursor === null && entries.size === 0 ? null : createVaultReplica(entries.values());

  return {
    getReplica: () => replica,
    async pullChanges(access) {
      const changes = await fetchChanges(context, access, cursor, entries);
      if (!changes.isSnapshot && changes.cursor.change_sequence === cursor?.change_sequence) {
        return;
      }
      const nextEntries = applyChanges(entries, changes);
      await store.writeEntries(changes.cursor, nextEntries);
      if (replica === null || nextEntries !== entries) {
        replica = createVaultReplica(nextEntries.values());
      }
      cursor = changes.cursor;
      entries = nextEntries;
    },
  };
}
