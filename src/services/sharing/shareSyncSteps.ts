import { getErrorCode } from '../../domain/errors';
import { replaceSharePolicyOperation } from '../../domain/operations/shareOperations';
import { isShareReadable } from '../../domain/shareRecords';
import { areTermsEqual } from '../../domain/sharing/shareTerms';
import type { SharedVaultAccess } from '../sync/replicaTypes';
import type { AccountSnapshot } from '../sync/syncTypes';
import { deliverGrants } from './grantDelivery';
import { rotateKeys } from './keyRotation';
import { createNextPolicy } from './ownerActions';
import type { OutgoingShare } from './resolvedShares';
import { createPolicyInput, type SharingContext } from './sharingContext';

export async function resolveSharedVaults(
  context: SharingContext,
  account: AccountSnapshot,
): Promise<SharedVaultAccess[]> {
  const { incoming } = await context.repository.resolveShares();
  const acceptedShares = incoming.filter(
    ({ record }) => record.state === 'active' && record.grantee_id === context.userId,
  );
  for (const { record } of acceptedShares) {
    await context.peerKeys.pinFirstKey(record, record.owner_public_key);
  }
  return acceptedShares
    .filter(({ record }) => isShareReadable(record, account.server_time))
    .map(({ record, wrappingKey }) => ({ vaultId: record.vault_id, wrappingKey }));
}

/**
 * Writes the grantee's key into the policy after acceptance, and takes deleted records out of it
 * so that the server cannot put them back. Resolves to true if it replaced the policy.
 */
async function updatePolicy(context: SharingContext, share: OutgoingShare): Promise<boolean> {
  const { record, policy, status } = share;
  if (policy === null) {
    return false;
  }
  const acceptedKey = status === 'key_changed' ? null : share.peerPublicKey;
  const granteeKey = policy.grantee_public_key ?? acceptedKey;
  if (granteeKey === policy.grantee_public_key && areTermsEqual(record, policy.terms)) {
    return false;
  }
  if (granteeKey !== null) {
    await context.peerKeys.pinFirstKey(record, granteeKey);
  }
  const nextPolicy = { ...createNextPolicy(share), grantee_public_key: granteeKey };
  const input = await createPolicyInput(context, record.id, nextPolicy);
  const { api } = context.dependencies;
  await context.repository.storeReply(await api.callOperation(replaceSharePolicyOperation, input));
  return true;
}

/** A step that lost a race counts as a change, so the sync fetches the newer state and goes on. */
function handleConflict(error: unknown): true {
  const code = getErrorCode(error);
  if (code !== 'share_changed' && code !== 'share_ended') {
    throw error;
  }
  return true;
}

export async function reconcileShares(context: SharingContext): Promise<boolean> {
  const results: boolean[] = [];
  for (const share of (await context.repository.resolveShares()).outgoing) {
    results.push(await updatePolicy(context, share).catch(handleConflict));
  }
  const { outgoing } = await context.repository.resolveShares();
  results.push(await rotateKeys(context, outgoing).catch(handleConflict));
  for (const share of outgoing) {
    results.push(await deliverGrants(context, share).catch(handleConflict));
  }
  return results.includes(true);
}
