import { formatISO } from 'date-fns/formatISO';
import * as z from 'zod';

import type { Language } from './language';
import { DAY_MS, type Timestamp } from './primitives';
import { foldText, normalizeNumericText } from './text';

/** `YYYY-MM-DD`. It has no time zone, and two dates compare correctly as strings. */
export type CalendarDate = string;

const MONTH_NAMES: Record<Language, string[]> = {
  en: `January February March April May June July August September October November
    December`.split(/\s+/),
  hi: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' '),
};
const ENGLISH_MONTH_ABBREVIATION_LENGTH = 3;

const DAY_FIRST_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th)?[ ./-]+(\d{1,2}|[^\d ,./-]{2,})[ ,./-]+(\d{4}|[0-4]\d)$/;
const DIGITS_ONLY_PATTERN = /^(\d{2})(\d{2})(\d{4})$/;
const dateSchema = z.iso.date().refine(date => date >= '1900' && date < '2200');

/** Returns 0 unless `monthText` is a number or the start of exactly one month's name. */
function getMonthNumber(monthText: string): number {
  if (/^\d+$/.test(monthText)) {
    return Number(monthText);
  }
  const [monthNumber = 0, ...otherMatches] = Object.values(MONTH_NAMES).flatMap(names =>
    names.flatMap((name, index) =>
      foldText(name).startsWith(foldText(monthText)) ? [index + 1] : [],
    ),
  );
  return otherMatches.length === 0 ? monthNumber : 0;
}

function convertDayFirstText(text: string): string | null {
  const match = DAY_FIRST_PATTERN.exec(text) ?? DIGITS_ONLY_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, day = '', monthText = '', year = ''] = match;
  const month = String(getMonthNumber(monthText));
  return `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Reads a day-first or ISO date. A two-digit year is accepted only from 00 to 49, as 20xx. */
export function parseCalendarDate(text: string): CalendarDate | null {
  const dateText = normalizeNumericText(text).toLowerCase();
  return dateSchema.safeParse(convertDayFirstText(dateText) ?? dateText).data ?? null;
}

/** Formats a date as `31 Aug 2029`, which `parseCalendarDate` reads back. */
export function formatCalendarDate(date: CalendarDate, language: Language): string {
  const [year, month, day] = date.split('-');
  const monthName = MONTH_NAMES[language][Number(month) - 1] ?? '';
  const monthText =
    language === 'en' ? monthName.slice(0, ENGLISH_MONTH_ABBREVIATION_LENGTH) : monthName;
  return `${Number(day)} ${monthText} ${year}`;
}

/** The date at `timestamp` in the device's time zone. */
export function getLocalDate(timestamp: Timestamp): CalendarDate {
  return formatISO(timestamp, { representation: 'date' });
}

export function formatLocalDate(timestamp: Timestamp, language: Language): string {
  return formatCalendarDate(getLocalDate(timestamp), language);
}

/** Negative when `to` is earlier. Both dates parse as UTC, which has no daylight saving. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function countFullYearsBetween(from: CalendarDate, to: CalendarDate): number {
  const yearCount = Number(to.slice(0, 4)) - Number(from.slice(0, 4));
  return to.slice(5) < from.slice(5) ? yearCount - 1 : yearCount;
}
