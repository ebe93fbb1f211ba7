import type { ServiceDependencies } from '../../appDependencies';
import { AUTO_LOCK_DELAY_MS } from '../../domain/pinPolicy';
import type { Unsubscribe } from '../../platform/types';

/** Allows for the corrections that network time makes. */
const CLOCK_TOLERANCE_MS = 5_000;

/** Calls `lockApp` after 5 minutes in the background. Nothing is exempt, not even a file picker. */
export function startAutoLock(
  { clock, lifecycle }: Pick<ServiceDependencies, 'clock' | 'lifecycle'>,
  lockApp: () => void,
): Unsubscribe {
  let backgroundStart: { wallTime: number; monotonicTime: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Timers stop in the background on a phone, and a browser's monotonic clock stops in sleep. */
  function isLockDue(): boolean {
    if (backgroundStart === null) {
      return false;
    }
    const wallElapsedMs = clock.getTime() - backgroundStart.wallTime;
    const monotonicElapsedMs = clock.getMonotonicTime() - backgroundStart.monotonicTime;
    const wasClockMovedBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
    return wasClockMovedBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= AUTO_LOCK_DELAY_MS;
  }

  function handleLifecycleChange(isInForeground: boolean): void {
    clearTimeout(timer);
    if (!isInForeground) {
      backgroundStart = { wallTime: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
      timer = setTimeout(lockApp, AUTO_LOCK_DELAY_MS);
    } else if (isLockDue()) {
      lockApp();
    }
  }

  handleLifecycleChange(lifecycle.isInForeground());
  const unsubscribe = lifecycle.subscribe(handleLifecycleChange);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
