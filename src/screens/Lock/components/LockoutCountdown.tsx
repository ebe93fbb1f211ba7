import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components';
import { MAX_BAR_FONT_SCALE, radii, spacing, useThemedStyles, type AppTheme } from '../../../theme';

function formatWait(t: TFunction, totalSeconds: number): string {
  if (totalSeconds <= 60) {
    return t('account.lockout.seconds', { seconds: totalSeconds });
  }
  const totalMinutes = Math.floor(totalSeconds / 60);
  return totalMinutes < 60
    ? t('account.lockout.minutes', { minutes: totalMinutes, seconds: totalSeconds % 60 })
    : t('account.lockout.hours', {
        hours: Math.floor(totalMinutes / 60),
        minutes: totalMinutes % 60,
      });
}

export function LockoutCountdown({ remainingSeconds }: { remainingSeconds: number }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.card}>
      <Icon name="timer-sand" size={36} color="brass" />
      <Text color="onBrandMuted" variant="bodyLarge" align="center">
        {t('account.lockout.tryAgainIn')}
      </Text>
      <Text
        role="timer"
        variant="amount"
        color="onBrand"
        align="center"
        isTabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {formatWait(t, remainingSeconds)}
      </Text>
      <Text color="onBrandMuted" align="center">
        {t('account.lockout.explanation')}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      gap: spacing.sm,
      maxWidth: 300,
      padding: spacing.xxl,
      borderRadius: radii.sheet,
      backgroundColor: colors.brandOverlay,
    },
  });
