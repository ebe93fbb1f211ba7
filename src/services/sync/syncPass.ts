import type { AccountSnapshot } from '../../domain/accountRecords';
import { type ErrorCode, getErrorCode } from '../../domain/errors';
import type { DocumentService, DocumentSyncSteps } from '../documents/documentTypes';
import { removeRevokedItemDrafts } from '../drafts/itemDrafts';
import { assertSessionOpen, type SessionContext } from '../session/sessionContext';
import type { ItemSyncSteps } from '../vault/vaultTypes';
import type { PrivateStateSyncSteps } from './privateStateService';
import type { VaultAccess } from './recordDecryption';
import type { ReplicaSyncSteps } from './replicaService';
import type { ReplicaService, ShareSyncSteps } from './replicaTypes';
import type { SyncControl } from './syncService';

export interface SyncSteps {
  sync: Pick<SyncControl, 'refreshAccount'>;
  privateState: PrivateStateSyncSteps;
  replica: ReplicaSyncSteps & Pick<ReplicaService, 'pullOwnVault' | 'state'>;
  vault: ItemSyncSteps;
  sharing: ShareSyncSteps;
  documents: DocumentSyncSteps & Pick<DocumentService, 'state'>;
}

/** After one of these, every later step would fail too. */
const PASS_ENDING_CODES: readonly ErrorCode[] = [
  'network_unavailable',
  'unauthenticated',
  'account_deleted',
  'session_closed',
];

/** Resolves to false if the step failed. */
type RunStep = (step: () => Promise<void>) => Promise<boolean>;

/** Returns the shared vaults that were pulled. */
async function pullSharedVaults(
  { userId }: SessionContext,
  { sharing, replica, vault }: SyncSteps,
  account: AccountSnapshot,
  runStep: RunStep,
): Promise<VaultAccess[]> {
  const sharedVaults = await sharing.resolveSharedVaults(account);
  const readableIds = sharedVaults.map(access => access.vaultId);
  await replica.retainSharedVaults(readableIds);
  for (const vaultId of vault.listQueuedVaultIds()) {
    if (vaultId !== userId && !readableIds.includes(vaultId)) {
      await runStep(() => vault.redactRevokedMutations(vaultId));
    }
  }

  const pulledVaults: VaultAccess[] = [];
  for (const { vaultId, wrappingKey } of sharedVaults) {
    if (wrappingKey !== null) {
      await runStep(async () => {
        await replica.pullVault({ vaultId, wrappingKey });
        await vault.redactRevokedMutations(vaultId);
        pulledVaults.push({ vaultId, wrappingKey });
      });
    }
  }
  return pulledVaults;
}

async function reconcileShares(steps: SyncSteps, account: AccountSnapshot): Promise<void> {
  if (await steps.sharing.reconcileShares(account)) {
    await steps.sync.refreshAccount();
    await steps.replica.pullOwnVault();
  }
}

async function refreshAndReconcile(steps: SyncSteps): Promise<void> {
  const { account } = await steps.sync.refreshAccount();
  await steps.replica.pullOwnVault();
  await reconcileShares(steps, account);
}

async function syncOwnVault(
  { userId }: SessionContext,
  steps: SyncSteps,
  account: AccountSnapshot,
  runStep: RunStep,
): Promise<void> {
  const { replica, vault, documents } = steps;
  // Keys are rotated before the owner's saves, so that a former grantee cannot open those.
  await runStep(() => reconcileShares(steps, account));

  const hasQueuedChanges =
    vault.listQueuedVaultIds().includes(userId) || documents.state.getState().unsyncedCount > 0;
  await runStep(() =>
    vault.flushItemQueue(userId, {
      pullVault: replica.pullOwnVault,
      rotateKeys: () => refreshAndReconcile(steps),
    }),
  );
  await runStep(() => documents.flushDocumentQueue());
  if (hasQueuedChanges) {
    await runStep(() => refreshAndReconcile(steps));
  }
}

/** Runs every step that it can, then rejects with the first failure, if there was one. */
export async function runSyncPass(context: SessionContext, steps: SyncSteps): Promise<void> {
  const { sync, privateState, replica, vault } = steps;
  const errors: unknown[] = [];
  const runStep: RunStep = async step => {
    assertSessionOpen(context.closeSignal);
    try {
      await step();
      return true;
    } catch (error) {
      if (PASS_ENDING_CODES.includes(getErrorCode(error))) {
        throw error;
      }
      errors.push(error);
      return false;
    }
  };

  const { account, private_state: privateStateRecord } = await sync.refreshAccount();
  await runStep(() => privateState.mergePrivateState(privateStateRecord));
  const isOwnVaultPulled = await runStep(replica.pullOwnVault);
  await runStep(async () => {
    for (const access of await pullSharedVaults(context, steps, account, runStep)) {
      const pullVault = () => replica.pullVault(access);
      // Only an owner rotates keys, and the server never asks an editor to.
      await runStep(() =>
        vault.flushItemQueue(access.vaultId, { pullVault, rotateKeys: pullVault }),
      );
    }
  });
  await runStep(() => removeRevokedItemDrafts(context, replica));
  if (isOwnVaultPulled) {
    await syncOwnVault(context, steps, account, runStep);
  }
  await runStep(privateState.pushPrivateState);

  if (errors.length > 0) {
    throw errors[0];
  }
}
