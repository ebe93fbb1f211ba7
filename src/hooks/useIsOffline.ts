import { createContext, useContext } from 'react';

export const OfflineContext = createContext(false);

/** True while an unlocked session cannot reach the server. False outside a session. */
export function useIsOffline(): boolean {
  return useContext(OfflineContext);
}
