import { type CalendarDate, countDaysBetween } from '../calendarDate';
import type { ItemContent } from '../vaultContent';
import { getCategoryDefinition, listCategoryFields } from './categories';
import type { TextKey } from './fields';

const DUE_SOON_DAY_COUNT = 30;

export interface Deadline {
  key: TextKey;
  date: CalendarDate;
  /** Negative once the deadline is overdue. */
  remainingDayCount: number;
}

/** The deadlines of an item that are overdue or within 30 days, earliest first. */
export function listUrgentDeadlines(item: ItemContent, today: CalendarDate): Deadline[] {
  return listCategoryFields(getCategoryDefinition(item))
    .flatMap(field => {
      if (field.type !== 'date' || field.role !== 'deadline') {
        return [];
      }
      const date = item.payload[field.key];
      return date
        ? [{ key: field.key, date, remainingDayCount: countDaysBetween(today, date) }]
        : [];
    })
    .filter(deadline => deadline.remainingDayCount <= DUE_SOON_DAY_COUNT)
    .sort((first, second) => first.remainingDayCount - second.remainingDayCount);
}
