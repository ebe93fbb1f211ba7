import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MAX_BAR_FONT_SCALE, radii, useThemedStyles, type AppTheme } from '../../theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;
const DIAMETER = 19;

/** Hidden from screen readers: the label of the control that it decorates includes the count. */
export function Badge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useThemedStyles(createStyles);
  const minWidth = DIAMETER * Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, { minWidth }, style]}>
      <Text variant="tag" color="onBrand" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    badge: {
      paddingHorizontal: 5,
      paddingVertical: 1,
      alignItems: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.badge,
    },
  });
