import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { typography } from '../../theme';
import { Text, type TextProps } from './Text';

/** The mean width of a character of a formatted amount, in ems, rounded up. */
const CHARACTER_WIDTH_EM = 0.6;

interface AmountTextProps extends Omit<TextProps, 'variant' | 'children'> {
  text: string;
}

/** A headline amount. It shrinks to its container, because an amount must not wrap or be cut. */
export function AmountText({ text, style, ...textProps }: AmountTextProps) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const fittingSize = width > 0 ? width / (text.length * CHARACTER_WIDTH_EM * fontScale) : Infinity;
  const fontSize = Math.min(typography.amount.fontSize, fittingSize);
  const lineHeight = typography.amount.lineHeight * (fontSize / typography.amount.fontSize);
  return (
    <View style={styles.container} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text {...textProps} variant="amount" style={[style, { fontSize, lineHeight }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
