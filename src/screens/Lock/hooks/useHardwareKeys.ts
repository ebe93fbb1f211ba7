import { useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';

/**
 * Returns the props of a `View` that receives a computer's keyboard. The view takes the focus again
 * when `focusKey` changes, because a key that leaves the screen drops it.
 */
export function useHardwareKeys(onKey: (key: string) => void, focusKey: unknown) {
  const ref = useRef<View>(null);
  useEffect(() => ref.current?.focus(), [focusKey]);

  const onKeyDown = (event: { nativeEvent: { key: string } }) => onKey(event.nativeEvent.key);
  return Platform.OS === 'web' ? { ref, tabIndex: -1 as const, onKeyDown } : {};
}
