import { AppError } from '../../src/domain/errors';
import { DAY_MS } from '../../src/domain/primitives';
import type { StoreClient } from '../../src/services/billing/billingService';
import { formatFakeReceipt } from './fakeReceipt';

export const STORE_BEHAVIORS = ['working', 'cancelled', 'refused', 'unreachable'] as const;
type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

export interface FakeStoreClient extends StoreClient {
  behavior: StoreBehavior;
}

/** A store that sells a yearly subscription for no money, and fails as `behavior` says. */
export function createFakeStoreClient(): FakeStoreClient {
  let latestReceipt: string | null = null;

  function createReply<Reply>(getReply: () => Reply): Promise<Reply> {
    return client.behavior === 'unreachable'
      ? Promise.reject(new AppError('network_unavailable', 'The fake store is unreachable'))
      : Promise.resolve(getReply());
  }

  function issueReceipt(): string | null {
    if (client.behavior === 'cancelled') {
      return null;
    }
    if (client.behavior === 'refused') {
      return 'invalid-receipt';
    }
    latestReceipt = formatFakeReceipt({
      purchase_id: Math.random().toString(36).slice(2),
      expires_at: Date.now() + 365 * DAY_MS,
    });
    return latestReceipt;
  }

  const client: FakeStoreClient = {
    behavior: 'working',
    getOffer: () => createReply(() => ({ priceText: '₹999', period: 'year' })),
    purchaseSubscription: () => createReply(issueReceipt),
    getLatestReceipt: () => createReply(() => latestReceipt),
  };
  return client;
}

/** The store of the dev entries, which the dev controls script. */
export const devStoreClient = createFakeStoreClient();
