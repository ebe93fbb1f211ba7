import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useThemedStyles, type AppTheme } from '../../theme';

export function Card({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card with a divider between its children. */
export function CardGroup({ children }: PropsWithChildren) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={styles.dividedRow}>
            {child}
          </View>
        ))}
    </View>
  );
}

/** One row of a group in a virtualised list. Consecutive rows look like one `CardGroup`. */
export function CardRow({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {children}
    </View>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    padded: { gap: spacing.md, padding: spacing.lg },
    // The negative margin hides the first divider, and that of a child which renders nothing.
    dividedRow: { marginTop: -1, borderTopWidth: 1, borderColor: colors.outlineVariant },
    openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  });
