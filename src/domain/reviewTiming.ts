import { MINUTE_MS } from './primitives';

/** How long the screen must stay unchanged before the store's dialog may cover it. */
export const SETTLE_DELAY_MS = 2000;
/** After this long, a success no longer triggers a prompt. */
export const SUCCESS_WINDOW_MS = 15_000;
/** How long an error, a conflict, a limit or a purchase suppresses a prompt. */
export const DISRUPTION_COOLDOWN_MS = 5 * MINUTE_MS;

/** `own_records` is a list or detail of the user's own vault or shares, with nothing to fill in. */
export type ScreenContext = 'own_records' | 'shared_records' | 'form' | 'other';

export interface ReviewConditions {
  /** Null when no such event has happened since unlock. */
  msSinceSuccess: number | null;
  msSinceDisruption: number | null;
  msSinceScreenChange: number;
  screenContext: ScreenContext;
  isUnlocked: boolean;
  isOnline: boolean;
  isInForeground: boolean;
  hasOpenDialog: boolean;
  /** An unsettled conflict or refusal, or a sync that is failing. */
  hasUnresolvedError: boolean;
}

export function canRequestReview(conditions: ReviewConditions): boolean {
  const { msSinceSuccess, msSinceDisruption, msSinceScreenChange } = conditions;
  const followsSuccess = msSinceSuccess !== null && msSinceSuccess <= SUCCESS_WINDOW_MS;
  const followsDisruption =
    msSinceDisruption !== null && msSinceDisruption < DISRUPTION_COOLDOWN_MS;
  return (
    followsSuccess &&
    !followsDisruption &&
    msSinceScreenChange >= SETTLE_DELAY_MS &&
    conditions.screenContext === 'own_records' &&
    conditions.isUnlocked &&
    conditions.isOnline &&
    conditions.isInForeground &&
    !conditions.hasOpenDialog &&
    !conditions.hasUnresolvedError
  );
}
