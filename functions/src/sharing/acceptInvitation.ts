import { acceptInvitationOperation } from '../../../src/domain/operations/shareOperations';
import { defineHandler } from '../defineHandler';
import { logFailure } from './logFailure';
import { assertShareState, changeShare } from './shareChange';
import { sendShareMail } from './shareMails';

export const acceptInvitation = defineHandler(acceptInvitationOperation, async (context, input) => {
  const { caller } = context;
  const result = await changeShare(context, input.share_id, 'grantee', (share, now) => {
    if (share.state === 'active') {
      return null;
    }
    assertShareState(share, 'pending');
    return {
      fields: {
        state: 'active',
        grantee_id: caller.id,
        grantee_name: caller.display_name,
        grantee_public_key: caller.public_key,
        responded_at: now,
      },
      event: 'accepted',
      notification: 'accepted',
    };
  });
  if (result.isChanged) {
    await sendShareMail(context, 'acceptance', result.share).catch(
      logFailure('Acceptance mail', result.share),
    );
  }
  return result.share;
});
