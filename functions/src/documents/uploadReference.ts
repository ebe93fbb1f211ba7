import { AppError } from '../../../src/domain/errors';
import { MINUTE_MS } from '../../../src/domain/primitives';
import type { CallerContext } from '../context';
import { areHashesEqual, computeKeyedHash } from '../hashes';

export const UPLOAD_REFERENCE_LIFETIME_MS = 10 * MINUTE_MS;

function formatReference(context: CallerContext, blobId: string, expiresAt: number): string {
  const claims = `${blobId}.${expiresAt}`;
  return `${claims}.${computeKeyedHash(context, 'upload_reference', context.caller.id, claims)}`;
}

/** Lets the caller, and nobody else, add chunks to one blob for a short time. */
export function createUploadReference(context: CallerContext, blobId: string): string {
  return formatReference(context, blobId, context.getTime() + UPLOAD_REFERENCE_LIFETIME_MS);
}

/** Returns the id of the blob that `reference` names. */
export function verifyUploadReference(context: CallerContext, reference: string): string {
  const [blobId = '', expiryText] = reference.split('.');
  const expiresAt = Number(expiryText);
  if (!areHashesEqual(reference, formatReference(context, blobId, expiresAt))) {
    throw new AppError('permission_denied', 'upload_reference has an invalid signature');
  }
  if (expiresAt <= context.getTime()) {
    throw new AppError('upload_expired', `upload_reference expired at ${expiresAt}`);
  }
  return blobId;
}
