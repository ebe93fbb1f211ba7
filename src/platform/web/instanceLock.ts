import type { InstanceLock } from '../types';

const LOCK_NAME = 'sandook-local-data';

export function createWebInstanceLock(): InstanceLock {
  return {
    acquireLock: onLost =>
      new Promise((resolve, reject) => {
        let isAcquired = false;
        // The lock is held until the promise that this callback returns is resolved.
        const holdLock = () =>
          new Promise<void>(releaseLock => {
            isAcquired = true;
            resolve(() => releaseLock());
          });
        // `request` rejects when another tab steals the lock.
        navigator.locks
          .request(LOCK_NAME, { steal: true }, holdLock)
          .catch((error: Error) => (isAcquired ? onLost() : reject(error)));
      }),
  };
}
