import { createStore } from 'zustand/vanilla';

import type { AccountState } from '../src/services/account/accountTypes';

/** The `state` of an `AccountService`, for component tests. By default the phone is locked. */
export function createAccountState(overrides: Partial<AccountState> = {}) {
  return createStore<AccountState>(() => ({
    phase: { name: 'locked' },
    profile: { email: 'meera@example.com', displayName: 'Meera Sharma' },
    closeReason: null,
    biometricSensor: null,
    biometricStatus: 'disabled',
    pinFailureCount: 0,
    lockoutEndsAt: 0,
    ...overrides,
  }));
}
