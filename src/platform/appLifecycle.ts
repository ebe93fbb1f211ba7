import { AppState } from 'react-native';

import type { AppLifecycle } from './types';

/** iOS reports `inactive` during Face ID and other system prompts, which counts as foreground. */
export function createAppLifecycle(): AppLifecycle {
  const isInForeground = () => AppState.currentState !== 'background';

  return {
    isInForeground,
    subscribe(listener) {
      let wasInForeground = isInForeground();
      const subscription = AppState.addEventListener('change', status => {
        const isNowInForeground = status !== 'background';
        if (isNowInForeground !== wasInForeground) {
          wasInForeground = isNowInForeground;
          listener(isNowInForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
