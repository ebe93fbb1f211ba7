import type { InitialState } from '@react-navigation/native';

/** An explicit state, because without one the web app would reopen the URL of the last screen. */
const HOME_STATE: InitialState = { routes: [{ name: 'Tabs' }] };

/** Keeps the navigation state in memory while the app is locked. It holds ids, not records. */
export function createNavigationStateCache() {
  let cachedState: InitialState | undefined;
  return {
    getState: () => cachedState,
    hasSavedState: () => cachedState !== undefined && cachedState !== HOME_STATE,
    saveState: (state: InitialState | undefined) => {
      cachedState = state;
    },
    resetState: () => {
      cachedState = HOME_STATE;
    },
  };
}

export type NavigationStateCache = ReturnType<typeof createNavigationStateCache>;
