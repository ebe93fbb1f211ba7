import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardRow,
  EmptyState,
  IconButton,
  ListScreen,
  SectionHeader,
  SegmentedControl,
  showToast,
  SkeletonList,
} from '../../components';
import { type CalendarDate, countDaysBetween, formatCalendarDate } from '../../domain/calendarDate';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToday } from '../../hooks/useToday';
import { useNotificationActions, useNotificationStore } from '../../store/notificationStore';
import { useLanguage } from '../../store/preferencesStore';
import { useSyncActions } from '../../store/syncStore';
import { createNotificationEntries, type NotificationEntry } from './notificationEntries';
import { NotificationRow } from './NotificationRow';

const RECENT_DAY_KEYS = ['notifications.today', 'notifications.yesterday'] as const;

function DayHeader({ date }: { date: CalendarDate }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dayKey = RECENT_DAY_KEYS[countDaysBetween(date, useToday())];
  return <SectionHeader isInList title={dayKey ? t(dayKey) : formatCalendarDate(date, language)} />;
}

function renderEntry({ item: entry }: { item: NotificationEntry }) {
  return (
    <>
      {entry.isFirstOfDay && <DayHeader date={entry.date} />}
      <CardRow isFirst={entry.isFirstOfDay} isLast={entry.isLastOfDay}>
        <NotificationRow notification={entry.notification} />
      </CardRow>
    </>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSyncActions();
  const isOffline = useIsOffline();
  const { markNotificationsRead } = useNotificationActions();
  const notifications = useNotificationStore(state => state.notifications);
  const [filter, setFilter] = useState<'all' | 'unread'>('all');
  const unreadNotifications = notifications?.filter(notification => !notification.read) ?? [];
  const emptyCause = notifications === null ? 'offline' : filter;

  function markAllRead() {
    void markNotificationsRead(unreadNotifications.map(notification => notification.id));
    showToast(t('notifications.markedAllRead'));
  }

  return (
    <ListScreen
      onRefresh={syncNow}
      title={t('notifications.title')}
      actions={
        unreadNotifications.length > 0 && (
          <IconButton
            icon="check-all"
            label={t('notifications.markAllRead')}
            onPress={markAllRead}
          />
        )
      }
      header={
        <SegmentedControl
          label={t('notifications.title')}
          options={[
            { value: 'all', label: t('notifications.all') },
            {
              value: 'unread',
              label: t('notifications.unread'),
              badgeCount: unreadNotifications.length,
            },
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
      data={createNotificationEntries(
        filter === 'unread' ? unreadNotifications : (notifications ?? []),
      )}
      keyExtractor={entry => entry.notification.id}
      renderItem={renderEntry}
      listEmpty={
        notifications === null && !isOffline ? (
          <SkeletonList />
        ) : (
          <EmptyState
            illustration="bell"
            {...t(`notifications.empty.${emptyCause}`, { returnObjects: true })}
          />
        )
      }
    />
  );
}
