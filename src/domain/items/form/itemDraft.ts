import * as z from 'zod';

import { ITEM_KINDS } from '../../records';
import { itemPayloadSchema } from '../itemPayload';
import { itemFormValuesSchema } from './formValues';

/** An edit in progress, with the state of the item that it started from. */
export const itemDraftSchema = z.object({
  base_version: z.int(),
  /** Null for a new item. */
  base_kind: z.enum(ITEM_KINDS).nullable(),
  base_payload: itemPayloadSchema,
  values: itemFormValuesSchema,
});

export type ItemDraft = z.infer<typeof itemDraftSchema>;
