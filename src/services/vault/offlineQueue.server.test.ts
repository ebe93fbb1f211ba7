import { randomUUID } from 'node:crypto';

import { createTestItemContent } from '../../../testing/itemFactory';
import {
  disconnectDevice,
  getFailedMutationId,
  getVisibleItem,
  listFailedMutations,
  listVisibleItems,
  queueEdit,
  queueNewItem,
  reconnectDevice,
  restartAndUnlock,
  saveChanges,
  setUpOwner,
  setUpSharedItem,
  setUpTwoDevices,
  syncEdit,
} from '../../../testing/server/syncScenarios';
import { setUpTestServer } from '../../../testing/server/testServer';
import { addItems } from '../../../testing/server/vaultScenarios';
import type { MutationOutcome } from './vaultTypes';

const server = setUpTestServer();

const createAssetContents = (count: number) =>
  Array.from({ length: count }, () => createTestItemContent());

describe('a queued change', () => {
  it('survives a restart while offline, marked as unsynced', async () => {
    const { owner, itemId } = await setUpOwner(server);
    disconnectDevice(owner);
    await queueEdit(owner, itemId, { notes: 'Offline' });

    await restartAndUnlock(owner);

    expect(getVisibleItem(owner, itemId)).toMatchObject({
      payload: { notes: 'Offline' },
      is_unsynced: true,
    });
  });

  it('applies in order with the others of its item', async () => {
    const { owner } = await setUpOwner(server);
    disconnectDevice(owner);
    const itemId = await queueNewItem(owner);
    await queueEdit(owner, itemId, { notes: 'Second' });
    await owner.session.vault.deleteItem(itemId);
    await owner.session.vault.restoreItem(itemId);
    await queueEdit(owner, itemId, { notes: 'Third' });

    await reconnectDevice(owner);

    const history = await owner.session.vault.getItemHistory(itemId);
    expect(history.map(({ content }) => content.payload.notes)).toEqual(['Third', 'Second', '']);
    expect(getVisibleItem(owner, itemId)).toMatchObject({ deleted_at: null, is_unsynced: false });
  });

  it('applies once when its reply is lost and another edit follows', async () => {
    const { owner, itemId } = await setUpOwner(server);
    disconnectDevice(owner);
    await queueEdit(owner, itemId, { notes: 'First' });
    owner.network.injectFault('saveItem', 'lose_reply');
    await expect(reconnectDevice(owner)).rejects.toMatchObject({ code: 'timeout' });

    await syncEdit(owner, itemId, { branch: 'Andheri' });

    expect(getVisibleItem(owner, itemId)).toMatchObject({
      version: 3,
      payload: { notes: 'First', branch: 'Andheri' },
    });
  });

  it('is sent after the Firebase session has expired', async () => {
    const { owner, itemId } = await setUpOwner(server);
    disconnectDevice(owner);
    await queueEdit(owner, itemId, { notes: 'Offline' });
    await owner.dependencies.api.signOut();

    await reconnectDevice(owner);

    expect(getVisibleItem(owner, itemId)).toMatchObject({ version: 2, is_unsynced: false });
  });

  it('does not conflict with the unsynced save that its editor opened on', async () => {
    const { owner } = await setUpOwner(server);
    disconnectDevice(owner);
    const openedItem = getVisibleItem(owner, await queueNewItem(owner));
    await reconnectDevice(owner);

    await saveChanges(owner, openedItem, { notes: 'Typed while it synced' });
    await owner.session.sync.syncNow();

    expect(getVisibleItem(owner, openedItem.id).version).toBe(2);
  });

  it('is encrypted again, without a conflict, when the key rotates during the request', async () => {
    const { owner, grantee, itemId } = await setUpSharedItem(server, { permission: 'edit' });
    grantee.network.setInterceptor(async (sendRequest, { name }) => {
      if (name === 'saveItem') {
        grantee.network.setInterceptor(null);
        await server.collections.items
          .doc(itemId)
          .update({ needs_key_rotation: true, change_sequence: 100 });
        await server.collections.vaults.doc(owner.userId).update({ change_sequence: 100 });
        await owner.session.sync.syncNow();
      }
      return sendRequest();
    });

    await syncEdit(grantee, itemId, { notes: 'From Arjun' });

    const storedItem = (await server.collections.items.doc(itemId).get()).data();
    expect(storedItem).toMatchObject({ version: 2, key_version: 2 });
  });

  it('is not confirmed when the disk is full', async () => {
    const { owner, itemId } = await setUpOwner(server);
    owner.platform.storage.writeFaults.failNextCalls();

    const save = queueEdit(owner, itemId, { notes: 'No space' });

    await expect(save).rejects.toMatchObject({ code: 'storage_failed' });
    expect(getVisibleItem(owner, itemId).payload.notes).toBe('');
  });

  it('reports its outcome once the server has applied it', async () => {
    const { owner, itemId } = await setUpOwner(server);
    const outcomes: MutationOutcome[] = [];
    owner.session.vault.subscribeToOutcomes(outcome => outcomes.push(outcome));

    await syncEdit(owner, itemId, { notes: 'Saved' });

    expect(outcomes).toEqual([{ vaultId: owner.userId, action: 'save', isApplied: true }]);
  });

  it('leaves the other items as the same objects', async () => {
    const { owner, itemId } = await setUpOwner(server);
    const unchangedItem = getVisibleItem(owner, itemId);

    await addItems(owner, createAssetContents(1));

    expect(getVisibleItem(owner, itemId)).toBe(unchangedItem);
  });
});

describe('a refusal', () => {
  /** The laptop has queued a sixth asset and then an edit, and has reconnected. */
  async function setUpRefusedAsset() {
    const { phone, laptop, itemId } = await setUpTwoDevices(server);
    disconnectDevice(laptop);
    await queueNewItem(laptop, createTestItemContent({ payload: { title: 'Sixth asset' } }));
    await queueEdit(laptop, itemId, { notes: 'Queued later' });
    await addItems(phone, createAssetContents(4));
    await reconnectDevice(laptop);
    return { laptop, itemId };
  }

  it('rolls the change back and keeps what was typed', async () => {
    const { laptop } = await setUpRefusedAsset();

    expect(listVisibleItems(laptop)).toHaveLength(5);
    expect(listFailedMutations(laptop)).toMatchObject([
      { errorCode: 'asset_limit_reached', localContent: { payload: { title: 'Sixth asset' } } },
    ]);
  });

  it('does not block the changes behind it', async () => {
    const { laptop, itemId } = await setUpRefusedAsset();

    expect(getVisibleItem(laptop, itemId)).toMatchObject({ version: 2, is_unsynced: false });
  });

  it('can be retried once the vault is below its limit', async () => {
    const { laptop, itemId } = await setUpRefusedAsset();
    await laptop.session.vault.deleteItem(itemId);

    await laptop.session.vault.retryMutation(getFailedMutationId(laptop));
    await laptop.session.sync.syncNow();

    expect(listVisibleItems(laptop).filter(item => item.version > 0)).toHaveLength(6);
  });

  it('keeps only the typed fields of an item whose share was revoked', async () => {
    const content = createTestItemContent({ payload: { identifier: '30012345678' } });
    const shared = await setUpSharedItem(server, { permission: 'edit' }, content);
    const { owner, grantee, itemId, shareId } = shared;
    disconnectDevice(grantee);
    await queueEdit(grantee, itemId, { branch: 'Andheri' });
    await queueEdit(grantee, itemId, { notes: 'Typed' });
    await owner.session.sharing.revokeShare(shareId);

    await reconnectDevice(grantee);

    expect(listFailedMutations(grantee).map(({ localContent }) => localContent.payload)).toEqual([
      {
        title: '',
        institution: '',
        identifier: '',
        nominees: [],
        branch: 'Andheri',
        notes: 'Typed',
      },
    ]);
  });
});

describe('createItems', () => {
  const createNewItems = (count: number) =>
    createAssetContents(count).map(content => ({ id: randomUUID(), content }));

  it('skips the ids that the vault already has', async () => {
    const { owner, itemId } = await setUpOwner(server);
    const content = createTestItemContent({ payload: { title: 'From a backup' } });

    await owner.session.vault.createItems([{ id: itemId, content }, ...createNewItems(2)]);
    await owner.session.sync.syncNow();

    expect(listVisibleItems(owner).map(item => item.payload.title)).toEqual(
      Array(3).fill('SBI Savings'),
    );
  });

  it('queues nothing if the items would pass the asset limit', async () => {
    const { owner } = await setUpOwner(server);

    const result = owner.session.vault.createItems(createNewItems(5));

    await expect(result).rejects.toMatchObject({ code: 'asset_limit_reached' });
    expect(listVisibleItems(owner)).toHaveLength(1);
  });
});
