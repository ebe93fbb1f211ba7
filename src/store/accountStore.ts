import { useStore } from 'zustand';

import { isRecoveryCheckDue } from '../domain/recoveryCheckPolicy';
import type { AccountService, AccountState } from '../services/account/accountTypes';
import { useAppServices, useVaultSession } from './appContext';

export function useAccountStore<Value>(selector: (state: AccountState) => Value): Value {
  return useStore(useAppServices().account.state, selector);
}

export function useAccountActions(): Omit<AccountService, 'state'> {
  return useAppServices().account;
}

/** The item and document changes that signing out would lose. */
export function useUnsyncedChangeCount(): number {
  const { vault, documents } = useVaultSession();
  const itemCount = useStore(
    vault.state,
    state => state.unsyncedCount + state.failedMutations.length,
  );
  return itemCount + useStore(documents.state, state => state.unsyncedCount);
}

/** What the user still has to be asked or told about the account, on whichever device. */
export function useAccountReminders() {
  const { sync, privateState } = useVaultSession();
  const user = useStore(sync.state, state => state.account?.user);
  const eventTimes = useStore(privateState.state, state => state.event_times);
  const lastCheckedAt = eventTimes.recovery_phrase_checked_at ?? user?.created_at;
  const recordEvent = (name: string) =>
    privateState.setValue('event_times', name, sync.getServerTime());

  return {
    isRecoveryCheckDue:
      lastCheckedAt !== undefined && isRecoveryCheckDue(lastCheckedAt, sync.getServerTime()),
    isSupersessionUnseen: (user?.superseded_at ?? 0) > (eventTimes.supersession_seen_at ?? 0),
    markRecoveryChecked: () => recordEvent('recovery_phrase_checked_at'),
    markSupersessionSeen: () => recordEvent('supersession_seen_at'),
  };
}
