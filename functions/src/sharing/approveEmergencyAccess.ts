import { AppError } from '../../../src/domain/errors';
import { approveEmergencyAccessOperation } from '../../../src/domain/operations/shareOperations';
import { isShareReadable } from '../../../src/domain/shareRecords';
import { defineHandler } from '../defineHandler';
import { logFailure } from './logFailure';
import { assertShareState, changeShare } from './shareChange';
import { sendShareMail } from './shareMails';

export const approveEmergencyAccess = defineHandler(
  approveEmergencyAccessOperation,
  async (context, input) => {
    const result = await changeShare(context, input.share_id, 'owner', (share, now) => {
      assertShareState(share, 'active');
      if (share.access_requested_at === null) {
        throw new AppError('share_changed', `Share ${share.id} has no emergency request`);
      }
      if (isShareReadable(share, now)) {
        return null;
      }
      return {
        fields: { access_opens_at: now, next_access_notice: null },
        event: 'access_approved',
        notification: 'access_approved',
      };
    });
    if (result.isChanged) {
      await sendShareMail(context, 'access_opened_for_grantee', result.share).catch(
        logFailure('Approval mail', result.share),
      );
    }
    return result.share;
  },
);
