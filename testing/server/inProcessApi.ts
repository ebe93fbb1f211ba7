import { MAX_NOTIFICATION_COUNT, type ServerApi } from '../../src/api/serverApi';
import { AppError } from '../../src/domain/errors';
import type { Connectivity, Unsubscribe } from '../../src/platform/types';
import { createTestNetwork, type TestNetwork } from './testNetwork';
import type { TestServer } from './testServer';

export interface InProcessApi extends ServerApi {
  network: TestNetwork;
}

export interface InProcessApiOptions {
  /** Starts signed in as this user. */
  userId?: string;
  /** Requests fail and listeners are silent while it reports offline. */
  connectivity?: Connectivity;
  /** Also notifications. Off by default, so that a device changes only when it or its test asks. */
  deliversSyncSignals?: boolean;
}

function decodeUserId(customToken: string): string {
  const claims = Buffer.from(customToken.split('.')[1] ?? '', 'base64url').toString();
  return (JSON.parse(claims) as { uid: string }).uid;
}

/** A `ServerApi` that calls `server` without HTTP. It does not apply `firestore.rules`. */
export function createInProcessApi(
  server: TestServer,
  { userId, connectivity, deliversSyncSignals = false }: InProcessApiOptions = {},
): InProcessApi {
  const { users, notifications, syncSignals } = server.collections;
  const network = createTestNetwork(connectivity);
  let signedInUserId = userId ?? null;
  server.addCleanup(() => network.waitUntilIdle());

  function sendRequest<Reply>(name: string, input: unknown, send: () => Promise<Reply>) {
    return network.deliverRequest({ name, input }, () =>
      send().catch((error: unknown) => {
        if (error instanceof AppError) {
          throw error;
        }
        console.error(`${name} failed on the server`, error);
        throw new AppError('server_error', String(error));
      }),
    );
  }

  function trackListener(unsubscribe: Unsubscribe): Unsubscribe {
    server.addCleanup(unsubscribe);
    return unsubscribe;
  }

  const isOnline = () => connectivity?.isOnline() ?? true;

  return {
    network,
    callOperation: (operation, input) =>
      sendRequest(operation.name, input, () =>
        server.callOperation(signedInUserId, operation, input),
      ),

    signInWithToken: customToken =>
      sendRequest('signInWithToken', null, async () => {
        const uid = decodeUserId(customToken);
        // Firebase Auth creates the user at the first sign-in.
        const { auth } = server.dependencies;
        if ((await auth.getUsers([{ uid }])).users.length === 0) {
          await auth.createUser({ uid });
        }
        signedInUserId = uid;
      }),

    signOut() {
      signedInUserId = null;
      return Promise.resolve();
    },

    getSignedInUserId: () => Promise.resolve(signedInUserId),

    updateDisplayName: (id, displayName) =>
      sendRequest('updateDisplayName', displayName, async () => {
        await users.doc(id).update({ display_name: displayName });
      }),

    markNotificationsRead: ids =>
      sendRequest('markNotificationsRead', ids, async () => {
        await Promise.all(ids.map(id => notifications.doc(id).update({ read: true })));
      }),

    subscribeToSyncSignal(id, listener) {
      if (!deliversSyncSignals) {
        return () => undefined;
      }
      return trackListener(syncSignals.doc(id).onSnapshot(() => isOnline() && listener()));
    },

    subscribeToNotifications(id, listener) {
      if (!deliversSyncSignals) {
        return () => undefined;
      }
      return trackListener(
        notifications
          .where('user_id', '==', id)
          .orderBy('created_at', 'desc')
          .limit(MAX_NOTIFICATION_COUNT)
          .onSnapshot(({ docs }) => isOnline() && listener(docs.map(doc => doc.data()))),
      );
    },
  };
}
