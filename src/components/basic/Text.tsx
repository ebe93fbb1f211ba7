import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, useAppTheme, type ColorName, type TextVariant, type Tone } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  isTabular?: boolean;
  isHeading?: boolean;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  tone,
  align,
  isTabular = false,
  isHeading = false,
  style,
  ...textProps
}: TextProps) {
  const { colors, tones } = useAppTheme();
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      lineBreakStrategyIOS="push-out"
      {...textProps}
      style={[
        typography[variant],
        { color: tone ? tones[tone].foreground : colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
