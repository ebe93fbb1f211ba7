import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { PIN_LENGTH } from '../../../domain/pinPolicy';
import { useDependencies } from '../../../store/appContext';
import {
  radii,
  spacing,
  USE_NATIVE_DRIVER,
  useAppTheme,
  useThemedStyles,
  type AppTheme,
} from '../../../theme';

const SHAKE_OFFSETS = [12, -12, 8, -8, 4, 0];
const SHAKE_STEP_MS = 55;

interface PinDotsProps {
  digitCount: number;
  /** The dots shake each time that this becomes true. */
  isRefused: boolean;
}

export function PinDots({ digitCount, isRefused }: PinDotsProps) {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const styles = useThemedStyles(createStyles);
  const motionScale = useAppTheme().animation.scale;
  const [translateX] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isRefused) {
      haptics.playFeedback('error');
      const steps = SHAKE_OFFSETS.map(offset =>
        Animated.timing(translateX, {
          toValue: offset * motionScale,
          duration: SHAKE_STEP_MS,
          useNativeDriver: USE_NATIVE_DRIVER,
        }),
      );
      Animated.sequence(steps).start();
    }
  }, [haptics, isRefused, motionScale, translateX]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('account.pin.progress', { digitCount, pinLength: PIN_LENGTH })}
      style={[styles.row, { transform: [{ translateX }] }]}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount && styles.filled, isRefused && styles.refused]}
        />
      ))}
    </Animated.View>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.lg + 2 },
    dot: {
      width: 16,
      height: 16,
      borderWidth: 2,
      borderRadius: radii.pill,
      borderColor: colors.brandAccent,
    },
    filled: { backgroundColor: colors.brandAccent },
    refused: { borderColor: colors.brandError },
  });
