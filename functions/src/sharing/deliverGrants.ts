import { FieldValue } from 'firebase-admin/firestore';

import { AppError } from '../../../src/domain/errors';
import { deliverGrantsOperation } from '../../../src/domain/operations/shareOperations';
import { isRecordInScope, isShareReadable } from '../../../src/domain/shareRecords';
import { defineHandler } from '../defineHandler';
import { writeSyncSignals } from '../notifications/writeNotifications';
import { beginVaultUpdate } from '../vault/vaultUpdate';
import { getGrantReference } from './recordGrants';
import { getRecordReference, readRecordHeaders } from './recordHeaders';
import { assertShareState, commitShareChange, readCallerShare } from './shareChange';

export const deliverGrants = defineHandler(deliverGrantsOperation, (context, input) => {
  const { firestore, caller } = context;
  return firestore.runTransaction(async transaction => {
    const now = context.getTime();
    const vaultUpdate = await beginVaultUpdate(firestore, transaction, caller.id);
    const share = await readCallerShare(context, transaction, input.share_id, ['owner']);
    assertShareState(share, 'active');
    if (share.policy_version !== input.policy_version) {
      throw new AppError('share_changed', `policy_version ${input.policy_version} is not current`);
    }
    const records = await readRecordHeaders(firestore, transaction, caller.id, input.grants);

    for (const [index, grant] of input.grants.entries()) {
      const record = records[index];
      if (record?.key_version !== grant.key_version || !isRecordInScope(share, record)) {
        throw new AppError(
          'share_changed',
          `Record ${grant.record_id} at key_version ${grant.key_version} is not in the share`,
        );
      }
      if (!record.granted_share_ids.includes(share.id)) {
        const reference = getGrantReference(firestore, share.id, record.id);
        transaction.set(reference, { ...grant, share_id: share.id, vault_id: caller.id });
        transaction.update(getRecordReference(firestore, grant), {
          granted_share_ids: FieldValue.arrayUnion(share.id),
          change_sequence: vaultUpdate.assignChangeSequence(),
        });
      }
    }
    vaultUpdate.writeVault();

    if (input.is_final_batch && share.keys_delivered_at === null) {
      const change = { fields: { keys_delivered_at: now }, event: 'keys_delivered' } as const;
      await commitShareChange(firestore, transaction, share, change, caller, now);
    } else {
      const granteeId = isShareReadable(share, now) ? share.grantee_id : null;
      writeSyncSignals(firestore, transaction, [caller.id, granteeId ?? []].flat());
    }
    return null;
  });
});
