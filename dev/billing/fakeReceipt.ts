import type { VerifiedPurchase } from '../../functions/src/context';

export function formatFakeReceipt(purchase: VerifiedPurchase): string {
  return `fake-receipt:${purchase.purchase_id}:${purchase.expires_at}`;
}

export function parseFakeReceipt(receipt: string): VerifiedPurchase | null {
  const [, purchaseId, expiresAt] = /^fake-receipt:([^:]+):(\d+)$/.exec(receipt) ?? [];
  return purchaseId === undefined
    ? null
    : { purchase_id: purchaseId, expires_at: Number(expiresAt) };
}
