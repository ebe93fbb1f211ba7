import { createHmac, timingSafeEqual } from 'node:crypto';

import { AppError } from '../../../src/domain/errors';
import { MINUTE_MS } from '../../../src/domain/primitives';
import type { CallerContext } from '../context';

export const UPLOAD_REFERENCE_LIFETIME_MS = 10 * MINUTE_MS;

function formatReference(context: CallerContext, blobId: string, expiresAt: number): string {
  const signature = createHmac('sha256', context.getSigningSecret())
    .update(JSON.stringify(['upload_reference', context.caller.id, blobId, expiresAt]))
    .digest('base64url');
  return `${blobId}.${expiresAt}.${signature}`;
}

/** Lets the caller, and nobody else, add chunks to one blob for a short time. */
export function createUploadReference(context: CallerContext, blobId: string): string {
  return formatReference(context, blobId, context.getTime() + UPLOAD_REFERENCE_LIFETIME_MS);
}

/** Returns the id of the blob that `reference` names. */
export function verifyUploadReference(context: CallerContext, reference: string): string {
  const [blobId = '', expiryText] = reference.split('.');
  const expiresAt = Number(expiryText);
  const expected = Buffer.from(formatReference(context, blobId, expiresAt));
  const actual = Buffer.from(reference);
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new AppError('permission_denied', 'upload_reference has an invalid signature');
  }
  if (expiresAt <= context.getTime()) {
    throw new AppError('upload_expired', `upload_reference expired at ${expiresAt}`);
  }
  return blobId;
}
