import { AppError } from '../../../src/domain/errors';
import { resendInvitationOperation } from '../../../src/domain/operations/shareOperations';
import { MINUTE_MS } from '../../../src/domain/primitives';
import { getResendTime } from '../../../src/domain/shareRecords';
import { defineHandler } from '../defineHandler';
import { sendInvitation } from './sendInvitation';
import { assertShareState, changeShare } from './shareChange';

export const resendInvitation = defineHandler(resendInvitationOperation, async (context, input) => {
  const result = await changeShare(context, input.share_id, 'owner', (share, now) => {
    assertShareState(share, 'pending');
    const minutes = Math.ceil((getResendTime(share) - now) / MINUTE_MS);
    if (minutes > 0) {
      throw new AppError('invitation_sent_recently', `Share ${share.id} was just mailed`, {
        minutes,
      });
    }
    return { fields: { invitation_sent_at: now } };
  });
  const share = await sendInvitation(context, result.share);
  if (share.invitation_sent_at === null) {
    throw new AppError('invitation_not_sent', `The mail for share ${share.id} was not accepted`);
  }
  return share;
});
