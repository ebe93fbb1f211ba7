import * as z from 'zod';

import { normalizeNumericText } from './text';

export const idSchema = z.uuid();
export const base64Schema = z.base64();
export const versionSchema = z.int().nonnegative();

/** Standard base64 with padding. All bytes are stored and sent in this form. */
export type Base64 = string;

/** Epoch milliseconds. Calendar dates are `YYYY-MM-DD` strings instead. */
export type Timestamp = number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Lower-cases an address and removes what pasting adds around it, before it validates it. */
export const emailSchema = z
  .string()
  .overwrite(normalizeNumericText)
  .toLowerCase()
  .pipe(z.email().max(254));
