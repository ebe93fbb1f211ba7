import type { NotificationRecord } from '../../domain/accountRecords';
import { type CalendarDate, getLocalDate } from '../../domain/calendarDate';

export interface NotificationEntry {
  notification: NotificationRecord;
  date: CalendarDate;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** `notifications` is newest first, so the entries of one local day are adjacent. */
export function createNotificationEntries(
  notifications: NotificationRecord[],
): NotificationEntry[] {
  return notifications
    .map(notification => ({ notification, date: getLocalDate(notification.created_at) }))
    .map((entry, index, entries) => ({
      ...entry,
      isFirstOfDay: entry.date !== entries[index - 1]?.date,
      isLastOfDay: entry.date !== entries[index + 1]?.date,
    }));
}
