import { DAY_MS } from '../../../src/domain/primitives';
import { readAllDocuments } from '../../../testing/server/storedDocuments';
import {
  getVisibleItem,
  listVisibleItems,
  setUpOwner,
  setUpSharedItem,
  syncEdit,
} from '../../../testing/server/syncScenarios';
import { setUpTestServer } from '../../../testing/server/testServer';
import { purgeDeletedItems } from './purgeDeletedItems';
import { purgeMutationResults } from './purgeMutationResults';

const server = setUpTestServer();

async function setUpDeletedItem() {
  const { owner, itemId } = await setUpOwner(server);
  await syncEdit(owner, itemId, { notes: 'Second version' });
  await owner.session.vault.deleteItem(itemId);
  await owner.session.sync.syncNow();
  return { owner, itemId };
}

it('takes a deleted item from its grantee', async () => {
  const { owner, grantee, itemId } = await setUpSharedItem(server, {});

  await owner.session.vault.deleteItem(itemId);
  await owner.session.sync.syncNow();
  await grantee.session.sync.syncNow();

  expect(listVisibleItems(grantee)).toEqual([]);
});

it('notifies the grantee of a deletion', async () => {
  const { owner, grantee, itemId } = await setUpSharedItem(server, {});

  await owner.session.vault.deleteItem(itemId);
  await owner.session.sync.syncNow();

  const { docs } = await server.collections.notifications.where('ref_id', '==', itemId).get();
  expect(docs.map(snapshot => snapshot.data())).toMatchObject([
    { user_id: grantee.userId, type: 'item_deleted' },
  ]);
});

it('restores an item without its item share', async () => {
  const { owner, grantee, itemId } = await setUpSharedItem(server, {});
  await owner.session.vault.deleteItem(itemId);

  await owner.session.vault.restoreItem(itemId);
  await owner.session.sync.syncNow();
  await grantee.session.sync.syncNow();

  expect(getVisibleItem(owner, itemId).deleted_at).toBeNull();
  expect(listVisibleItems(grantee)).toEqual([]);
});

it('keeps a deleted item until 30 days have passed', async () => {
  const { itemId } = await setUpDeletedItem();
  server.clock.advanceTime(30 * DAY_MS - 1);

  await purgeDeletedItems(server.dependencies);

  expect((await server.collections.items.doc(itemId).get()).exists).toBe(true);
});

it('purges an item and its history after 30 days', async () => {
  const { itemId } = await setUpDeletedItem();
  server.clock.advanceTime(30 * DAY_MS);

  await purgeDeletedItems(server.dependencies);

  const documents = await readAllDocuments(server.dependencies.firestore);
  expect(Object.keys(documents).filter(path => path.includes(itemId))).toEqual([]);
});

it("removes a purged item from the owner's device", async () => {
  const { owner } = await setUpDeletedItem();
  server.clock.advanceTime(30 * DAY_MS);
  await purgeDeletedItems(server.dependencies);

  await owner.session.sync.syncNow();

  expect(listVisibleItems(owner)).toEqual([]);
});

it('purges only the mutation results that are a year old', async () => {
  const { owner, itemId } = await setUpOwner(server);
  server.clock.advanceTime(365 * DAY_MS);
  await syncEdit(owner, itemId, { notes: 'A year later' });

  await purgeMutationResults(server.dependencies);

  const { docs } = await server.collections.mutationResults.get();
  expect(docs.map(snapshot => snapshot.data().version)).toEqual([2]);
});
