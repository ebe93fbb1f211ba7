import { DAY_MS } from './primitives';
import { isRecoveryCheckDue } from './recoveryCheckPolicy';

describe('isRecoveryCheckDue', () => {
  it('is false until a year has passed', () => {
    expect(isRecoveryCheckDue(0, 365 * DAY_MS - 1)).toBe(false);
  });

  it('is true after a year', () => {
    expect(isRecoveryCheckDue(0, 365 * DAY_MS)).toBe(true);
  });
});
