import * as z from 'zod';

import { AppError } from '../../../src/domain/errors';
import { MINUTE_MS } from '../../../src/domain/primitives';
import type { ServerDependencies } from '../context';
import { areHashesEqual, computeKeyedHash } from '../hashes';

/** Long enough to copy 24 words by hand. */
const TICKET_LIFETIME_MS = 60 * MINUTE_MS;

const claimsSchema = z.object({ email: z.string(), expires_at: z.number() });

export function createSignInTicket(context: ServerDependencies, email: string): string {
  const claims = { email, expires_at: context.getTime() + TICKET_LIFETIME_MS };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return `${payload}.${computeKeyedHash(context, 'sign_in_ticket', payload)}`;
}

/** Returns the address whose inbox the ticket's holder proved. */
export function verifySignInTicket(context: ServerDependencies, ticket: string): string {
  const [payload = '', signature = ''] = ticket.split('.');
  if (!areHashesEqual(signature, computeKeyedHash(context, 'sign_in_ticket', payload))) {
    throw new AppError('sign_in_expired', 'sign_in_ticket has an invalid signature');
  }
  const claims = claimsSchema.parse(JSON.parse(Buffer.from(payload, 'base64url').toString()));
  if (claims.expires_at <= context.getTime()) {
    throw new AppError('sign_in_expired', `sign_in_ticket expired at ${claims.expires_at}`);
  }
  return claims.email;
}
