import { AppError, type ErrorCode } from '../../src/domain/errors';

/** Makes a fake's calls fail on demand. */
export interface FaultInjector {
  /** Fails `count` calls after `skipCount` successful ones. `Infinity` lasts until `clearFaults`. */
  failNextCalls(count?: number, skipCount?: number): void;
  clearFaults(): void;
  /** Called by the fake in place of its `action`. */
  runAction<Result>(action: () => Result): Promise<Result>;
}

export function createFaultInjector(code: ErrorCode): FaultInjector {
  let remainingFailures = 0;
  let remainingSkips = 0;
  return {
    failNextCalls(count = 1, skipCount = 0) {
      remainingFailures = count;
      remainingSkips = skipCount;
    },
    clearFaults() {
      remainingFailures = 0;
    },
    runAction(action) {
      if (remainingSkips > 0) {
        remainingSkips -= 1;
      } else if (remainingFailures > 0) {
        remainingFailures -= 1;
        return Promise.reject(new AppError(code, 'Injected fault'));
      }
      return new Promise(resolve => resolve(action()));
    },
  };
}
