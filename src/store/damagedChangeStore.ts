import { useStore } from 'zustand';

import { useVaultSession } from './appContext';

export function useDamagedChanges() {
  const { damagedChanges } = useVaultSession();
  return {
    count: useStore(damagedChanges.state, state => state.count),
    // If the write fails, the only effect is that the next unlock reports the changes again.
    acknowledgeChanges: () => void damagedChanges.acknowledgeChanges().catch(() => undefined),
  };
}
