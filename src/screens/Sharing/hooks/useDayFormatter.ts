import { formatLocalDate } from '../../../domain/calendarDate';
import type { Timestamp } from '../../../domain/primitives';
import { useLanguage } from '../../../store/preferencesStore';

/** Returns a function that formats a time as its local day, such as `31 Aug 2029`. */
export function useDayFormatter(): (time: Timestamp | null) => string {
  const language = useLanguage();
  return time => (time === null ? '' : formatLocalDate(time, language));
}
