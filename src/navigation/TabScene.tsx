import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** In a browser the navigator leaves inactive tabs in the page, where the Tab key would reach them. */
export function TabScene({ routeKey, children }: PropsWithChildren<{ routeKey: string }>) {
  const isActive = useNavigationState(state => state.routes[state.index]?.key === routeKey);
  const isHidden = Platform.OS === 'web' && !isActive;
  return <View style={[styles.scene, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' } as ViewStyle,
});
