import { createStore } from 'zustand/vanilla';

import { AppError, type ErrorCode, getErrorCode } from '../../domain/errors';
import { type AccountReply, syncAccountOperation } from '../../domain/operations/syncOperations';
import { MINUTE_MS } from '../../domain/primitives';
import { createMutex } from '../mutex';
import { assertSessionOpen, type SessionContext } from '../session/sessionContext';
import { openAccountCache } from './accountCache';
import { reuseIfEqual } from './reuseIfEqual';
import type { SyncService, SyncState } from './syncTypes';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

export interface SyncControl {
  /** Runs the first pass, and another after each signal, reconnection and return to the app. */
  startSyncing(runPass: () => Promise<void>): void;
  /** Fetches the account and publishes it in `state`. Only a pass calls it. */
  refreshAccount(): Promise<AccountReply>;
}

function isUnreachable(errorCode: ErrorCode): boolean {
  return errorCode === 'network_unavailable' || errorCode === 'timeout';
}

/** Decides when a pass runs. One runs at a time, and all requests made meanwhile share the next. */
export async function createSyncService(
  context: SessionContext,
): Promise<SyncService & SyncControl> {
  const { closeSignal, userId } = context;
  const { api, connectivity, lifecycle } = context.dependencies;
  const accountCache = await openAccountCache(context);
  const store = createStore<SyncState>(() => ({
    account: accountCache.initialAccount,
    isSyncing: false,
    isOffline: !connectivity.isOnline(),
    lastErrorCode: null,
    failureCount: 0,
  }));
  const mutex = createMutex();
  let runPass: (() => Promise<void>) | null = null;
  let nextPass: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function recordFailure(errorCode: ErrorCode): void {
    const failureCount = store.getState().failureCount + 1;
    const isOffline = !connectivity.isOnline() || isUnreachable(errorCode);
    store.setState({ isSyncing: false, isOffline, lastErrorCode: errorCode, failureCount });
    if (connectivity.isOnline() && !closeSignal.aborted) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(requestSync, delayMs);
    }
  }

  async function runTrackedPass(): Promise<void> {
    nextPass = null;
    clearTimeout(retryTimer);
    assertSessionOpen(closeSignal);
    if (!connectivity.isOnline()) {
      throw new AppError('network_unavailable', 'The device has no connection');
    }
    store.setState({ isSyncing: true });
    try {
      await runPass?.();
    } catch (error) {
      recordFailure(getErrorCode(error));
      throw error;
    }
    store.setState({ isSyncing: false, lastErrorCode: null, failureCount: 0 });
  }

  function syncNow(): Promise<void> {
    nextPass ??= mutex.runExclusive(runTrackedPass);
    return nextPass;
  }

  function requestSync(): void {
    // `runTrackedPass` has published the failure in `state`.
    syncNow().catch(() => undefined);
  }

  function handleConnectivityChange(isOnline: boolean): void {
    store.setState({ isOffline: !isOnline, failureCount: 0 });
    requestSync();
  }

  return {
    state: store,
    syncNow,
    requestSync,
    getServerTime: accountCache.getServerTime,
    async refreshAccount() {
      const reply = await api.callOperation(syncAccountOperation, {});
      const previous = store.getState().account;
      const account = {
        ...reply.account,
        user: reuseIfEqual(previous?.user, reply.account.user),
        entitlement: reuseIfEqual(previous?.entitlement, reply.account.entitlement),
        outgoing_shares: reuseIfEqual(previous?.outgoing_shares, reply.account.outgoing_shares),
        incoming_shares: reuseIfEqual(previous?.incoming_shares, reply.account.incoming_shares),
      };
      await accountCache.storeAccount(account);
      store.setState({ account, isOffline: !connectivity.isOnline() });
      return { ...reply, account };
    },
    startSyncing(pass) {
      runPass = pass;
      const subscriptions = [
        api.subscribeToSyncSignal(userId, requestSync),
        connectivity.subscribe(handleConnectivityChange),
        lifecycle.subscribe(isInForeground => {
          if (isInForeground) {
            requestSync();
          }
        }),
      ];
      closeSignal.addEventListener('abort', () => {
        clearTimeout(retryTimer);
        subscriptions.forEach(unsubscribe => unsubscribe());
      });
      requestSync();
    },
  };
}
