import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type IconName, IconTile, Text, Touchable } from '../../components';
import type { NotificationRecord, NotificationType } from '../../domain/accountRecords';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNotificationStore } from '../../store/notificationStore';
import { useOwnVaultId, usePersonName } from '../../store/vaultStore';
import { type AppTheme, radii, spacing, type Tone, useThemedStyles } from '../../theme';
import { useItemTitle } from '../Sharing/hooks/useItemTitle';
import { useOpenNotification } from './useOpenNotification';

const APPEARANCES: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  invite: { icon: 'email-heart-outline', tone: 'primary' },
  accepted: { icon: 'account-check-outline', tone: 'success' },
  declined: { icon: 'account-cancel-outline', tone: 'neutral' },
  share_changed: { icon: 'tune-variant', tone: 'info' },
  revoked: { icon: 'lock-outline', tone: 'neutral' },
  share_left: { icon: 'exit-to-app', tone: 'neutral' },
  item_edited: { icon: 'pencil-outline', tone: 'info' },
  item_deleted: { icon: 'delete-outline', tone: 'neutral' },
  account_deleted: { icon: 'account-remove-outline', tone: 'neutral' },
  account_superseded: { icon: 'shield-alert-outline', tone: 'warning' },
  access_requested: { icon: 'timer-sand', tone: 'error' },
  access_approved: { icon: 'lock-open-outline', tone: 'success' },
  access_opened: { icon: 'lock-open-outline', tone: 'warning' },
  access_declined: { icon: 'lock-outline', tone: 'neutral' },
  access_closed: { icon: 'lock-outline', tone: 'neutral' },
};

function useNotificationText(notification: NotificationRecord): string {
  const { t } = useTranslation();
  const { type, vault_id, ref_id, actor_id, actor_name } = notification;
  const name = usePersonName()(actor_id) ?? actor_name;
  const title = useItemTitle(vault_id, ref_id);
  const deletedTitle = useNotificationStore(state => state.deletedItemTitles[ref_id]);
  const isOwnVault = vault_id === useOwnVaultId();
  if (type === 'item_edited' && title !== undefined) {
    return t('notifications.itemEdited', { name, title });
  }
  if (type === 'item_deleted' && deletedTitle !== undefined) {
    return t('notifications.itemDeleted', { name, title: deletedTitle });
  }
  if (type === 'access_opened' && isOwnVault) {
    return t('notifications.ownVaultOpened', { name });
  }
  return t(`notifications.types.${type}`, { name });
}

export function NotificationRow({ notification }: { notification: NotificationRecord }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const openNotification = useOpenNotification();
  const text = useNotificationText(notification);
  const time = lightFormat(notification.created_at, 'h:mm aaa');
  const isUnread = !notification.read;
  return (
    <Touchable
      feedback="highlight"
      aria-label={[text, time, isUnread && t('notifications.unread')].filter(Boolean).join(', ')}
      onPress={() => openNotification(notification)}
      style={styles.row}
    >
      {!isLargeText && <IconTile {...APPEARANCES[notification.type]} />}
      <View style={styles.texts}>
        <Text variant={isUnread ? 'rowTitle' : 'body'}>{text}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {time}
        </Text>
      </View>
      {isUnread && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
    },
    texts: { flex: 1, gap: 2 },
    unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
  });
