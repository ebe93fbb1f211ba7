import * as z from 'zod';

import { createTestStorage } from '../../../testing/encryptedStorage';
import { createTestItem } from '../../../testing/itemFactory';
import type { RecordKey } from '../../crypto/keyTypes';
import type { CacheEntry } from './cacheEntries';
import { openVaultPages } from './vaultPages';

const { payload } = createTestItem();

/** No two fields have the same value, so a swap of two positions fails a test. */
const itemEntry: CacheEntry = {
  id: 'item',
  type: 'item',
  record: {
    id: 'item',
    vault_id: 'owner',
    format_version: 1,
    kind: 'asset',
    category: 'bank_account',
    version: 2,
    key_version: 3,
    record_key: 'key' as RecordKey,
    granted_share_ids: ['share'],
    needs_key_rotation: true,
    change_sequence: 4,
    updated_by: 'editor',
    created_at: 5,
    updated_at: 6,
    deleted_at: 7,
    payload,
  },
};

async function storeEntry(entry: CacheEntry) {
  const { encryptedStorage } = await createTestStorage();
  const store = await openVaultPages(encryptedStorage, 'owner');
  await store.writeEntries({ epoch: '0', change_sequence: 4 }, new Map([[entry.id, entry]]));
  return encryptedStorage;
}

it.each<CacheEntry>([
  itemEntry,
  { id: 'purged', type: 'removed', floor: { version: 2, key_version: 1 } },
])('reads back an entry of type $type', async entry => {
  const encryptedStorage = await storeEntry(entry);

  const { initialEntries } = await openVaultPages(encryptedStorage, 'owner');

  expect([...initialEntries.values()]).toEqual([entry]);
});

it('stores the fields of an item in the documented order', async () => {
  const encryptedStorage = await storeEntry(itemEntry);

  const page = await encryptedStorage.readValue('vault/owner/page/0', z.unknown());

  expect(page).toEqual([
    [
      'item',
      1,
      'asset',
      'bank_account',
      2,
      3,
      'key',
      ['share'],
      true,
      4,
      'editor',
      5,
      6,
      7,
      payload,
    ],
  ]);
});
