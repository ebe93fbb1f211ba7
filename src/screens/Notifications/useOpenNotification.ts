import { useNavigation } from '@react-navigation/native';

import type { NotificationRecord } from '../../domain/accountRecords';
import { useNotificationActions } from '../../store/notificationStore';

/** Returns a function that marks a notification read and opens its subject, which says if it is gone. */
export function useOpenNotification(): (notification: NotificationRecord) => void {
  const navigation = useNavigation();
  const { markNotificationsRead } = useNotificationActions();
  return ({ id, type, ref_id, vault_id }) => {
    void markNotificationsRead([id]);
    if (type === 'item_edited' || type === 'item_deleted') {
      navigation.navigate('ItemDetail', { vaultId: vault_id, itemId: ref_id });
    } else {
      navigation.navigate('ShareDetail', { shareId: ref_id });
    }
  };
}
