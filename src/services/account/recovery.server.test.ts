import { TEST_PIN } from '../../../dev/testLogins';
import { createTestEmail } from '../../../testing/server/accountRecord';
import { listNotificationTypes } from '../../../testing/server/shareScenarios';
import {
  disconnectDevice,
  getVisibleItem,
  listVisibleItems,
  queueEdit,
  reconnectDevice,
  restartAndUnlock,
  setUpOwner,
  setUpSharedItem,
} from '../../../testing/server/syncScenarios';
import {
  createTestAccount,
  createTestDevice,
  obtainSignInTicket,
  restoreTestAccount,
  type SignedInDevice,
} from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';

const server = setUpTestServer();

async function getServerVersion(itemId: string) {
  return (await server.collections.items.doc(itemId).get()).data()?.version;
}

async function setUpUnsyncedEdit() {
  const { owner, itemId } = await setUpOwner(server);
  disconnectDevice(owner);
  await queueEdit(owner, itemId, { title: 'Edited offline' });
  return { owner, itemId };
}

async function resetPin(device: SignedInDevice, newPin: string): Promise<void> {
  device.account.startPinReset();
  device.platform.connectivity.setOnline(true);
  const ticket = await obtainSignInTicket(server, device, device.email);
  const signedIn = await device.account.restoreAccount(ticket, device.recoveryPhrase);
  await device.account.setUpDevice(signedIn, newPin);
}

describe('the recovery phrase', () => {
  it('opens the vault on a second device when pasted as a numbered list', async () => {
    const { owner, itemId } = await setUpOwner(server);
    const lines = owner.recoveryPhrase.split(' ').map((word, index) => `${index + 1}.  ${word}`);
    const recoveryPhrase = lines.join('\n').toUpperCase();
    const secondDevice = await restoreTestAccount(server, { ...owner, recoveryPhrase });
    expect(getVisibleItem(secondDevice, itemId)).toEqual(getVisibleItem(owner, itemId));
  });

  it('is returned for the PIN', async () => {
    const owner = await createTestAccount(server);
    const words = await owner.account.getRecoveryWords(TEST_PIN);
    expect(words.join(' ')).toBe(owner.recoveryPhrase);
  });

  it('of another account fails the yearly check', async () => {
    const { account } = await createTestAccount(server);
    expect(await account.isOwnRecoveryPhrase(account.createRecoveryWords().join(' '))).toBe(false);
  });

  it('finishes a sign-up whose registration reply was lost', async () => {
    const device = createTestDevice(server);
    const login = {
      email: createTestEmail(),
      displayName: 'Meera',
      recoveryPhrase: device.account.createRecoveryWords().join(' '),
    };
    const ticket = await obtainSignInTicket(server, device, login.email);
    device.network.injectFault('registerAccount', 'lose_reply');
    await expect(
      device.account.registerAccount({ ...login, ticket, supersedesAccount: false }),
    ).rejects.toThrow();
    const restored = await restoreTestAccount(server, login);
    expect(restored.account.state.getState().phase.name).toBe('unlocked');
  });
});

describe('an unsynced edit', () => {
  it('survives Forgot PIN', async () => {
    const { owner, itemId } = await setUpUnsyncedEdit();
    await resetPin(owner, '864202');
    await owner.session.sync.syncNow();
    expect(await getServerVersion(itemId)).toBe(2);
  });

  it('syncs after the session was lost', async () => {
    const { owner, itemId } = await setUpUnsyncedEdit();
    await owner.dependencies.api.signOut();
    await restartAndUnlock(owner);
    await reconnectDevice(owner);
    expect(await getServerVersion(itemId)).toBe(2);
  });

  it('stays queued when the server refuses to renew the session', async () => {
    const { owner } = await setUpUnsyncedEdit();
    await owner.dependencies.api.signOut();
    const devices = await server.collections.devices.where('user_id', '==', owner.userId).get();
    await Promise.all(devices.docs.map(device => device.ref.delete()));
    await expect(reconnectDevice(owner)).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(owner.session.vault.state.getState().unsyncedCount).toBe(1);
  });
});

describe('starting again on the same address', () => {
  async function startAgain() {
    const scenario = await setUpSharedItem(server, { permission: 'view' });
    const newAccount = await createTestAccount(server, { email: scenario.owner.email });
    return { ...scenario, newAccount };
  }

  it('gives an empty vault', async () => {
    const { newAccount } = await startAgain();
    expect(listVisibleItems(newAccount)).toEqual([]);
  });

  it("keeps serving the old vault's shares", async () => {
    const { grantee, itemId } = await startAgain();
    const granteeDevice = await restoreTestAccount(server, grantee);
    expect(listVisibleItems(granteeDevice)).toMatchObject([{ id: itemId }]);
  });

  it('keeps the old vault open to its phrase', async () => {
    const { owner, itemId } = await startAgain();
    expect(listVisibleItems(await restoreTestAccount(server, owner))).toMatchObject([
      { id: itemId },
    ]);
  });

  it.each([
    ['owner', 'grantee'],
    ['grantee', 'owner'],
  ] as const)('as the %s tells the %s', async (actorRole, peerRole) => {
    const scenario = await setUpSharedItem(server, { permission: 'view' });
    await createTestAccount(server, { email: scenario[actorRole].email });
    const types = await listNotificationTypes(server, scenario[peerRole].userId);
    expect(types.filter(type => type === 'account_superseded')).toHaveLength(1);
  });
});
