import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, useAppTheme, type ColorName, type TextVariant, type Tone } from '../../theme';

/** The largest type grows less than body text, so that its words still fit on a line. */
const MAX_DISPLAY_FONT_SCALE = 1.5;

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
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : undefined}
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
