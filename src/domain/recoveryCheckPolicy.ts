import { DAY_MS, type Timestamp } from './primitives';

const CHECK_INTERVAL_MS = 365 * DAY_MS;

/** `lastCheckedAt` is the account's creation time until the first check. */
export function isRecoveryCheckDue(lastCheckedAt: Timestamp, now: Timestamp): boolean {
  return now - lastCheckedAt >= CHECK_INTERVAL_MS;
}
