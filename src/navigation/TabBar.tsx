import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Illustration, Touchable } from '../components';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { radii, spacing, useThemedStyles, type AppTheme } from '../theme';
import { TabButton } from './TabButton';
import { parseTabName } from './tabs';

const TABS_BEFORE_ADD_BUTTON = 2;

/** Bottom tabs around the raised add button, or a side rail in the wide layout. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  onAddPress,
}: BottomTabBarProps & { onAddPress: () => void }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isRail = useIsWideLayout();
  const rootNavigation = useNavigation();

  const tabButtons = state.routes.map((route, index) => {
    const name = parseTabName(route.name);
    return (
      <TabButton
        key={route.key}
        name={name}
        badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
        isSelected={index === state.index}
        // Going through the root stack also closes the detail that is open beside the rail.
        onPress={() =>
          isRail ? rootNavigation.navigate('Tabs', { screen: name }) : navigation.navigate(name)
        }
      />
    );
  });
  const addButton = (
    <Touchable
      aria-label={t('navigation.addRecord')}
      onPress={onAddPress}
      style={[styles.addButton, !isRail && styles.raisedAddButton]}
    >
      <Icon name="plus" color="onPrimary" size={28} />
    </Touchable>
  );

  if (isRail) {
    return (
      <View role="navigation" style={[styles.rail, { paddingTop: insets.top + spacing.md }]}>
        <Illustration name="trunk" size={52} />
        {addButton}
        <View role="tablist" style={styles.railTabs}>
          {tabButtons}
        </View>
      </View>
    );
  }
  // A tablist may contain only tabs, so the add button sits between two of them.
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.barTabs}>
        {tabButtons.slice(0, TABS_BEFORE_ADD_BUTTON)}
      </View>
      {addButton}
      <View role="tablist" style={styles.barTabs}>
        {tabButtons.slice(TABS_BEFORE_ADD_BUTTON)}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    barTabs: { flex: 1, flexDirection: 'row' },
    rail: {
      width: 96,
      alignItems: 'center',
      gap: spacing.lg,
      borderRightWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    railTabs: { alignSelf: 'stretch', gap: spacing.sm },
    addButton: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.card,
      backgroundColor: colors.primary,
    },
    raisedAddButton: {
      width: 62,
      height: 62,
      marginTop: -18,
      borderWidth: 4,
      borderRadius: radii.pill,
      borderColor: colors.surface,
      boxShadow: `0 4px 12px ${colors.shadow}`,
    },
  });
