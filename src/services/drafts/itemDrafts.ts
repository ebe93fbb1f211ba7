import type { SessionContext } from '../session/sessionContext';
import type { ReplicaService } from '../sync/replicaTypes';

const ITEM_DRAFT_PREFIX = 'item_draft/';

/** `draftId` is the item's id, or for a new item a name for its category. */
export function getItemDraftName(vaultId: string, draftId: string): string {
  return `${ITEM_DRAFT_PREFIX}${vaultId}/${draftId}`;
}

/** A draft copies its item, so a trusted person's draft must end with their access to that item. */
export async function removeRevokedItemDrafts(
  { encryptedStorage, userId }: SessionContext,
  replica: Pick<ReplicaService, 'state'>,
): Promise<void> {
  const names = await encryptedStorage.listNames(ITEM_DRAFT_PREFIX);
  const { vaults } = replica.state.getState();
  const revokedNames = names.filter(name => {
    const [, vaultId = '', itemId = ''] = name.split('/');
    return vaultId !== userId && vaults[vaultId]?.items.has(itemId) !== true;
  });
  if (revokedNames.length > 0) {
    await encryptedStorage.removeValues(revokedNames);
  }
}
