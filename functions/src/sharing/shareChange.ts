import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { NotificationType, UserRecord } from '../../../src/domain/accountRecords';
import { AppError } from '../../../src/domain/errors';
import type { PolicyInput } from '../../../src/domain/operations/shareOperations';
import type { Timestamp } from '../../../src/domain/primitives';
import { isShareOpen, type ShareEvent, type ShareRecord } from '../../../src/domain/shareRecords';
import type { CallerContext } from '../context';
import { getCollections } from '../database';
import { writeNotifications, writeSyncSignals } from '../notifications/writeNotifications';
import { writeShareEvent } from './shareEvents';
import { isInvitationFor, readRecipientIds } from './shareQueries';

export type ShareParty = 'owner' | 'grantee';

export interface ShareChange {
  fields: Partial<ShareRecord>;
  /** The entry in the share's history. */
  event?: ShareEvent['type'];
  /** What the other person is told. */
  notification?: NotificationType;
}

function getShareParty(share: ShareRecord, user: UserRecord): ShareParty | null {
  if (share.vault_id === user.id) {
    return 'owner';
  }
  return share.grantee_id === user.id || isInvitationFor(share, user) ? 'grantee' : null;
}

/** A missing share and another person's share get the same refusal. */
export async function readCallerShare(
  { firestore, caller }: CallerContext,
  transaction: Transaction,
  shareId: string,
  allowedParties: ShareParty[],
): Promise<ShareRecord> {
  const share = (await transaction.get(getCollections(firestore).shares.doc(shareId))).data();
  if (
    share === undefined ||
    !allowedParties.some(party => party === getShareParty(share, caller))
  ) {
    const parties = allowedParties.join(' or ');
    throw new AppError(
      'permission_denied',
      `User ${caller.id} is not the ${parties} of ${shareId}`,
    );
  }
  return share;
}

/**
 * Stores the change with its event, notification and sync signals. For a share without a grantee
 * it first reads the invited account, so it must then precede every write of `transaction`.
 */
export async function commitShareChange(
  firestore: Firestore,
  transaction: Transaction,
  share: ShareRecord,
  change: ShareChange,
  actor: UserRecord,
  now: Timestamp,
): Promise<ShareRecord> {
  const changedShare = {
    ...share,
    ...change.fields,
    revision: share.revision + 1,
    updated_at: now,
  };
  const partyIds = [
    share.vault_id,
    ...(await readRecipientIds(firestore, transaction, changedShare)),
  ];
  transaction.set(getCollections(firestore).shares.doc(share.id), changedShare);
  const origin = { actor_id: actor.id, created_at: now };
  if (change.event !== undefined) {
    writeShareEvent(firestore, transaction, share, {
      ...origin,
      type: change.event,
      item_id: null,
    });
  }
  if (change.notification !== undefined) {
    writeNotifications(firestore, transaction, partyIds, {
      ...origin,
      type: change.notification,
      ref_id: share.id,
      vault_id: share.vault_id,
      actor_name: actor.display_name,
    });
  }
  const formerIds = [share.grantee_id, share.replacement_grantee?.user_id].flatMap(id => id ?? []);
  writeSyncSignals(firestore, transaction, [...partyIds, ...formerIds]);
  return changedShare;
}

type ChangeFactory = (
  share: ShareRecord,
  now: Timestamp,
  transaction: Transaction,
) => ShareChange | null | Promise<ShareChange | null>;

/** Changes a share in one transaction. `createChange` returns null for a repeated request. */
export function changeShare(
  context: CallerContext,
  shareId: string,
  party: ShareParty,
  createChange: ChangeFactory,
): Promise<{ share: ShareRecord; isChanged: boolean }> {
  const { firestore, caller } = context;
  return firestore.runTransaction(async transaction => {
    const now = context.getTime();
    const storedShare = await readCallerShare(context, transaction, shareId, [party]);
    const change = await createChange(storedShare, now, transaction);
    if (change === null) {
      return { share: storedShare, isChanged: false };
    }
    const share = await commitShareChange(firestore, transaction, storedShare, change, caller, now);
    return { share, isChanged: true };
  });
}

function assertShareOpen(share: ShareRecord): void {
  if (!isShareOpen(share)) {
    throw new AppError('share_ended', `Share ${share.id} is ${share.state}`);
  }
}

export function assertShareState(share: ShareRecord, expectedState: 'pending' | 'active'): void {
  assertShareOpen(share);
  if (share.state !== expectedState) {
    throw new AppError('share_changed', `Share ${share.id} is not ${expectedState}`);
  }
}

/** Returns the fields that store `input`, provided that it directly follows the stored policy. */
export function createPolicyFields(share: ShareRecord, input: PolicyInput): Partial<ShareRecord> {
  assertShareOpen(share);
  if (input.policy_version !== share.policy_version + 1) {
    throw new AppError(
      'share_changed',
      `policy_version ${input.policy_version} does not follow ${share.policy_version}`,
    );
  }
  return { owner_policy: input.owner_policy, policy_version: input.policy_version };
}

export const CLOSED_ACCESS_FIELDS = {
  access_requested_at: null,
  access_opens_at: null,
  next_access_notice: null,
} satisfies Partial<ShareRecord>;

/** Storing these fields ends access at once, however many grants remain to be deleted. */
export function createEndedFields(
  share: ShareRecord,
  party: ShareParty,
  now: Timestamp,
): Partial<ShareRecord> {
  return {
    ...CLOSED_ACCESS_FIELDS,
    state: 'revoked',
    ended_at: now,
    ended_by: party,
    replacement_grantee: null,
    access_version: share.access_version + 1,
    has_stale_grants: share.state === 'active',
  };
}
