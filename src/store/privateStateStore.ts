import { useStore } from 'zustand';

import type { PrivateState } from '../domain/privateState';
import type { PrivateStateService } from '../services/sync/syncTypes';
import { useVaultSession } from './appContext';

export function usePrivateStateStore<Selected>(
  selector: (state: PrivateState) => Selected,
): Selected {
  return useStore(useVaultSession().privateState.state, selector);
}

export function usePrivateStateActions(): Omit<PrivateStateService, 'state'> {
  return useVaultSession().privateState;
}
