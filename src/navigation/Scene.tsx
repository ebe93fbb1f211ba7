import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** In a browser an inactive screen stays in the page, where the Tab key would reach it unless hidden. */
export function Scene({ isActive, children }: PropsWithChildren<{ isActive: boolean }>) {
  const isHidden = Platform.OS === 'web' && !isActive;
  return <View style={[styles.scene, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' } as ViewStyle,
});
