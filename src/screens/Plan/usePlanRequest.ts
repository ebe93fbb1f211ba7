import { useState } from 'react';

import { getErrorCode } from '../../domain/errors';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { type BillingAction, useBillingAction } from '../../store/billingStore';

export interface PlanRequest {
  /** The action that `isBusy` and `errorMessage` describe. */
  lastAction: BillingAction | null;
  isBusy: boolean;
  errorMessage: string | null;
  runAction: (action: BillingAction) => void;
}

/** Runs one billing action at a time. A purchase that the user cancels is not an error. */
export function usePlanRequest(onComplete: (action: BillingAction) => void): PlanRequest {
  const runBillingAction = useBillingAction();
  const [lastAction, setLastAction] = useState<BillingAction | null>(null);
  const { isBusy, error, errorMessage, run } = useAsyncAction(async (action: BillingAction) => {
    setLastAction(action);
    await runBillingAction(action);
    onComplete(action);
  });
  const isCancelled = getErrorCode(error) === 'purchase_cancelled';
  return { lastAction, isBusy, errorMessage: isCancelled ? null : errorMessage, runAction: run };
}
