import { TEST_PIN } from '../../../dev/testLogins';
import { purgeDeletedAccounts } from '../../../functions/src/account/purgeDeletedAccounts';
import { createNewDocument } from '../../../testing/documentFactory';
import { createTestItemContent } from '../../../testing/itemFactory';
import { listNotificationTypes } from '../../../testing/server/shareScenarios';
import { readAllDocuments } from '../../../testing/server/storedDocuments';
import {
  getVisibleItem,
  listVisibleItems,
  setUpOwner,
  setUpSharedItem,
  syncEdit,
} from '../../../testing/server/syncScenarios';
import {
  createTestAccount,
  restoreTestAccount,
  type SignedInDevice,
} from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { addItems, createActiveShare, inviteGrantee } from '../../../testing/server/vaultScenarios';
import { waitUntil } from '../../../testing/waitUntil';
import { DAY_MS } from '../../domain/primitives';

const server = setUpTestServer();
const readDatabase = () => readAllDocuments(server.dependencies.firestore);

function listLocalData({ platform }: SignedInDevice): string[] {
  const { storage, fileStorage, keyStore } = platform;
  const stores = [storage.values, fileStorage.files, keyStore?.values, keyStore?.biometricValues];
  return stores.flatMap(entries => [...(entries?.keys() ?? [])]);
}

/** Gives `user` a record of every kind, and shares in both directions with `peer`. */
async function fillAccount(user: SignedInDevice, peer: SignedInDevice, peerItemId: string) {
  await user.session.billing.startTrial();
  const [itemId] = await addItems(user, [createTestItemContent()]);
  await user.session.documents.addDocument(createNewDocument({ item_ids: [itemId] }));
  await user.session.documents.flushUploads();
  await createActiveShare(user, peer, { scope: 'full_vault', permission: 'edit' });
  await createActiveShare(peer, user, { item_ids: [peerItemId], permission: 'edit' });
  await syncEdit(peer, itemId, { title: 'Edited by the peer' });
  await syncEdit(user, peerItemId, { title: 'First edit' });
  await syncEdit(user, peerItemId, { title: 'Second edit' });
}

async function purgeAfter(dayCount: number): Promise<void> {
  server.clock.advanceTime(dayCount * DAY_MS);
  await purgeDeletedAccounts(server.dependencies);
}

describe('the purge', () => {
  it('leaves nothing of the account but the trial marker', async () => {
    const { owner: peer, itemId: peerItemId } = await setUpOwner(server);
    const inviter = await createTestAccount(server);
    const pathsBefore = Object.keys(await readDatabase());
    const user = await createTestAccount(server, { displayName: 'Zorawar', kind: 'browser' });
    await fillAccount(user, peer, peerItemId);
    await inviteGrantee(inviter, user.email, { scope: 'full_vault' });
    const identifiers = [user.userId, user.email, 'Zorawar', user.session.context.keys.publicKey];

    await user.account.deleteAccount(TEST_PIN);
    await purgeAfter(29);

    const entries = Object.entries(await readDatabase());
    const containsAnyValue = (entry: unknown, values: string[]) =>
      values.some(value => JSON.stringify(entry).includes(value));
    expect(entries.filter(entry => containsAnyValue(entry, identifiers))).toEqual([]);
    const unattributedPaths = entries
      .filter(entry => !containsAnyValue(entry, [peer.userId, inviter.userId]))
      .map(([path]) => path)
      .filter(path => !pathsBefore.includes(path));
    expect(unattributedPaths).toEqual([expect.stringMatching(/^trialMarkers\//)]);
  });

  it('deletes the sign-in record', async () => {
    const user = await createTestAccount(server);
    await user.account.deleteAccount(TEST_PIN);
    await purgeAfter(29);
    await expect(server.dependencies.auth.getUser(user.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it("keeps the account's edits to other people's items", async () => {
    const { owner, grantee, itemId } = await setUpSharedItem(server, { permission: 'edit' });
    await syncEdit(grantee, itemId, { title: 'Edited' });
    await grantee.account.deleteAccount(TEST_PIN);
    await purgeAfter(29);
    const ownerDevice = await restoreTestAccount(server, owner);
    expect(getVisibleItem(ownerDevice, itemId).payload.title).toBe('Edited');
  });

  it('finishes when it is rerun after an interruption', async () => {
    const { owner } = await setUpSharedItem(server, { permission: 'view' });
    await owner.account.deleteAccount(TEST_PIN);
    jest.spyOn(server.dependencies.auth, 'deleteUsers').mockRejectedValueOnce(new Error('Fault'));
    await expect(purgeAfter(15)).rejects.toThrow();
    await purgeAfter(1);
    expect(JSON.stringify(await readDatabase())).not.toContain(owner.userId);
  });
});

describe('deleting an account', () => {
  it("ends the grantee's access at once", async () => {
    const { owner, grantee } = await setUpSharedItem(server, { permission: 'view' });
    await owner.account.deleteAccount(TEST_PIN);
    await grantee.session.sync.syncNow();
    expect(listVisibleItems(grantee)).toEqual([]);
  });

  it.each([
    ['owner', 'grantee'],
    ['grantee', 'owner'],
  ] as const)('as the %s notifies the %s', async (actorRole, peerRole) => {
    const scenario = await setUpSharedItem(server, { permission: 'view' });
    await scenario[actorRole].account.deleteAccount(TEST_PIN);
    const types = await listNotificationTypes(server, scenario[peerRole].userId);
    expect(types.filter(type => type === 'account_deleted')).toHaveLength(1);
  });

  it('is refused for a wrong PIN', async () => {
    const user = await createTestAccount(server);
    await expect(user.account.deleteAccount('000001')).rejects.toThrow();
    expect((await server.collections.users.doc(user.userId).get()).data()?.deleted_at).toBeNull();
  });

  it('erases another unlocked device at its next sync', async () => {
    const { owner } = await setUpOwner(server);
    const otherDevice = await restoreTestAccount(server, owner);
    await owner.account.deleteAccount(TEST_PIN);
    otherDevice.session.sync.requestSync();
    await waitUntil(() => otherDevice.account.state.getState().phase.name === 'onboarding');
    expect(listLocalData(otherDevice)).toEqual([]);
  });

  it('erases a browser at its next unlock', async () => {
    const { owner } = await setUpOwner(server);
    const browser = await restoreTestAccount(server, owner, { kind: 'browser' });
    browser.restartApp();
    await owner.account.deleteAccount(TEST_PIN);
    await expect(browser.account.unlockWithPin(TEST_PIN)).rejects.toThrow();
    expect(listLocalData(browser)).toEqual([]);
  });
});

describe('signing out', () => {
  it('removes all local data, also while offline', async () => {
    const { owner } = await setUpOwner(server);
    await owner.account.enableBiometrics(TEST_PIN, 'Enable');
    owner.platform.connectivity.setOnline(false);
    await owner.session.documents.addDocument(createNewDocument());
    await owner.account.signOut();
    expect(listLocalData(owner)).toEqual([]);
  });

  it('ends the Firebase session', async () => {
    const user = await createTestAccount(server);
    await user.account.signOut();
    expect(await user.dependencies.api.getSignedInUserId()).toBeNull();
  });
});
