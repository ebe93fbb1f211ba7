import * as z from 'zod';

import { DOCUMENT_LABELS, type DocumentPayload } from '../vaultContent';

/** Keeps fields that a later version of the app added, so that a save here does not drop them. */
export const documentPayloadSchema = z.looseObject({
  file_name: z.string(),
  label: z.enum(DOCUMENT_LABELS).nullable().catch(null),
  original_location: z.string(),
  thumbnail: z.string().nullable(),
  content_key: z.string(),
  chunk_count: z.int().positive(),
}) satisfies z.ZodType<DocumentPayload>;
