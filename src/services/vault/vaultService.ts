import { createStore } from 'zustand/vanilla';

import type { SessionContext } from '../session/sessionContext';
import type { ReplicaService } from '../sync/replicaTypes';
import type { SyncService } from '../sync/syncTypes';
import { fetchItemHistory } from './itemHistory';
import { createItemSyncSteps } from './itemSyncSteps';
import { createMutationFactory } from './mutationFactory';
import { openMutationQueue } from './mutationQueue';
import { isFailed, type QueuedMutation } from './queuedMutation';
import type { ItemSyncSteps, VaultService, VaultState } from './vaultTypes';
import { createVaultViewBuilder } from './vaultView';

export async function createVaultService(
  context: SessionContext,
  { sync, replica }: { sync: SyncService; replica: ReplicaService },
): Promise<VaultService & ItemSyncSteps> {
  const queue = await openMutationQueue(context.encryptedStorage);
  const buildVaultView = createVaultViewBuilder(context.userId);
  const buildState = (previous?: VaultState) =>
    buildVaultView(replica.state.getState().vaults, queue.state.getState().entries, previous);
  const store = createStore(() => buildState());
  replica.state.subscribe(() => store.setState(buildState));
  queue.state.subscribe(() => store.setState(buildState));

  const factory = createMutationFactory(context, { sync, replica, queue, view: store });

  async function enqueueMutations(createMutations: () => QueuedMutation[]): Promise<void> {
    await queue.appendMutations(createMutations);
    sync.requestSync();
  }

  return {
    ...createItemSyncSteps(context, replica, queue),
    state: store,
    async saveItem(request) {
      const itemId = request.itemId ?? context.dependencies.crypto.createUuid();
      await enqueueMutations(() => [factory.createSave({ ...request, itemId })]);
      return itemId;
    },
    createItems: items => enqueueMutations(() => factory.createInserts(items)),
    deleteItem: itemId => enqueueMutations(() => [factory.createDeletionChange('delete', itemId)]),
    restoreItem: itemId =>
      enqueueMutations(() => [factory.createDeletionChange('restore', itemId)]),
    restoreItemVersion: (itemId, content) =>
      enqueueMutations(() => [factory.createVersionRestore(itemId, content)]),
    async retryMutation(mutationId) {
      await queue.requeueMutation(() => factory.createRetry(mutationId));
      sync.requestSync();
    },
    discardMutation(mutationId) {
      const failedIds = queue.state
        .getState()
        .entries.filter(isFailed)
        .map(({ id }) => id);
      return queue.removeMutations(failedIds.filter(id => id === mutationId));
    },
    getItemHistory: itemId => fetchItemHistory(context, itemId),
    subscribeToOutcomes: queue.subscribeToOutcomes,
  };
}
