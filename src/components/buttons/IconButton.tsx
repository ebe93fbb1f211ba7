import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, useThemedStyles, type AppTheme } from '../../theme';
import { Badge } from '../basic/Badge';
import { Icon, type IconName } from '../basic/Icon';
import { Touchable } from '../basic/Touchable';
import { useBadgeLabel } from '../basic/useBadgeLabel';

const ICON_COLORS = {
  outlined: 'onSurface',
  plain: 'onSurfaceVariant',
  onBrand: 'onBrand',
} as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={useBadgeLabel(label, badgeCount)}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 14,
    },
    outlined: {
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    disabled: { opacity: DISABLED_OPACITY },
    badge: { position: 'absolute', top: -5, right: -5 },
  });
