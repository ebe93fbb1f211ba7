import {
  disconnectDevice,
  queueNewItem,
  restartAndUnlock,
} from '../../../testing/server/syncScenarios';
import { createTestAccount, type TestDevice } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';

const server = setUpTestServer();

const getDamagedCount = (device: TestDevice) =>
  device.session.damagedChanges.state.getState().count;

/** Two saves are queued offline, and storage then corrupts one of them. */
async function setUpDamagedSave() {
  const device = await createTestAccount(server);
  disconnectDevice(device);
  await queueNewItem(device);
  await queueNewItem(device);
  const { values } = device.platform.storage;
  const storageKey = [...values.keys()].find(key => key.includes('/item_queue/')) ?? '';
  values.set(storageKey, 'damaged');
  await restartAndUnlock(device);
  return { device, storageKey };
}

it('reports a queued save that no longer decrypts', async () => {
  const { device } = await setUpDamagedSave();
  expect(getDamagedCount(device)).toBe(1);
});

it('does not report an acknowledged change after a restart', async () => {
  const { device } = await setUpDamagedSave();
  await device.session.damagedChanges.acknowledgeChanges();
  await restartAndUnlock(device);
  expect(getDamagedCount(device)).toBe(0);
});

it('keeps an acknowledged entry in storage', async () => {
  const { device, storageKey } = await setUpDamagedSave();
  await device.session.damagedChanges.acknowledgeChanges();
  expect(device.platform.storage.values.get(storageKey)).toBe('damaged');
});
