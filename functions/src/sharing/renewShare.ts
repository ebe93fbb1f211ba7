import { AppError } from '../../../src/domain/errors';
import type { OperationInput } from '../../../src/domain/operations/defineOperation';
import { renewShareOperation } from '../../../src/domain/operations/shareOperations';
import type { Timestamp } from '../../../src/domain/primitives';
import type { ShareRecord } from '../../../src/domain/shareRecords';
import type { CallerContext } from '../context';
import { defineHandler } from '../defineHandler';
import { beginVaultUpdate } from '../vault/vaultUpdate';
import { incrementAccessVersion } from './recordGrants';
import {
  assertShareState,
  CLOSED_ACCESS_FIELDS,
  createPolicyFields,
  readCallerShare,
  commitShareChange,
} from './shareChange';
import { removeGrantBatch } from './staleGrants';

type RenewShareInput = OperationInput<typeof renewShareOperation>;

function createRenewalFields(
  share: ShareRecord,
  input: RenewShareInput,
  now: Timestamp,
): Partial<ShareRecord> {
  assertShareState(share, 'active');
  const replacement = share.replacement_grantee;
  if ((replacement?.public_key ?? share.grantee_public_key) !== input.grantee_public_key) {
    throw new AppError('share_key_changed', `grantee_public_key is not the key of ${share.id}`);
  }
  return {
    ...createPolicyFields(share, input),
    ...CLOSED_ACCESS_FIELDS,
    grantee_id: replacement?.user_id ?? share.grantee_id,
    grantee_name: replacement?.name ?? share.grantee_name,
    grantee_public_key: input.grantee_public_key,
    replacement_grantee: null,
    access_version: share.access_version + 1,
    keys_delivered_at: null,
    key_reminder_count: 0,
    responded_at: now,
  };
}

/** Deletes a batch of the old key's grants. The last batch also renews the share and returns it. */
function runRenewalStep(context: CallerContext, input: RenewShareInput) {
  const { firestore, caller } = context;
  return firestore.runTransaction(async transaction => {
    const now = context.getTime();
    const vaultUpdate = await beginVaultUpdate(firestore, transaction, caller.id);
    const share = await readCallerShare(context, transaction, input.share_id, ['owner']);
    if (share.owner_policy === input.owner_policy) {
      return share;
    }
    const fields = createRenewalFields(share, input, now);
    const nextCursor = await removeGrantBatch(
      firestore,
      transaction,
      vaultUpdate,
      share.id,
      null,
      () => false,
    );
    if (nextCursor !== null) {
      incrementAccessVersion(firestore, transaction, share.id);
      return null;
    }
    const change = { fields, event: 'renewed', notification: 'share_changed' } as const;
    return commitShareChange(firestore, transaction, share, change, caller, now);
  });
}

/** It adds no share, so the plan's limit does not apply. */
export const renewShare = defineHandler(renewShareOperation, async (context, input) => {
  let renewedShare: ShareRecord | null = null;
  while (renewedShare === null) {
    renewedShare = await runRenewalStep(context, input);
  }
  return renewedShare;
});
