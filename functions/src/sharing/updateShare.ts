import { updateShareOperation } from '../../../src/domain/operations/shareOperations';
import { DAY_MS, type Timestamp } from '../../../src/domain/primitives';
import {
  type AccessDelayDays,
  isShareReadable,
  type ShareRecord,
} from '../../../src/domain/shareRecords';
import { defineHandler } from '../defineHandler';
import { readStorableTerms } from './recordHeaders';
import { changeShare, CLOSED_ACCESS_FIELDS, createPolicyFields } from './shareChange';
import { startStaleGrantRemoval } from './staleGrants';

/** A running request follows the new delay, and access that is already open stays open. */
function createAccessFields(
  share: ShareRecord,
  delayDays: AccessDelayDays | null,
  now: Timestamp,
): Partial<ShareRecord> {
  if (delayDays === null) {
    return CLOSED_ACCESS_FIELDS;
  }
  if (
    delayDays === share.access_delay_days ||
    share.access_requested_at === null ||
    isShareReadable(share, now)
  ) {
    return {};
  }
  return {
    access_opens_at: share.access_requested_at + delayDays * DAY_MS,
    next_access_notice: 'reminder',
  };
}

export const updateShare = defineHandler(updateShareOperation, async (context, input) => {
  const { firestore, caller } = context;
  const result = await changeShare(
    context,
    input.share_id,
    'owner',
    async (share, now, transaction) => {
      if (share.owner_policy === input.owner_policy) {
        return null;
      }
      const policyFields = createPolicyFields(share, input);
      const terms = await readStorableTerms(firestore, transaction, caller.id, input.terms);
      return {
        fields: {
          ...policyFields,
          ...terms,
          ...createAccessFields(share, terms.access_delay_days, now),
          access_version: share.access_version + 1,
          has_stale_grants: share.state === 'active' && terms.scope === 'items',
        },
        event: 'changed',
        notification: share.state === 'active' ? 'share_changed' : undefined,
      };
    },
  );
  await startStaleGrantRemoval(firestore, result.share);
  return result.share;
});
