import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '../components';
import { useBadgeLabel } from '../components/basic/useBadgeLabel';
import { MAX_BAR_FONT_SCALE, radii, useThemedStyles, type AppTheme } from '../theme';
import { TAB_ICONS, type TabName } from './tabs';

interface TabButtonProps {
  name: TabName;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ name, badgeCount, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const label = t(`navigation.pages.${name}`);
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <Touchable
      role="tab"
      aria-label={useBadgeLabel(label, badgeCount)}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[name]} color={color} size={24} />
        <Badge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="tag"
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: 62,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 1,
      borderRadius: radii.input,
    },
    indicator: { paddingHorizontal: 14, paddingVertical: 3, borderRadius: radii.pill },
    selectedIndicator: { backgroundColor: colors.primaryContainer },
    badge: { position: 'absolute', top: -5, right: -2 },
    // The minimum keeps the tabs equal, until an enlarged label takes width from its neighbour.
    label: { minWidth: 62, fontSize: 11.5, letterSpacing: -0.1 },
  });
