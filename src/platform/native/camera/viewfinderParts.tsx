import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import { type AppTheme, DISABLED_OPACITY, radii, spacing } from '../../../theme';
import { useAppTheme, useThemedStyles } from '../../../theme';

const CORNER_POSITIONS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function CornerGuides() {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.guides}>
      {CORNER_POSITIONS.map((position, index) => (
        <View key={index} style={[styles.corner, position]} />
      ))}
    </View>
  );
}

export function CameraUnavailable() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View role="alert" style={styles.unavailable}>
      <Icon name="camera-off-outline" size={48} color="brandAccent" />
      <Text variant="header" color="onBrand" align="center">
        {t('platform.camera.unavailableTitle')}
      </Text>
      <Text color="onBrandMuted" align="center">
        {t('platform.camera.unavailableMessage')}
      </Text>
    </View>
  );
}

interface ShutterButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, isDisabled, onPress }: ShutterButtonProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={t('platform.camera.capture')}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.shutterRing, isDisabled && styles.disabled]}
    >
      <View style={styles.shutter}>{isBusy && <ActivityIndicator color={colors.brandDark} />}</View>
    </Touchable>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    guides: { position: 'absolute', inset: spacing.xl, pointerEvents: 'none' },
    corner: {
      position: 'absolute',
      width: 36,
      height: 36,
      borderTopWidth: 4,
      borderLeftWidth: 4,
      borderTopLeftRadius: radii.input,
      borderColor: colors.brass,
    },
    unavailable: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.xxl,
    },
    shutterRing: {
      width: 76,
      height: 76,
      alignSelf: 'center',
      padding: spacing.xs,
      borderWidth: 3,
      borderRadius: radii.pill,
      borderColor: colors.brandAccent,
    },
    shutter: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.onBrand,
    },
    disabled: { opacity: DISABLED_OPACITY },
  });
