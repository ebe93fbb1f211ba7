import deviceCache from '../../../testing/fixtures/deviceCacheV1.json';
import {
  disconnectDevice,
  listFailedMutations,
  listVisibleItems,
} from '../../../testing/server/syncScenarios';
import { createTestDevice } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { createWebCryptoProvider } from '../../platform/web/cryptoProvider';

const server = setUpTestServer({ deviceCrypto: createWebCryptoProvider() });

/** The fixture is a phone's storage as release 1.0 wrote it. Migrate it in code; never regenerate it. */
async function openVersion1Device() {
  const device = createTestDevice(server, { kind: 'phone' });
  disconnectDevice(device);
  await device.platform.storage.setMany(deviceCache.storage);
  for (const [name, value] of Object.entries(deviceCache.key_store)) {
    await device.platform.keyStore?.setValue(name, value);
  }
  device.restartApp();
  await device.account.unlockWithPin(deviceCache.pin);
  return device;
}

describe('a version 1 device cache', () => {
  it('shows its own, deleted and shared items', async () => {
    const device = await openVersion1Device();

    const titles = listVisibleItems(device).map(item => item.payload.title);

    expect(titles.sort()).toEqual(['Closed account', 'HDFC Salary', 'PPF', 'SBI Savings']);
  });

  it('keeps its queued edit', async () => {
    const device = await openVersion1Device();

    const unsyncedItems = listVisibleItems(device).filter(item => item.is_unsynced);

    expect(unsyncedItems).toMatchObject([{ payload: { notes: 'Not yet synced' } }]);
  });

  it('keeps its unsettled conflict', async () => {
    const device = await openVersion1Device();

    expect(listFailedMutations(device)).toMatchObject([
      {
        localContent: { payload: { notes: 'Typed here' } },
        serverItem: { payload: { notes: 'Typed elsewhere' } },
      },
    ]);
  });

  it('shows its document', async () => {
    const { session } = await openVersion1Device();

    const vault = session.documents.state.getState().vaults[session.context.userId];

    expect(vault?.documents).toMatchObject([{ payload: { file_name: 'Policy bond.pdf' } }]);
  });

  it('shows its shares in both directions', async () => {
    const { session } = await openVersion1Device();

    expect(session.sharing.state.getState()).toMatchObject({
      outgoingShares: [{ status: 'active', peerName: 'Arjun' }],
      incomingShares: [{ status: 'active', peerName: 'Arjun' }],
    });
  });

  it('keeps its private state', async () => {
    const { session } = await openVersion1Device();

    expect(session.privateState.state.getState().completed_claim_steps).toEqual({
      collect_certificate: true,
    });
  });
});
