import type { Base64 } from '../domain/primitives';
import type { RecordType } from '../domain/records';
import type { CryptoProvider } from '../platform/types';
import { type AssociatedData, decryptBytes, encryptBytes } from './aead';
import { importSymmetricKey, KEY_LENGTH } from './aead';
import { deriveKeyBytes } from './hkdf';
import type { AccountKeys, RecordKey, WrappingKey } from './keyTypes';

/** Identifies one generation of one record's key. */
export interface RecordKeyContext {
  record_type: RecordType;
  vault_id: string;
  id: string;
  key_version: number;
}

/**
 * Static X25519, then HKDF over both public keys in sender, recipient order. Only those two people
 * can derive the key, so a wrap proves who made it. `ownRole` says which of them is calling.
 */
export async function deriveWrappingKey(
  crypto: CryptoProvider,
  ownKeys: Pick<AccountKeys, 'privateKey' | 'publicKey'>,
  peerPublicKey: Base64,
  ownRole: 'sender' | 'recipient',
): Promise<WrappingKey> {
  const peerKeyBytes = crypto.decodeBase64(peerPublicKey);
  const peerKey = await crypto.subtle.importKey('raw', peerKeyBytes, { name: 'X25519' }, true, []);
  const sharedSecret = await crypto.subtle.deriveBits(
    { name: 'X25519', public: peerKey },
    ownKeys.privateKey,
    KEY_LENGTH * 8,
  );
  const label =
    ownRole === 'sender'
      ? `wrapping:${ownKeys.publicKey}:${peerPublicKey}`
      : `wrapping:${peerPublicKey}:${ownKeys.publicKey}`;
  const rawKey = await deriveKeyBytes(crypto, new Uint8Array(sharedSecret), label);
  return importSymmetricKey(crypto, rawKey);
}

export function createRecordKey(crypto: CryptoProvider): RecordKey {
  return crypto.encodeBase64(crypto.getRandomBytes(KEY_LENGTH)) as RecordKey;
}

function getAssociatedData(context: RecordKeyContext): AssociatedData {
  return ['record_key', context.record_type, context.vault_id, context.id, context.key_version];
}

export async function wrapRecordKey(
  crypto: CryptoProvider,
  wrappingKey: WrappingKey,
  recordKey: RecordKey,
  context: RecordKeyContext,
): Promise<Base64> {
  const rawKey = crypto.decodeBase64(recordKey);
  const envelope = await encryptBytes(crypto, wrappingKey, rawKey, getAssociatedData(context));
  return crypto.encodeBase64(envelope);
}

export async function unwrapRecordKey(
  crypto: CryptoProvider,
  wrappingKey: WrappingKey,
  wrappedKey: Base64,
  context: RecordKeyContext,
): Promise<RecordKey> {
  const envelope = crypto.decodeBase64(wrappedKey);
  const rawKey = await decryptBytes(crypto, wrappingKey, envelope, getAssociatedData(context));
  return crypto.encodeBase64(rawKey) as RecordKey;
}
