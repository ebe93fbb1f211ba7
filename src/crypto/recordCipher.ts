import type { EncryptedRecord, ItemRecord } from '../domain/records';
import type { CryptoProvider } from '../platform/types';
import { type AssociatedData, decryptDetached, encryptDetached, importSymmetricKey } from './aead';
import type { RecordKey } from './keyTypes';

type RecordPosition = Pick<EncryptedRecord, 'vault_id' | 'id' | 'version' | 'key_version'>;

/** The stored fields that a record's ciphertext is bound to. It does not open under any others. */
export type RecordContext =
  | ({ record_type: 'item' } & RecordPosition & Pick<ItemRecord, 'kind' | 'category'>)
  | ({ record_type: 'document' } & RecordPosition);

export type RecordCiphertext = Pick<EncryptedRecord, 'ciphertext' | 'nonce'>;

function getAssociatedData(context: RecordContext): AssociatedData {
  const position = [context.vault_id, context.id, context.version, context.key_version];
  return context.record_type === 'item'
    ? ['item', ...position, context.kind, context.category]
    : ['document', ...position];
}

export async function encryptRecord(
  crypto: CryptoProvider,
  recordKey: RecordKey,
  payload: unknown,
  context: RecordContext,
): Promise<RecordCiphertext> {
  const key = await importSymmetricKey(crypto, crypto.decodeBase64(recordKey));
  const plaintext = crypto.encodeUtf8(JSON.stringify(payload));
  const result = await encryptDetached(crypto, key, plaintext, getAssociatedData(context));
  return {
    ciphertext: crypto.encodeBase64(result.ciphertext),
    nonce: crypto.encodeBase64(result.nonce),
  };
}

/** Returns the parsed JSON. An editor can write any JSON, so the caller validates it. */
export async function decryptRecord(
  crypto: CryptoProvider,
  recordKey: RecordKey,
  record: RecordCiphertext,
  context: RecordContext,
): Promise<unknown> {
  const key = await importSymmetricKey(crypto, crypto.decodeBase64(recordKey));
  const encrypted = {
    ciphertext: crypto.decodeBase64(record.ciphertext),
    nonce: crypto.decodeBase64(record.nonce),
  };
  const plaintext = await decryptDetached(crypto, key, encrypted, getAssociatedData(context));
  return JSON.parse(crypto.decodeUtf8(plaintext)) as unknown;
}
