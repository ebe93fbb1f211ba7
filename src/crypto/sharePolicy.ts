import * as z from 'zod';

import type { Base64 } from '../domain/primitives';
import type { ShareRecord } from '../domain/shareRecords';
import { shareTermsSchema } from '../domain/sharing/shareTerms';
import type { CryptoProvider } from '../platform/types';
import { type AssociatedData, decryptJson, encryptJson } from './aead';
import type { AccountKeys } from './keyTypes';

const sharePolicySchema = z.object({
  version: z.int().positive(),
  grantee_email: z.string(),
  terms: shareTermsSchema,
  is_revoked: z.boolean(),
  /** Null until one of the owner's devices has seen the acceptance. */
  grantee_public_key: z.string().nullable(),
});

/** What the owner authorized. Only the owner's devices can write or read it. */
export type SharePolicy = z.infer<typeof sharePolicySchema>;

function getAssociatedData(shareId: string): AssociatedData {
  return ['share_policy', shareId];
}

export function encryptSharePolicy(
  crypto: CryptoProvider,
  ownerDataKey: AccountKeys['ownerDataKey'],
  shareId: string,
  policy: SharePolicy,
): Promise<Base64> {
  return encryptJson(crypto, ownerDataKey, policy, getAssociatedData(shareId));
}

/** Resolves to null unless the holder of `ownerDataKey` wrote the policy for this share id. */
export async function decryptSharePolicy(
  crypto: CryptoProvider,
  ownerDataKey: AccountKeys['ownerDataKey'],
  share: Pick<ShareRecord, 'id' | 'owner_policy'>,
): Promise<SharePolicy | null> {
  try {
    const associatedData = getAssociatedData(share.id);
    return sharePolicySchema.parse(
      await decryptJson(crypto, ownerDataKey, share.owner_policy, associatedData),
    );
  } catch {
    return null;
  }
}
