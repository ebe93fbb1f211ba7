import { AppError } from '../../../src/domain/errors';
import { startTrialOperation } from '../../../src/domain/operations/billingOperations';
import { type PlanEntitlement, TRIAL_DAYS } from '../../../src/domain/plans';
import { DAY_MS } from '../../../src/domain/primitives';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';
import { writeSyncSignals } from '../notifications/writeNotifications';
import { createBillingStatus, getTrialMarkerReference, readBillingRecords } from './billingRecords';

export const startTrial = defineHandler(startTrialOperation, context => {
  const { firestore, caller } = context;
  return firestore.runTransaction(async transaction => {
    const now = context.getTime();
    const status = createBillingStatus(await readBillingRecords(context, transaction), now);
    if (status.plan === 'premium') {
      // A retry after a lost reply gets the same status, and does not extend the trial.
      return status;
    }
    if (!status.can_start_trial) {
      throw new AppError('trial_unavailable', `The address of user ${caller.id} has had its trial`);
    }

    const trialEndsAt = now + TRIAL_DAYS * DAY_MS;
    const entitlement: PlanEntitlement = {
      user_id: caller.id,
      plan: 'premium',
      trial_ends_at: trialEndsAt,
      expires_at: trialEndsAt,
      source: 'trial',
    };
    transaction.set(getCollections(firestore).entitlements.doc(caller.id), entitlement);
    transaction.create(getTrialMarkerReference(context), {});
    writeSyncSignals(firestore, transaction, [caller.id]);
    return createBillingStatus({ entitlement, hasUsedTrial: true }, now);
  });
});
