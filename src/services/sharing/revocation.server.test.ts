import { removeAllStaleGrants } from '../../../functions/src/sharing/staleGrants';
import { createTestItemContent } from '../../../testing/itemFactory';
import {
  createFamily,
  createSharingFamily,
  fetchRecordIds,
  getShareView,
  listGrantedIds,
  listNotificationTypes,
  listTitles,
  renameItem,
  syncDevices,
} from '../../../testing/server/shareScenarios';
import { readStoredItem } from '../../../testing/server/storedDocuments';
import { createTestAccount, type SignedInDevice } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { createActiveShare } from '../../../testing/server/vaultScenarios';
import { createTestTerms } from '../../../testing/shareFactory';
import { createRecordKey, wrapRecordKey } from '../../crypto/keyWrapping';
import { decryptRecord, encryptRecord } from '../../crypto/recordCipher';
import { MAX_GRANTS_PER_BATCH } from '../../domain/operations/shareOperations';

const server = setUpTestServer();

/** Returns a function that opens the item's current version with the key that `device` has now. */
function captureKey(device: SignedInDevice, vaultId: string, itemId: string) {
  const item = device.session.replica.state.getState().vaults[vaultId]?.items.get(itemId);
  if (item === undefined) {
    throw new Error(`The device does not have item ${itemId}`);
  }
  return async function decryptStoredItem() {
    const stored = await readStoredItem(server, itemId);
    const context = { ...stored, record_type: 'item' } as const;
    return decryptRecord(device.dependencies.crypto, item.record_key, stored, context);
  };
}

/** Stores `itemCount` more items directly, which is much faster than saving each one. */
async function storeItems(owner: SignedInDevice, templateId: string, itemCount: number) {
  const { crypto } = owner.dependencies;
  const { ownWrappingKey } = owner.session.context.keys;
  const template = await readStoredItem(server, templateId);
  const vaultReference = server.collections.vaults.doc(owner.userId);
  let sequence = (await vaultReference.get()).data()?.change_sequence ?? 0;
  const batch = server.dependencies.firestore.batch();
  for (let index = 0; index < itemCount; index += 1) {
    sequence += 1;
    const item = { ...template, id: crypto.createUuid(), change_sequence: sequence };
    const context = { ...item, record_type: 'item' } as const;
    const key = createRecordKey(crypto);
    batch.create(server.collections.items.doc(item.id), {
      ...item,
      ...(await encryptRecord(crypto, key, createTestItemContent().payload, context)),
      wrapped_item_key_owner: await wrapRecordKey(crypto, ownWrappingKey, key, context),
    });
  }
  await batch.update(vaultReference, { change_sequence: sequence }).commit();
}

describe('revoking a share', () => {
  it("deletes the grants before the owner's next sync", async () => {
    const { owner, shareId } = await createSharingFamily(server);
    owner.network.injectFault('syncAccount', 'drop_request');
    await owner.session.sharing.revokeShare(shareId);
    expect(await listGrantedIds(server, shareId)).toEqual([]);
  });

  it("removes the vault from the grantee's device and notifies them", async () => {
    const { owner, grantee, shareId } = await createSharingFamily(server);
    await owner.session.sharing.revokeShare(shareId);
    await syncDevices(grantee);
    expect(grantee.session.replica.state.getState().vaults[owner.userId]).toBeUndefined();
    expect(await listNotificationTypes(server, grantee.userId)).toEqual(['invite', 'revoked']);
  });

  it('makes a key kept from before useless for a later version', async () => {
    const { owner, grantee, shareId, savingsId } = await createSharingFamily(server);
    const decryptStoredItem = captureKey(grantee, owner.userId, savingsId);
    await expect(decryptStoredItem()).resolves.toMatchObject({ title: 'Savings' });
    await owner.session.sharing.revokeShare(shareId);
    await renameItem(owner, owner.userId, savingsId, 'Private savings');
    await syncDevices(owner);
    await expect(decryptStoredItem()).rejects.toMatchObject({ code: 'decryption_failed' });
  });

  it("does not apply the grantee's queued offline edit", async () => {
    const family = await createSharingFamily(server, { permission: 'edit' });
    const { owner, grantee, shareId, savingsId } = family;
    grantee.platform.connectivity.setOnline(false);
    await renameItem(grantee, owner.userId, savingsId, 'Late edit');
    await owner.session.sharing.revokeShare(shareId);
    grantee.platform.connectivity.setOnline(true);
    await syncDevices(grantee, owner);
    expect(listTitles(owner, owner.userId)).toEqual(['Locker', 'Savings']);
  });

  it("applies a remaining editor's edit from before the rotation without a conflict", async () => {
    const { owner, shareId, savingsId } = await createSharingFamily(server);
    const editor = await createTestAccount(server);
    await createActiveShare(owner, editor, { item_ids: [savingsId], permission: 'edit' });
    editor.platform.connectivity.setOnline(false);
    await renameItem(editor, owner.userId, savingsId, 'Edited');
    await owner.session.sharing.revokeShare(shareId);
    await syncDevices(owner);
    editor.platform.connectivity.setOnline(true);
    await syncDevices(editor, owner);
    expect(listTitles(owner, owner.userId)).toEqual(['Edited', 'Locker']);
    expect(await readStoredItem(server, savingsId)).toMatchObject({ version: 2, key_version: 2 });
  });
});

it("rotates the keys at the owner's next sync after the grantee leaves", async () => {
  const { owner, grantee, shareId, savingsId } = await createSharingFamily(server);
  await grantee.session.sharing.leaveShare(shareId);
  await syncDevices(owner);
  expect(getShareView(owner, shareId)?.record.ended_by).toBe('grantee');
  expect(await readStoredItem(server, savingsId)).toMatchObject({ version: 1, key_version: 2 });
});

describe('a share with more grants than one batch', () => {
  async function createLargeShare() {
    const family = await createFamily(server);
    await storeItems(family.owner, family.savingsId, MAX_GRANTS_PER_BATCH + 20);
    const shareId = await createActiveShare(family.owner, family.grantee, createTestTerms());
    await syncDevices(family.owner);
    return { ...family, shareId };
  }

  it('serves only the new scope at once, and loses the other grants in the hourly job', async () => {
    const { owner, grantee, shareId, lockerId } = await createLargeShare();
    owner.network.injectFault('syncAccount', 'drop_request');
    const terms = createTestTerms({ scope: 'items', item_ids: [lockerId] });
    await owner.session.sharing.updateShare(shareId, terms);
    owner.account.lockApp();
    expect(await fetchRecordIds(server, grantee.userId, owner.userId)).toEqual([lockerId]);
    await removeAllStaleGrants(server.dependencies);
    expect(await listGrantedIds(server, shareId)).toEqual([lockerId]);
  });

  it("has every key rotated and every grant deleted by the owner's sync", async () => {
    const { owner, shareId } = await createLargeShare();
    await owner.session.sharing.revokeShare(shareId);
    await syncDevices(owner);
    const items = await server.collections.items.where('vault_id', '==', owner.userId).get();
    expect(new Set(items.docs.map(item => item.data().key_version))).toEqual(new Set([2]));
    expect(await listGrantedIds(server, shareId)).toEqual([]);
  });
});
