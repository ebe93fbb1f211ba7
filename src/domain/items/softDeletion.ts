import { SOFT_DELETE_RETENTION_DAYS } from '../limits';
import { DAY_MS, type Timestamp } from '../primitives';

/** The days, rounded up, until a deleted record is purged. 0 or less once it is due. */
export function countRetentionDays(deletedAt: Timestamp, now: Timestamp): number {
  const elapsedDayCount = Math.floor(Math.max(0, now - deletedAt) / DAY_MS);
  return SOFT_DELETE_RETENTION_DAYS - elapsedDayCount;
}
