import { randomUUID } from 'node:crypto';

import { deleteApp, getApp, getApps } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  getAuth,
  inMemoryPersistence,
  signInAnonymously,
} from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { fetchSignInCode } from '../../dev/inbox/inboxClient';
import { getTestEnvironment } from '../../dev/nodeEnvironment';
import { writeNotifications } from '../../functions/src/notifications/writeNotifications';
import { createManualConnectivity } from '../../testing/fakes/deviceState';
import { createAccountRecord, createTestEmail } from '../../testing/server/accountRecord';
import { setUpTestServer } from '../../testing/server/testServer';
import { waitUntil } from '../../testing/waitUntil';
import type { NotificationRecord } from '../domain/accountRecords';
import {
  requestSignInCodeOperation,
  verifySignInCodeOperation,
} from '../domain/operations/accountOperations';
import { syncAccountOperation } from '../domain/operations/syncOperations';
import { createFirebaseApi } from './firebaseApi';

const environment = getTestEnvironment();
const server = setUpTestServer({ projectId: environment.firebaseConfig.projectId });

// The SDK logs the refusal that one test expects.
setLogLevel('silent');

afterEach(() => Promise.all(getApps().map(deleteApp)));

function createClient() {
  const appName = randomUUID();
  const connectivity = createManualConnectivity();
  const api = createFirebaseApi({
    config: environment.firebaseConfig,
    persistence: inMemoryPersistence,
    connectivity,
    emulators: environment,
    appName,
  });
  return { api, connectivity, auth: getAuth(getApp(appName)) };
}

async function createSignedInClient() {
  const { api, connectivity } = createClient();
  const user = await createAccountRecord(server);
  await api.signInWithToken(await server.dependencies.auth.createCustomToken(user.id));
  return { api, connectivity, user };
}

test('a code that arrives over SMTP verifies the address', async () => {
  const { api } = createClient();
  const email = createTestEmail();
  await api.callOperation(requestSignInCodeOperation, { email, language: 'en' });
  const code = (await fetchSignInCode(environment.inboxUrl, email)) ?? '';

  const reply = await api.callOperation(verifySignInCodeOperation, { email, code });

  expect(reply.has_account).toBe(false);
});

test('a client without an app name starts signed out', async () => {
  const api = createFirebaseApi({
    config: environment.firebaseConfig,
    persistence: inMemoryPersistence,
    connectivity: createManualConnectivity(),
    emulators: environment,
  });

  await expect(api.getSignedInUserId()).resolves.toBeNull();
});

test('a custom-token session is served', async () => {
  const { api, user } = await createSignedInClient();

  const { account } = await api.callOperation(syncAccountOperation, {});

  expect(account.user.id).toBe(user.id);
});

test.each([
  ['an anonymous', signInAnonymously],
  [
    'a password',
    (auth: ReturnType<typeof getAuth>) =>
      createUserWithEmailAndPassword(auth, createTestEmail(), 'password'),
  ],
])('%s session is refused, even with the uid of an account', async (_name, signIn) => {
  const { api, auth } = createClient();
  await createAccountRecord(server, { id: (await signIn(auth)).user.uid });

  const reply = api.callOperation(syncAccountOperation, {});

  await expect(reply).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a failed connection is reported as network_unavailable', async () => {
  const { api } = createClient();
  jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('Network request failed'));

  const reply = api.callOperation(syncAccountOperation, {});

  await expect(reply).rejects.toMatchObject({ code: 'network_unavailable' });
});

test("a write to another user's name is reported as permission_denied", async () => {
  const { api } = await createSignedInClient();
  const otherUser = await createAccountRecord(server);

  const reply = api.updateDisplayName(otherUser.id, 'Changed');

  await expect(reply).rejects.toMatchObject({ code: 'permission_denied' });
});

test('a change of the sync signal reaches its listener', async () => {
  const { api, user } = await createSignedInClient();
  const listener = jest.fn();
  server.addCleanup(api.subscribeToSyncSignal(user.id, listener));
  await waitUntil(() => listener.mock.calls.length === 1);

  await server.collections.syncSignals.doc(user.id).set({ sequence: 1 });

  await expect(waitUntil(() => listener.mock.calls.length === 2)).resolves.toBe(true);
});

test('a listener that was attached offline starts when the connection returns', async () => {
  const { api, connectivity, user } = await createSignedInClient();
  await api.markNotificationsRead([]);
  connectivity.setOnline(false);
  const listener = jest.fn();
  server.addCleanup(api.subscribeToSyncSignal(user.id, listener));

  connectivity.setOnline(true);

  await expect(waitUntil(() => listener.mock.calls.length > 0)).resolves.toBe(true);
});

test('a notification that is marked as read reaches its listener as read', async () => {
  const { api, user } = await createSignedInClient();
  const { firestore } = server.dependencies;
  await firestore.runTransaction(async transaction =>
    writeNotifications(firestore, transaction, [user.id], {
      type: 'invite',
      ref_id: randomUUID(),
      vault_id: randomUUID(),
      actor_id: randomUUID(),
      actor_name: 'Meera',
      created_at: server.clock.getTime(),
    }),
  );
  let newest: NotificationRecord | undefined;
  server.addCleanup(api.subscribeToNotifications(user.id, ([first]) => (newest = first)));
  const { id } = await waitUntil(() => newest);

  await api.markNotificationsRead([id]);

  await expect(waitUntil(() => newest?.read)).resolves.toBe(true);
});
