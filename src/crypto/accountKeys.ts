import type { Base64 } from '../domain/primitives';
import type { Bytes, CryptoProvider } from '../platform/types';
import { decryptBytes, encryptBytes, importSymmetricKey } from './aead';
import { deriveKeyBytes } from './hkdf';
import type { AccountKeys, SymmetricKey } from './keyTypes';
import { deriveWrappingKey } from './keyWrapping';

const X25519 = { name: 'X25519' };
const PRIVATE_KEY_DATA = ['private_key'] as const;

/** The part of the key pair that the server stores. */
export interface StoredKeyPair {
  public_key: Base64;
  wrapped_private_key: Base64;
}

async function deriveSymmetricKey<Role extends string>(
  crypto: CryptoProvider,
  entropy: Bytes,
  role: Role,
): Promise<SymmetricKey<Role>> {
  return importSymmetricKey<Role>(crypto, await deriveKeyBytes(crypto, entropy, role));
}

export function deriveBackupKey(
  crypto: CryptoProvider,
  entropy: Bytes,
): Promise<SymmetricKey<'backup'>> {
  return deriveSymmetricKey(crypto, entropy, 'backup');
}

export async function deriveAccountAuthKey(
  crypto: CryptoProvider,
  entropy: Bytes,
): Promise<Base64> {
  return crypto.encodeBase64(await deriveKeyBytes(crypto, entropy, 'account_auth'));
}

/** Reads the public key from the private key, so that the server cannot substitute another. */
async function computePublicKey(crypto: CryptoProvider, privateKey: CryptoKey): Promise<Base64> {
  const { x: base64Url } = await crypto.subtle.exportKey('jwk', privateKey);
  if (base64Url === undefined) {
    throw new Error('The JWK of the X25519 private key has no "x" parameter');
  }
  // 32 bytes are 43 base64 characters and one padding character.
  return `${base64Url.slice(0, 43).replace(/-/g, '+').replace(/_/g, '/')}=`;
}

/** Generates an X25519 key pair and encrypts its private key under a key from `entropy`. */
export async function createKeyPair(
  crypto: CryptoProvider,
  entropy: Bytes,
): Promise<StoredKeyPair> {
  const keyPair = await crypto.subtle.generateKey(X25519, true, ['deriveBits']);
  const { privateKey } = keyPair as CryptoKeyPair;
  const pkcs8 = new Uint8Array(await crypto.subtle.exportKey('pkcs8', privateKey));
  const key = await deriveSymmetricKey(crypto, entropy, 'private_key_wrapping');
  const envelope = await encryptBytes(crypto, key, pkcs8, PRIVATE_KEY_DATA);
  return {
    public_key: await computePublicKey(crypto, privateKey),
    wrapped_private_key: crypto.encodeBase64(envelope),
  };
}

/** Rejects with `decryption_failed` unless `wrappedPrivateKey` was made from the same `entropy`. */
export async function deriveAccountKeys(
  crypto: CryptoProvider,
  entropy: Bytes,
  wrappedPrivateKey: Base64,
): Promise<AccountKeys> {
  const key = await deriveSymmetricKey(crypto, entropy, 'private_key_wrapping');
  const envelope = crypto.decodeBase64(wrappedPrivateKey);
  const pkcs8 = await decryptBytes(crypto, key, envelope, PRIVATE_KEY_DATA);
  const privateKey = await crypto.subtle.importKey('pkcs8', pkcs8, X25519, true, ['deriveBits']);
  const publicKey = await computePublicKey(crypto, privateKey);
  return {
    publicKey,
    privateKey,
    ownWrappingKey: await deriveWrappingKey(crypto, { privateKey, publicKey }, publicKey, 'sender'),
    cacheKey: await deriveSymmetricKey(crypto, entropy, 'cache'),
    ownerDataKey: await deriveSymmetricKey(crypto, entropy, 'owner_data'),
    backupKey: await deriveBackupKey(crypto, entropy),
    accountAuthKey: await deriveAccountAuthKey(crypto, entropy),
  };
}
