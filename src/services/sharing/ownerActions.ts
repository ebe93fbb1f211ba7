import type { SharePolicy } from '../../crypto/sharePolicy';
import { AppError, getErrorCode } from '../../domain/errors';
import {
  createShareOperation,
  renewShareOperation,
  revokeShareOperation,
  updateShareOperation,
} from '../../domain/operations/shareOperations';
import { type Base64, emailSchema } from '../../domain/primitives';
import { isShareOpen, type ShareTerms } from '../../domain/shareRecords';
import { normalizeShareTerms } from '../../domain/sharing/shareTerms';
import type { OutgoingShare } from './resolvedShares';
import { applyShareAction, createPolicyInput, type SharingContext } from './sharingContext';

async function getOutgoingShare(context: SharingContext, shareId: string): Promise<OutgoingShare> {
  const { outgoing } = await context.repository.resolveShares();
  const share = outgoing.find(({ record }) => record.id === shareId);
  if (share === undefined) {
    throw new AppError('not_found', `Share ${shareId} is not in the own vault`);
  }
  return share;
}

/** The row's lists lack deleted records, so the next policy takes its terms from the row. */
export function createNextPolicy({ record, policy }: OutgoingShare): SharePolicy {
  if (policy === null) {
    const code = isShareOpen(record) ? 'share_policy_invalid' : 'share_ended';
    throw new AppError(code, `Share ${record.id} has no current policy`);
  }
  return { ...policy, version: policy.version + 1, terms: normalizeShareTerms(record) };
}

/** Any sync of the owner's can replace a policy, so a stale version is retried before it is reported. */
async function runWithCurrentPolicy(
  context: SharingContext,
  shareId: string,
  action: (policy: SharePolicy) => Promise<void>,
): Promise<void> {
  const runAction = async () => action(createNextPolicy(await getOutgoingShare(context, shareId)));
  try {
    await runAction();
  } catch (error) {
    if (getErrorCode(error) !== 'share_changed') {
      throw error;
    }
    await context.sync.syncNow();
    await runAction();
  }
}

export async function createShare(
  context: SharingContext,
  granteeEmail: string,
  requestedTerms: ShareTerms,
): Promise<string> {
  const { api, crypto } = context.dependencies;
  const email = emailSchema.safeParse(granteeEmail).data;
  if (email === undefined) {
    throw new AppError('share_address_invalid', 'granteeEmail is not an e-mail address');
  }
  const shareId = crypto.createUuid();
  const content = { grantee_email: email, terms: normalizeShareTerms(requestedTerms) };
  const policy = { ...content, version: 1, is_revoked: false, grantee_public_key: null };
  const input = { ...(await createPolicyInput(context, shareId, policy)), ...content };
  await applyShareAction(
    context,
    api.callOperation(createShareOperation, { ...input, policy_version: 1 }),
  );
  return shareId;
}

export function updateShare(
  context: SharingContext,
  shareId: string,
  requestedTerms: ShareTerms,
): Promise<void> {
  const { api } = context.dependencies;
  const terms = normalizeShareTerms(requestedTerms);
  return runWithCurrentPolicy(context, shareId, async policy => {
    const input = await createPolicyInput(context, shareId, { ...policy, terms });
    await applyShareAction(context, api.callOperation(updateShareOperation, { ...input, terms }));
  });
}

/** It needs no valid policy, so that a forged row can be revoked too. */
export async function revokeShare(context: SharingContext, shareId: string): Promise<void> {
  const { record } = await getOutgoingShare(context, shareId);
  const input = await createPolicyInput(context, shareId, {
    version: record.policy_version + 1,
    grantee_email: record.grantee_email,
    terms: normalizeShareTerms(record),
    is_revoked: true,
    grantee_public_key: null,
  });
  const { api } = context.dependencies;
  await applyShareAction(context, api.callOperation(revokeShareOperation, input));
}

export function renewOutgoingShare(
  context: SharingContext,
  shareId: string,
  publicKey: Base64,
): Promise<void> {
  const { api } = context.dependencies;
  const keyField = { grantee_public_key: publicKey };
  return runWithCurrentPolicy(context, shareId, async policy => {
    const input = await createPolicyInput(context, shareId, { ...policy, ...keyField });
    const reply = api.callOperation(renewShareOperation, { ...input, ...keyField });
    await applyShareAction(context, reply);
  });
}
