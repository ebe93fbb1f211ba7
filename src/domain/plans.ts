import type { Timestamp } from './primitives';

export type Plan = 'free' | 'premium';

export const PLAN_LIMITS: Record<Plan, { assetCount: number; shareCount: number }> = {
  free: { assetCount: 5, shareCount: 1 },
  premium: { assetCount: 50, shareCount: 10 },
};

export const TRIAL_DAYS = 7;

/** `entitlements/{user_id}`. Only the server writes it. */
export interface PlanEntitlement {
  user_id: string;
  plan: Plan;
  trial_ends_at: Timestamp | null;
  /** End of premium access, whether it came from the trial or from a purchase. */
  expires_at: Timestamp | null;
  source: 'none' | 'trial' | 'store';
  /** Present while `source` is `store`. One purchase serves one account at a time. */
  purchase_id?: string;
}

export interface BillingStatus extends Pick<
  PlanEntitlement,
  'plan' | 'trial_ends_at' | 'expires_at'
> {
  /** False once the address has had its trial, on this account or an earlier one. */
  can_start_trial: boolean;
}

export function getEffectivePlan(entitlement: PlanEntitlement, now: Timestamp): Plan {
  const isCurrent = entitlement.expires_at !== null && now < entitlement.expires_at;
  return isCurrent ? entitlement.plan : 'free';
}
