import { pickPayloadKeys } from '../../domain/itemChanges';
import type { Unsubscribe } from '../../platform/types';
import { createMutex } from '../mutex';
import type { ObservableState } from '../observableState';
import { CHANGE_QUEUE_NAMES } from '../session/damagedChanges';
import { openPersistentQueue } from '../session/persistentQueue';
import type { EncryptedStorage } from '../session/sessionContext';
import {
  isApplied,
  isPending,
  type MutationStatus,
  type QueuedMutation,
  queuedMutationSchema,
} from './queuedMutation';
import type { MutationOutcome } from './vaultTypes';

/** The life cycle of queued item changes. Each step is one atomic storage write. */
export interface MutationQueue {
  state: ObservableState<{ entries: QueuedMutation[] }>;
  /** `createMutations` runs between other steps, so what it reads stays true until the write. */
  appendMutations(createMutations: () => QueuedMutation[]): Promise<void>;
  /** Replaces a failed mutation with a pending one that has the same id, at the end of the queue. */
  requeueMutation(createMutation: () => QueuedMutation): Promise<void>;
  markApplied(mutation: QueuedMutation, version: number): Promise<void>;
  markFailed(mutation: QueuedMutation, status: MutationStatus): Promise<void>;
  /** Refuses the selected mutations, and keeps only the fields that the person changed. */
  redactMutations(isSelected: (mutation: QueuedMutation) => boolean): Promise<void>;
  removeMutations(ids: string[]): Promise<void>;
  subscribeToOutcomes(listener: (outcome: MutationOutcome) => void): Unsubscribe;
}

function redactMutation(mutation: QueuedMutation): QueuedMutation {
  const payload = pickPayloadKeys(mutation.content.payload, mutation.changed_keys);
  return {
    ...mutation,
    content: { ...mutation.content, payload },
    status: { name: 'refused', error_code: 'permission_denied', is_redacted: true },
  };
}

function isRedacted({ status }: QueuedMutation): boolean {
  return status.name === 'refused' && status.is_redacted;
}

export async function openMutationQueue(
  encryptedStorage: EncryptedStorage,
): Promise<MutationQueue> {
  const queue = await openPersistentQueue(
    encryptedStorage,
    CHANGE_QUEUE_NAMES.items,
    queuedMutationSchema,
  );
  const { runExclusive } = createMutex();
  const outcomeListeners = new Set<(outcome: MutationOutcome) => void>();
  /** `<item_id>:<base_version>` of each save from this session that the server has applied. */
  const appliedSaves = new Set<string>();

  /** An editor that opened on an unsynced save already shows it, so it does not conflict with it. */
  function advanceBaseVersion(mutation: QueuedMutation): QueuedMutation {
    let baseVersion = mutation.base_version;
    while (appliedSaves.has(`${mutation.item_id}:${baseVersion}`)) {
      baseVersion += 1;
    }
    return { ...mutation, base_version: baseVersion };
  }

  /** The pending changes that were made on top of `mutation`. */
  function listSuccessors(mutation: QueuedMutation): QueuedMutation[] {
    const { entries } = queue.state.getState();
    return entries
      .slice(entries.findIndex(entry => entry.id === mutation.id) + 1)
      .filter(entry => isPending(entry) && entry.item_id === mutation.item_id)
      .filter(entry => entry.base_version === mutation.base_version);
  }

  /** A later save holds everything that `mutation` did, so only that one needs a decision. */
  function isSuperseded(mutation: QueuedMutation): boolean {
    return (
      mutation.action === 'save' && listSuccessors(mutation).some(entry => entry.action === 'save')
    );
  }

  function reportOutcome({ vault_id: vaultId, action }: QueuedMutation, wasApplied: boolean): void {
    outcomeListeners.forEach(listener => listener({ vaultId, action, isApplied: wasApplied }));
  }

  return {
    state: queue.state,
    appendMutations: createMutations =>
      runExclusive(() => queue.putEntries(createMutations().map(advanceBaseVersion))),
    requeueMutation: createMutation => runExclusive(() => queue.moveEntryToEnd(createMutation())),
    markApplied: (mutation, version) =>
      runExclusive(async () => {
        const isSave = mutation.action === 'save';
        const successors = isSave ? listSuccessors(mutation) : [];
        await queue.putEntries([
          { ...mutation, status: { name: 'applied', version } },
          ...successors.map(successor => ({ ...successor, base_version: version })),
        ]);
        if (isSave && version === mutation.base_version + 1) {
          appliedSaves.add(`${mutation.item_id}:${mutation.base_version}`);
        }
        reportOutcome(mutation, true);
      }),
    markFailed: (mutation, status) =>
      runExclusive(async () => {
        if (isSuperseded(mutation)) {
          await queue.removeEntries([mutation.id]);
          return;
        }
        await queue.putEntries([{ ...mutation, status }]);
        reportOutcome(mutation, false);
      }),
    redactMutations: isSelected =>
      runExclusive(async () => {
        const mutations = queue.state
          .getState()
          .entries.filter(mutation => isSelected(mutation) && !isRedacted(mutation));
        if (mutations.length === 0) {
          return;
        }
        const obsolete = mutations.filter(entry => isApplied(entry) || isSuperseded(entry));
        const refused = mutations.filter(entry => !obsolete.includes(entry));
        await queue.removeEntries(obsolete.map(entry => entry.id));
        await queue.putEntries(refused.map(redactMutation));
        refused.forEach(mutation => reportOutcome(mutation, false));
      }),
    removeMutations: ids => runExclusive(() => queue.removeEntries(ids)),
    subscribeToOutcomes(listener) {
      outcomeListeners.add(listener);
      return () => outcomeListeners.delete(listener);
    },
  };
}
