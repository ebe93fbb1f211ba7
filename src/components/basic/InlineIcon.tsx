import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { typography, type TextVariant } from '../../theme';
import { Icon, type IconProps } from './Icon';

const MAX_ICON_SCALE = 1.5;

interface InlineIconProps extends IconProps {
  size: number;
  /** The variant of the adjacent text. */
  textVariant?: Exclude<TextVariant, 'input'>;
}

/** Scales with the adjacent text. It is one line tall, so `flex-start` aligns it with the first. */
export function InlineIcon({ size, textVariant = 'body', ...iconProps }: InlineIconProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.line, { height: typography[textVariant].lineHeight * fontScale }]}>
      <Icon {...iconProps} size={size * Math.min(fontScale, MAX_ICON_SCALE)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
});
