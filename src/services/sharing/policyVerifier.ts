import * as z from 'zod';

import { decryptSharePolicy, type SharePolicy } from '../../crypto/sharePolicy';
import { isShareOpen, type ShareRecord } from '../../domain/shareRecords';
import { areTermsWithin } from '../../domain/sharing/shareTerms';
import { readIntactValue } from '../session/encryptedStorage';
import type { SessionContext } from '../session/sessionContext';

const STORAGE_NAME = 'seen_share_policies';

/** By share id: the highest policy version that this device has seen, or that the share ended. */
const seenPoliciesSchema = z.record(z.string(), z.union([z.int(), z.literal('ended')]));

export interface PolicyVerifier {
  /** Resolves to the policy of an open share if it is authentic, current and covers the row. */
  verifyPolicy(share: ShareRecord): Promise<SharePolicy | null>;
}

function isRowCovered(share: ShareRecord, policy: SharePolicy): boolean {
  return (
    policy.version === share.policy_version &&
    policy.grantee_email === share.grantee_email &&
    areTermsWithin(share, policy.terms)
  );
}

/** Calls to `verifyPolicy` must not overlap. */
export async function createPolicyVerifier(context: SessionContext): Promise<PolicyVerifier> {
  const { dependencies, encryptedStorage, keys } = context;
  let seenPolicies =
    (await readIntactValue(encryptedStorage, STORAGE_NAME, seenPoliciesSchema)) ?? {};

  async function storeSeenPolicy(shareId: string, value: number | 'ended') {
    if (seenPolicies[shareId] !== value) {
      const updatedPolicies = { ...seenPolicies, [shareId]: value };
      await encryptedStorage.writeValues({ [STORAGE_NAME]: updatedPolicies });
      seenPolicies = updatedPolicies;
    }
  }

  return {
    async verifyPolicy(share) {
      const seenVersion = seenPolicies[share.id] ?? 0;
      if (seenVersion === 'ended') {
        return null;
      }
      const policy = await decryptSharePolicy(dependencies.crypto, keys.ownerDataKey, share);
      if (!isShareOpen(share) || policy?.is_revoked) {
        await storeSeenPolicy(share.id, 'ended');
        return null;
      }
      if (policy === null || policy.version < seenVersion) {
        return null;
      }
      await storeSeenPolicy(share.id, policy.version);
      return isRowCovered(share, policy) ? policy : null;
    },
  };
}
