import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';

import { convertToJsonValue, FUNCTIONS_REGION } from '../domain/operations/transport';
import type { Connectivity } from '../platform/types';
import type { EmulatorAddresses, FirebaseConfig } from './firebaseConfig';
import type { FirestoreApi } from './firestoreApi';
import { runRequest } from './runRequest';
import type { ServerApi } from './serverApi';
import { subscribeWithRetry } from './subscribeWithRetry';

export interface FirebaseApiOptions {
  config: FirebaseConfig;
  /** Where the session is kept between launches. */
  persistence: Persistence;
  connectivity: Connectivity;
  emulators?: EmulatorAddresses;
  /** Distinguishes several clients in one process. */
  appName?: string;
}

/**
 * The SDK cannot build this URL on a phone. It treats a region as a custom domain unless
 * `new URL(region)` throws, and React Native's `URL` accepts any string.
 */
function getCallableUrl({ config: { projectId }, emulators }: FirebaseApiOptions): string {
  return emulators === undefined
    ? `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net/callOperation`
    : `http://${emulators.host}:${emulators.ports.functions}/${projectId}/${FUNCTIONS_REGION}/callOperation`;
}

export function createFirebaseApi(options: FirebaseApiOptions): ServerApi {
  const { config, persistence, connectivity, emulators, appName } = options;
  const app = initializeApp(config, appName);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);
  if (emulators !== undefined) {
    const { host, ports } = emulators;
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  }

  // The Firestore SDK is large and is not needed before the first unlock.
  let firestoreApi: FirestoreApi | undefined;
  async function loadFirestoreApi(): Promise<FirestoreApi> {
    const { createFirestoreApi } = await import('./firestoreApi');
    firestoreApi ??= createFirestoreApi(app, connectivity, emulators);
    return firestoreApi;
  }

  return {
    callOperation: (operation, input) =>
      runRequest(async () => {
        type Output = Required<typeof operation>['outputType'];
        const sendRequest = httpsCallableFromURL<unknown, Output>(
          functions,
          getCallableUrl(options),
        );
        const reply = await sendRequest({ name: operation.name, input: convertToJsonValue(input) });
        return reply.data;
      }),

    async signInWithToken(customToken) {
      await runRequest(() => signInWithCustomToken(auth, customToken));
    },

    signOut: () => runRequest(() => signOut(auth)),

    async getSignedInUserId() {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },

    updateDisplayName: (userId, displayName) =>
      runRequest(async () => (await loadFirestoreApi()).updateDisplayName(userId, displayName)),

    markNotificationsRead: notificationIds =>
      runRequest(async () => (await loadFirestoreApi()).markNotificationsRead(notificationIds)),

    subscribeToSyncSignal: (userId, listener) =>
      subscribeWithRetry<void>(
        async observer => (await loadFirestoreApi()).subscribeToSyncSignal(userId, observer),
        listener,
      ),

    subscribeToNotifications: (userId, listener) =>
      subscribeWithRetry(
        async observer => (await loadFirestoreApi()).subscribeToNotifications(userId, observer),
        listener,
      ),
  };
}
