import { getTrialMarkerReference } from '../../functions/src/billing/billingRecords';
import { getCollections } from '../../functions/src/database';
import { defineHandler } from '../../functions/src/defineHandler';
import { writeSyncSignals } from '../../functions/src/notifications/writeNotifications';
import { type PlanEntitlement, TRIAL_DAYS } from '../../src/domain/plans';
import { DAY_MS, type Timestamp } from '../../src/domain/primitives';
import { type PlanScenario, setPlanScenarioOperation } from './accountScenarioOperations';

type PlanFields = Omit<PlanEntitlement, 'user_id'>;

function createTrial(endsAt: Timestamp): PlanFields {
  return { plan: 'premium', trial_ends_at: endsAt, expires_at: endsAt, source: 'trial' };
}

function createScenarios(now: Timestamp): Record<PlanScenario, PlanFields> {
  return {
    free: { plan: 'free', trial_ends_at: null, expires_at: null, source: 'none' },
    trial: createTrial(now + TRIAL_DAYS * DAY_MS),
    expired: createTrial(now - DAY_MS),
    premium: {
      plan: 'premium',
      trial_ends_at: null,
      expires_at: now + 365 * DAY_MS,
      source: 'store',
    },
  };
}

export const setPlanScenario = defineHandler(setPlanScenarioOperation, (context, { scenario }) => {
  const { firestore, caller } = context;
  const entitlement = { ...createScenarios(context.getTime())[scenario], user_id: caller.id };
  return firestore.runTransaction(transaction => {
    transaction.set(getCollections(firestore).entitlements.doc(caller.id), entitlement);
    transaction.delete(getTrialMarkerReference(context));
    writeSyncSignals(firestore, transaction, [caller.id]);
    return Promise.resolve(null);
  });
});
