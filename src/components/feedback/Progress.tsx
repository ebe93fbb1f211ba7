import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, useAppTheme, useThemedStyles, type AppTheme } from '../../theme';

interface MeterProps extends PropsWithChildren {
  label: string;
  percent: number;
  style: StyleProp<ViewStyle>;
}

function Meter({ label, percent, ...viewProps }: MeterProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      {...viewProps}
    />
  );
}

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** Read by screen readers. */
  label: string;
  tone?: 'primary' | 'warning';
}

export function ProgressBar({ value, label, tone = 'primary' }: ProgressBarProps) {
  const styles = useThemedStyles(createStyles);
  const backgroundColor = useAppTheme().colors[tone === 'warning' ? 'warningFill' : 'primary'];
  const percent = Math.min(Math.max(value, 0), 1) * 100;
  return (
    <Meter label={label} percent={percent} style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </Meter>
  );
}

interface StepIndicatorProps {
  stepCount: number;
  currentIndex: number;
  variant?: 'bars' | 'dots';
}

export function StepIndicator({ stepCount, currentIndex, variant = 'bars' }: StepIndicatorProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const stepNumber = currentIndex + 1;
  return (
    <Meter
      label={t('common.stepProgress', { stepNumber, stepCount })}
      percent={(stepNumber / stepCount) * 100}
      style={styles.steps}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={
            variant === 'bars'
              ? [styles.bar, index <= currentIndex && styles.reachedBar]
              : [styles.dot, index === currentIndex && styles.currentDot]
          }
        />
      ))}
    </Meter>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      borderRadius: radii.pill,
      backgroundColor: colors.outlineVariant,
    },
    fill: { height: 8, borderRadius: radii.pill },
    steps: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
    bar: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.outlineVariant },
    reachedBar: { backgroundColor: colors.primary },
    dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.outline },
    currentDot: { width: 28, backgroundColor: colors.primary },
  });
