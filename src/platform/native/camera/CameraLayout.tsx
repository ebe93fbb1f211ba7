import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '../../../components';
import { type AppTheme, MIN_TOUCH_SIZE, radii, spacing, useThemedStyles } from '../../../theme';

interface CameraLayoutProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
  message?: string;
  isMessageError?: boolean;
  controls: ReactNode;
  onClose: () => void;
}

/** The dark frame that the viewfinder and the review share. `children` fill the picture area. */
export function CameraLayout(props: CameraLayoutProps) {
  const { title, headerAction, message, isMessageError, controls, onClose, children } = props;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.header}>
        <IconButton variant="onBrand" icon="close" label={t('common.close')} onPress={onClose} />
        <Text variant="header" color="onBrand" align="center" isHeading style={styles.title}>
          {title}
        </Text>
        <View style={styles.headerAction}>{headerAction}</View>
      </View>
      <View style={styles.picture}>{children}</View>
      <View style={styles.footer}>
        <Text
          color={isMessageError ? 'brandError' : 'onBrandMuted'}
          align="center"
          aria-live="polite"
        >
          {message}
        </Text>
        <View style={styles.controls}>{controls}</View>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.brandDarkest },
    header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
    title: { flex: 1 },
    headerAction: { width: MIN_TOUCH_SIZE },
    picture: {
      flex: 1,
      marginHorizontal: spacing.md,
      overflow: 'hidden',
      borderRadius: radii.sheet,
      backgroundColor: colors.brandOverlay,
    },
    footer: {
      width: '100%',
      maxWidth: 480,
      alignSelf: 'center',
      gap: spacing.lg,
      padding: spacing.lg,
    },
    controls: { minHeight: 76, justifyContent: 'center' },
  });
