import type { NavigationState } from '@react-navigation/native';
import { createContext, useContext, type PropsWithChildren } from 'react';

import { Scene } from './Scene';

const ActiveRouteKeyContext = createContext<string | undefined>(undefined);

function TabScene({ routeKey, children }: PropsWithChildren<{ routeKey: string }>) {
  const isActive = useContext(ActiveRouteKeyContext) === routeKey;
  return <Scene isActive={isActive}>{children}</Scene>;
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
