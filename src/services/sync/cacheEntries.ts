import type { SyncedRecord } from '../../domain/operations/syncOperations';
import type { EncryptedRecord } from '../../domain/records';
import type { ItemHeader, ReplicaDocument, ReplicaItem, VaultReplica } from './replicaTypes';

/** The highest authenticated versions of a record that this device has seen. */
type VersionFloor = Pick<EncryptedRecord, 'version' | 'key_version'>;

export type ReadableEntry =
  | { id: string; type: 'item'; record: ReplicaItem }
  | { id: string; type: 'document'; record: ReplicaDocument };

/** A removed record keeps an entry, so that the server cannot bring back an older version of it. */
export type CacheEntry =
  | ReadableEntry
  | { id: string; type: 'unreadable_item'; floor: VersionFloor; header: ItemHeader }
  | { id: string; type: 'unreadable_document'; floor: VersionFloor }
  | { id: string; type: 'removed'; floor: VersionFloor };

export function isReadableEntry(entry: CacheEntry | undefined): entry is ReadableEntry {
  return entry?.type === 'item' || entry?.type === 'document';
}

function getVersionFloor(entry: CacheEntry | undefined): VersionFloor {
  if (isReadableEntry(entry)) {
    return { version: entry.record.version, key_version: entry.record.key_version };
  }
  return entry?.floor ?? { version: 0, key_version: 0 };
}

export function isRollback(entry: CacheEntry | undefined, record: VersionFloor): boolean {
  const floor = getVersionFloor(entry);
  return record.version < floor.version || record.key_version < floor.key_version;
}

export function omitCiphertext<Stored extends EncryptedRecord>(record: Stored) {
  const { ciphertext: _ciphertext, nonce: _nonce, ...header } = record;
  return header;
}

export function createUnreadableEntry(
  synced: SyncedRecord,
  previousEntry: CacheEntry | undefined,
): CacheEntry {
  const { id } = synced.record;
  const floor = getVersionFloor(previousEntry);
  return synced.record_type === 'item'
    ? { id, type: 'unreadable_item', floor, header: omitCiphertext(synced.record) }
    : { id, type: 'unreadable_document', floor };
}

export function createRemovedEntry(entry: CacheEntry): CacheEntry {
  return entry.type === 'removed'
    ? entry
    : { id: entry.id, type: 'removed', floor: getVersionFloor(entry) };
}

export function createVaultReplica(entries: Iterable<CacheEntry>): VaultReplica {
  const items = new Map<string, ReplicaItem>();
  const documents = new Map<string, ReplicaDocument>();
  const unreadableItems = new Map<string, ItemHeader>();
  const unreadableDocumentIds = new Set<string>();
  for (const entry of entries) {
    if (entry.type === 'item') {
      items.set(entry.id, entry.record);
    } else if (entry.type === 'document') {
      documents.set(entry.id, entry.record);
    } else if (entry.type === 'unreadable_item') {
      unreadableItems.set(entry.id, entry.header);
    } else if (entry.type === 'unreadable_document') {
      unreadableDocumentIds.add(entry.id);
    }
  }
  return { items, documents, unreadableItems, unreadableDocumentIds };
}
