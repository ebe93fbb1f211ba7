import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createMutex } from '../mutex';
import type { SessionContext } from '../session/sessionContext';
import type { VaultAccess } from './recordDecryption';
import type { ReplicaService, VaultReplica } from './replicaTypes';
import { openVaultCache, type VaultCache } from './vaultCache';
import { VAULT_STORE_PREFIX } from './vaultPages';

export interface ReplicaSyncSteps {
  pullVault(access: VaultAccess): Promise<void>;
  /** Deletes the cache, keys included, of every shared vault that is not in `vaultIds`. */
  retainSharedVaults(vaultIds: string[]): Promise<void>;
}

async function openCachedVaults(context: SessionContext): Promise<Map<string, VaultCache>> {
  const names = await context.encryptedStorage.listNames(VAULT_STORE_PREFIX);
  const vaultIds = new Set(names.flatMap(name => name.split('/')[1] ?? []));
  const caches = await Promise.all(
    [...vaultIds].map(async vaultId => [vaultId, await openVaultCache(context, vaultId)] as const),
  );
  return new Map(caches);
}

export async function createReplicaService(
  context: SessionContext,
): Promise<ReplicaService & ReplicaSyncSteps> {
  const { encryptedStorage, userId, keys } = context;
  const caches = await openCachedVaults(context);
  const mutex = createMutex();

  function collectReplicas(): Record<string, VaultReplica> {
    const vaults: Record<string, VaultReplica> = {};
    for (const [vaultId, cache] of caches) {
      const replica = cache.getReplica();
      if (replica !== null) {
        vaults[vaultId] = replica;
      }
    }
    return vaults;
  }

  const store = createStore(() => ({ vaults: collectReplicas() }));

  function publishReplicas(): void {
    const vaults = collectReplicas();
    if (!shallow(vaults, store.getState().vaults)) {
      store.setState({ vaults });
    }
  }

  function pullVault(access: VaultAccess): Promise<void> {
    return mutex.runExclusive(async () => {
      const cache = caches.get(access.vaultId) ?? (await openVaultCache(context, access.vaultId));
      caches.set(access.vaultId, cache);
      await cache.pullChanges(access);
      publishReplicas();
    });
  }

  async function removeVault(vaultId: string): Promise<void> {
    const names = await encryptedStorage.listNames(`${VAULT_STORE_PREFIX}${vaultId}/`);
    await encryptedStorage.removeValues(names);
    caches.delete(vaultId);
    publishReplicas();
  }

  return {
    state: store,
    pullVault,
    pullOwnVault: () => pullVault({ vaultId: userId, wrappingKey: keys.ownWrappingKey }),
    retainSharedVaults: vaultIds =>
      mutex.runExclusive(async () => {
        const inaccessibleIds = [...caches.keys()].filter(
          id => id !== userId && !vaultIds.includes(id),
        );
        await Promise.all(inaccessibleIds.map(removeVault));
      }),
  };
}
