import { itemPayloadSchema } from '../../domain/items/itemPayload';
import { getItemHistoryOperation } from '../../domain/operations/vaultOperations';
import type { ItemVersionRecord } from '../../domain/records';
import type { SessionContext } from '../session/sessionContext';
import { unwrapAndDecrypt } from '../sync/recordDecryption';
import type { ItemVersion } from './vaultTypes';

async function decryptVersion(
  { dependencies, keys, userId }: SessionContext,
  itemId: string,
  record: ItemVersionRecord,
): Promise<ItemVersion> {
  const { payload } = await unwrapAndDecrypt(
    dependencies.crypto,
    { vaultId: userId, wrappingKey: keys.ownWrappingKey },
    record.wrapped_item_key_owner,
    { ...record, record_type: 'item', id: itemId },
  );
  const { version, kind, category, updated_by, updated_at } = record;
  const content = { kind, category, payload: itemPayloadSchema.parse(payload) };
  return { version, content, updated_by, updated_at };
}

/** Leaves out a version that fails authentication, so that the others can still be restored. */
export async function fetchItemHistory(
  context: SessionContext,
  itemId: string,
): Promise<ItemVersion[]> {
  const { api } = context.dependencies;
  const records = await api.callOperation(getItemHistoryOperation, { item_id: itemId });
  const versions = await Promise.all(
    records.map(record => decryptVersion(context, itemId, record).catch(() => null)),
  );
  return versions.filter(version => version !== null);
}
