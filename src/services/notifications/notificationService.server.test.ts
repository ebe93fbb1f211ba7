import { TEST_PIN } from '../../../dev/testLogins';
import { createTestItemContent } from '../../../testing/itemFactory';
import { createTestAccount, type SignedInDevice } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { addItems, createActiveShare, inviteGrantee } from '../../../testing/server/vaultScenarios';
import { waitUntil } from '../../../testing/waitUntil';

const server = setUpTestServer();

function getNotifications(device: SignedInDevice) {
  return device.session.notifications.state.getState().notifications;
}

async function createInvitee() {
  const [owner, device] = await Promise.all([
    createTestAccount(server, { displayName: 'Meera' }),
    createTestAccount(server, { deliversSyncSignals: true }),
  ]);
  await inviteGrantee(owner, device.email, { scope: 'full_vault' });
  const notification = await waitUntil(() => getNotifications(device)?.[0]);
  return { device, notification };
}

async function isReadOnServer(notificationId: string) {
  return (await server.collections.notifications.doc(notificationId).get()).data()?.read;
}

it('receives a new notification as unread', async () => {
  const { notification } = await createInvitee();
  expect(notification).toMatchObject({ type: 'invite', actor_name: 'Meera', read: false });
});

it('marks a notification read on the server', async () => {
  const { device, notification } = await createInvitee();
  await device.session.notifications.markNotificationsRead([notification.id]);
  expect(await isReadOnServer(notification.id)).toBe(true);
});

it('keeps the list and an offline read mark across a restart', async () => {
  const { device, notification } = await createInvitee();
  device.platform.connectivity.setOnline(false);
  await device.session.notifications.markNotificationsRead([notification.id]);

  device.restartApp();
  await device.account.unlockWithPin(TEST_PIN);

  expect(getNotifications(device)).toEqual([{ ...notification, read: true }]);
});

it('sends an offline read mark after reconnecting', async () => {
  const { device, notification } = await createInvitee();
  device.platform.connectivity.setOnline(false);
  await device.session.notifications.markNotificationsRead([notification.id]);

  device.platform.connectivity.setOnline(true);

  expect(await waitUntil(() => isReadOnServer(notification.id))).toBe(true);
});

describe('the title of a deleted shared item', () => {
  const getTitles = (device: SignedInDevice) =>
    device.session.notifications.state.getState().deletedItemTitles;

  async function deleteSharedItem() {
    const [owner, device] = await Promise.all([
      createTestAccount(server),
      createTestAccount(server, { deliversSyncSignals: true }),
    ]);
    const [itemId] = await addItems(owner, [createTestItemContent({ payload: { title: 'Gold' } })]);
    const shareId = await createActiveShare(owner, device, { scope: 'full_vault' });
    await owner.session.vault.deleteItem(itemId);
    await owner.session.sync.syncNow();
    await waitUntil(() => getTitles(device)[itemId]);
    await device.session.sync.syncNow();
    return { owner, device, itemId, shareId };
  }

  it('stays with its notification across a restart', async () => {
    const { device, itemId } = await deleteSharedItem();

    device.restartApp();
    await device.account.unlockWithPin(TEST_PIN);

    expect(getTitles(device)).toEqual({ [itemId]: 'Gold' });
  });

  it('is removed when the share ends', async () => {
    const { owner, device, shareId } = await deleteSharedItem();
    await owner.session.sharing.revokeShare(shareId);

    await device.session.sync.syncNow();

    expect(getTitles(device)).toEqual({});
  });
});
