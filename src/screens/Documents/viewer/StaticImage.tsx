import { Image, StyleSheet } from 'react-native';

import type { ZoomableImageProps } from './ZoomableImage';

/** Shows a photo at `zoom`, without the pinch and pan gestures of `ZoomableImage`. */
export function StaticImage({ uri, label, zoom, onError }: ZoomableImageProps) {
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      onError={onError}
      style={[styles.fill, { transform: [{ scale: zoom }] }]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
