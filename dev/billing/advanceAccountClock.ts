import { Filter } from 'firebase-admin/firestore';

import { readBillingRecords } from '../../functions/src/billing/billingRecords';
import { getCollections } from '../../functions/src/database';
import { defineHandler } from '../../functions/src/defineHandler';
import { writeSyncSignals } from '../../functions/src/notifications/writeNotifications';
import { DAY_MS, type Timestamp } from '../../src/domain/primitives';
import { advanceAccountClockOperation } from './accountScenarioOperations';

/**
 * Makes `day_count` days pass for the caller alone, by moving the account's times back: first use,
 * the last rating prompt, the plan's end and the wait of each emergency request.
 */
export const advanceAccountClock = defineHandler(
  advanceAccountClockOperation,
  (context, { day_count }) => {
    const { firestore, caller } = context;
    const { users, entitlements, shares } = getCollections(firestore);
    const offsetMs = day_count * DAY_MS;
    const shiftTime = (time: Timestamp | null) => (time === null ? null : time - offsetMs);
    const isParticipant = Filter.or(
      Filter.where('vault_id', '==', caller.id),
      Filter.where('grantee_id', '==', caller.id),
    );

    return firestore.runTransaction(async transaction => {
      const { entitlement } = await readBillingRecords(context, transaction);
      const callerShares = await transaction.get(shares.where(isParticipant));
      transaction.update(users.doc(caller.id), {
        first_seen_at: caller.first_seen_at - offsetMs,
        last_rating_prompt_at: shiftTime(caller.last_rating_prompt_at),
      });
      transaction.update(entitlements.doc(caller.id), {
        trial_ends_at: shiftTime(entitlement.trial_ends_at),
        expires_at: shiftTime(entitlement.expires_at),
      });
      for (const share of callerShares.docs) {
        transaction.update(share.ref, {
          access_requested_at: shiftTime(share.data().access_requested_at),
          access_opens_at: shiftTime(share.data().access_opens_at),
        });
      }
      writeSyncSignals(firestore, transaction, [caller.id]);
      return null;
    });
  },
);
