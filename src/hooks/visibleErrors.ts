import { useEffect } from 'react';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../platform/types';

const errorCountStore = createStore<number>(() => 0);

/** Announces that the user is being shown an error. An error suppresses the rating prompt. */
export function reportVisibleError(): void {
  errorCountStore.setState(count => count + 1);
}

/** Reports when the calling component's error appears, and again when it goes away. */
export function useVisibleErrorReport(isVisible: boolean): void {
  useEffect(() => {
    if (!isVisible) {
      return;
    }
    reportVisibleError();
    return reportVisibleError;
  }, [isVisible]);
}

export function subscribeToVisibleErrors(listener: () => void): Unsubscribe {
  return errorCountStore.subscribe(listener);
}
