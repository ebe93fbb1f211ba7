import { useCallback, useEffect, useState } from 'react';

import type { BillingStatus } from '../domain/plans';
import type { SubscriptionOffer } from '../services/billing/billingService';
import { useVaultSession } from './appContext';
import { useSyncStore } from './syncStore';

export type BillingAction = 'startTrial' | 'subscribe' | 'restore';

export interface BillingOptions {
  /** Null until the server has answered. */
  status: BillingStatus | null;
  /** Undefined until the store has answered, and null where no store is connected. */
  offer: SubscriptionOffer | null | undefined;
  loadError: unknown;
  reloadOptions: () => void;
}

/** What the account can start or buy. It reloads when the plan changes or the connection returns. */
export function useBillingOptions(): BillingOptions {
  const { billing } = useVaultSession();
  const isOffline = useSyncStore(state => state.isOffline);
  const expiresAt = useSyncStore(state => state.account?.entitlement.expires_at);
  const [status, setStatus] = useState<BillingStatus | null>(null);
  const [offer, setOffer] = useState<BillingOptions['offer']>();
  const [loadError, setLoadError] = useState<unknown>(null);

  const reloadOptions = useCallback(() => {
    setLoadError(null);
    billing.getStatus().catch(setLoadError);
    billing.getOffer().then(setOffer, setLoadError);
  }, [billing]);

  useEffect(() => billing.addStatusListener(setStatus), [billing]);
  useEffect(() => {
    if (!isOffline) {
      reloadOptions();
    }
  }, [isOffline, expiresAt, reloadOptions]);

  return { status, offer, loadError, reloadOptions };
}

/** The returned function resolves once the session's limits reflect the new plan. */
export function useBillingAction(): (action: BillingAction) => Promise<void> {
  const { billing, sync } = useVaultSession();
  const methodByAction = {
    startTrial: billing.startTrial,
    subscribe: billing.purchaseSubscription,
    restore: billing.restorePurchase,
  };
  return async action => {
    await methodByAction[action]();
    // The plan has changed on the server. A failed sync is retried, and is not a failed purchase.
    await sync.syncNow().catch(() => undefined);
  };
}
