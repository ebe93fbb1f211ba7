import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../src/domain/errors';
import {
  type BillingStatus,
  getEffectivePlan,
  type PlanEntitlement,
} from '../../../src/domain/plans';
import type { Timestamp } from '../../../src/domain/primitives';
import type { CallerContext } from '../context';
import { getCollections } from '../database';
import { computeKeyedHash } from '../hashes';

export interface BillingRecords {
  entitlement: PlanEntitlement;
  hasUsedTrial: boolean;
}

/** The marker outlives the account. Its id is a keyed hash, so it does not reveal the address. */
export function getTrialMarkerReference(context: CallerContext) {
  const markerId = computeKeyedHash(context, 'trial_marker', context.caller.email);
  return getCollections(context.firestore).trialMarkers.doc(markerId);
}

export async function readBillingRecords(
  context: CallerContext,
  transaction: Transaction,
): Promise<BillingRecords> {
  const { entitlements } = getCollections(context.firestore);
  const entitlement = (await transaction.get(entitlements.doc(context.caller.id))).data();
  if (entitlement === undefined) {
    throw new AppError('not_found', `User ${context.caller.id} has no entitlement record`);
  }
  const marker = await transaction.get(getTrialMarkerReference(context));
  return { entitlement, hasUsedTrial: marker.exists || entitlement.trial_ends_at !== null };
}

export function createBillingStatus(records: BillingRecords, now: Timestamp): BillingStatus {
  const plan = getEffectivePlan(records.entitlement, now);
  return {
    plan,
    trial_ends_at: records.entitlement.trial_ends_at,
    expires_at: records.entitlement.expires_at,
    can_start_trial: plan === 'free' && !records.hasUsedTrial,
  };
}
