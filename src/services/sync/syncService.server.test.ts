import {
  getVisibleItem,
  queueEdit,
  queueNewItem,
  setUpOwner,
  setUpSharedItem,
  setUpTwoDevices,
  syncEdit,
} from '../../../testing/server/syncScenarios';
import { restoreTestAccount, type SignedInDevice } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { waitUntil } from '../../../testing/waitUntil';
import { AppError, type ErrorCode } from '../../domain/errors';
import { DAY_MS } from '../../domain/primitives';

const server = setUpTestServer();

/** Fails each request whose name or input contains `text`. */
function failRequests({ network }: SignedInDevice, text: string, code: ErrorCode): void {
  network.setInterceptor((sendRequest, request) =>
    JSON.stringify(request).includes(text)
      ? Promise.reject(new AppError(code, 'Injected fault'))
      : sendRequest(),
  );
}

function waitForVersion(device: SignedInDevice, itemId: string, version: number) {
  return waitUntil(() => getVisibleItem(device, itemId).version === version);
}

it("syncs on a signal from another device's save", async () => {
  const { owner, itemId } = await setUpOwner(server);
  const laptop = await restoreTestAccount(server, owner, { deliversSyncSignals: true });

  await syncEdit(owner, itemId, { notes: 'Edited' });

  expect(await waitForVersion(laptop, itemId, 2)).toBe(true);
});

it('syncs when the app returns to the foreground', async () => {
  const { phone, laptop, itemId } = await setUpTwoDevices(server);
  phone.platform.lifecycle.setInForeground(false);
  await syncEdit(laptop, itemId, { notes: 'Edited' });

  phone.platform.lifecycle.setInForeground(true);

  expect(await waitForVersion(phone, itemId, 2)).toBe(true);
});

it('retries a dropped request by itself', async () => {
  const { owner, itemId } = await setUpOwner(server);
  owner.network.injectFault('saveItem', 'drop_request');

  await queueEdit(owner, itemId, { notes: 'Edited' });

  expect(await waitForVersion(owner, itemId, 2)).toBe(true);
});

it('serves simultaneous requests with one pass', async () => {
  const { owner } = await setUpOwner(server);
  const requestCount = owner.network.requests.length;

  await Promise.all(Array.from({ length: 5 }, () => owner.session.sync.syncNow()));

  const names = owner.network.requests.slice(requestCount).map(({ name }) => name);
  expect(names).toEqual(['syncAccount', 'syncVault']);
});

it('shows the error and the unsynced count while sync keeps failing', async () => {
  const { owner, itemId } = await setUpOwner(server);
  failRequests(owner, 'saveItem', 'server_error');

  await expect(syncEdit(owner, itemId, { notes: 'Edited' })).rejects.toThrow();

  expect(owner.session.sync.state.getState().lastErrorCode).toBe('server_error');
  expect(owner.session.vault.state.getState().unsyncedCount).toBe(1);
});

it('counts a timeout as being offline', async () => {
  const { owner } = await setUpOwner(server);
  failRequests(owner, 'syncAccount', 'timeout');

  await expect(owner.session.sync.syncNow()).rejects.toThrow();

  expect(owner.session.sync.state.getState().isOffline).toBe(true);
});

it("sends the own changes although another person's vault fails", async () => {
  const { owner, grantee } = await setUpSharedItem(server, {});
  failRequests(grantee, owner.userId, 'server_error');
  const itemId = await queueNewItem(grantee);

  await expect(grantee.session.sync.syncNow()).rejects.toThrow();

  expect(getVisibleItem(grantee, itemId).version).toBe(1);
});

it("ignores a change of the device's clock in the server time", async () => {
  const { owner } = await setUpOwner(server);
  const serverTime = server.clock.getTime();

  owner.platform.clock.setTime(serverTime + 90 * DAY_MS);

  expect(owner.session.sync.getServerTime()).toBe(serverTime);
});
