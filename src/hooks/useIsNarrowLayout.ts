import { useWindowDimensions } from 'react-native';

const NARROW_LAYOUT_MAX_WIDTH = 340;

/** True when a small screen or large text is too narrow for two columns of text in a row. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_LAYOUT_MAX_WIDTH;
}
