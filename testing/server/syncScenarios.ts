import { randomBytes, randomUUID } from 'node:crypto';

import { TEST_PIN } from '../../dev/testLogins';
import type { ItemPayload } from '../../src/domain/items/itemPayload';
import type { OperationInput } from '../../src/domain/operations/defineOperation';
import type { saveItemOperation } from '../../src/domain/operations/vaultOperations';
import type { ShareTerms } from '../../src/domain/shareRecords';
import type { VaultItem } from '../../src/domain/vaultContent';
import type { VaultSession } from '../../src/services/session/vaultSession';
import type { FailedMutation } from '../../src/services/vault/vaultTypes';
import { createTestItemContent } from '../itemFactory';
import { createTestAccount, restoreTestAccount, type TestDevice } from './testDevice';
import type { TestServer } from './testServer';
import { addItems, createActiveShare } from './vaultScenarios';

type SaveInput = OperationInput<typeof saveItemOperation>;
type SessionHolder = { session: VaultSession };

/** A request that creates an asset. The server cannot tell its random bytes from ciphertext. */
export function createSaveInput(vaultId: string, overrides: Partial<SaveInput> = {}): SaveInput {
  return {
    mutation_id: randomUUID(),
    vault_id: vaultId,
    item_id: randomUUID(),
    base_version: 0,
    key_version: 1,
    kind: 'asset',
    category: 'bank_account',
    ciphertext: randomBytes(90).toString('base64'),
    nonce: randomBytes(12).toString('base64'),
    wrapped_item_key_owner: randomBytes(60).toString('base64'),
    restores_item: false,
    ...overrides,
  };
}

/** A request that edits version 1 of an item and keeps its key. */
export function createEditInput(
  vaultId: string,
  itemId: string,
  overrides: Partial<SaveInput> = {},
): SaveInput {
  const edit = { item_id: itemId, base_version: 1, wrapped_item_key_owner: null };
  return createSaveInput(vaultId, { ...edit, ...overrides });
}

/** The items of every vault on the device, deleted ones included. */
export function listVisibleItems({ session }: SessionHolder): VaultItem[] {
  const vaults = Object.values(session.vault.state.getState().vaults);
  return vaults.flatMap(vault => [...vault.items, ...vault.deletedItems]);
}

export function getVisibleItem(device: SessionHolder, itemId: string): VaultItem {
  const item = listVisibleItems(device).find(({ id }) => id === itemId);
  if (item === undefined) {
    throw new Error(`The device does not show item ${itemId}`);
  }
  return item;
}

export function listFailedMutations({ session }: SessionHolder): FailedMutation[] {
  return session.vault.state.getState().failedMutations;
}

export function getFailedMutationId(device: SessionHolder): string {
  const [mutation] = listFailedMutations(device);
  if (mutation === undefined) {
    throw new Error('The device has no failed mutation');
  }
  return mutation.mutationId;
}

/** Queues a save from an editor that opened on `openedItem`. */
export function saveChanges(
  { session }: SessionHolder,
  openedItem: VaultItem,
  changes: Partial<ItemPayload>,
): Promise<string> {
  const { id, vault_id, version, kind, category, payload } = openedItem;
  const content = { kind, category, payload: { ...payload, ...changes } };
  return session.vault.saveItem({ vaultId: vault_id, itemId: id, baseVersion: version, content });
}

export function queueEdit(device: SessionHolder, itemId: string, changes: Partial<ItemPayload>) {
  return saveChanges(device, getVisibleItem(device, itemId), changes);
}

export async function syncEdit(
  device: SessionHolder,
  itemId: string,
  changes: Partial<ItemPayload>,
): Promise<void> {
  await queueEdit(device, itemId, changes);
  await device.session.sync.syncNow();
}

export function queueNewItem({ session }: SessionHolder, content = createTestItemContent()) {
  const vaultId = session.context.userId;
  return session.vault.saveItem({ vaultId, itemId: null, baseVersion: 0, content });
}

export function disconnectDevice(device: TestDevice): void {
  device.platform.connectivity.setOnline(false);
}

export function reconnectDevice(device: TestDevice): Promise<void> {
  device.platform.connectivity.setOnline(true);
  return device.session.sync.syncNow();
}

export async function restartAndUnlock(device: TestDevice): Promise<void> {
  device.restartApp();
  await device.account.unlockWithPin(TEST_PIN);
}

/** An account with one synced item. */
export async function setUpOwner(server: TestServer, content = createTestItemContent()) {
  const owner = await createTestAccount(server);
  const [itemId] = await addItems(owner, [content]);
  return { owner, itemId };
}

/** Two devices of one account, both of which have its one item. */
export async function setUpTwoDevices(server: TestServer) {
  const { owner: phone, itemId } = await setUpOwner(server);
  return { phone, laptop: await restoreTestAccount(server, phone), itemId };
}

/** An owner whose one item is shared with a grantee, who has its key. */
export async function setUpSharedItem(
  server: TestServer,
  terms: Partial<ShareTerms>,
  content = createTestItemContent(),
) {
  const [{ owner, itemId }, grantee] = await Promise.all([
    setUpOwner(server, content),
    createTestAccount(server, { displayName: 'Arjun' }),
  ]);
  const shareId = await createActiveShare(owner, grantee, { item_ids: [itemId], ...terms });
  return { owner, grantee, itemId, shareId };
}
