import { MINUTE_MS } from './primitives';

export const PIN_LENGTH = 6;
export const AUTO_LOCK_DELAY_MS = 5 * MINUTE_MS;
const ATTEMPTS_BEFORE_LOCKOUT = 5;

/** The wait after `failureCount` wrong PINs in a row: 60 s at the fifth, then doubling. */
export function getLockoutDuration(failureCount: number): number {
  const doublingCount = failureCount - ATTEMPTS_BEFORE_LOCKOUT;
  return doublingCount < 0 ? 0 : MINUTE_MS * 2 ** doublingCount;
}

export function getRemainingAttemptCount(failureCount: number): number {
  return Math.max(0, ATTEMPTS_BEFORE_LOCKOUT - failureCount);
}
