import * as z from 'zod';

import { DOCUMENT_LABELS, type DocumentPayload } from '../vaultContent';

export const MAX_FILE_NAME_LENGTH = 120;
export const MAX_ORIGINAL_LOCATION_LENGTH = 200;

/** The fields that the owner edits. */
export const documentMetadataSchema = z.object({
  file_name: z.string().trim().min(1).max(MAX_FILE_NAME_LENGTH),
  label: z.enum(DOCUMENT_LABELS).nullable(),
  original_location: z.string().trim().max(MAX_ORIGINAL_LOCATION_LENGTH),
});

export type DocumentMetadata = z.infer<typeof documentMetadataSchema>;

/** By the id of the record at the other end: true adds the link and false removes it. */
export type LinkChanges = Record<string, boolean>;

/** Holds only what changed, so that it applies on top of another device's edit. */
export const documentPatchSchema = z.object({
  metadata: documentMetadataSchema.partial().optional(),
  item_links: z.record(z.string(), z.boolean()).optional(),
});

export type DocumentPatch = z.infer<typeof documentPatchSchema>;

function applyLinkChanges(linkedIds: string[], changes: LinkChanges): string[] {
  return [...new Set([...linkedIds, ...Object.keys(changes)])].filter(id => changes[id] ?? true);
}

export function applyDocumentPatch<
  Document extends { item_ids: string[]; payload: DocumentPayload },
>(document: Document, patch: DocumentPatch): Document {
  return {
    ...document,
    item_ids: applyLinkChanges(document.item_ids, patch.item_links ?? {}),
    payload: { ...document.payload, ...patch.metadata },
  };
}

/** The fields of `edited` that differ from `original`. */
export function getMetadataChanges(
  original: DocumentMetadata,
  edited: DocumentMetadata,
): Partial<DocumentMetadata> {
  const entries = Object.entries(edited) as [keyof DocumentMetadata, string | null][];
  return Object.fromEntries(entries.filter(([field, value]) => value !== original[field]));
}
