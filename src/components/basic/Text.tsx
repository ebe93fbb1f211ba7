import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, useAppTheme, type ColorName, type TextVariant, type Tone } from '../../theme';

/** The largest type grows less than body text, so that its words still fit on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  title: 1.6,
  header: 1.75,
  button: 1.75,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      lineBreakStrategyIOS="push-out"
      {...textProps}
      style={[
        typography[variant],
        { color: tone ? tones[tone].foreground : colors[color], textAlign: align },
        align === 'center' && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser, a long word would otherwise widen centred text beyond its parent.
  centered: { maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
