import { createTestItemContent } from '../../../testing/itemFactory';
import { createTestAccount } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { addItems, createActiveShare } from '../../../testing/server/vaultScenarios';
import { getItemDraftName } from './itemDrafts';

const server = setUpTestServer();

async function createEditorWithDraft() {
  const [owner, editor] = await Promise.all([createTestAccount(server), createTestAccount(server)]);
  const [itemId] = await addItems(owner, [createTestItemContent()]);
  const shareId = await createActiveShare(owner, editor, {
    item_ids: [itemId],
    permission: 'edit',
  });
  const draftName = getItemDraftName(owner.userId, itemId);
  const { encryptedStorage } = editor.session.context;
  await encryptedStorage.writeValues({ [draftName]: { title: 'Draft' } });
  return { owner, editor, shareId, draftName, encryptedStorage };
}

it('keeps the draft of a shared item across a sync', async () => {
  const { editor, draftName, encryptedStorage } = await createEditorWithDraft();

  await editor.session.sync.syncNow();

  expect(await encryptedStorage.listNames(draftName)).toEqual([draftName]);
});

it('removes the draft of a shared item at the first sync after a revocation', async () => {
  const { owner, editor, shareId, draftName, encryptedStorage } = await createEditorWithDraft();
  await owner.session.sharing.revokeShare(shareId);

  await editor.session.sync.syncNow();

  expect(await encryptedStorage.listNames(draftName)).toEqual([]);
});

it('keeps the draft of a new item in the own vault across a sync', async () => {
  const { session, userId } = await createTestAccount(server);
  const draftName = getItemDraftName(userId, 'new_asset_bank_account');
  await session.context.encryptedStorage.writeValues({ [draftName]: { title: 'Draft' } });

  await session.sync.syncNow();

  expect(await session.context.encryptedStorage.listNames(draftName)).toEqual([draftName]);
});
