import { useVaultItems } from '../../../store/vaultStore';

/** The server stores no titles. Undefined if this device no longer has the item. */
export function useItemTitle(vaultId: string, itemId: string | null): string | undefined {
  const vault = useVaultItems(vaultId);
  const hasId = ({ id }: { id: string }) => id === itemId;
  return (vault?.items.find(hasId) ?? vault?.deletedItems.find(hasId))?.payload.title;
}
