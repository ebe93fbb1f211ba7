import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';

import { radii, spacing, USE_NATIVE_DRIVER, useAppTheme } from '../../theme';
import { CardGroup } from '../lists/Card';

const PULSE_DURATION_MS = 700;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height, radius = radii.tag }: SkeletonProps) {
  const { colors, animation } = useAppTheme();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (animation.scale === 0) {
      return;
    }
    const fades = [0.45, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: USE_NATIVE_DRIVER,
      }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [animation.scale, opacity]);

  return (
    <Animated.View
      style={{
        width,
        height,
        opacity,
        borderRadius: radius,
        backgroundColor: colors.outlineVariant,
      }}
    />
  );
}

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <CardGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={44} height={44} radius={radii.input} />
            <View style={styles.lines}>
              <Skeleton width="62%" height={14} />
              <Skeleton width="40%" height={11} />
            </View>
          </View>
        ))}
      </CardGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
