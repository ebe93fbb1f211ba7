import { Children, type PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useAppTheme,
  type ColorName,
} from '../../theme';
import { Icon, type IconName } from '../basic/Icon';
import { Text } from '../basic/Text';
import { Touchable } from '../basic/Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  danger: { foreground: 'onError', background: 'error' },
  dangerTonal: { foreground: 'error', background: 'errorContainer' },
  text: { foreground: 'primary', background: null },
  onBrand: { foreground: 'brandAccent', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

/** A labelled action that a component renders as a button of its own choosing. */
export interface LabeledAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends LabeledAction {
  variant?: keyof typeof VARIANT_COLORS;
  isBusy?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  isCompact = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      // A busy button stays enabled so that it keeps the keyboard focus.
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        (isCompact || background === null) && styles.compact,
        background !== null && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && !isLargeText && icon && <Icon name={icon} color={foreground} size={20} />}
      <Text variant={isCompact ? 'label' : 'button'} color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side. They stack when their labels do not fit on one line. */
export function ButtonRow({
  children,
  isLastWide = false,
}: PropsWithChildren<{ isLastWide?: boolean }>) {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View
          key={index}
          style={[styles.cell, isLastWide && (index > 0 ? styles.wideCell : styles.narrowCell)]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, borderRadius: radii.input },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  narrowCell: { minWidth: '30%' },
  wideCell: { flexGrow: 12 },
});
