import type { VaultSession } from '../services/session/vaultSession';

function hasOnlySharedContent({ context, sync, vault, documents }: VaultSession): boolean {
  const incomingShares = sync.state.getState().account?.incoming_shares ?? [];
  const ownItems = vault.state.getState().vaults[context.userId]?.items;
  const ownDocuments = documents.state.getState().vaults[context.userId]?.documents ?? [];
  return (
    ownItems?.length === 0 &&
    ownDocuments.length === 0 &&
    incomingShares.some(share => share.state === 'pending' || share.state === 'active')
  );
}

/**
 * Calls `callback` at most once, if the own vault is empty and someone shares with the account.
 * It looks at the cache and then at the result of the first sync, so that an invitation which
 * arrives later never moves the user.
 */
export function runIfSharedVaultsComeFirst(session: VaultSession, callback: () => void): void {
  const { isSyncing, account } = session.sync.state.getState();
  if (hasOnlySharedContent(session)) {
    callback();
  } else if (isSyncing || account === null) {
    const unsubscribe = session.sync.state.subscribe((state, previousState) => {
      if (previousState.isSyncing && !state.isSyncing) {
        unsubscribe();
        if (hasOnlySharedContent(session)) {
          callback();
        }
      }
    });
  }
}
