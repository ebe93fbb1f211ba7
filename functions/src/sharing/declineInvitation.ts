import { declineInvitationOperation } from '../../../src/domain/operations/shareOperations';
import { defineHandler } from '../defineHandler';
import { assertShareState, changeShare, createEndedFields } from './shareChange';

export const declineInvitation = defineHandler(
  declineInvitationOperation,
  async (context, input) => {
    const result = await changeShare(context, input.share_id, 'grantee', (share, now) => {
      if (share.state === 'declined') {
        return null;
      }
      assertShareState(share, 'pending');
      return {
        fields: {
          ...createEndedFields(share, 'grantee', now),
          state: 'declined',
          grantee_id: context.caller.id,
          responded_at: now,
        },
        event: 'declined',
        notification: 'declined',
      };
    });
    return result.share;
  },
);
