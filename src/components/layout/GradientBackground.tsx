import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useAppTheme } from '../../theme';

/** Fills its parent, behind the siblings that follow it. */
export function GradientBackground({ variant }: { variant: 'hero' | 'lock' }) {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const isHero = variant === 'hero';
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={isHero ? 1 : 0.2} y2={1}>
            <Stop offset={0} stopColor={colors.brandDark} />
            <Stop offset={1} stopColor={isHero ? colors.brandMedium : colors.brandDarkest} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
