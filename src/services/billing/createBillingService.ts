import type { ServerApi } from '../../api/serverApi';
import { AppError } from '../../domain/errors';
import {
  getBillingStatusOperation,
  startTrialOperation,
  verifyPurchaseOperation,
} from '../../domain/operations/billingOperations';
import type { BillingStatus } from '../../domain/plans';
import type { BillingService, StoreClient } from './billingService';

export function createBillingService(
  api: Pick<ServerApi, 'callOperation'>,
  storeClient: StoreClient | null,
): BillingService {
  const listeners = new Set<(status: BillingStatus) => void>();

  function publishStatus(status: BillingStatus): BillingStatus {
    listeners.forEach(listener => listener(status));
    return status;
  }

  function requireStoreClient(): StoreClient {
    if (storeClient === null) {
      throw new AppError('store_unavailable', 'This build has no StoreClient');
    }
    return storeClient;
  }

  async function verifyReceipt(receipt: string): Promise<BillingStatus> {
    return publishStatus(await api.callOperation(verifyPurchaseOperation, { receipt }));
  }

  return {
    async getStatus() {
      return publishStatus(await api.callOperation(getBillingStatusOperation, {}));
    },
    async getOffer() {
      return storeClient === null ? null : storeClient.getOffer();
    },
    async startTrial() {
      return publishStatus(await api.callOperation(startTrialOperation, {}));
    },
    async purchaseSubscription() {
      const receipt = await requireStoreClient().purchaseSubscription();
      if (receipt === null) {
        throw new AppError('purchase_cancelled', 'The buyer cancelled the purchase');
      }
      return verifyReceipt(receipt);
    },
    async restorePurchase() {
      const receipt = await requireStoreClient().getLatestReceipt();
      if (receipt === null) {
        throw new AppError('purchase_not_found', 'The store account has no subscription');
      }
      return verifyReceipt(receipt);
    },
    addStatusListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
