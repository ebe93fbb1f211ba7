import type { WrappingKey } from '../../crypto/keyTypes';
import { unwrapRecordKey } from '../../crypto/keyWrapping';
import { verifyLinkProof } from '../../crypto/linkProof';
import {
  decryptRecord,
  type RecordCiphertext,
  type RecordContext,
} from '../../crypto/recordCipher';
import { documentPayloadSchema } from '../../domain/documents/documentPayload';
import { assertItemSize } from '../../domain/itemLimits';
import { itemPayloadSchema } from '../../domain/items/itemPayload';
import type { SyncedRecord } from '../../domain/operations/syncOperations';
import type { Base64 } from '../../domain/primitives';
import type { CryptoProvider } from '../../platform/types';
import type { SessionContext } from '../session/sessionContext';
import {
  type CacheEntry,
  createUnreadableEntry,
  isReadableEntry,
  isRollback,
  omitCiphertext,
  type ReadableEntry,
} from './cacheEntries';

export interface VaultAccess {
  vaultId: string;
  wrappingKey: WrappingKey;
}

/** Rejects unless the owner wrapped the key, and the ciphertext was made for exactly `record`. */
export async function unwrapAndDecrypt(
  crypto: CryptoProvider,
  { vaultId, wrappingKey }: VaultAccess,
  wrappedKey: Base64,
  record: RecordContext & RecordCiphertext,
) {
  // The requested vault's id replaces the server's, so a record of another vault does not open.
  const recordContext = { ...record, vault_id: vaultId };
  const recordKey = await unwrapRecordKey(crypto, wrappingKey, wrappedKey, recordContext);
  return { recordKey, payload: await decryptRecord(crypto, recordKey, record, recordContext) };
}

async function decryptEntry(
  { dependencies: { crypto }, userId, keys }: SessionContext,
  access: VaultAccess,
  synced: SyncedRecord,
): Promise<ReadableEntry> {
  const { id } = synced.record;
  const { recordKey, payload } = await unwrapAndDecrypt(
    crypto,
    access,
    synced.wrapped_key,
    synced.record_type === 'item'
      ? { ...synced.record, record_type: 'item' }
      : { ...synced.record, record_type: 'document' },
  );
  const fields = { vault_id: access.vaultId, record_key: recordKey };
  if (synced.record_type === 'item') {
    // An editor's JSON can grow when it is written again, and the server would refuse its rotation.
    assertItemSize(crypto.encodeUtf8(JSON.stringify(payload)).length);
    const header = omitCiphertext(synced.record);
    const record = { ...header, ...fields, payload: itemPayloadSchema.parse(payload) };
    return { id, type: 'item', record };
  }
  // Only the owner can verify the links, and only the owner's device grants access through them.
  const hasTrustedLinks =
    access.vaultId !== userId || (await verifyLinkProof(crypto, keys.ownerDataKey, synced.record));
  const record = {
    ...omitCiphertext(synced.record),
    ...fields,
    item_ids: hasTrustedLinks ? synced.record.item_ids : [],
    payload: documentPayloadSchema.parse(payload),
  };
  return { id, type: 'document', record };
}

/** The entry to cache for `synced`. It is `cachedEntry` itself if that is as new or newer. */
export async function resolveCacheEntry(
  context: SessionContext,
  access: VaultAccess,
  synced: SyncedRecord,
  cachedEntry: CacheEntry | undefined,
): Promise<CacheEntry> {
  const isOlder = isRollback(cachedEntry, synced.record);
  if (isReadableEntry(cachedEntry)) {
    if (isOlder || cachedEntry.record.change_sequence === synced.record.change_sequence) {
      return cachedEntry;
    }
  } else if (isOlder) {
    return createUnreadableEntry(synced, cachedEntry);
  }
  try {
    return await decryptEntry(context, access, synced);
  } catch {
    return createUnreadableEntry(synced, cachedEntry);
  }
}
