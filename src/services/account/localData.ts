import type { ServiceDependencies } from '../../appDependencies';
import { KEY_STORE_ENTRIES } from './keyStoreEntries';

/** Removes what can outlive `storage`: files, and on iOS the keychain, which survives a reinstall. */
export async function removeOrphanedData({
  fileStorage,
  keyStore,
}: ServiceDependencies): Promise<void> {
  for (const entryName of Object.values(KEY_STORE_ENTRIES)) {
    await keyStore?.removeValue(entryName);
  }
  await fileStorage.removeFiles(await fileStorage.listFileNames());
}

/** Storage goes first and atomically. If the app is killed, the next launch removes the rest. */
export async function removeLocalData(dependencies: ServiceDependencies): Promise<void> {
  const { api, instanceLock, storage, temporaryFiles } = dependencies;
  // Taking the lock closes the vault in any other tab, so that it writes nothing afterwards.
  const releaseLock = await instanceLock.acquireLock(() => undefined);
  try {
    await storage.removeMany(await storage.getAllKeys());
    await api.signOut();
    await removeOrphanedData(dependencies);
    await temporaryFiles.removeAllFiles();
    await temporaryFiles.removePickedFiles();
  } finally {
    releaseLock();
  }
}
