import { useStore } from 'zustand';

import type {
  NotificationService,
  NotificationState,
} from '../services/notifications/notificationService';
import { useVaultSession } from './appContext';

export function useNotificationStore<Selection>(
  selector: (state: NotificationState) => Selection,
): Selection {
  return useStore(useVaultSession().notifications.state, selector);
}

export function useNotificationActions(): Omit<NotificationService, 'state'> {
  return useVaultSession().notifications;
}
