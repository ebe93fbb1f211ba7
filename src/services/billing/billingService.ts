import type { BillingStatus } from '../../domain/plans';
import type { Unsubscribe } from '../../platform/types';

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
  purchaseSubscription(): Promise<BillingStatus>;
  restorePurchase(): Promise<BillingStatus>;
  addStatusListener(listener: (status: BillingStatus) => void): Unsubscribe;
}

/** A store's billing library. It yields receipts, which count only once the server verifies them. */
export interface StoreClient {
  getOffer(): Promise<SubscriptionOffer>;
  /** Resolves to the receipt, or to null if the buyer cancels. */
  purchaseSubscription(): Promise<string | null>;
  /** The receipt of the store account's latest subscription, or null if it has none. */
  getLatestReceipt(): Promise<string | null>;
}
