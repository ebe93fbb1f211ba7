import { createTestAccount, type TestDevice } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { updateDisplayName } from '../profile/updateDisplayName';

const server = setUpTestServer();

/** The device is unlocked and idle, so only the test's own call can renew the session. */
async function createDeviceWithoutSession() {
  const device = await createTestAccount(server);
  await device.dependencies.api.signOut();
  device.network.requests.length = 0;
  return device;
}

const listRequestNames = (device: TestDevice) => device.network.requests.map(({ name }) => name);

describe('without a Firebase session', () => {
  it('loads the billing status', async () => {
    const device = await createDeviceWithoutSession();
    expect(await device.session.billing.getStatus()).toMatchObject({ plan: 'free' });
  });

  it('signs in before it writes the display name', async () => {
    const device = await createDeviceWithoutSession();
    await updateDisplayName(device.session, 'Meera Rao');
    expect(listRequestNames(device).slice(0, 2)).toEqual(['renewSession', 'signInWithToken']);
  });

  it('signs in before it marks notifications as read', async () => {
    const device = await createDeviceWithoutSession();
    await device.session.context.dependencies.api.markNotificationsRead([]);
    expect(listRequestNames(device).slice(0, 2)).toEqual(['renewSession', 'signInWithToken']);
  });

  it("deletes the device's registration at sign-out", async () => {
    const device = await createDeviceWithoutSession();
    await device.account.signOut();
    const devices = await server.collections.devices.where('user_id', '==', device.userId).get();
    expect(devices.size).toBe(0);
  });
});
