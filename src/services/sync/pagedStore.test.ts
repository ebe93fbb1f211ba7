import { createTestStorage } from '../../../testing/encryptedStorage';
import { createIdentityCodec, openPagedStore } from './pagedStore';

interface Entry {
  id: string;
  text: string;
}

/** Three such entries fill a page. */
function createEntries(count: number): Map<string, Entry> {
  const entries = Array.from({ length: count }, (_value, index) => ({
    id: `entry${index}`,
    text: 'क'.repeat(60_000),
  }));
  return new Map(entries.map(entry => [entry.id, entry]));
}

async function setUpStore(entryCount: number) {
  const { storage, encryptedStorage } = await createTestStorage();
  const openStore = () =>
    openPagedStore<string, Entry>(encryptedStorage, 'test', createIdentityCodec());
  const store = await openStore();
  const entries = createEntries(entryCount);
  await store.writeEntries('first', entries);
  return { storage, store, entries, openStore };
}

it('reads back the entries of several pages', async () => {
  const { entries, openStore } = await setUpStore(10);

  expect((await openStore()).initialEntries).toEqual(entries);
});

it('rewrites only the manifest and the page of a changed entry', async () => {
  const { storage, store, entries } = await setUpStore(10);
  const previousValues = new Map(storage.values);

  await store.writeEntries('second', entries.set('entry4', { id: 'entry4', text: 'changed' }));

  const changedKeys = [...storage.values].filter(
    ([key, value]) => previousValues.get(key) !== value,
  );
  expect(changedKeys.map(([key]) => key.split('/test/')[1])).toEqual(['manifest', 'page/1']);
});

it('moves entries to another page when one of them grows', async () => {
  const { store, entries, openStore } = await setUpStore(6);

  await store.writeEntries(
    'second',
    entries.set('entry0', { id: 'entry0', text: 'क'.repeat(190_000) }),
  );

  expect((await openStore()).initialEntries).toEqual(entries);
});

it('drops an entry that is no longer in the collection', async () => {
  const { store, entries, openStore } = await setUpStore(2);
  entries.delete('entry0');

  await store.writeEntries('second', entries);

  expect([...(await openStore()).initialEntries.keys()]).toEqual(['entry1']);
});

it('writes a change again after a failed write', async () => {
  const { storage, store, entries, openStore } = await setUpStore(2);
  entries.set('entry0', { id: 'entry0', text: 'changed' });
  storage.writeFaults.failNextCalls();
  await expect(store.writeEntries('second', entries)).rejects.toThrow();

  await store.writeEntries('second', entries);

  expect((await openStore()).initialEntries).toEqual(entries);
});

it('does not take a failed read for an empty store', async () => {
  const { storage, openStore } = await setUpStore(1);
  storage.readFaults.failNextCalls();

  await expect(openStore()).rejects.toMatchObject({ code: 'storage_failed' });
});
