import { replaceSharePolicyOperation } from '../../../src/domain/operations/shareOperations';
import { defineHandler } from '../defineHandler';
import { changeShare, createPolicyFields } from './shareChange';

export const replaceSharePolicy = defineHandler(
  replaceSharePolicyOperation,
  async (context, input) => {
    const result = await changeShare(context, input.share_id, 'owner', share =>
      share.owner_policy === input.owner_policy
        ? null
        : { fields: createPolicyFields(share, input) },
    );
    return result.share;
  },
);
