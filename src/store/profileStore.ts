import { useStore } from 'zustand';

import type { AccountProfile } from '../services/account/accountTypes';
import { updateDisplayName } from '../services/profile/updateDisplayName';
import { useAppServices, useVaultSession } from './appContext';

/** The unlocked account's name and address. The device's copy of the name serves before a sync. */
export function useProfile(): AccountProfile {
  const { context, sync } = useVaultSession();
  const syncedName = useStore(sync.state, state => state.account?.user.display_name);
  const storedName = useStore(useAppServices().account.state, state => state.profile?.displayName);
  return { email: context.email, displayName: syncedName ?? storedName ?? context.email };
}

export function useProfileActions() {
  const session = useVaultSession();
  return { updateDisplayName: (displayName: string) => updateDisplayName(session, displayName) };
}
