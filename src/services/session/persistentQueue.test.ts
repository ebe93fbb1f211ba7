import * as z from 'zod';

import { createTestStorage } from '../../../testing/encryptedStorage';
import { openPersistentQueue } from './persistentQueue';

const entrySchema = z.object({ id: z.string(), text: z.string().optional() });

async function setUpQueue() {
  const testStorage = await createTestStorage();
  const openQueue = () => openPersistentQueue(testStorage.encryptedStorage, 'test', entrySchema);
  const queue = await openQueue();
  await queue.putEntries([{ id: 'c' }, { id: 'a' }, { id: 'b' }]);
  const readStoredIds = async () =>
    (await openQueue()).state.getState().entries.map(({ id }) => id);
  return { ...testStorage, queue, readStoredIds };
}

it('keeps the index of a replaced entry across a restart', async () => {
  const { queue, readStoredIds } = await setUpQueue();

  await queue.putEntries([{ id: 'c', text: 'replaced' }]);

  expect(await readStoredIds()).toEqual(['c', 'a', 'b']);
});

it('keeps a moved entry at the end across a restart', async () => {
  const { queue, readStoredIds } = await setUpQueue();

  await queue.moveEntryToEnd({ id: 'c' });

  expect(await readStoredIds()).toEqual(['a', 'b', 'c']);
});

it('opens the other entries when one is damaged', async () => {
  const { storage, readStoredIds } = await setUpQueue();
  const [firstKey = ''] = storage.values.keys();

  storage.values.set(firstKey, 'not base64!');

  expect(await readStoredIds()).toEqual(['a', 'b']);
});

it('does not show an entry whose write failed', async () => {
  const { queue, storage } = await setUpQueue();
  storage.writeFaults.failNextCalls();

  await expect(queue.putEntries([{ id: 'd' }])).rejects.toMatchObject({ code: 'storage_failed' });

  expect(queue.state.getState().entries).toHaveLength(3);
});

it('refuses a write from a closed session, such as a tab that another took over from', async () => {
  const { queue, closeSession } = await setUpQueue();
  closeSession();

  await expect(queue.removeEntries(['a'])).rejects.toMatchObject({ code: 'session_closed' });
});
