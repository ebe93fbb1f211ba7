import type { ShareRecord } from './shareRecords';

export type VaultRole = 'owner' | 'editor' | 'viewer';

/** A share has one permission, so the role holds for every item that the user can read. */
export function getVaultRole(
  userId: string,
  vaultId: string,
  incomingShares: ShareRecord[],
): VaultRole | null {
  if (vaultId === userId) {
    return 'owner';
  }
  const share = incomingShares.find(
    ({ vault_id, grantee_id, state }) =>
      vault_id === vaultId && grantee_id === userId && state === 'active',
  );
  if (share === undefined) {
    return null;
  }
  return share.permission === 'edit' ? 'editor' : 'viewer';
}
