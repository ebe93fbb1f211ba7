import type { PlanEntitlement } from '../../domain/plans';
import type { Unsubscribe } from '../../platform/types';

export type BillingStatus = Pick<PlanEntitlement, 'plan' | 'trial_ends_at' | 'expires_at'>;

export interface SubscriptionOffer {
  /** Formatted by the store, in the buyer's currency. */
  priceText: string;
  period: 'month' | 'year';
}

/** Store billing sits behind this interface. Only the server decides a status. */
export interface BillingService {
  getStatus(): Promise<BillingStatus>;
  /** Resolves to null where no store is connected. */
  getOffer(): Promise<SubscriptionOffer | null>;
  startTrial(): Promise<BillingStatus>;
  subscribe(): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
  addStatusListener(listener: (status: BillingStatus) => void): Unsubscribe;
}
