import { getEffectivePlan, type PlanEntitlement } from './plans';
import { DAY_MS, type Timestamp } from './primitives';

/** The state of an account's trial or subscription. */
export type PlanPeriod =
  | { name: 'free' }
  | { name: 'trial'; endsAt: Timestamp; remainingDayCount: number }
  | { name: 'subscription' | 'trial_expired' | 'subscription_expired'; endsAt: Timestamp };

export function getPlanPeriod(entitlement: PlanEntitlement, now: Timestamp): PlanPeriod {
  const endsAt = entitlement.expires_at;
  if (endsAt === null) {
    return { name: 'free' };
  }
  const isTrial = entitlement.source === 'trial';
  if (getEffectivePlan(entitlement, now) === 'free') {
    return { name: isTrial ? 'trial_expired' : 'subscription_expired', endsAt };
  }
  return isTrial
    ? { name: 'trial', endsAt, remainingDayCount: Math.ceil((endsAt - now) / DAY_MS) }
    : { name: 'subscription', endsAt };
}
