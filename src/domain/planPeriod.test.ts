import { getPlanPeriod } from './planPeriod';
import type { PlanEntitlement } from './plans';
import { DAY_MS } from './primitives';

const ENDS_AT = Date.UTC(2027, 0, 17);

function createEntitlement(overrides: Partial<PlanEntitlement> = {}): PlanEntitlement {
  return {
    user_id: 'user',
    plan: 'premium',
    trial_ends_at: ENDS_AT,
    expires_at: ENDS_AT,
    source: 'trial',
    ...overrides,
  };
}

describe('getPlanPeriod', () => {
  it('counts 7 days at the start of a trial', () => {
    const period = getPlanPeriod(createEntitlement(), ENDS_AT - 7 * DAY_MS);
    expect(period).toMatchObject({ name: 'trial', remainingDayCount: 7 });
  });

  it('counts the last millisecond of a trial as 1 day', () => {
    expect(getPlanPeriod(createEntitlement(), ENDS_AT - 1)).toMatchObject({ remainingDayCount: 1 });
  });

  it('ends a trial at expires_at', () => {
    expect(getPlanPeriod(createEntitlement(), ENDS_AT).name).toBe('trial_expired');
  });

  it('reports a purchase made during the trial as a subscription', () => {
    const entitlement = createEntitlement({ source: 'store', expires_at: ENDS_AT + 365 * DAY_MS });
    expect(getPlanPeriod(entitlement, ENDS_AT - DAY_MS).name).toBe('subscription');
  });
});
