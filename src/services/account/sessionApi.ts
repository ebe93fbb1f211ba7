import type { ServerApi } from '../../api/serverApi';
import { AppError, getErrorCode } from '../../domain/errors';
import { renewSessionOperation } from '../../domain/operations/accountOperations';
import type { Unsubscribe } from '../../platform/types';
import { createMutex } from '../mutex';
import { assertSessionOpen, type UnlockedAccount } from '../session/sessionContext';

interface SessionApiOptions {
  account: UnlockedAccount;
  getDeviceId(): Promise<string>;
  closeSignal: AbortSignal;
  onAccountDeleted(): void;
}

/** The `ServerApi` of an unlocked account. It replaces an expired or lost session by itself. */
export function createSessionApi(api: ServerApi, options: SessionApiOptions): ServerApi {
  const { userId, keys } = options.account;
  const renewalMutex = createMutex();
  const subscriptionRenewals = new Set<() => void>();

  async function renewSession(): Promise<void> {
    const reply = await api.callOperation(renewSessionOperation, {
      user_id: userId,
      device_id: await options.getDeviceId(),
      account_auth_key: keys.accountAuthKey,
    });
    assertSessionOpen(options.closeSignal);
    await api.signInWithToken(reply.custom_token);
    subscriptionRenewals.forEach(renewSubscription => renewSubscription());
  }

  async function renewMissingSession(): Promise<void> {
    assertSessionOpen(options.closeSignal);
    if ((await api.getSignedInUserId()) !== userId) {
      await renewSession();
    }
  }

  async function sendWithRenewal<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    await renewalMutex.runExclusive(renewMissingSession);
    try {
      return await sendRequest();
    } catch (error) {
      if (getErrorCode(error) !== 'unauthenticated') {
        throw error;
      }
      await renewalMutex.runExclusive(renewSession);
      return sendRequest();
    }
  }

  async function runRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    try {
      return await sendWithRenewal(sendRequest);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'account_deleted' && !options.closeSignal.aborted) {
        options.onAccountDeleted();
      }
      // `unauthenticated` is retryable, so queued edits stay queued until the user signs in again.
      throw code === 'device_not_registered'
        ? new AppError('unauthenticated', 'The server refused to renew the session')
        : error;
    }
  }

  /** Firestore ends a listener permanently when the session is lost. */
  function keepSubscribed(subscribe: () => Unsubscribe): Unsubscribe {
    let unsubscribe = subscribe();
    function renewSubscription(): void {
      unsubscribe();
      unsubscribe = subscribe();
    }
    subscriptionRenewals.add(renewSubscription);
    return () => {
      subscriptionRenewals.delete(renewSubscription);
      unsubscribe();
    };
  }

  // Each method is named, so that a new one cannot bypass the renewal unnoticed.
  return {
    signInWithToken: customToken => api.signInWithToken(customToken),
    signOut: () => api.signOut(),
    getSignedInUserId: () => api.getSignedInUserId(),
    callOperation: (operation, input) => runRequest(() => api.callOperation(operation, input)),
    updateDisplayName: (...parameters) => runRequest(() => api.updateDisplayName(...parameters)),
    markNotificationsRead: (...parameters) =>
      runRequest(() => api.markNotificationsRead(...parameters)),
    subscribeToSyncSignal: (...parameters) =>
      keepSubscribed(() => api.subscribeToSyncSignal(...parameters)),
    subscribeToNotifications: (...parameters) =>
      keepSubscribed(() => api.subscribeToNotifications(...parameters)),
  };
}
