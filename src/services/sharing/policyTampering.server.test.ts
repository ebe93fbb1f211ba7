import { TEST_PIN } from '../../../dev/testLogins';
import { createTestItemContent } from '../../../testing/itemFactory';
import {
  createFamily,
  createSharingFamily,
  getShareView,
  getStoredShare,
  listGrantedIds,
  syncDevices,
} from '../../../testing/server/shareScenarios';
import {
  createTestAccount,
  restoreTestAccount,
  type SignedInDevice,
} from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { addItems, inviteGrantee } from '../../../testing/server/vaultScenarios';
import { createTestShare, createTestTerms } from '../../../testing/shareFactory';
import type { ShareRecord } from '../../domain/shareRecords';

const server = setUpTestServer();

function alterShare(shareId: string, fields: Partial<ShareRecord>) {
  return server.collections.shares.doc(shareId).set(fields, { merge: true });
}

/** An active full-vault row for `grantee`, written into the database by someone else. */
async function forgeShare(
  owner: SignedInDevice,
  grantee: SignedInDevice,
  fields: Partial<ShareRecord> = {},
): Promise<string> {
  const share = createTestShare({
    vault_id: owner.userId,
    grantee_id: grantee.userId,
    grantee_email: grantee.email,
    grantee_public_key: grantee.session.context.keys.publicKey,
    keys_delivered_at: null,
    ...fields,
  });
  await alterShare(share.id, share);
  return share.id;
}

/** True if `owner` sent a wrapped key for the share since its requests were last cleared. */
function hasSentKey(owner: SignedInDevice, shareId: string): boolean {
  return owner.network.requests.some(({ name, input }) => {
    const text = JSON.stringify(input);
    const isRotation = name === 'rotateKeys' && text.includes(`"${shareId}":"`);
    return isRotation || (name === 'deliverGrants' && text.includes(shareId));
  });
}

async function expectNoKeys(owner: SignedInDevice, shareId: string) {
  owner.network.requests.length = 0;
  await addItems(owner, [createTestItemContent()]);
  expect(hasSentKey(owner, shareId)).toBe(false);
  expect(getShareView(owner, shareId)?.status).toBe('invalid_policy');
}

describe('a forged share row', () => {
  it('gets no keys', async () => {
    const { owner, grantee } = await createFamily(server);
    await expectNoKeys(owner, await forgeShare(owner, grantee));
  });

  it("gets no keys with a copy of another share's policy", async () => {
    const { owner, grantee, shareId } = await createSharingFamily(server, { scope: 'full_vault' });
    const { owner_policy, policy_version } = await getStoredShare(server, shareId);
    await expectNoKeys(owner, await forgeShare(owner, grantee, { owner_policy, policy_version }));
  });

  it('gets no keys from a rotation of a record that lists it', async () => {
    const { owner, grantee, savingsId } = await createFamily(server);
    const shareId = await forgeShare(owner, grantee);
    await server.collections.items.doc(savingsId).update({ granted_share_ids: [shareId] });
    await expectNoKeys(await restoreTestAccount(server, owner), shareId);
    expect(await listGrantedIds(server, shareId)).toEqual([]);
  });

  it('can be revoked', async () => {
    const { owner, grantee } = await createFamily(server);
    const shareId = await forgeShare(owner, grantee);
    await syncDevices(owner);
    await owner.session.sharing.revokeShare(shareId);
    expect(getShareView(owner, shareId)?.status).toBe('revoked');
  });
});

describe('an altered share row', () => {
  it.each<[string, Partial<ShareRecord>]>([
    ['the full vault', { scope: 'full_vault', item_ids: [] }],
    ['edit permission', { permission: 'edit' }],
    ['no emergency delay', { access_delay_days: null }],
    ['another address', { grantee_email: 'someone@example.com' }],
  ])('gets no keys with %s', async (_description, fields) => {
    const { owner, shareId } = await createSharingFamily(server, { access_delay_days: 7 });
    await alterShare(shareId, fields);
    await expectNoKeys(owner, shareId);
  });

  it('gets no keys with an added item', async () => {
    const { owner, shareId, savingsId, lockerId } = await createSharingFamily(server);
    await alterShare(shareId, { item_ids: [savingsId, lockerId] });
    await expectNoKeys(owner, shareId);
  });

  it('gets no keys with a swapped public key', async () => {
    const { owner, shareId } = await createSharingFamily(server, { scope: 'full_vault' });
    const { publicKey } = (await createTestAccount(server)).session.context.keys;
    await alterShare(shareId, { grantee_public_key: publicKey });
    const [newItemId] = await addItems(owner, [createTestItemContent()]);
    expect(await listGrantedIds(server, shareId)).not.toContain(newItemId);
    expect(getShareView(owner, shareId)?.status).toBe('key_changed');
  });

  it("does not stop the owner's sync with an unusable public key", async () => {
    const { owner, grantee } = await createFamily(server);
    const shareId = await inviteGrantee(owner, grantee.email, createTestTerms());
    const zeroKey = Buffer.alloc(32).toString('base64');
    await alterShare(shareId, {
      state: 'active',
      grantee_id: grantee.userId,
      grantee_public_key: zeroKey,
    });
    await syncDevices(owner);
    expect(getShareView(owner, shareId)?.status).toBe('key_changed');
  });
});

describe('a rolled-back share row', () => {
  it('is rejected after a restart when its policy is older than one the device has seen', async () => {
    const { owner, shareId, savingsId } = await createSharingFamily(server, createTestTerms());
    const wideShare = await getStoredShare(server, shareId);
    const narrowTerms = createTestTerms({ scope: 'items', item_ids: [savingsId] });
    await owner.session.sharing.updateShare(shareId, narrowTerms);
    await syncDevices(owner);
    owner.restartApp();
    await alterShare(shareId, wideShare);
    await owner.account.unlockWithPin(TEST_PIN);
    await expectNoKeys(owner, shareId);
  });

  it('is rejected on a new device when its policy says that it was revoked', async () => {
    const { owner, shareId } = await createSharingFamily(server, createTestTerms());
    await owner.session.sharing.revokeShare(shareId);
    await syncDevices(owner);
    await alterShare(shareId, { state: 'active' });
    await expectNoKeys(await restoreTestAccount(server, owner), shareId);
  });

  it('is rejected when the grantee had left', async () => {
    const { owner, grantee, shareId } = await createSharingFamily(server, createTestTerms());
    await grantee.session.sharing.leaveShare(shareId);
    await syncDevices(owner);
    await alterShare(shareId, { state: 'active' });
    await expectNoKeys(owner, shareId);
  });
});

describe('an item that was deleted and restored', () => {
  async function createRestoredItem() {
    const family = await createSharingFamily(server);
    const { owner, savingsId } = family;
    await owner.session.vault.deleteItem(savingsId);
    await syncDevices(owner);
    await owner.session.vault.restoreItem(savingsId);
    await syncDevices(owner);
    return family;
  }

  it('does not return to the share', async () => {
    const { shareId } = await createRestoredItem();
    expect(await listGrantedIds(server, shareId)).toEqual([]);
  });

  it('gets no keys when the database lists it in the share again', async () => {
    const { owner, shareId, savingsId } = await createRestoredItem();
    await alterShare(shareId, { item_ids: [savingsId] });
    await expectNoKeys(owner, shareId);
  });
});
