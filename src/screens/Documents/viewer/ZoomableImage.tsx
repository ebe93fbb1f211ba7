import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_ZOOM, MIN_ZOOM } from '../../../domain/documents/zoomLevels';

export interface ZoomableImageProps {
  uri: string;
  label: string;
  zoom: number;
  onZoomChange: (zoom: number) => void;
  onError: () => void;
}

/** Keeps the edge of the scaled image from moving into the viewport. */
function clampOffset(offset: number, viewportLength: number, scale: number): number {
  'worklet';
  const maxOffset = (viewportLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** The default export, so that the gesture libraries load with the first photo. */
export default function ZoomableImage({
  uri,
  label,
  zoom,
  onZoomChange,
  onError,
}: ZoomableImageProps) {
  const scale = useSharedValue(zoom);
  const offset = useSharedValue({ x: 0, y: 0 });
  const viewport = useSharedValue({ width: 0, height: 0 });
  useEffect(() => scale.set(zoom), [scale, zoom]);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, MIN_ZOOM, MAX_ZOOM));
    },
    onDeactivate: () => {
      scheduleOnRN(onZoomChange, scale.get());
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      offset.set({
        x: clampOffset(offset.get().x + changeX, viewport.get().width, scale.get()),
        y: clampOffset(offset.get().y + changeY, viewport.get().height, scale.get()),
      });
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);

  const transformStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: clampOffset(offset.get().x, viewport.get().width, scale.get()) },
        { translateY: clampOffset(offset.get().y, viewport.get().height, scale.get()) },
        { scale: scale.get() },
      ],
    }),
    [offset, viewport, scale],
  );

  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) =>
            viewport.set({ width: layout.width, height: layout.height })
          }
        >
          <Animated.Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            // Android would otherwise decode at the size of the view, which blurs when zoomed.
            resizeMethod="scale"
            onError={onError}
            style={[styles.fill, transformStyle]}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
