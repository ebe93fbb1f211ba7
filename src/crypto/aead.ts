import { AppError } from '../domain/errors';
import type { Base64 } from '../domain/primitives';
import type { Bytes, CryptoProvider } from '../platform/types';
import type { SymmetricKey } from './keyTypes';

export const KEY_LENGTH = 32;
export const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;
/** What `encryptBytes` adds to the length of its plaintext. */
export const ENVELOPE_OVERHEAD_BYTES = NONCE_LENGTH + TAG_LENGTH;
const FORMAT_VERSION = 1;

/** A purpose label, then the values that bind a ciphertext to its position. */
export type AssociatedData = readonly [purpose: string, ...values: (string | number)[]];

export interface DetachedCiphertext {
  nonce: Bytes;
  ciphertext: Bytes;
}

function createAlgorithm(crypto: CryptoProvider, nonce: Bytes, associatedData: AssociatedData) {
  const additionalData = crypto.encodeUtf8(JSON.stringify([FORMAT_VERSION, ...associatedData]));
  return { name: 'AES-GCM', iv: nonce, additionalData };
}

export async function importSymmetricKey<Role extends string>(
  crypto: CryptoProvider,
  rawKey: Bytes,
): Promise<SymmetricKey<Role>> {
  const key = await crypto.subtle.importKey('raw', rawKey, 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  return key as SymmetricKey<Role>;
}

/** Returns the ciphertext and its tag. `nonce` must never repeat under `key`. */
export async function encryptWithNonce(
  crypto: CryptoProvider,
  key: SymmetricKey,
  nonce: Bytes,
  plaintext: Bytes,
  associatedData: AssociatedData,
): Promise<Bytes> {
  const algorithm = createAlgorithm(crypto, nonce, associatedData);
  return new Uint8Array(await crypto.subtle.encrypt(algorithm, key, plaintext));
}

export async function encryptDetached(
  crypto: CryptoProvider,
  key: SymmetricKey,
  plaintext: Bytes,
  associatedData: AssociatedData,
): Promise<DetachedCiphertext> {
  const nonce = crypto.getRandomBytes(NONCE_LENGTH);
  const ciphertext = await encryptWithNonce(crypto, key, nonce, plaintext, associatedData);
  return { nonce, ciphertext };
}

export async function decryptDetached(
  crypto: CryptoProvider,
  key: SymmetricKey,
  { nonce, ciphertext }: DetachedCiphertext,
  associatedData: AssociatedData,
): Promise<Bytes> {
  const algorithm = createAlgorithm(crypto, nonce, associatedData);
  try {
    return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, ciphertext));
  } catch {
    throw new AppError('decryption_failed', `Authentication failed for ${associatedData[0]}`);
  }
}

/** Returns the nonce followed by the ciphertext and its tag. */
export async function encryptBytes(
  crypto: CryptoProvider,
  key: SymmetricKey,
  plaintext: Bytes,
  associatedData: AssociatedData,
): Promise<Bytes> {
  const { nonce, ciphertext } = await encryptDetached(crypto, key, plaintext, associatedData);
  const envelope = new Uint8Array(NONCE_LENGTH + ciphertext.length);
  envelope.set(nonce);
  envelope.set(ciphertext, NONCE_LENGTH);
  return envelope;
}

export function decryptBytes(
  crypto: CryptoProvider,
  key: SymmetricKey,
  envelope: Bytes,
  associatedData: AssociatedData,
): Promise<Bytes> {
  const nonce = envelope.subarray(0, NONCE_LENGTH);
  const ciphertext = envelope.subarray(NONCE_LENGTH);
  return decryptDetached(crypto, key, { nonce, ciphertext }, associatedData);
}

export async function encryptText(
  crypto: CryptoProvider,
  key: SymmetricKey,
  text: string,
  associatedData: AssociatedData,
): Promise<Base64> {
  const plaintext = crypto.encodeUtf8(text);
  return crypto.encodeBase64(await encryptBytes(crypto, key, plaintext, associatedData));
}

export function encryptJson(
  crypto: CryptoProvider,
  key: SymmetricKey,
  value: unknown,
  associatedData: AssociatedData,
): Promise<Base64> {
  return encryptText(crypto, key, JSON.stringify(value), associatedData);
}

export async function decryptJson(
  crypto: CryptoProvider,
  key: SymmetricKey,
  envelope: Base64,
  associatedData: AssociatedData,
): Promise<unknown> {
  const plaintext = await decryptBytes(crypto, key, crypto.decodeBase64(envelope), associatedData);
  return JSON.parse(crypto.decodeUtf8(plaintext)) as unknown;
}
