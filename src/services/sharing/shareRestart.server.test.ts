import {
  createFamily,
  createSharingFamily,
  getShareView,
  syncDevices,
} from '../../../testing/server/shareScenarios';
import { disconnectDevice, restartAndUnlock } from '../../../testing/server/syncScenarios';
import type { TestDevice } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { inviteGrantee } from '../../../testing/server/vaultScenarios';
import { createTestTerms } from '../../../testing/shareFactory';
import { DAY_MS } from '../../domain/primitives';
import { getAccountStoragePrefix } from '../session/encryptedStorage';

const server = setUpTestServer();

/** The next request gets its reply, and the sync that follows it has no connection. */
function disconnectAfterNextRequest(device: TestDevice): void {
  device.network.setInterceptor(async sendRequest => {
    const reply = await sendRequest();
    device.network.setInterceptor(null);
    disconnectDevice(device);
    return reply;
  });
}

describe('after a restart before the next sync', () => {
  it('shows a changed share with its new terms', async () => {
    const { owner, shareId, savingsId } = await createSharingFamily(server);
    disconnectAfterNextRequest(owner);
    const terms = createTestTerms({ scope: 'items', item_ids: [savingsId], permission: 'edit' });
    await owner.session.sharing.updateShare(shareId, terms);
    await restartAndUnlock(owner);
    expect(getShareView(owner, shareId)).toMatchObject({ status: 'active', terms });
  });

  it('shows a revoked share as revoked', async () => {
    const { owner, shareId } = await createSharingFamily(server);
    disconnectAfterNextRequest(owner);
    await owner.session.sharing.revokeShare(shareId);
    await restartAndUnlock(owner);
    expect(getShareView(owner, shareId)?.status).toBe('revoked');
  });

  it('drops a share that the server has since purged', async () => {
    const { owner, grantee, savingsId } = await createFamily(server);
    disconnectAfterNextRequest(owner);
    const shareId = await inviteGrantee(owner, grantee.email, { item_ids: [savingsId] });
    await restartAndUnlock(owner);
    server.clock.advanceTime(DAY_MS);
    await server.collections.shares.doc(shareId).delete();
    owner.platform.connectivity.setOnline(true);
    await syncDevices(owner);
    expect(getShareView(owner, shareId)).toBeUndefined();
  });
});

it('unlocks when the stored policy versions are damaged', async () => {
  const { owner, shareId } = await createSharingFamily(server);
  const storageKey = `${getAccountStoragePrefix(owner.userId)}seen_share_policies`;
  owner.platform.storage.values.set(storageKey, 'damaged');
  await restartAndUnlock(owner);
  expect(getShareView(owner, shareId)?.status).toBe('active');
});
