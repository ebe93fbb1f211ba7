import { randomUUID } from 'node:crypto';

import { createTestItemContent } from '../../../testing/itemFactory';
import {
  createSharingFamily,
  listTitles,
  syncDevices,
} from '../../../testing/server/shareScenarios';
import { createTestAccount, type SignedInDevice } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { createActiveShare } from '../../../testing/server/vaultScenarios';
import { encryptRecord } from '../../crypto/recordCipher';
import { saveItemOperation } from '../../domain/operations/vaultOperations';

const server = setUpTestServer();

/** Saves JSON that fits the size limit, and exceeds it fourfold once it is parsed and written again. */
async function saveExpandingPayload(editor: SignedInDevice, vaultId: string, itemId: string) {
  const item = editor.session.replica.state.getState().vaults[vaultId]?.items.get(itemId);
  if (item === undefined) {
    throw new Error(`The editor does not have item ${itemId}`);
  }
  const { crypto, api } = editor.dependencies;
  const shortNumberCrypto = {
    ...crypto,
    encodeUtf8: (json: string) => crypto.encodeUtf8(json.replaceAll(String(1e20), '1e20')),
  };
  const payload = { ...createTestItemContent().payload, extra: Array(12_000).fill(1e20) };
  const context = { ...item, record_type: 'item', version: item.version + 1 } as const;
  await api.callOperation(saveItemOperation, {
    ...(await encryptRecord(shortNumberCrypto, item.record_key, payload, context)),
    mutation_id: randomUUID(),
    vault_id: vaultId,
    item_id: itemId,
    base_version: item.version,
    key_version: item.key_version,
    kind: item.kind,
    category: item.category,
    wrapped_item_key_owner: null,
    restores_item: false,
  });
}

it("delivers other people's keys after revoking an editor whose edit is too large to rotate", async () => {
  const family = await createSharingFamily(server, { permission: 'edit' });
  const { owner, grantee, shareId, savingsId, lockerId } = family;
  await saveExpandingPayload(grantee, owner.userId, savingsId);
  await owner.session.sharing.revokeShare(shareId);
  const relative = await createTestAccount(server, { displayName: 'Kavya' });

  await createActiveShare(owner, relative, { item_ids: [lockerId] });
  await syncDevices(relative);

  expect(listTitles(relative, owner.userId)).toEqual(['Locker']);
});
