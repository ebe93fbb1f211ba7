import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Text } from '../basic/Text';
import { IconButton } from '../buttons/IconButton';

export interface ScreenHeaderProps {
  title?: string;
  /** A small line above the title of a tab screen. */
  eyebrow?: string;
  variant?: 'stack' | 'tab';
  leading?: 'back' | 'close' | 'none';
  /** Defaults to the navigator's `goBack`. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  eyebrow,
  variant = 'stack',
  leading = 'back',
  onBack,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  // Undefined during onboarding and on the lock screen, which are outside the navigator.
  const navigation = useContext(NavigationContext);
  const isTab = variant === 'tab';
  return (
    <View style={styles.header}>
      {!isTab && (
        <View style={styles.side}>
          {leading !== 'none' && (
            <IconButton
              icon={leading === 'back' ? 'chevron-left' : 'close'}
              label={t(`common.${leading}`)}
              onPress={onBack ?? (() => navigation?.goBack())}
            />
          )}
        </View>
      )}
      <View style={styles.titles}>
        {eyebrow ? (
          <Text
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {eyebrow}
          </Text>
        ) : null}
        {title ? (
          <Text
            isHeading
            variant={isTab ? 'title' : 'header'}
            align={isTab ? 'left' : 'center'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 50 },
  side: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minWidth: MIN_TOUCH_SIZE },
  titles: { flex: 1 },
});
