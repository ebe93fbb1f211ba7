import { AppError } from '../../../src/domain/errors';
import { requestEmergencyAccessOperation } from '../../../src/domain/operations/shareOperations';
import { DAY_MS } from '../../../src/domain/primitives';
import { defineHandler } from '../defineHandler';
import { logFailure } from './logFailure';
import { assertShareState, changeShare } from './shareChange';
import { sendAccessNotice } from './shareReminders';

/** Release follows from `access_opens_at` alone, so it needs no job, plan or owner's device. */
export const requestEmergencyAccess = defineHandler(
  requestEmergencyAccessOperation,
  async (context, input) => {
    const result = await changeShare(context, input.share_id, 'grantee', (share, now) => {
      assertShareState(share, 'active');
      if (share.access_delay_days === null) {
        throw new AppError('share_changed', `Share ${share.id} has no access_delay_days`);
      }
      if (share.access_requested_at !== null) {
        return null;
      }
      return {
        fields: {
          access_requested_at: now,
          access_opens_at: now + share.access_delay_days * DAY_MS,
          next_access_notice: 'request',
        },
        event: 'access_requested',
        notification: 'access_requested',
      };
    });
    if (result.isChanged) {
      await sendAccessNotice(context, result.share).catch(logFailure('Request mail', result.share));
    }
    return result.share;
  },
);
