import type { ServiceDependencies } from '../../appDependencies';
import { getServerTimeOperation } from '../../domain/operations/accountOperations';
import type { AccountStore } from './accountTypes';
import type { PinLockout } from './pinLockout';

interface WatchLockoutOptions {
  store: AccountStore;
  lockout: PinLockout;
  /** Runs `task` between PIN attempts, and ignores its failure. */
  runInBackground: (task: () => Promise<void>) => void;
}

/** Makes a wait count the time during which the app is not running, by the server's clock. */
export function watchLockout(
  { api, clock, connectivity, lifecycle }: ServiceDependencies,
  { store, lockout, runInBackground }: WatchLockoutOptions,
): void {
  function synchronizeWait(): void {
    const { lockoutEndsAt } = store.getState();
    const waitMs = lockoutEndsAt - clock.getMonotonicTime();
    if (waitMs <= 0) {
      return;
    }
    api.callOperation(getServerTimeOperation, {}).then(
      ({ server_time: serverTime }) =>
        runInBackground(async () => {
          // The reply says nothing about a wait that started after the request.
          if (store.getState().lockoutEndsAt === lockoutEndsAt) {
            await lockout.applyServerTime(serverTime, waitMs);
          }
        }),
      // Without the server, the wait runs on the monotonic clock alone.
      () => undefined,
    );
  }

  store.subscribe((state, previousState) => {
    if (state.pinFailureCount !== previousState.pinFailureCount) {
      synchronizeWait();
    }
  });
  connectivity.subscribe(isOnline => {
    if (isOnline) {
      synchronizeWait();
    }
  });
  lifecycle.subscribe(isInForeground => {
    if (isInForeground) {
      synchronizeWait();
    } else if (store.getState().pinFailureCount > 0) {
      runInBackground(lockout.saveRemainingWait);
    }
  });
}
