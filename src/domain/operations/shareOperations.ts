import * as z from 'zod';

import { MAX_ITEM_BYTES } from '../limits';
import { base64Schema, emailSchema, idSchema, versionSchema } from '../primitives';
import type { ShareEvent, ShareRecord } from '../shareRecords';
import { shareTermsSchema } from '../sharing/shareTerms';
import { defineOperation } from './defineOperation';

export const MAX_GRANTS_PER_BATCH = 200;
/** 40 of the largest records stay well under Firestore's 10 MiB limit for one commit. */
export const MAX_ROTATIONS_PER_BATCH = 40;

/** In base64 characters. The longest lists of item and document ids need about 210,000. */
const MAX_POLICY_LENGTH = 256 * 1024;
const MAX_KEY_LENGTH = 128;

const keySchema = base64Schema.max(MAX_KEY_LENGTH);
const shareIdSchema = z.object({ share_id: idSchema });
const recordKeyFields = {
  record_type: z.enum(['item', 'document']),
  record_id: idSchema,
  key_version: versionSchema,
};

const policySchema = shareIdSchema.extend({
  owner_policy: base64Schema.max(MAX_POLICY_LENGTH),
  /** The version inside `owner_policy`: one more than the stored version. */
  policy_version: versionSchema,
});

export type PolicyInput = z.infer<typeof policySchema>;

/** Each of these replies with the share as it was stored, and is safe to send again. */
const defineShareOperation = defineOperation<ShareRecord>();

export const createShareOperation = defineShareOperation(
  'createShare',
  policySchema.extend({
    policy_version: z.literal(1),
    grantee_email: emailSchema,
    terms: shareTermsSchema,
  }),
);

export const updateShareOperation = defineShareOperation(
  'updateShare',
  policySchema.extend({ terms: shareTermsSchema }),
);

/** Replaces the policy and leaves the terms as they are, without a notification. */
export const replaceSharePolicyOperation = defineShareOperation('replaceSharePolicy', policySchema);

export const revokeShareOperation = defineShareOperation('revokeShare', policySchema);

export const renewShareOperation = defineShareOperation(
  'renewShare',
  policySchema.extend({ grantee_public_key: keySchema }),
);

export const resendInvitationOperation = defineShareOperation('resendInvitation', shareIdSchema);
export const acceptInvitationOperation = defineShareOperation('acceptInvitation', shareIdSchema);
export const declineInvitationOperation = defineShareOperation('declineInvitation', shareIdSchema);
export const leaveShareOperation = defineShareOperation('leaveShare', shareIdSchema);

export const requestEmergencyAccessOperation = defineShareOperation(
  'requestEmergencyAccess',
  shareIdSchema,
);
export const approveEmergencyAccessOperation = defineShareOperation(
  'approveEmergencyAccess',
  shareIdSchema,
);
export const closeEmergencyAccessOperation = defineShareOperation(
  'closeEmergencyAccess',
  shareIdSchema,
);

export const getShareEventsOperation = defineOperation<ShareEvent[]>()(
  'getShareEvents',
  shareIdSchema,
);

const grantSchema = z.object({ ...recordKeyFields, wrapped_key_for_grantee: keySchema });

export type GrantInput = z.infer<typeof grantSchema>;

/** Stores every grant, or rejects with `share_changed` if any of them is out of date. */
export const deliverGrantsOperation = defineOperation<null>()(
  'deliverGrants',
  shareIdSchema.extend({
    policy_version: versionSchema,
    grants: z.array(grantSchema).max(MAX_GRANTS_PER_BATCH),
    /** True when the share lacks no other grant. */
    is_final_batch: z.boolean(),
  }),
);

const rotationSchema = z.object({
  /** `key_version` is the new one. `version` is the stored one, which does not change. */
  ...recordKeyFields,
  version: versionSchema,
  ciphertext: base64Schema.max(2 * MAX_ITEM_BYTES),
  nonce: keySchema,
  wrapped_key_for_owner: keySchema,
  /** The new key for each share that keeps the record, by share id. */
  wrapped_keys_for_grantees: z.record(idSchema, keySchema),
});

export type RotationInput = z.infer<typeof rotationSchema>;

/** Skips each record that has changed since the device read it. */
export const rotateKeysOperation = defineOperation<{ rotated_count: number }>()(
  'rotateKeys',
  z.object({
    /** Of every open share, by id, so that a device with an old list cannot drop a grant. */
    policy_versions: z.record(idSchema, versionSchema),
    rotations: z.array(rotationSchema).min(1).max(MAX_ROTATIONS_PER_BATCH),
  }),
);
