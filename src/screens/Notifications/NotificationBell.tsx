import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { useNotificationStore } from '../../store/notificationStore';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useNotificationStore(
    state => state.notifications?.filter(notification => !notification.read).length,
  );
  return (
    <IconButton
      icon="bell-outline"
      label={t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
