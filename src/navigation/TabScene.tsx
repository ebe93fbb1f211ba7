import type { NavigationState } from '@react-navigation/native';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

const ActiveRouteKeyContext = createContext<string | undefined>(undefined);

/** In a browser the navigator leaves inactive tabs in the page, where the Tab key would reach them. */
function TabScene({ routeKey, children }: PropsWithChildren<{ routeKey: string }>) {
  const isActive = useContext(ActiveRouteKeyContext) === routeKey;
  const isHidden = Platform.OS === 'web' && !isActive;
  return <View style={[styles.scene, isHidden && styles.hidden]}>{children}</View>;
}

export function renderTabLayout({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>) {
  return (
    <ActiveRouteKeyContext value={state.routes[state.index]?.key}>{children}</ActiveRouteKeyContext>
  );
}

export function renderTabScene({ route, children }: PropsWithChildren<{ route: { key: string } }>) {
  return <TabScene routeKey={route.key}>{children}</TabScene>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' } as ViewStyle,
});
