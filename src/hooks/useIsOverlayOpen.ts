import { useEffect } from 'react';
import { create } from 'zustand';

const useOverlayCount = create<number>(() => 0);

/** Counts the calling sheet or dialog as open while `isOpen` is true. */
export function useOverlayRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    useOverlayCount.setState(count => count + 1);
    return () => useOverlayCount.setState(count => count - 1);
  }, [isOpen]);
}

export function useIsOverlayOpen(): boolean {
  return useOverlayCount(count => count > 0);
}
