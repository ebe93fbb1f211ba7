import type { UserRecord } from '../../../src/domain/accountRecords';
import { AppError } from '../../../src/domain/errors';
import { createShareOperation } from '../../../src/domain/operations/shareOperations';
import { getEffectivePlan, type Plan, PLAN_LIMITS } from '../../../src/domain/plans';
import { DAY_MS, MINUTE_MS, type Timestamp } from '../../../src/domain/primitives';
import { isShareOpen, type ShareRecord } from '../../../src/domain/shareRecords';
import { checkGranteeEmail } from '../../../src/domain/sharing/granteeEmail';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';
import { beginVaultUpdate } from '../vault/vaultUpdate';
import { readStorableTerms } from './recordHeaders';
import { sendInvitation } from './sendInvitation';
import { CLOSED_ACCESS_FIELDS, commitShareChange } from './shareChange';
import { readShares } from './shareQueries';

/** Each share sends a mail, so creating and cancelling in a loop must be rate-limited. */
const MAX_SHARES_PER_DAY = 30;
const MAX_SHARES_PER_ADDRESS_PER_DAY = 5;

function assertBelowDailyLimit(shares: ShareRecord[], maxCount: number, now: Timestamp): void {
  const expiryTimes = shares.map(share => share.created_at + DAY_MS).filter(time => time > now);
  if (expiryTimes.length >= maxCount) {
    throw new AppError('rate_limited', `${maxCount} shares were created in one day`, {
      minutes: Math.ceil((Math.min(...expiryTimes) - now) / MINUTE_MS),
    });
  }
}

function assertCanInvite(
  owner: UserRecord,
  email: string,
  shares: ShareRecord[],
  plan: Plan,
  now: Timestamp,
): void {
  const errorCode = checkGranteeEmail(email, owner.email, shares);
  if (errorCode !== null) {
    throw new AppError(errorCode, `grantee_email cannot be invited to vault ${owner.id}`);
  }
  const limit = PLAN_LIMITS[plan].shareCount;
  if (shares.filter(isShareOpen).length >= limit) {
    throw new AppError('share_limit_reached', `The ${plan} plan allows ${limit} shares`, { limit });
  }
  const addressShares = shares.filter(share => share.grantee_email === email);
  assertBelowDailyLimit(shares, MAX_SHARES_PER_DAY, now);
  assertBelowDailyLimit(addressShares, MAX_SHARES_PER_ADDRESS_PER_DAY, now);
}

function createPendingFields(owner: UserRecord, now: Timestamp) {
  return {
    ...CLOSED_ACCESS_FIELDS,
    vault_id: owner.id,
    state: 'pending',
    owner_name: owner.display_name,
    owner_email: owner.email,
    owner_public_key: owner.public_key,
    owner_superseded_at: owner.superseded_at,
    grantee_id: null,
    grantee_name: null,
    grantee_public_key: null,
    replacement_grantee: null,
    access_version: 0,
    has_stale_grants: false,
    invitation_sent_at: now,
    keys_delivered_at: null,
    key_reminder_count: 0,
    revision: 0,
    created_at: now,
    updated_at: now,
    responded_at: null,
    ended_at: null,
    ended_by: null,
  } satisfies Partial<ShareRecord>;
}

export const createShare = defineHandler(createShareOperation, async (context, input) => {
  const { firestore, caller } = context;
  const { shares, entitlements } = getCollections(firestore);
  const { share_id, terms, ...policyFields } = input;

  const result = await firestore.runTransaction(async transaction => {
    const now = context.getTime();
    const vaultUpdate = await beginVaultUpdate(firestore, transaction, caller.id);
    const storedShare = (await transaction.get(shares.doc(share_id))).data();
    if (storedShare !== undefined) {
      if (storedShare.vault_id !== caller.id) {
        throw new AppError('permission_denied', `share_id ${share_id} belongs to another vault`);
      }
      return { share: storedShare, isCreated: false };
    }
    const vaultShares = await readShares(transaction, shares.where('vault_id', '==', caller.id));
    const entitlement = (await transaction.get(entitlements.doc(caller.id))).data();
    const plan = entitlement === undefined ? 'free' : getEffectivePlan(entitlement, now);
    assertCanInvite(caller, input.grantee_email, vaultShares, plan, now);

    const newShare: ShareRecord = {
      id: share_id,
      ...policyFields,
      ...createPendingFields(caller, now),
      ...(await readStorableTerms(firestore, transaction, caller.id, terms)),
    };
    const change = { fields: {}, event: 'invited', notification: 'invite' } as const;
    const share = await commitShareChange(firestore, transaction, newShare, change, caller, now);
    // Writing the vault makes parallel creations conflict, so each one counts the others.
    vaultUpdate.writeVault();
    return { share, isCreated: true };
  });

  return result.isCreated ? sendInvitation(context, result.share) : result.share;
});
