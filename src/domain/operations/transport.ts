import * as z from 'zod';

import { ERROR_CODES } from '../errors';

export const FUNCTIONS_REGION = 'asia-south1';

export const operationRequestSchema = z.object({ name: z.string().max(100), input: z.unknown() });

/** The `details` of every error that `callOperation` throws. */
export const operationFailureSchema = z.object({
  // A newer server can send a code that this client does not have.
  code: z.enum(ERROR_CODES).catch('unknown'),
  details: z.record(z.string(), z.union([z.string(), z.number()])),
});

export type OperationFailure = z.output<typeof operationFailureSchema>;

/** Drops `undefined` properties, which the callable protocol would otherwise send as null. */
export function convertToJsonValue(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value ?? null));
}
