import * as z from 'zod';

import { itemPayloadSchema } from '../items/itemPayload';
import { MAX_DOCUMENT_BYTES } from '../limits';
import { idSchema } from '../primitives';
import { ITEM_CATEGORIES, ITEM_KINDS } from '../records';
import { DOCUMENT_LABELS } from '../vaultContent';

const itemTypeShape = { kind: z.enum(ITEM_KINDS), category: z.enum(ITEM_CATEGORIES) };

const manifestSchema = z.object({
  vault_id: z.string(),
  owner_name: z.string(),
  created_at: z.number(),
  /** False if the export could not sync first, so it may lack other devices' changes. */
  is_synced: z.boolean(),
});

const itemSchema = z.object({
  id: idSchema,
  ...itemTypeShape,
  payload: itemPayloadSchema,
  created_at: z.number(),
  updated_at: z.number(),
});

const documentSchema = z.object({
  id: idSchema,
  mime: z.enum(['application/pdf', 'image/jpeg']),
  size_bytes: z.int().positive().max(MAX_DOCUMENT_BYTES),
  item_ids: z.array(idSchema),
  created_at: z.number(),
  payload: z.object({
    file_name: z.string(),
    label: z.enum(DOCUMENT_LABELS).nullable().catch(null),
    original_location: z.string(),
    thumbnail: z.string().nullable(),
  }),
});

/** Something that the vault had and the file lacks. */
const omissionSchema = z.discriminatedUnion('cause', [
  z.object({ cause: z.literal('unavailable_document'), name: z.string() }),
  z.object({ cause: z.literal('failed_change'), name: z.string() }),
  z.object({ cause: z.literal('unreadable_item'), ...itemTypeShape }),
  z.object({ cause: z.literal('unreadable_document') }),
]);

/** Parsing drops the fields that a backup must not hold, such as a document's `content_key`. */
export const backupEntrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('manifest'), manifest: manifestSchema }),
  z.object({ type: z.literal('item'), item: itemSchema }),
  z.object({ type: z.literal('document'), document: documentSchema }),
  z.object({ type: z.literal('omission'), omission: omissionSchema }),
  z.object({ type: z.literal('end') }),
]);

export type BackupEntry = z.infer<typeof backupEntrySchema>;
export type BackupManifest = z.infer<typeof manifestSchema>;
export type BackupDocument = z.infer<typeof documentSchema>;
export type BackupOmission = z.infer<typeof omissionSchema>;
