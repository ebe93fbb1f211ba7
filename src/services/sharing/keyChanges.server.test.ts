import { createTestItemContent } from '../../../testing/itemFactory';
import { setTestPlan } from '../../../testing/server/accountRecord';
import {
  createSharingFamily,
  fetchRecordIds,
  getShareView,
  listNotificationTypes,
  listTitles,
  syncDevices,
} from '../../../testing/server/shareScenarios';
import {
  createTestAccount,
  restoreTestAccount,
  type SignedInDevice,
} from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { addItems, createActiveShare, inviteGrantee } from '../../../testing/server/vaultScenarios';
import { createTestTerms } from '../../../testing/shareFactory';

const server = setUpTestServer();

function getFingerprint(device: SignedInDevice, shareId: string): string {
  return getShareView(device, shareId)?.keyFingerprint ?? '';
}

describe('the safety code', () => {
  it('is the same on both sides', async () => {
    const { owner, grantee, shareId } = await createSharingFamily(server);
    expect(getFingerprint(owner, shareId)).toMatch(/^\d{5}( \d{5})+$/);
    expect(getFingerprint(grantee, shareId)).toBe(getFingerprint(owner, shareId));
  });

  it("keeps its Verified mark on the person's other devices", async () => {
    const { owner, shareId } = await createSharingFamily(server);
    await owner.session.sharing.setPeerVerified(shareId, true);
    await syncDevices(owner);
    expect(getShareView(await restoreTestAccount(server, owner), shareId)?.isVerified).toBe(true);
  });
});

it("blocks the share on the grantee's side when the owner's pinned key changes", async () => {
  const { grantee, shareId } = await createSharingFamily(server);
  const { publicKey } = (await createTestAccount(server)).session.context.keys;
  await server.collections.shares.doc(shareId).update({ owner_public_key: publicKey });
  await syncDevices(grantee);
  expect(getShareView(grantee, shareId)?.status).toBe('key_changed');
});

it("keeps the share readable when the owner's address gets a new account", async () => {
  const { owner, grantee, shareId } = await createSharingFamily(server);
  await createTestAccount(server, { email: owner.email });
  await syncDevices(grantee);
  expect(getShareView(grantee, shareId)?.record.owner_superseded_at).not.toBeNull();
  expect(listTitles(grantee, owner.userId)).toEqual(['Savings']);
});

describe("a new account on the grantee's address", () => {
  async function createReplacement() {
    const family = await createSharingFamily(server, createTestTerms());
    const newAccount = await createTestAccount(server, { email: family.grantee.email });
    await syncDevices(family.owner);
    return { ...family, newAccount };
  }

  it('shows a changed key with one new safety code on both sides', async () => {
    const { owner, newAccount, shareId } = await createReplacement();
    const expected = { status: 'key_changed', keyFingerprint: getFingerprint(newAccount, shareId) };
    expect(getShareView(owner, shareId)).toMatchObject(expected);
    expect(getShareView(newAccount, shareId)).toMatchObject(expected);
    expect(await listNotificationTypes(server, owner.userId)).toContain('account_superseded');
  });

  it('can fetch nothing before the renewal', async () => {
    const { owner, newAccount } = await createReplacement();
    expect(await fetchRecordIds(server, newAccount.userId, owner.userId)).toEqual([]);
  });

  it('cannot end the share', async () => {
    const { newAccount, shareId } = await createReplacement();
    await expect(newAccount.session.sharing.leaveShare(shareId)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('leaves the old account what it has through a key rotation, and nothing new', async () => {
    const { owner, grantee } = await createReplacement();
    const otherId = await createActiveShare(
      owner,
      await createTestAccount(server),
      createTestTerms(),
    );
    await owner.session.sharing.revokeShare(otherId);
    await addItems(owner, [createTestItemContent({ payload: { title: 'Later' } })]);
    await syncDevices(grantee);
    expect(listTitles(grantee, owner.userId)).toEqual(['Locker', 'Savings']);
  });

  it('takes over the share when an owner who is over the limit renews it', async () => {
    const { owner, grantee, newAccount, shareId } = await createReplacement();
    await inviteGrantee(owner, 'second@example.com', createTestTerms());
    await setTestPlan(server, owner.userId, 'free');
    await owner.session.sharing.renewShare(shareId, getFingerprint(newAccount, shareId));
    await syncDevices(owner, newAccount, grantee);
    expect(listTitles(newAccount, owner.userId)).toEqual(['Locker', 'Savings']);
    expect(listTitles(grantee, owner.userId)).toEqual([]);
  });

  it('is not renewed when the key changed again after the comparison', async () => {
    const { owner, newAccount, shareId } = await createReplacement();
    const comparedFingerprint = getFingerprint(newAccount, shareId);
    await createTestAccount(server, { email: newAccount.email });
    await expect(
      owner.session.sharing.renewShare(shareId, comparedFingerprint),
    ).rejects.toMatchObject({ code: 'share_key_changed' });
  });

  it('gets keys for a new share only after the owner has compared codes', async () => {
    const { owner, newAccount, shareId } = await createReplacement();
    await owner.session.sharing.revokeShare(shareId);
    const newShareId = await createActiveShare(owner, newAccount, createTestTerms());
    expect(listTitles(newAccount, owner.userId)).toEqual([]);
    await owner.session.sharing.renewShare(newShareId, getFingerprint(newAccount, newShareId));
    await syncDevices(owner, newAccount);
    expect(listTitles(newAccount, owner.userId)).toEqual(['Locker', 'Savings']);
  });
});
