import { revokeShareOperation } from '../../../src/domain/operations/shareOperations';
import { isShareOpen } from '../../../src/domain/shareRecords';
import { defineHandler } from '../defineHandler';
import { changeShare, createEndedFields } from './shareChange';
import { startStaleGrantRemoval } from './staleGrants';

/** It does not compare policy versions: a device with an old copy must still be able to revoke. */
export const revokeShare = defineHandler(revokeShareOperation, async (context, input) => {
  const result = await changeShare(context, input.share_id, 'owner', (share, now) => {
    if (!isShareOpen(share)) {
      return null;
    }
    return {
      fields: {
        ...createEndedFields(share, 'owner', now),
        owner_policy: input.owner_policy,
        policy_version: Math.max(input.policy_version, share.policy_version + 1),
      },
      event: 'revoked',
      notification: 'revoked',
    };
  });
  await startStaleGrantRemoval(context.firestore, result.share);
  return result.share;
});
