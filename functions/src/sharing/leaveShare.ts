import { leaveShareOperation } from '../../../src/domain/operations/shareOperations';
import { isShareOpen } from '../../../src/domain/shareRecords';
import { defineHandler } from '../defineHandler';
import { assertShareState, changeShare, createEndedFields } from './shareChange';
import { startStaleGrantRemoval } from './staleGrants';

export const leaveShare = defineHandler(leaveShareOperation, async (context, input) => {
  const result = await changeShare(context, input.share_id, 'grantee', (share, now) => {
    if (!isShareOpen(share)) {
      return null;
    }
    assertShareState(share, 'active');
    const fields = createEndedFields(share, 'grantee', now);
    return { fields, event: 'left', notification: 'share_left' };
  });
  await startStaleGrantRemoval(context.firestore, result.share);
  return result.share;
});
