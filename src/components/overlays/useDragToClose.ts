import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';

import { USE_NATIVE_DRIVER } from '../../theme';

const CLOSE_DISTANCE = 56;

/** Makes a sheet follow a finger on the view that receives `dragHandlers`. */
export function useDragToClose(onClose: () => void) {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const startYRef = useRef(0);

  const getDistance = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - startYRef.current);

  // It also runs on close, because the owner can keep the sheet open to ask about unsaved text.
  function resetOffset() {
    const options = { toValue: 0, overshootClamping: true, useNativeDriver: USE_NATIVE_DRIVER };
    Animated.spring(dragOffset, options).start();
  }

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }) {
      startYRef.current = nativeEvent.pageY;
    },
    onResponderMove: event => dragOffset.setValue(getDistance(event)),
    onResponderRelease(event) {
      if (getDistance(event) > CLOSE_DISTANCE) {
        onClose();
      }
      resetOffset();
    },
    onResponderTerminate: resetOffset,
  };
  return { dragOffset, dragHandlers };
}
