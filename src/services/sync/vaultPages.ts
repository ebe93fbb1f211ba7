import type { SyncCursor } from '../../domain/operations/syncOperations';
import type { EncryptedStorage } from '../session/sessionContext';
import type { CacheEntry } from './cacheEntries';
import { openPagedStore, type PagedStore } from './pagedStore';
import type { ReplicaItem } from './replicaTypes';

export const VAULT_STORE_PREFIX = 'vault/';

/** Items are most of a cache, and their field names would be a sixth of the JSON that unlock parses. */
function encodeItemRow(item: ReplicaItem) {
  return [
    item.id,
    item.format_version,
    item.kind,
    item.category,
    item.version,
    item.key_version,
    item.record_key,
    item.granted_share_ids,
    item.needs_key_rotation,
    item.change_sequence,
    item.updated_by,
    item.created_at,
    item.updated_at,
    item.deleted_at,
    item.payload,
  ] as const;
}

type ItemRow = ReturnType<typeof encodeItemRow>;

function decodeItemRow(vaultId: string, row: ItemRow): ReplicaItem {
  return {
    vault_id: vaultId,
    id: row[0],
    format_version: row[1],
    kind: row[2],
    category: row[3],
    version: row[4],
    key_version: row[5],
    record_key: row[6],
    granted_share_ids: row[7],
    needs_key_rotation: row[8],
    change_sequence: row[9],
    updated_by: row[10],
    created_at: row[11],
    updated_at: row[12],
    deleted_at: row[13],
    payload: row[14],
  };
}

/** A readable item is stored as a row, and any other entry as it is. */
export function openVaultPages(
  encryptedStorage: EncryptedStorage,
  vaultId: string,
): Promise<PagedStore<SyncCursor, CacheEntry>> {
  return openPagedStore<SyncCursor, CacheEntry, CacheEntry | ItemRow>(
    encryptedStorage,
    VAULT_STORE_PREFIX + vaultId,
    {
      encodeEntry: entry => (entry.type === 'item' ? encodeItemRow(entry.record) : entry),
      decodeEntry: stored =>
        'type' in stored
          ? stored
          : { id: stored[0], type: 'item', record: decodeItemRow(vaultId, stored) },
    },
  );
}
