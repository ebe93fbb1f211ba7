import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing, useThemedStyles, type AppTheme } from '../../theme';
import { Text } from '../basic/Text';
import { GradientBackground } from './GradientBackground';

interface HeroCardProps extends PropsWithChildren {
  statistics?: readonly { label: string; value: string }[];
}

export function HeroCard({ children, statistics = [] }: HeroCardProps) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.card}>
      <GradientBackground variant="hero" />
      <View style={styles.disc} />
      {children}
      {statistics.length > 0 && (
        <View style={[styles.statistics, !isLargeText && styles.row]}>
          {statistics.map(({ label, value }, index) => (
            <View
              key={label}
              accessible
              style={isLargeText ? styles.line : [styles.column, index > 0 && styles.divided]}
            >
              <Text variant="caption" color="onBrandMuted">
                {label}
              </Text>
              <Text variant="rowTitle" color="onBrand">
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      gap: spacing.xs,
      padding: spacing.xl,
      borderRadius: radii.sheet,
      backgroundColor: colors.brandDark,
    },
    disc: {
      position: 'absolute',
      top: -80,
      right: -56,
      width: 200,
      height: 200,
      borderRadius: radii.pill,
      opacity: 0.6,
      backgroundColor: colors.brandOverlay,
    },
    statistics: { gap: spacing.xs, marginTop: spacing.sm },
    row: { flexDirection: 'row' },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      paddingTop: spacing.xs,
      borderTopWidth: 1,
      borderColor: colors.brandDivider,
    },
    column: { flexGrow: 1, flexShrink: 1 },
    divided: { paddingLeft: 10, borderLeftWidth: 1, borderColor: colors.brandDivider },
  });
