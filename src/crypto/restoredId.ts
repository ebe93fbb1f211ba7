import type { CryptoProvider } from '../platform/types';
import { deriveKeyBytes } from './hkdf';
import type { AccountKeys } from './keyTypes';

/** The first three groups of a version 4 UUID, which hold 60 random bits. */
const ID_PREFIX_LENGTH = 18;

/** A record and every copy that was restored from it, in any vault, have the same prefix. */
export function getIdPrefix(recordId: string): string {
  return recordId.slice(0, ID_PREFIX_LENGTH);
}

/**
 * The id of a restored copy: the prefix of `sourceId` and a suffix that all devices of the account
 * derive alike. Every purge changes `vaultEpoch`, so the result is never the id of a purged record.
 */
export async function deriveRestoredId(
  crypto: CryptoProvider,
  { accountAuthKey }: AccountKeys,
  vaultEpoch: string,
  sourceId: string,
): Promise<string> {
  const prefix = getIdPrefix(sourceId);
  const label = `restored_id:${vaultEpoch}:${prefix}`;
  const bytes = await deriveKeyBytes(crypto, crypto.decodeBase64(accountAuthKey), label);
  const digits = Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
  // The digit 8 is the UUID's variant.
  return `${prefix}-8${digits.slice(0, 3)}-${digits.slice(3, 15)}`;
}
