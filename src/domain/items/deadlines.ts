import { type CalendarDate, countDaysBetween } from '../calendarDate';
import type { ItemContent } from '../vaultContent';
import { CATEGORY_DEFINITIONS, getCategoryDefinition, listCategoryFields } from './categories';
import type { TextKey } from './fields';

const DUE_SOON_DAY_COUNT = 30;

/** Computed once, since the readiness checks read the deadlines of every item. */
const DEADLINE_KEYS_BY_CATEGORY = new Map(
  Object.values(CATEGORY_DEFINITIONS).map(definition => [
    definition.id,
    listCategoryFields(definition).flatMap(field =>
      field.type === 'date' && field.role === 'deadline' ? [field.key] : [],
    ),
  ]),
);

export interface Deadline {
  key: TextKey;
  date: CalendarDate;
  /** Negative once the deadline is overdue. */
  remainingDayCount: number;
}

/** The deadlines of an item that are overdue or within 30 days, earliest first. */
export function listUrgentDeadlines(item: ItemContent, today: CalendarDate): Deadline[] {
  return (DEADLINE_KEYS_BY_CATEGORY.get(getCategoryDefinition(item).id) ?? [])
    .flatMap(key => {
      const date = item.payload[key];
      return date ? [{ key, date, remainingDayCount: countDaysBetween(today, date) }] : [];
    })
    .filter(deadline => deadline.remainingDayCount <= DUE_SOON_DAY_COUNT)
    .sort((first, second) => first.remainingDayCount - second.remainingDayCount);
}
