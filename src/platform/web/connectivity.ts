import type { Connectivity } from '../types';

export function createWebConnectivity(): Connectivity {
  return {
    isOnline: () => navigator.onLine,
    subscribe(listener) {
      const handleChange = () => listener(navigator.onLine);
      window.addEventListener('online', handleChange);
      window.addEventListener('offline', handleChange);
      return () => {
        window.removeEventListener('online', handleChange);
        window.removeEventListener('offline', handleChange);
      };
    },
  };
}
