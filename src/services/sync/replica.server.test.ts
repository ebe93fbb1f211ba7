import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { createTestItemContent } from '../../../testing/itemFactory';
import { readStoredItem } from '../../../testing/server/storedDocuments';
import {
  createSaveInput,
  disconnectDevice,
  getVisibleItem,
  listVisibleItems,
  restartAndUnlock,
  setUpOwner,
  setUpSharedItem,
  setUpTwoDevices,
  syncEdit,
} from '../../../testing/server/syncScenarios';
import {
  createTestAccount,
  restoreTestAccount,
  type SignedInDevice,
} from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { addItems } from '../../../testing/server/vaultScenarios';
import { type SyncCursor, syncVaultOperation } from '../../domain/operations/syncOperations';
import { saveItemOperation } from '../../domain/operations/vaultOperations';

const server = setUpTestServer();

/** Makes the server send a snapshot of whatever it stores now. */
async function syncSnapshot({ session, userId }: SignedInDevice): Promise<void> {
  await server.collections.vaults.doc(userId).update({ purge_version: FieldValue.increment(1) });
  await session.sync.syncNow();
}

function listUnreadableIds({ session, userId }: SignedInDevice) {
  return session.vault.state.getState().vaults[userId]?.unreadableItems.map(({ id }) => id);
}

describe('pulling', () => {
  it('receives only the edited record after one edit', async () => {
    const { owner, itemId } = await setUpOwner(server);
    await addItems(owner, [createTestItemContent(), createTestItemContent()]);
    const pullPage = (cursor: SyncCursor | null) =>
      server.callOperation(owner.userId, syncVaultOperation, { vault_id: owner.userId, cursor });
    const { cursor } = await pullPage(null);
    await syncEdit(owner, itemId, { notes: 'Edited' });

    const { records } = await pullPage(cursor);

    expect(records.map(({ record }) => record.id)).toEqual([itemId]);
  });

  it('takes a vault of more than 1 MB in several pages and stores no value that large', async () => {
    const phone = await createTestAccount(server);
    const payload = { notes: 'क'.repeat(20_000) };
    const content = createTestItemContent({ kind: 'liability', category: 'loan', payload });
    await phone.session.vault.createItems(
      Array.from({ length: 20 }, () => ({ id: randomUUID(), content })),
    );
    await phone.session.sync.syncNow();

    const laptop = await restoreTestAccount(server, phone);

    const lengths = [...laptop.platform.storage.values.values()].map(value => value.length);
    expect(listVisibleItems(laptop)).toHaveLength(20);
    expect(Math.max(...lengths)).toBeLessThan(1_000_000);
  });

  it('refuses an unrelated user', async () => {
    const [{ owner }, unrelatedUser] = await Promise.all([
      setUpOwner(server),
      createTestAccount(server),
    ]);

    const input = { vault_id: owner.userId, cursor: null };
    const result = server.callOperation(unrelatedUser.userId, syncVaultOperation, input);

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it('treats nothing as deleted or revoked while offline', async () => {
    const { grantee } = await setUpSharedItem(server, {});
    disconnectDevice(grantee);

    await restartAndUnlock(grantee);
    await expect(grantee.session.sync.syncNow()).rejects.toThrow();

    expect(listVisibleItems(grantee)).toHaveLength(1);
  });

  it("deletes a revoked vault's cache from the device", async () => {
    const { owner, grantee, shareId } = await setUpSharedItem(server, {});
    await owner.session.sharing.revokeShare(shareId);

    await grantee.session.sync.syncNow();

    const storageKeys = [...grantee.platform.storage.values.keys()];
    expect(storageKeys.filter(key => key.includes(owner.userId))).toEqual([]);
  });

  it('fetches the vault again when a cache page is damaged', async () => {
    const { owner } = await setUpOwner(server);
    const pageKey = `cache/v1/${owner.userId}/vault/${owner.userId}/page/0`;
    owner.platform.storage.values.set(pageKey, 'AAAA');

    await restartAndUnlock(owner);
    await owner.session.sync.syncNow();

    expect(listVisibleItems(owner)).toHaveLength(1);
  });
});

describe('an untrusted server', () => {
  it('marks one record that cannot be decrypted, and opens the others', async () => {
    const { owner, itemId } = await setUpOwner(server);
    const input = createSaveInput(owner.userId);
    await server.callOperation(owner.userId, saveItemOperation, input);

    await owner.session.sync.syncNow();

    expect(listUnreadableIds(owner)).toEqual([input.item_id]);
    expect(listVisibleItems(owner).map(({ id }) => id)).toEqual([itemId]);
  });

  it('cannot replace an item with an older version in a snapshot', async () => {
    const { owner, itemId } = await setUpOwner(server);
    const firstVersion = await readStoredItem(server, itemId);
    await syncEdit(owner, itemId, { notes: 'Newer' });
    await server.collections.items.doc(itemId).set(firstVersion);

    await syncSnapshot(owner);

    expect(getVisibleItem(owner, itemId).payload.notes).toBe('Newer');
  });

  it('cannot bring back an older version by hiding the item first', async () => {
    const { owner, itemId } = await setUpOwner(server);
    const firstVersion = await readStoredItem(server, itemId);
    await syncEdit(owner, itemId, { notes: 'Newer' });
    await server.collections.items.doc(itemId).delete();
    await syncSnapshot(owner);
    await server.collections.items.doc(itemId).set(firstVersion);

    await syncSnapshot(owner);

    expect(listUnreadableIds(owner)).toEqual([itemId]);
  });

  it('cannot bring back the key from before a rotation', async () => {
    const { owner, itemId, shareId } = await setUpSharedItem(server, {});
    const beforeRotation = await readStoredItem(server, itemId);
    await owner.session.sharing.revokeShare(shareId);
    await owner.session.sync.syncNow();
    await server.collections.items.doc(itemId).set({ ...beforeRotation, granted_share_ids: [] });

    await syncSnapshot(owner);

    const replica = owner.session.replica.state.getState().vaults[owner.userId];
    expect(replica?.items.get(itemId)?.key_version).toBe(2);
  });
});

it("rotates from the server's current version when the device's copy is older", async () => {
  const { owner, grantee, itemId, shareId } = await setUpSharedItem(server, { permission: 'edit' });
  await syncEdit(grantee, itemId, { notes: 'Not yet pulled by the owner' });

  await owner.session.sharing.revokeShare(shareId);
  await owner.session.sync.syncNow();

  expect(await readStoredItem(server, itemId)).toMatchObject({ version: 2, key_version: 2 });
  expect(getVisibleItem(owner, itemId).payload.notes).toBe('Not yet pulled by the owner');
});

it('merges the private state of two devices key by key', async () => {
  const { phone, laptop } = await setUpTwoDevices(server);

  await Promise.all([
    phone.session.privateState.setValue('completed_claim_steps', 'first', true),
    laptop.session.privateState.setValue('completed_claim_steps', 'second', true),
  ]);
  await Promise.all([phone.session.sync.syncNow(), laptop.session.sync.syncNow()]);
  await phone.session.sync.syncNow();

  expect(phone.session.privateState.state.getState().completed_claim_steps).toEqual({
    first: true,
    second: true,
  });
});
