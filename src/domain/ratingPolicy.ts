import { DAY_MS, type Timestamp } from './primitives';

const MIN_DAYS_OF_USE = 7;
const MIN_SAVED_ITEM_COUNT = 3;
const MIN_DAYS_BETWEEN_PROMPTS = 90;

export interface RatingHistory {
  now: Timestamp;
  firstSeenAt: Timestamp;
  lastPromptAt: Timestamp | null;
  savedItemCount: number;
}

/** Whether the account may be asked at all. `canRequestReview` decides the moment. */
export function isRatingPromptDue(history: RatingHistory): boolean {
  const { now, firstSeenAt, lastPromptAt, savedItemCount } = history;
  return (
    now - firstSeenAt >= MIN_DAYS_OF_USE * DAY_MS &&
    savedItemCount >= MIN_SAVED_ITEM_COUNT &&
    (lastPromptAt === null || now - lastPromptAt >= MIN_DAYS_BETWEEN_PROMPTS * DAY_MS)
  );
}
