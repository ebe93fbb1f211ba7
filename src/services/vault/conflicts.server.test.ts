import { purgeDeletedItems } from '../../../functions/src/vault/purgeDeletedItems';
import { createTestItemContent } from '../../../testing/itemFactory';
import {
  createEditInput,
  disconnectDevice,
  getFailedMutationId,
  getVisibleItem,
  listFailedMutations,
  listVisibleItems,
  queueEdit,
  reconnectDevice,
  saveChanges,
  setUpSharedItem,
  setUpTwoDevices,
  syncEdit,
} from '../../../testing/server/syncScenarios';
import type { SignedInDevice } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { saveItemOperation } from '../../domain/operations/vaultOperations';
import { DAY_MS } from '../../domain/primitives';

const server = setUpTestServer();

/** The phone is offline with a queued edit. */
async function setUpOfflineEdit() {
  const devices = await setUpTwoDevices(server);
  disconnectDevice(devices.phone);
  await queueEdit(devices.phone, devices.itemId, { notes: 'Phone' });
  return devices;
}

async function setUpEditConflict() {
  const { phone, laptop, itemId } = await setUpOfflineEdit();
  await syncEdit(laptop, itemId, { notes: 'Laptop' });
  await reconnectDevice(phone);
  return { phone, itemId };
}

async function syncDeletion({ session }: SignedInDevice, itemId: string): Promise<void> {
  await session.vault.deleteItem(itemId);
  await session.sync.syncNow();
}

async function overwriteConflict(device: SignedInDevice): Promise<void> {
  await device.session.vault.retryMutation(getFailedMutationId(device));
  await device.session.sync.syncNow();
}

describe('edit against edit', () => {
  it("keeps both versions when an old copy saves over another device's edit", async () => {
    const { phone } = await setUpEditConflict();

    expect(listFailedMutations(phone)).toMatchObject([
      {
        cause: 'conflict',
        localContent: { payload: { notes: 'Phone' } },
        serverItem: { payload: { notes: 'Laptop' } },
      },
    ]);
  });

  it('leaves their version after "Keep theirs"', async () => {
    const { phone, itemId } = await setUpEditConflict();

    await phone.session.vault.discardMutation(getFailedMutationId(phone));

    expect(getVisibleItem(phone, itemId).payload.notes).toBe('Laptop');
    expect(listFailedMutations(phone)).toEqual([]);
  });

  it('keeps their version in the history after "Overwrite"', async () => {
    const { phone, itemId } = await setUpEditConflict();

    await overwriteConflict(phone);

    const history = await phone.session.vault.getItemHistory(itemId);
    expect(history.map(({ content }) => content.payload.notes)).toEqual(['Phone', 'Laptop', '']);
  });

  it('asks once about a chain of queued edits, with the last content', async () => {
    const { phone, laptop, itemId } = await setUpOfflineEdit();
    await queueEdit(phone, itemId, { branch: 'Andheri' });
    await syncEdit(laptop, itemId, { notes: 'Laptop' });

    await reconnectDevice(phone);

    expect(listFailedMutations(phone)).toMatchObject([
      { localContent: { payload: { notes: 'Phone', branch: 'Andheri' } } },
    ]);
  });

  it('asks again for an editor that opened on a discarded edit', async () => {
    const { phone, laptop, itemId } = await setUpOfflineEdit();
    const openedItem = getVisibleItem(phone, itemId);
    await syncEdit(laptop, itemId, { notes: 'Laptop' });
    await reconnectDevice(phone);
    await phone.session.vault.discardMutation(getFailedMutationId(phone));

    await saveChanges(phone, openedItem, { branch: 'Andheri' });
    await phone.session.sync.syncNow();

    expect(listFailedMutations(phone)).toMatchObject([{ cause: 'conflict' }]);
  });

  it('does not ask when both devices made the same change', async () => {
    const { phone, laptop, itemId } = await setUpOfflineEdit();
    await syncEdit(laptop, itemId, { notes: 'Phone' });

    await reconnectDevice(phone);

    expect(phone.session.vault.state.getState()).toMatchObject({
      unsyncedCount: 0,
      failedMutations: [],
    });
  });
});

describe('edit against delete', () => {
  it('asks before deleting an item that was edited meanwhile', async () => {
    const { phone, laptop, itemId } = await setUpTwoDevices(server);
    await syncEdit(laptop, itemId, { notes: 'Laptop' });

    await syncDeletion(phone, itemId);

    expect(listFailedMutations(phone)).toMatchObject([
      { cause: 'conflict', action: 'delete', serverItem: { deleted_at: null } },
    ]);
  });

  it('brings a deleted item back with the edit after "Overwrite"', async () => {
    const { phone, laptop, itemId } = await setUpOfflineEdit();
    await syncDeletion(laptop, itemId);
    await reconnectDevice(phone);

    await overwriteConflict(phone);
    await laptop.session.sync.syncNow();

    expect(getVisibleItem(laptop, itemId)).toMatchObject({
      deleted_at: null,
      payload: { notes: 'Phone' },
    });
  });

  it('saves the edit of a purged item as a new item after "Overwrite"', async () => {
    const { phone, laptop, itemId } = await setUpOfflineEdit();
    await syncDeletion(laptop, itemId);
    server.clock.advanceTime(30 * DAY_MS);
    await purgeDeletedItems(server.dependencies);
    await reconnectDevice(phone);

    await overwriteConflict(phone);
    await laptop.session.sync.syncNow();

    expect(listVisibleItems(laptop)).toMatchObject([{ version: 1, payload: { notes: 'Phone' } }]);
  });
});

describe('item history', () => {
  it('opens the versions from before a key rotation, with who saved each', async () => {
    const { owner, grantee, itemId, shareId } = await setUpSharedItem(server, {
      permission: 'edit',
    });
    await syncEdit(grantee, itemId, { notes: 'From Arjun' });
    await owner.session.sharing.revokeShare(shareId);
    await owner.session.sync.syncNow();

    const history = await owner.session.vault.getItemHistory(itemId);

    expect(history.map(version => version.updated_by)).toEqual([grantee.userId, owner.userId]);
  });

  it('repairs an item that an editor made unreadable, for everyone', async () => {
    const { owner, grantee, itemId } = await setUpSharedItem(server, { permission: 'edit' });
    const corruptEdit = createEditInput(owner.userId, itemId);
    await server.callOperation(grantee.userId, saveItemOperation, corruptEdit);
    await owner.session.sync.syncNow();

    await owner.session.vault.restoreItemVersion(itemId, createTestItemContent());
    await owner.session.sync.syncNow();
    await grantee.session.sync.syncNow();

    expect(getVisibleItem(grantee, itemId).version).toBe(3);
  });
});
