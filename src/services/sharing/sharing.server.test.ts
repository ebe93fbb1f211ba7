import { createNewDocument } from '../../../testing/documentFactory';
import { createTestItemContent } from '../../../testing/itemFactory';
import { createTestEmail } from '../../../testing/server/accountRecord';
import { addDocument } from '../../../testing/server/documentScenarios';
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
import { createTestAccount, restoreTestAccount } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { addItems, createActiveShare, inviteGrantee } from '../../../testing/server/vaultScenarios';
import { createTestTerms } from '../../../testing/shareFactory';

const server = setUpTestServer();

describe('a new share', () => {
  it('opens only the chosen items', async () => {
    const { owner, grantee } = await createSharingFamily(server);
    expect(listTitles(grantee, owner.userId)).toEqual(['Savings']);
  });

  it('waits for an invitee who signs up later', async () => {
    const email = createTestEmail();
    const shareId = await inviteGrantee(await createTestAccount(server), email, createTestTerms());
    const invitee = await createTestAccount(server, { email });
    expect(getShareView(invitee, shareId)?.status).toBe('pending');
    expect(await listNotificationTypes(server, invitee.userId)).toEqual(['invite']);
  });

  it('awaits keys while the owner is offline', async () => {
    const { owner, grantee } = await createFamily(server);
    const shareId = await inviteGrantee(owner, grantee.email, createTestTerms());
    owner.platform.connectivity.setOnline(false);
    await syncDevices(grantee);
    await grantee.session.sharing.acceptInvitation(shareId);
    await syncDevices(grantee);
    expect(getShareView(grantee, shareId)?.status).toBe('awaiting_keys');
  });

  it('becomes active for an empty vault', async () => {
    const [owner, grantee] = [await createTestAccount(server), await createTestAccount(server)];
    const shareId = await createActiveShare(owner, grantee, createTestTerms());
    expect(getShareView(grantee, shareId)?.status).toBe('active');
  });

  it('gets its keys at the next sync after an interrupted delivery', async () => {
    const { owner, grantee } = await createFamily(server);
    const shareId = await inviteGrantee(owner, grantee.email, createTestTerms());
    await syncDevices(owner, grantee);
    owner.network.injectFault('deliverGrants', 'drop_request');
    await grantee.session.sharing.acceptInvitation(shareId);
    await expect(syncDevices(owner)).rejects.toMatchObject({ code: 'network_unavailable' });
    await syncDevices(owner, grantee);
    expect(listTitles(grantee, owner.userId)).toEqual(['Locker', 'Savings']);
  });

  it('makes no sharing call in a sync when nothing is missing', async () => {
    const { owner } = await createSharingFamily(server);
    owner.network.requests.length = 0;
    await syncDevices(owner);
    expect(owner.network.requests.map(({ name }) => name)).toEqual(['syncAccount', 'syncVault']);
  });
});

describe('a full-vault share', () => {
  it("covers an item added later on the owner's other device", async () => {
    const { owner, grantee } = await createSharingFamily(server, { scope: 'full_vault' });
    const secondDevice = await restoreTestAccount(server, owner);
    await addItems(secondDevice, [createTestItemContent({ payload: { title: 'Home loan' } })]);
    await syncDevices(grantee);
    expect(listTitles(grantee, owner.userId)).toEqual(['Home loan', 'Locker', 'Savings']);
  });

  it('covers a document that is attached to nothing', async () => {
    const { owner, shareId } = await createSharingFamily(server, { scope: 'full_vault' });
    const documentId = await addDocument(owner, createNewDocument());
    expect(await listGrantedIds(server, shareId)).toContain(documentId);
  });
});

describe('changing a share', () => {
  it('widens chosen items to the full vault', async () => {
    const { owner, grantee, shareId } = await createSharingFamily(server);
    await owner.session.sharing.updateShare(shareId, createTestTerms());
    await syncDevices(owner, grantee);
    expect(listTitles(grantee, owner.userId)).toEqual(['Locker', 'Savings']);
  });

  it('narrows the full vault to chosen items', async () => {
    const family = await createSharingFamily(server, { scope: 'full_vault' });
    const { owner, grantee, shareId, lockerId } = family;
    const terms = createTestTerms({ scope: 'items', item_ids: [lockerId] });
    await owner.session.sharing.updateShare(shareId, terms);
    await syncDevices(grantee);
    expect(listTitles(grantee, owner.userId)).toEqual(['Locker']);
  });

  it('works from a device whose copy of the policy is old', async () => {
    const { owner, shareId } = await createSharingFamily(server);
    const staleDevice = await restoreTestAccount(server, owner);
    await owner.session.sharing.updateShare(shareId, createTestTerms());
    await staleDevice.session.sharing.updateShare(shareId, createTestTerms({ permission: 'edit' }));
    expect(getShareView(staleDevice, shareId)?.terms.permission).toBe('edit');
  });

  it('refuses a scope with nothing in it', async () => {
    const { owner, shareId } = await createSharingFamily(server);
    await expect(
      owner.session.sharing.updateShare(shareId, createTestTerms({ scope: 'items' })),
    ).rejects.toMatchObject({ code: 'share_scope_empty' });
  });

  it('is recorded in the history with acceptance and edits', async () => {
    const { owner, grantee, shareId, savingsId } = await createSharingFamily(server);
    server.clock.advanceTime(1);
    await owner.session.sharing.updateShare(shareId, createTestTerms({ permission: 'edit' }));
    await syncDevices(owner, grantee);
    server.clock.advanceTime(1);
    await renameItem(grantee, owner.userId, savingsId, 'Joint savings');
    await syncDevices(grantee);
    const [edit, change, ...setUpEvents] = await owner.session.sharing.getShareEvents(shareId);
    expect(edit).toMatchObject({
      type: 'item_edited',
      actor_id: grantee.userId,
      item_id: savingsId,
    });
    expect(change).toMatchObject({ type: 'changed', actor_id: owner.userId });
    expect(setUpEvents.map(({ type }) => type).sort()).toEqual([
      'accepted',
      'invited',
      'keys_delivered',
    ]);
  });
});

describe('documents in a share of chosen items', () => {
  it('include those attached to the items and no others', async () => {
    const { owner, grantee, savingsId, lockerId } = await createSharingFamily(server);
    const documentId = await addDocument(owner, createNewDocument({ item_ids: [savingsId] }));
    await addDocument(owner, createNewDocument({ item_ids: [lockerId] }));
    expect(await fetchRecordIds(server, grantee.userId, owner.userId)).toEqual(
      [savingsId, documentId].sort(),
    );
  });

  it('can be chosen on their own', async () => {
    const { owner, grantee } = await createFamily(server);
    const willId = await addDocument(owner, createNewDocument());
    await createActiveShare(owner, grantee, { document_ids: [willId] });
    const documents = grantee.session.documents.state.getState().vaults[owner.userId]?.documents;
    expect(documents?.map(({ id }) => id)).toEqual([willId]);
  });

  it('are lost with the deleted item that they were attached to', async () => {
    const { owner, shareId, savingsId } = await createSharingFamily(server);
    await addDocument(owner, createNewDocument({ item_ids: [savingsId] }));
    await owner.session.vault.deleteItem(savingsId);
    await syncDevices(owner);
    expect(await listGrantedIds(server, shareId)).toEqual([]);
  });
});
