import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's cell. react-native-web delivers a layout event in a later task, to the handler that
 * it read earlier. If the list has shrunk by then, FlashList throws on that handler's stale index.
 */
export function ListCell({ ref, style, onLayout, children }: ViewProps & { ref?: Ref<View> }) {
  const currentHandlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandlerRef.current = onLayout;
    return () => {
      currentHandlerRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={event => currentHandlerRef.current?.(event)}>
      {children}
    </View>
  );
}
