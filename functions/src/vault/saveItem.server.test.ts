import { randomBytes, randomUUID } from 'node:crypto';

import { MAX_ITEM_BYTES } from '../../../src/domain/limits';
import {
  deleteItemOperation,
  getItemHistoryOperation,
  restoreItemOperation,
  saveItemOperation,
} from '../../../src/domain/operations/vaultOperations';
import { createAccountRecord } from '../../../testing/server/accountRecord';
import {
  createEditInput,
  createSaveInput,
  setUpSharedItem,
} from '../../../testing/server/syncScenarios';
import { setUpTestServer } from '../../../testing/server/testServer';

const server = setUpTestServer();

function saveItem(callerId: string, input: ReturnType<typeof createSaveInput>) {
  return server.callOperation(callerId, saveItemOperation, input);
}

async function setUpStoredItem() {
  const { id: ownerId } = await createAccountRecord(server);
  const input = createSaveInput(ownerId);
  await saveItem(ownerId, input);
  return { ownerId, itemId: input.item_id };
}

describe('an owner', () => {
  it('gets the stored result for a repeated mutation_id', async () => {
    const { ownerId, itemId } = await setUpStoredItem();
    const input = createEditInput(ownerId, itemId);
    await saveItem(ownerId, input);

    expect(await saveItem(ownerId, input)).toEqual({ status: 'applied', version: 2 });
  });

  it('gets a conflict for an old base_version', async () => {
    const { ownerId, itemId } = await setUpStoredItem();
    await saveItem(ownerId, createEditInput(ownerId, itemId));

    const result = await saveItem(ownerId, createEditInput(ownerId, itemId));

    expect(result).toEqual({ status: 'version_conflict' });
  });

  it('is told that a key_version is stale', async () => {
    const { ownerId, itemId } = await setUpStoredItem();
    await server.collections.items.doc(itemId).update({ key_version: 2 });

    const result = await saveItem(ownerId, createEditInput(ownerId, itemId));

    expect(result).toEqual({ status: 'stale_key' });
  });

  it('is told to rotate a key that a former grantee knows', async () => {
    const { ownerId, itemId } = await setUpStoredItem();
    await server.collections.items.doc(itemId).update({ needs_key_rotation: true });

    const result = await saveItem(ownerId, createEditInput(ownerId, itemId));

    expect(result).toEqual({ status: 'rotation_required' });
  });

  it('cannot save a payload above the size limit', async () => {
    const { id: ownerId } = await createAccountRecord(server);
    const ciphertext = randomBytes(MAX_ITEM_BYTES + 17).toString('base64');

    await expect(saveItem(ownerId, createSaveInput(ownerId, { ciphertext }))).rejects.toMatchObject(
      {
        code: 'item_too_large',
      },
    );
  });

  it("cannot reach another vault's item by its id", async () => {
    const { itemId } = await setUpStoredItem();
    const { id: unrelatedUserId } = await createAccountRecord(server);

    await expect(
      saveItem(unrelatedUserId, createEditInput(unrelatedUserId, itemId)),
    ).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('keeps the last 20 versions, newest first', async () => {
    const { ownerId, itemId } = await setUpStoredItem();
    for (let version = 1; version < 22; version += 1) {
      await saveItem(ownerId, createEditInput(ownerId, itemId, { base_version: version }));
    }

    const history = await server.callOperation(ownerId, getItemHistoryOperation, {
      item_id: itemId,
    });

    const stored = await server.collections.itemVersions.where('id', '==', itemId).get();
    expect(history.map(({ version }) => version)).toEqual(
      Array.from({ length: 20 }, (_value, index) => 22 - index),
    );
    expect(stored.size).toBe(19);
  });
});

describe('a grantee', () => {
  async function setUpGrantee(permission: 'view' | 'edit') {
    const { owner, grantee, itemId } = await setUpSharedItem(server, { permission });
    return { ownerId: owner.userId, granteeId: grantee.userId, itemId };
  }

  it('cannot edit with a view permission', async () => {
    const { ownerId, granteeId, itemId } = await setUpGrantee('view');

    await expect(saveItem(granteeId, createEditInput(ownerId, itemId))).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it.each([
    ['create an item', { item_id: randomUUID(), base_version: 0, wrapped_item_key_owner: 'AAAA' }],
    ["replace the owner's wrapped key", { key_version: 2, wrapped_item_key_owner: 'AAAA' }],
    ['restore by saving', { restores_item: true }],
  ])('cannot %s as an editor', async (_action, overrides) => {
    const { ownerId, granteeId, itemId } = await setUpGrantee('edit');

    const result = saveItem(granteeId, createEditInput(ownerId, itemId, overrides));

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it.each([deleteItemOperation, restoreItemOperation])(
    'cannot call $name as an editor',
    async operation => {
      const { ownerId, granteeId, itemId } = await setUpGrantee('edit');

      const result = server.callOperation(granteeId, operation, createEditInput(ownerId, itemId));

      await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
    },
  );

  it('cannot read the history as an editor', async () => {
    const { granteeId, itemId } = await setUpGrantee('edit');

    const result = server.callOperation(granteeId, getItemHistoryOperation, { item_id: itemId });

    await expect(result).rejects.toMatchObject({ code: 'not_found' });
  });

  it('can edit while the key awaits rotation', async () => {
    const { ownerId, granteeId, itemId } = await setUpGrantee('edit');
    await server.collections.items.doc(itemId).update({ needs_key_rotation: true });

    const result = await saveItem(granteeId, createEditInput(ownerId, itemId));

    expect(result).toEqual({ status: 'applied', version: 2 });
  });

  it('notifies only the owner, once, of a repeated edit', async () => {
    const { ownerId, granteeId, itemId } = await setUpGrantee('edit');
    const input = createEditInput(ownerId, itemId);

    await saveItem(granteeId, input);
    await saveItem(granteeId, input);

    const { docs } = await server.collections.notifications.where('ref_id', '==', itemId).get();
    expect(docs.map(snapshot => snapshot.data())).toMatchObject([
      { user_id: ownerId, type: 'item_edited', actor_name: 'Arjun' },
    ]);
  });
});
