import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createNativeConnectivity(): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The reachability test would send periodic requests to a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    // `isConnected` is null while the state is unknown, and a request is then worth trying.
    const isNowOnline = isConnected !== false;
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      listeners.forEach(listener => listener(isNowOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
