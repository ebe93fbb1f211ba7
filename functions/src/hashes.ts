import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

import type { ServerDependencies } from './context';

export function computeHash(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** For values that are few enough to guess, such as a code or an address. */
export function computeKeyedHash(
  context: Pick<ServerDependencies, 'getSigningSecret'>,
  purpose: string,
  ...values: string[]
): string {
  return createHmac('sha256', context.getSigningSecret())
    .update(JSON.stringify([purpose, ...values]))
    .digest('hex');
}

/** Compares in constant time. */
export function areHashesEqual(first: string, second: string): boolean {
  const firstBytes = Buffer.from(first);
  const secondBytes = Buffer.from(second);
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
