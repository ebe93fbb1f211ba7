import { AppError } from '../../../src/domain/errors';
import { verifyPurchaseOperation } from '../../../src/domain/operations/billingOperations';
import type { PlanEntitlement } from '../../../src/domain/plans';
import type { CallerContext, VerifiedPurchase } from '../context';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';
import { writeSyncSignals } from '../notifications/writeNotifications';
import { createBillingStatus, readBillingRecords } from './billingRecords';

async function requireCurrentPurchase(
  context: CallerContext,
  receipt: string,
): Promise<VerifiedPurchase> {
  if (context.receiptVerifier === null) {
    throw new AppError('store_unavailable', 'This deployment has no ReceiptVerifier');
  }
  const purchase = await context.receiptVerifier.verifyReceipt(receipt);
  if (purchase === null) {
    throw new AppError('purchase_refused', 'The store did not accept the receipt');
  }
  if (purchase.expires_at <= context.getTime()) {
    throw new AppError('purchase_not_found', `The purchase expired at ${purchase.expires_at}`);
  }
  return purchase;
}

/** What an account has without its purchase: the remainder of its trial, if any. */
function removePurchase({ user_id, trial_ends_at }: PlanEntitlement): PlanEntitlement {
  return trial_ends_at === null
    ? { user_id, plan: 'free', trial_ends_at, expires_at: null, source: 'none' }
    : { user_id, plan: 'premium', trial_ends_at, expires_at: trial_ends_at, source: 'trial' };
}

/** Restoring a purchase on another account moves it there, so it never serves two. */
export const verifyPurchase = defineHandler(
  verifyPurchaseOperation,
  async (context, { receipt }) => {
    const { firestore, caller } = context;
    const { entitlements } = getCollections(firestore);
    const { purchase_id, expires_at } = await requireCurrentPurchase(context, receipt);

    return firestore.runTransaction(async transaction => {
      const records = await readBillingRecords(context, transaction);
      const holders = await transaction.get(entitlements.where('purchase_id', '==', purchase_id));
      const previousHolders = holders.docs.filter(holder => holder.id !== caller.id);
      for (const holder of previousHolders) {
        transaction.set(holder.ref, removePurchase(holder.data()));
      }

      const entitlement: PlanEntitlement = {
        ...records.entitlement,
        plan: 'premium',
        // An older receipt must not shorten a period that a newer one has already paid for.
        expires_at: Math.max(expires_at, records.entitlement.expires_at ?? 0),
        source: 'store',
        purchase_id,
      };
      transaction.set(entitlements.doc(caller.id), entitlement);
      writeSyncSignals(firestore, transaction, [caller.id, ...previousHolders.map(({ id }) => id)]);
      return createBillingStatus({ ...records, entitlement }, context.getTime());
    });
  },
);
