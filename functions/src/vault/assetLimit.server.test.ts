import { getErrorCode } from '../../../src/domain/errors';
import { MAX_ITEMS_PER_VAULT } from '../../../src/domain/limits';
import {
  deleteItemOperation,
  restoreItemOperation,
  saveItemOperation,
} from '../../../src/domain/operations/vaultOperations';
import type { Plan } from '../../../src/domain/plans';
import { createTestItemContent } from '../../../testing/itemFactory';
import { createAccountRecord, setTestPlan } from '../../../testing/server/accountRecord';
import {
  createEditInput,
  createSaveInput,
  setUpSharedItem,
} from '../../../testing/server/syncScenarios';
import { setUpTestServer } from '../../../testing/server/testServer';

const server = setUpTestServer();
const LIMIT_ERROR = { code: 'asset_limit_reached', details: { limit: 5 } };

async function createItem(ownerId: string, overrides: Parameters<typeof createSaveInput>[1] = {}) {
  const input = createSaveInput(ownerId, overrides);
  await server.callOperation(ownerId, saveItemOperation, input);
  return input.item_id;
}

async function createAssets(ownerId: string, assetCount: number): Promise<void> {
  for (let index = 0; index < assetCount; index += 1) {
    await createItem(ownerId);
  }
}

/** `assetId` is one of the assets. */
async function setUpAssets(assetCount: number, plan: Plan = 'free') {
  const { id: ownerId } = await createAccountRecord(server, { plan });
  await createAssets(ownerId, assetCount - 1);
  return { ownerId, assetId: await createItem(ownerId) };
}

async function setUpDeletedAssetAtLimit() {
  const { ownerId, assetId } = await setUpAssets(5);
  await server.callOperation(ownerId, deleteItemOperation, createEditInput(ownerId, assetId));
  await createItem(ownerId);
  return { ownerId, assetId };
}

it('leaves exactly 5 assets after 20 parallel creates on the free plan', async () => {
  const { id: ownerId } = await createAccountRecord(server);

  const outcomes = await Promise.all(
    Array.from({ length: 20 }, () => createItem(ownerId).then(() => 'applied', getErrorCode)),
  );

  const storedItems = await server.collections.items.where('vault_id', '==', ownerId).get();
  expect(storedItems.size).toBe(5);
  expect(outcomes.filter(outcome => outcome === 'applied')).toHaveLength(5);
}, 180_000);

it.each(['liability', 'entitlement'] as const)('accepts a %s at the asset limit', async kind => {
  const { ownerId } = await setUpAssets(5);

  const itemId = await createItem(ownerId, { kind, category: 'other' });

  expect((await server.collections.items.doc(itemId).get()).exists).toBe(true);
});

it('refuses to turn a liability into a sixth asset', async () => {
  const { ownerId } = await setUpAssets(5);
  const itemId = await createItem(ownerId, { kind: 'liability', category: 'loan' });

  const result = server.callOperation(ownerId, saveItemOperation, createEditInput(ownerId, itemId));

  await expect(result).rejects.toMatchObject(LIMIT_ERROR);
});

it("applies the owner's limit to a premium editor who changes an item's kind", async () => {
  const loan = createTestItemContent({ kind: 'liability', category: 'loan' });
  const { owner, grantee, itemId } = await setUpSharedItem(server, { permission: 'edit' }, loan);
  await createAssets(owner.userId, 5);
  await setTestPlan(server, grantee.userId, 'premium');

  const input = createEditInput(owner.userId, itemId);
  const result = server.callOperation(grantee.userId, saveItemOperation, input);

  await expect(result).rejects.toMatchObject(LIMIT_ERROR);
});

it('refuses to restore a sixth asset', async () => {
  const { ownerId, assetId } = await setUpDeletedAssetAtLimit();

  const input = createEditInput(ownerId, assetId);
  const result = server.callOperation(ownerId, restoreItemOperation, input);

  await expect(result).rejects.toMatchObject(LIMIT_ERROR);
});

it('refuses a save that would restore a sixth asset', async () => {
  const { ownerId, assetId } = await setUpDeletedAssetAtLimit();

  const input = createEditInput(ownerId, assetId, { restores_item: true });
  const result = server.callOperation(ownerId, saveItemOperation, input);

  await expect(result).rejects.toMatchObject(LIMIT_ERROR);
});

it('frees no second slot when an asset is deleted twice', async () => {
  const { ownerId, assetId } = await setUpDeletedAssetAtLimit();

  await server.callOperation(ownerId, deleteItemOperation, createEditInput(ownerId, assetId));

  await expect(createItem(ownerId)).rejects.toMatchObject(LIMIT_ERROR);
});

it('refuses an item beyond the limit that holds on every plan', async () => {
  const { ownerId } = await setUpAssets(1);
  await server.collections.vaults.doc(ownerId).update({ item_count: MAX_ITEMS_PER_VAULT });

  await expect(createItem(ownerId)).rejects.toMatchObject({ code: 'item_limit_reached' });
});

describe('after a downgrade with 7 assets', () => {
  async function setUpDowngrade() {
    const assets = await setUpAssets(7, 'premium');
    const entitlement = server.collections.entitlements.doc(assets.ownerId);
    await entitlement.update({ expires_at: server.clock.getTime() });
    return assets;
  }

  it.each([saveItemOperation, deleteItemOperation])('accepts $name', async operation => {
    const { ownerId, assetId } = await setUpDowngrade();

    const result = await server.callOperation(
      ownerId,
      operation,
      createEditInput(ownerId, assetId),
    );

    expect(result.status).toBe('applied');
  });

  it('refuses a new asset', async () => {
    const { ownerId } = await setUpDowngrade();

    await expect(createItem(ownerId)).rejects.toMatchObject(LIMIT_ERROR);
  });
});
