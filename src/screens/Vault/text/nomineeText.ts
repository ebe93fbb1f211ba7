import type { TFunction } from 'i18next';

import { type CalendarDate, formatCalendarDate } from '../../../domain/calendarDate';
import type { Nominee } from '../../../domain/items/itemPayload';
import { isMinor } from '../../../domain/items/nominees';
import type { Language } from '../../../domain/language';
import { joinParts } from '../../../domain/text';

/** "60%", or "Alternate 1" for a later nominee of a successive nomination. */
export function formatNomineeShare(
  t: TFunction,
  sharePercent: number,
  index: number,
  isSuccessive = false,
): string {
  return isSuccessive && index > 0
    ? t('vault.nominees.alternate', { number: index })
    : `${sharePercent}%`;
}

/** Such as "Daughter · Born 4 May 2015" and "Minor · Guardian: Arjun". Omits an empty line. */
export function listNomineeLines(
  t: TFunction,
  nominee: Nominee,
  language: Language,
  today: CalendarDate,
): string[] {
  const { relation, date_of_birth, guardian_name } = nominee;
  const birthText =
    date_of_birth &&
    t('vault.nominees.bornOn', { date: formatCalendarDate(date_of_birth, language) });
  const guardianText = guardian_name && t('vault.nominees.guardianNamed', { name: guardian_name });
  return [
    joinParts([relation, birthText]),
    isMinor(nominee, today) ? joinParts([t('vault.nominees.minor'), guardianText]) : '',
  ].filter(line => line !== '');
}

export function describeNominee(
  t: TFunction,
  nominee: Nominee,
  language: Language,
  today: CalendarDate,
): string {
  return joinParts(listNomineeLines(t, nominee, language, today));
}
