import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, useState } from 'react';

import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { DocumentsScreen } from '../screens/Documents/DocumentsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { FamilyScreen } from '../screens/Sharing/FamilyScreen';
import { AddSheet } from '../screens/Vault/AddSheet';
import { VaultHomeScreen } from '../screens/Vault/VaultHomeScreen';
import { useInvitationCount } from '../store/sharingStore';
import { TabBar } from './TabBar';
import { renderTabLayout, renderTabScene } from './TabScene';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const isWideLayout = useIsWideLayout();
  const invitationCount = useInvitationCount();
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  const renderTabBar = useCallback(
    (props: BottomTabBarProps) => (
      <TabBar {...props} onAddPress={() => setIsAddSheetVisible(true)} />
    ),
    [],
  );
  return (
    <>
      <Tab.Navigator
        tabBar={renderTabBar}
        layout={renderTabLayout}
        screenLayout={renderTabScene}
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: isWideLayout ? 'left' : 'bottom' }}
      >
        <Tab.Screen name="Vault" component={VaultHomeScreen} />
        <Tab.Screen name="Documents" component={DocumentsScreen} />
        <Tab.Screen
          name="Family"
          component={FamilyScreen}
          options={{ tabBarBadge: invitationCount }}
        />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <AddSheet isVisible={isAddSheetVisible} onClose={() => setIsAddSheetVisible(false)} />
    </>
  );
}
