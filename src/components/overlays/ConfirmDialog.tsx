import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { IconName } from '../basic/Icon';
import { IconTile } from '../basic/IconTile';
import { Text } from '../basic/Text';
import { Button, ButtonRow } from '../buttons/Button';
import { ErrorNotice } from '../feedback/Notice';
import { Overlay } from './Overlay';

const MAX_WIDTH = 400;

interface ConfirmDialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** The dialog cannot be cancelled while it is busy. */
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  errorMessage?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  onDismissed?: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  icon = isDestructive ? 'alert-outline' : 'help-circle-outline',
  isBusy = false,
  isConfirmDisabled = false,
  errorMessage,
  onConfirm,
  onCancel,
  onDismissed,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Overlay
      isVisible={isVisible}
      onClose={() => !isBusy && onCancel()}
      onDismissed={onDismissed}
      label={title}
      placement="center"
      maxWidth={MAX_WIDTH}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} size={56} />
          <Text variant="header" align="center" isHeading style={styles.title}>
            {title}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        </View>
        {children}
        <ErrorNotice message={errorMessage} />
        <ButtonRow>
          <Button
            variant="tonal"
            label={cancelLabel ?? t('common.cancel')}
            isDisabled={isBusy}
            onPress={onCancel}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </ButtonRow>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.xl },
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  title: { marginTop: spacing.xs },
});
