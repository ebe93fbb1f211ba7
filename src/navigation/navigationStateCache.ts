import type { InitialState } from '@react-navigation/native';

/** An explicit state, because without one the web app would reopen the URL of the last screen. */
const HOME_STATE: InitialState = { routes: [{ name: 'Tabs' }] };

/** On mounting, the `screen` parameter of an earlier navigation would override the selected tab. */
function removeTabsParams(state: InitialState): InitialState {
  const routes = state.routes.map(route =>
    route.name === 'Tabs' && route.state ? { ...route, params: undefined } : route,
  );
  return { ...state, routes };
}

/** Keeps the navigation state in memory while the app is locked. It holds ids, not records. */
export function createNavigationStateCache() {
  let cachedState: InitialState | undefined;
  return {
    getState: () => cachedState,
    hasSavedState: () => cachedState !== undefined && cachedState !== HOME_STATE,
    saveState: (state: InitialState | undefined) => {
      cachedState = state && removeTabsParams(state);
    },
    resetState: () => {
      cachedState = HOME_STATE;
    },
  };
}

export type NavigationStateCache = ReturnType<typeof createNavigationStateCache>;
