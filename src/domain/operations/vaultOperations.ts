import * as z from 'zod';

import { base64Schema, idSchema, versionSchema } from '../primitives';
import { ITEM_CATEGORIES, ITEM_KINDS, type ItemVersionRecord } from '../records';
import { defineOperation } from './defineOperation';

const shortBase64Schema = base64Schema.min(1).max(128);

/** A refusal is an `AppError` instead. Only `applied` is stored for a repeated `mutation_id`. */
export type MutationResult =
  | { status: 'applied'; version: number }
  /** The item was edited, deleted or purged after `base_version`. */
  | { status: 'version_conflict' }
  /** The key was rotated. The client pulls the new key and encrypts again. */
  | { status: 'stale_key' }
  /** A former grantee knows the key. The owner's device rotates it before saving. */
  | { status: 'rotation_required' };

const mutationSchema = z.object({ mutation_id: idSchema, vault_id: idSchema, item_id: idSchema });

export const saveItemOperation = defineOperation<MutationResult>()(
  'saveItem',
  mutationSchema.extend({
    /** 0 creates the item. The ciphertext is bound to `base_version + 1`. */
    base_version: versionSchema,
    key_version: versionSchema,
    kind: z.enum(ITEM_KINDS),
    category: z.enum(ITEM_CATEGORIES),
    ciphertext: base64Schema.min(1),
    nonce: shortBase64Schema,
    /** Owner only. The wrap of a new key with the next `key_version`, or null to keep the key. */
    wrapped_item_key_owner: shortBase64Schema.nullable(),
    /** Owner only. Without it, saving a deleted item is a conflict. */
    restores_item: z.boolean(),
  }),
);

export const deleteItemOperation = defineOperation<MutationResult>()(
  'deleteItem',
  mutationSchema.extend({ base_version: versionSchema }),
);

export const restoreItemOperation = defineOperation<MutationResult>()(
  'restoreItem',
  mutationSchema,
);

/** The reply is newest first, starting with the current version. */
export const getItemHistoryOperation = defineOperation<ItemVersionRecord[]>()(
  'getItemHistory',
  z.object({ item_id: idSchema }),
);
