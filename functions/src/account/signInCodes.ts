import { AppError } from '../../../src/domain/errors';
import { DAY_MS, MINUTE_MS, type Timestamp } from '../../../src/domain/primitives';
import type { ServerDependencies } from '../context';
import { getCollections } from '../database';
import { computeKeyedHash } from '../hashes';
import type { RateWindow } from './accountRecords';

interface RateLimit {
  maxCount: number;
  durationMs: number;
}

export const MAX_ATTEMPTS_PER_CODE = 5;
export const SEND_LIMIT: RateLimit = { maxCount: 10, durationMs: 60 * MINUTE_MS };
export const FAILURE_LIMIT: RateLimit = { maxCount: 20, durationMs: DAY_MS };
export const EMPTY_WINDOW: RateWindow = { count: 0, ends_at: 0 };

export function getSignInCodeReference(context: ServerDependencies, email: string) {
  const id = computeKeyedHash(context, 'sign_in_address', email);
  return getCollections(context.firestore).signInCodes.doc(id);
}

export function hashSignInCode(context: ServerDependencies, email: string, code: string): string {
  return computeKeyedHash(context, 'sign_in_code', email, code);
}

export function assertBelowLimit(window: RateWindow, limit: RateLimit, now: Timestamp): void {
  if (now < window.ends_at && window.count >= limit.maxCount) {
    throw new AppError('sign_in_rate_limited', `The address reached ${limit.maxCount} requests`, {
      minutes: Math.ceil((window.ends_at - now) / MINUTE_MS),
    });
  }
}

export function incrementWindow(window: RateWindow, limit: RateLimit, now: Timestamp): RateWindow {
  return now < window.ends_at
    ? { ...window, count: window.count + 1 }
    : { count: 1, ends_at: now + limit.durationMs };
}

/** Deletes the records whose code and rate windows have all ended. */
export async function purgeSignInCodes({ firestore, getTime }: ServerDependencies): Promise<void> {
  const { signInCodes } = getCollections(firestore);
  const cutoff = getTime() - FAILURE_LIMIT.durationMs;
  const expired = await signInCodes.where('expires_at', '<', cutoff).get();
  await Promise.all(expired.docs.map(record => record.ref.delete()));
}
