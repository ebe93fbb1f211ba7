import type { PropsWithChildren } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { MIN_TOUCH_SIZE, radii, spacing, useThemedStyles, type AppTheme } from '../../theme';
import type { IconName } from '../basic/Icon';
import { InlineIcon } from '../basic/InlineIcon';
import { Text } from '../basic/Text';
import { Touchable } from '../basic/Touchable';

/** ARIA marks a toggle button with `aria-pressed`, which React Native does not have. */
const SELECTED_PROP_NAME = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

interface ChipProps {
  label: string;
  count?: number;
  icon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, count, icon, isSelected, onPress }: ChipProps) {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <Touchable {...{ [SELECTED_PROP_NAME]: isSelected }} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <InlineIcon name={icon} size={16} color={color} textVariant="captionStrong" />}
        <Text variant="captionStrong" color={color} style={styles.label}>
          {count === undefined ? label : `${label} ${count}`}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls from screen edge to screen edge. Wide layouts wrap, since a mouse cannot swipe. */
export function ChipRow({ children, isWrapped }: PropsWithChildren<{ isWrapped?: boolean }>) {
  const styles = useThemedStyles(createStyles);
  const isWideLayout = useIsWideLayout();
  if (isWrapped || isWideLayout) {
    return <View style={styles.wrappedRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

interface PillProps {
  label: string;
  onPress?: () => void;
  isOnBrand?: boolean;
}

/** A count such as "3 / 5 assets". */
export function Pill({ label, onPress, isOnBrand = false }: PillProps) {
  const styles = useThemedStyles(createStyles);
  const pill = (
    <View style={isOnBrand ? styles.brandPill : styles.chip}>
      <Text variant="captionStrong" color={isOnBrand ? 'onBrand' : 'onSurface'}>
        {label}
      </Text>
    </View>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    target: {
      minHeight: MIN_TOUCH_SIZE,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: 36,
      paddingHorizontal: 14,
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderRadius: radii.sheet,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
    brandPill: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.brandShade,
    },
    wrappedRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    scroller: {
      flexGrow: 0,
      flexShrink: 0,
      marginHorizontal: -spacing.lg,
      marginVertical: -spacing.xs,
    },
    scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  });
