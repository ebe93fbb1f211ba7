import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { radii, spacing, useThemedStyles, type AppTheme } from '../../theme';
import { Text } from '../basic/Text';
import { IconButton } from '../buttons/IconButton';
import { Overlay, type OverlayControlProps } from './Overlay';
import { useDragToClose } from './useDragToClose';

const MAX_WIDTH = 560;

interface BottomSheetProps extends OverlayControlProps, PropsWithChildren {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
}

/** A sheet on a phone and a dialog in the wide layout. */
export function BottomSheet({
  title,
  subtitle,
  footer,
  children,
  ...controlProps
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isWideLayout = useIsWideLayout();
  const { dragOffset, dragHandlers } = useDragToClose(controlProps.onClose);
  return (
    <Overlay
      {...controlProps}
      label={title}
      placement={isWideLayout ? 'center' : 'bottom'}
      maxWidth={MAX_WIDTH}
      dragOffset={dragOffset}
    >
      <View style={styles.header} {...(!isWideLayout && dragHandlers)}>
        {!isWideLayout && <View style={styles.handle} />}
        <View style={styles.titleRow}>
          <Text variant="header" isHeading numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.close')}
            onPress={controlProps.onClose}
          />
        </View>
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {subtitle ? (
          <Text color="onSurfaceVariant" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Overlay>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    header: { paddingTop: spacing.sm },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      borderRadius: radii.pill,
      backgroundColor: colors.outlineVariant,
    },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
    },
    title: { flex: 1, paddingVertical: spacing.sm },
    subtitle: { marginTop: -spacing.sm },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
    footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  });
