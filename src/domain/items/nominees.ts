import { type CalendarDate, countFullYearsBetween } from '../calendarDate';
import { normalizeNumericText } from '../text';
import type { ItemContent } from '../vaultContent';
import { getCategoryDefinition } from './categories';
import type { Nominee } from './itemPayload';

/** Shares are added as integer basis points, so that 33.34 + 33.33 + 33.33 is exactly 100. */
export const FULL_SHARE_BASIS_POINTS = 10_000;
const BASIS_POINTS_PER_PERCENT = 100;
const AGE_OF_MAJORITY = 18;

export function convertToPercent(basisPoints: number): number {
  return basisPoints / BASIS_POINTS_PER_PERCENT;
}

/** Reads `60`, `33.33` or `60 %` as basis points. Null unless it is above 0 and at most 100. */
export function parseShare(text: string): number | null {
  const match = /^(\d{0,3}(?:\.\d{0,2})?) ?%?$/.exec(normalizeNumericText(text));
  const basisPoints = Math.round(Number(match?.[1]) * BASIS_POINTS_PER_PERCENT);
  return basisPoints > 0 && basisPoints <= FULL_SHARE_BASIS_POINTS ? basisPoints : null;
}

/** In basis points. A share that cannot be read counts as 0. */
export function sumShares(shareTexts: string[]): number {
  return shareTexts.reduce((total, text) => total + (parseShare(text) ?? 0), 0);
}

/** Percentages that total exactly 100. The first nominees take the remainder. */
export function splitEqually(nomineeCount: number): string[] {
  const baseShare = Math.floor(FULL_SHARE_BASIS_POINTS / nomineeCount);
  const remainder = FULL_SHARE_BASIS_POINTS % nomineeCount;
  return Array.from({ length: nomineeCount }, (_, index) =>
    String(convertToPercent(baseShare + (index < remainder ? 1 : 0))),
  );
}

function isEqualSplit(shareTexts: string[]): boolean {
  const equalShares = splitEqually(shareTexts.length);
  return shareTexts.every((text, index) => text === equalShares[index]);
}

/** The shares after one nominee fewer: an equal split stays equal, and a sole nominee gets 100. */
export function removeShare(shareTexts: string[], removedIndex: number): string[] {
  const remainingShares = shareTexts.filter((_, index) => index !== removedIndex);
  return isEqualSplit(shareTexts) || remainingShares.length === 1
    ? splitEqually(remainingShares.length)
    : remainingShares;
}

/** The shares after one more nominee: an equal split stays equal, otherwise the rest is offered. */
export function appendShare(shareTexts: string[]): string[] {
  if (isEqualSplit(shareTexts)) {
    return splitEqually(shareTexts.length + 1);
  }
  const remainder = FULL_SHARE_BASIS_POINTS - sumShares(shareTexts);
  return [...shareTexts, remainder > 0 ? String(convertToPercent(remainder)) : ''];
}

/** Without a date of birth, a nominee who has a guardian is taken to be a minor. */
export function isMinor(nominee: Nominee, today: CalendarDate): boolean {
  return nominee.date_of_birth
    ? countFullYearsBetween(nominee.date_of_birth, today) < AGE_OF_MAJORITY
    : Boolean(nominee.guardian_name);
}

export function isNomineeMissing(content: ItemContent): boolean {
  const isExpected = getCategoryDefinition(content).nomination?.isExpected ?? false;
  return isExpected && content.payload.nominees.length === 0;
}
