import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, radii, spacing, useThemedStyles, type AppTheme } from '../../theme';
import { Icon } from '../basic/Icon';
import { Text } from '../basic/Text';

/** Shorter than a `Notice`, because it stays on screen while the body scrolls. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.banner}>
      <Icon name="cloud-off-outline" size={20} />
      <Text
        variant="label"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {t('common.offline')}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radii.input,
      backgroundColor: colors.surfaceVariant,
    },
    message: { flex: 1 },
  });
