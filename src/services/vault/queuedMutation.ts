import * as z from 'zod';

import { ERROR_CODES } from '../../domain/errors';
import { itemPayloadSchema } from '../../domain/items/itemPayload';
import { ITEM_CATEGORIES, ITEM_KINDS } from '../../domain/records';

const mutationStatusSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('pending') }),
  /** The server has it. It stays queued until the replica has it too. */
  z.object({ name: z.literal('applied'), version: z.int() }),
  z.object({ name: z.literal('conflict') }),
  z.object({
    name: z.literal('refused'),
    error_code: z.enum(ERROR_CODES),
    is_redacted: z.boolean(),
  }),
]);

export const queuedMutationSchema = z.object({
  /** The `mutation_id` of every attempt to send it. */
  id: z.string(),
  vault_id: z.string(),
  item_id: z.string(),
  action: z.enum(['save', 'delete', 'restore']),
  /** The last server version that the change builds on. It advances as earlier changes apply. */
  base_version: z.int(),
  content: z.object({
    kind: z.enum(ITEM_KINDS),
    category: z.enum(ITEM_CATEGORIES),
    payload: itemPayloadSchema,
  }),
  /** The payload keys that the person changed. */
  changed_keys: z.array(z.string()),
  /** Set when the owner chose to overwrite a deletion. */
  restores_item: z.boolean(),
  queued_at: z.number(),
  status: mutationStatusSchema,
});

export type QueuedMutation = z.infer<typeof queuedMutationSchema>;
export type MutationStatus = QueuedMutation['status'];

export function isPending(mutation: QueuedMutation): boolean {
  return mutation.status.name === 'pending';
}

export function isApplied(mutation: QueuedMutation): boolean {
  return mutation.status.name === 'applied';
}

export function isFailed(mutation: QueuedMutation): boolean {
  return !isPending(mutation) && !isApplied(mutation);
}
