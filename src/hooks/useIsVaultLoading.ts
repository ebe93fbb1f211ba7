import { useSyncStore } from '../store/syncStore';
import { useVaultItems } from '../store/vaultStore';

/** True while a running sync may still deliver a vault that this device does not have yet. */
export function useIsVaultLoading(vaultId: string): boolean {
  const isSyncing = useSyncStore(state => state.isSyncing);
  return useVaultItems(vaultId) === undefined && isSyncing;
}
