import { type CalendarDate, getLocalDate } from '../domain/calendarDate';
import { useDependencies } from '../store/appContext';

export function useToday(): CalendarDate {
  return getLocalDate(useDependencies().clock.getTime());
}
