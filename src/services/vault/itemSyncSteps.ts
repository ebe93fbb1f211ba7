import { AppError, type ErrorCode, getErrorCode } from '../../domain/errors';
import { isSameContent } from '../../domain/itemChanges';
import type { SessionContext } from '../session/sessionContext';
import type { ReplicaService } from '../sync/replicaTypes';
import type { MutationQueue } from './mutationQueue';
import { isApplied, isPending, type QueuedMutation } from './queuedMutation';
import { sendMutation } from './sendMutation';
import type { FlushActions, ItemSyncSteps } from './vaultTypes';
import { findItemHeader } from './vaultView';

const MAX_KEY_ATTEMPT_COUNT = 3;

/** The same request would get the same response. After any other error it stays in the queue. */
const REFUSAL_CODES: readonly ErrorCode[] = [
  'invalid_input',
  'permission_denied',
  'not_found',
  'asset_limit_reached',
  'item_limit_reached',
  'item_too_large',
];

export function createItemSyncSteps(
  context: SessionContext,
  replicaService: ReplicaService,
  queue: MutationQueue,
): ItemSyncSteps {
  const getReplica = (vaultId: string) => replicaService.state.getState().vaults[vaultId];
  const listMutations = (vaultId: string) =>
    queue.state.getState().entries.filter(mutation => mutation.vault_id === vaultId);

  async function sendOrRefuse(mutation: QueuedMutation) {
    try {
      return await sendMutation(context, getReplica(mutation.vault_id), mutation);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (!REFUSAL_CODES.includes(errorCode)) {
        throw error;
      }
      return { status: 'refused', errorCode } as const;
    }
  }

  /** Two devices that made the same change leave nothing to choose between. */
  function recordConflict(mutation: QueuedMutation): Promise<void> {
    const serverItem = getReplica(mutation.vault_id)?.items.get(mutation.item_id);
    const isAlreadySaved =
      mutation.action === 'save' &&
      serverItem?.deleted_at === null &&
      isSameContent(serverItem, mutation.content);
    return isAlreadySaved
      ? queue.markApplied(mutation, serverItem.version)
      : queue.markFailed(mutation, { name: 'conflict' });
  }

  async function settleMutation(mutation: QueuedMutation, actions: FlushActions): Promise<void> {
    for (let attemptIndex = 0; attemptIndex < MAX_KEY_ATTEMPT_COUNT; attemptIndex += 1) {
      const result = await sendOrRefuse(mutation);
      switch (result.status) {
        case 'applied':
          return queue.markApplied(mutation, result.version);
        case 'refused':
          return queue.markFailed(mutation, {
            name: 'refused',
            error_code: result.errorCode,
            is_redacted: false,
          });
        case 'version_conflict':
          await actions.pullVault();
          return recordConflict(mutation);
        case 'stale_key':
          await actions.pullVault();
          break;
        case 'rotation_required':
          await actions.rotateKeys();
          break;
      }
    }
    throw new AppError('server_error', `No current key for item ${mutation.item_id}`);
  }

  async function pullAppliedMutations(vaultId: string, actions: FlushActions): Promise<void> {
    const appliedMutations = listMutations(vaultId).filter(isApplied);
    if (appliedMutations.length > 0) {
      await actions.pullVault();
      await queue.removeMutations(appliedMutations.map(mutation => mutation.id));
    }
  }

  return {
    listQueuedVaultIds: () => [
      ...new Set(queue.state.getState().entries.map(mutation => mutation.vault_id)),
    ],
    redactRevokedMutations: vaultId =>
      queue.redactMutations(
        mutation =>
          mutation.vault_id === vaultId &&
          findItemHeader(getReplica(vaultId), mutation.item_id) === undefined,
      ),
    async flushItemQueue(vaultId, actions) {
      let mutation = listMutations(vaultId).find(isPending);
      while (mutation !== undefined) {
        const itemId = mutation.item_id;
        // An earlier change may have given the item a key that the replica does not have yet.
        if (listMutations(vaultId).some(entry => isApplied(entry) && entry.item_id === itemId)) {
          await pullAppliedMutations(vaultId, actions);
        }
        await settleMutation(mutation, actions);
        mutation = listMutations(vaultId).find(isPending);
      }
      await pullAppliedMutations(vaultId, actions);
    },
  };
}
