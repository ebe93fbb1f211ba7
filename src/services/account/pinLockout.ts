import * as z from 'zod';

import type { ServiceDependencies } from '../../appDependencies';
import { AppError } from '../../domain/errors';
import { getLockoutDuration } from '../../domain/pinPolicy';
import type { Timestamp } from '../../domain/primitives';
import type { AccountStore } from './accountTypes';
import { KEY_STORE_ENTRIES } from './keyStoreEntries';

const STORAGE_KEY = 'account/pin_lockout/v1';

const lockoutSchema = z.object({
  failure_count: z.int(),
  wait_ms: z.number(),
  /** The end of the wait on the server's clock. Absent until the server has been reached. */
  server_ends_at: z.number().optional(),
});
export type Lockout = z.infer<typeof lockoutSchema>;

const NO_LOCKOUT: Lockout = { failure_count: 0, wait_ms: 0 };

export type PinCheck<Value> =
  { status: 'accepted'; value: Value } | { status: 'refused'; serverLockout?: Lockout };

export type PinLockout = ReturnType<typeof createPinLockout>;

/**
 * Counts wrong PINs. A wait is stored as a duration and measured on the monotonic clock, so
 * neither a restart nor a change of the wall clock shortens it. Only the server's clock can.
 */
export function createPinLockout(
  { clock, keyStore, storage }: ServiceDependencies,
  store: AccountStore,
) {
  async function readLockout(): Promise<Lockout> {
    const json = keyStore
      ? await keyStore.getValue(KEY_STORE_ENTRIES.pinLockout)
      : (await storage.getMany([STORAGE_KEY]))[STORAGE_KEY];
    return json ? lockoutSchema.parse(JSON.parse(json)) : NO_LOCKOUT;
  }

  function writeLockout(lockout: Lockout): Promise<void> {
    const json = JSON.stringify(lockout);
    return keyStore
      ? keyStore.setValue(KEY_STORE_ENTRIES.pinLockout, json)
      : storage.setMany({ [STORAGE_KEY]: json });
  }

  function publishLockout(lockout: Lockout): void {
    store.setState({
      pinFailureCount: lockout.failure_count,
      lockoutEndsAt: clock.getMonotonicTime() + lockout.wait_ms,
    });
  }

  /** Adopts failures from an earlier launch or another tab, and returns the remaining wait. */
  async function loadLockout(): Promise<Lockout> {
    const stored = await readLockout();
    if (stored.failure_count !== store.getState().pinFailureCount) {
      publishLockout(stored);
    }
    const waitMs = Math.max(0, store.getState().lockoutEndsAt - clock.getMonotonicTime());
    return { ...stored, wait_ms: waitMs };
  }

  /** Stores how much of the wait is left, so that the next launch does not repeat all of it. */
  async function saveRemainingWait(): Promise<void> {
    const lockout = await loadLockout();
    if (lockout.failure_count > 0) {
      await writeLockout(lockout);
    }
  }

  /** `requestWaitMs` is the wait that remained when the request for `serverTime` was sent. */
  async function applyServerTime(serverTime: Timestamp, requestWaitMs: number): Promise<void> {
    const current = await loadLockout();
    const serverEndsAt = current.server_ends_at ?? serverTime + requestWaitMs;
    const waitMs = Math.min(current.wait_ms, Math.max(0, serverEndsAt - serverTime));
    const lockout = { ...current, wait_ms: waitMs, server_ends_at: serverEndsAt };
    await writeLockout(lockout);
    publishLockout(lockout);
  }

  async function resetLockout(): Promise<void> {
    await writeLockout(NO_LOCKOUT);
    publishLockout(NO_LOCKOUT);
  }

  /** Stores the failure before it checks the PIN, so that killing the app gains no attempt. */
  async function runAttempt<Value>(checkPin: () => Promise<PinCheck<Value>>): Promise<Value> {
    const current = await loadLockout();
    if (current.wait_ms > 0) {
      throw new AppError('pin_locked', `The next attempt is allowed in ${current.wait_ms} ms`);
    }
    const failureCount = current.failure_count + 1;
    const pending = { failure_count: failureCount, wait_ms: getLockoutDuration(failureCount) };
    await writeLockout(pending);

    const check = await checkPin().catch(async (error: unknown) => {
      await writeLockout(current);
      throw error;
    });
    if (check.status === 'accepted') {
      await resetLockout();
      return check.value;
    }

    const { serverLockout = NO_LOCKOUT } = check;
    const lockout = {
      failure_count: Math.max(pending.failure_count, serverLockout.failure_count),
      wait_ms: Math.max(pending.wait_ms, serverLockout.wait_ms),
    };
    publishLockout(lockout);
    await writeLockout(lockout);
    const code = lockout.wait_ms > 0 ? 'pin_locked' : 'pin_incorrect';
    throw new AppError(code, `The PIN was refused at attempt ${lockout.failure_count}`);
  }

  return { loadLockout, saveRemainingWait, applyServerTime, resetLockout, runAttempt };
}
