import { TEST_PIN } from '../../dev/testLogins';
import { createTestItemContent } from '../../testing/itemFactory';
import { createTestAccount } from '../../testing/server/testDevice';
import { setUpTestServer } from '../../testing/server/testServer';
import { addItems, inviteGrantee } from '../../testing/server/vaultScenarios';
import { runIfSharedVaultsComeFirst } from './startScreen';

const server = setUpTestServer();

/** The returned device has not synced since the invitation was sent. */
async function createInvitedAccount() {
  const owner = await createTestAccount(server);
  const invitee = await createTestAccount(server);
  const itemIds = await addItems(owner, [createTestItemContent()]);
  await inviteGrantee(owner, invitee.email, { item_ids: itemIds });
  return invitee;
}

describe('the start on Shared with me', () => {
  it('happens when the sync at launch finds an invitation for an empty vault', async () => {
    const invitee = await createInvitedAccount();
    const openSharedWithMe = jest.fn();
    invitee.restartApp();
    await invitee.account.unlockWithPin(TEST_PIN);

    runIfSharedVaultsComeFirst(invitee.session, openSharedWithMe);
    await invitee.session.sync.syncNow();

    expect(openSharedWithMe).toHaveBeenCalledTimes(1);
  });

  it('does not happen for someone with records of their own', async () => {
    const invitee = await createInvitedAccount();
    const openSharedWithMe = jest.fn();
    await addItems(invitee, [createTestItemContent()]);

    runIfSharedVaultsComeFirst(invitee.session, openSharedWithMe);

    expect(openSharedWithMe).not.toHaveBeenCalled();
  });

  it('does not happen when an invitation arrives later', async () => {
    const invitee = await createInvitedAccount();
    const openSharedWithMe = jest.fn();

    runIfSharedVaultsComeFirst(invitee.session, openSharedWithMe);
    await invitee.session.sync.syncNow();

    expect(openSharedWithMe).not.toHaveBeenCalled();
  });
});
