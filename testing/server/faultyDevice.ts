import { AppError } from '../../src/domain/errors';
import type { KeyValueStorage } from '../../src/platform/types';
import { createVaultSession } from '../../src/services/session/vaultSession';
import type { SignedInDevice } from './testDevice';
import type { TestServer } from './testServer';

export type StorageFault = 'crash_before_write' | 'crash_after_write' | 'disk_full';

export type FaultyDevice = Awaited<ReturnType<typeof createFaultyDevice>>;

/**
 * Runs the session of `device` on storage that asks `getNextFault` at each write. The device is
 * offline except within `runSync`, so nothing happens in the background.
 */
export async function createFaultyDevice(
  server: TestServer,
  device: SignedInDevice,
  getNextFault: () => StorageFault | null,
) {
  const { storage, connectivity } = device.platform;
  const { userId, email, keys } = device.session.context;
  device.account.lockApp();
  connectivity.setOnline(false);

  async function runWrite(write: () => Promise<void>): Promise<void> {
    const fault = getNextFault();
    if (fault === null) {
      return write();
    }
    if (fault === 'crash_after_write') {
      await write();
    }
    if (fault !== 'disk_full') {
      session.closeSession();
    }
    throw new AppError('storage_failed', fault);
  }

  const faultyStorage: KeyValueStorage = {
    ...storage,
    setMany: entries => runWrite(() => storage.setMany(entries)),
    removeMany: storageKeys => runWrite(() => storage.removeMany(storageKeys)),
  };
  const openSession = () =>
    createVaultSession({ ...device.dependencies, storage: faultyStorage }, { userId, email, keys });
  let session = await openSession();
  server.addCleanup(() => session.closeSession());

  /** Resolves to false if `action` failed. After a crash it starts the app again. */
  async function runAction(action: () => Promise<unknown>): Promise<boolean> {
    const isSuccessful = await action().then(
      () => true,
      (error: unknown) => {
        if (error instanceof AppError) {
          return false;
        }
        throw error;
      },
    );
    connectivity.setOnline(false);
    if (session.context.closeSignal.aborted) {
      session = await openSession();
    }
    return isSuccessful;
  }

  return {
    get session() {
      return session;
    },
    network: device.network,
    runAction,
    runSync: () =>
      runAction(() => {
        connectivity.setOnline(true);
        return session.sync.syncNow();
      }),
  };
}
