import type { Timestamp } from '../../src/domain/primitives';
import type { Clock } from '../../src/platform/types';

/** 15 January 2027, 10:00 in India. */
export const TEST_START_TIME: Timestamp = Date.UTC(2027, 0, 15, 4, 30);

export interface ManualClock extends Clock {
  /** Moves the wall clock and the monotonic clock. It fires no timers. */
  advanceTime(durationMs: number): void;
  /** Moves only the wall clock, as a user can in the device's settings. */
  setTime(time: Timestamp): void;
}

export function createManualClock(startTime: Timestamp = TEST_START_TIME): ManualClock {
  let wallTime = startTime;
  let monotonicTime = 0;
  return {
    getTime: () => wallTime,
    getMonotonicTime: () => monotonicTime,
    advanceTime(durationMs) {
      wallTime += durationMs;
      monotonicTime += durationMs;
    },
    setTime(time) {
      wallTime = time;
    },
  };
}

/** Follows the system's clock, for data that a browser or the Functions emulator also uses. */
export function createRunningClock(): ManualClock {
  const offset = createManualClock(0);
  return {
    getTime: () => Date.now() + offset.getTime(),
    getMonotonicTime: () => performance.now() + offset.getMonotonicTime(),
    advanceTime: offset.advanceTime,
    setTime: time => offset.setTime(time - Date.now()),
  };
}
