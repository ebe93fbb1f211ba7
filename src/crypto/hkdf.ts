import type { Bytes, CryptoProvider } from '../platform/types';
import { KEY_LENGTH } from './aead';

/** HKDF-SHA-256. Each purpose has its own `label`, so that no two purposes share a key. */
export async function deriveKeyBytes(
  crypto: CryptoProvider,
  secret: Bytes,
  label: string,
): Promise<Bytes> {
  const baseKey = await crypto.subtle.importKey('raw', secret, 'HKDF', false, ['deriveBits']);
  const algorithm = {
    name: 'HKDF',
    hash: 'SHA-256',
    salt: crypto.encodeUtf8('sandook/v1'),
    info: crypto.encodeUtf8(label),
  };
  return new Uint8Array(await crypto.subtle.deriveBits(algorithm, baseKey, KEY_LENGTH * 8));
}
