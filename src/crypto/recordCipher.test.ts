import { createWebCryptoProvider } from '../platform/web/cryptoProvider';
import { createRecordKey } from './keyWrapping';
import { decryptRecord, encryptRecord, type RecordContext } from './recordCipher';

const crypto = createWebCryptoProvider();
const recordKey = createRecordKey(crypto);
const payload = { title: 'SBI Savings' };
const context: RecordContext = {
  record_type: 'item',
  vault_id: 'vault',
  id: 'item',
  version: 1,
  key_version: 1,
  kind: 'asset',
  category: 'bank_account',
};
const REFUSAL = { code: 'decryption_failed' };

const encryptPayload = () => encryptRecord(crypto, recordKey, payload, context);

describe('record ciphertext', () => {
  it('decrypts under its own key and context', async () => {
    expect(await decryptRecord(crypto, recordKey, await encryptPayload(), context)).toEqual(
      payload,
    );
  });

  it('has a new nonce each time', async () => {
    expect((await encryptPayload()).nonce).not.toBe((await encryptPayload()).nonce);
  });

  it.each([
    ['swapped to another item', { id: 'other' }],
    ['swapped to another vault', { vault_id: 'other' }],
    ['swapped to a document', { record_type: 'document' }],
    ['replayed as a later version', { version: 2 }],
    ['replayed under a later key version', { key_version: 2 }],
    ['relabelled with another kind', { kind: 'liability' }],
    ['relabelled with another category', { category: 'property' }],
  ] as const)('is refused when %s', async (_description, changes) => {
    const record = await encryptPayload();
    const result = decryptRecord(crypto, recordKey, record, { ...context, ...changes });
    await expect(result).rejects.toMatchObject(REFUSAL);
  });

  it.each(['ciphertext', 'nonce'] as const)('is refused with an altered %s', async field => {
    const record = await encryptPayload();
    const bytes = crypto
      .decodeBase64(record[field])
      .map((byte, index) => (index ? byte : 255 - byte));
    const alteredRecord = { ...record, [field]: crypto.encodeBase64(bytes) };
    const result = decryptRecord(crypto, recordKey, alteredRecord, context);
    await expect(result).rejects.toMatchObject(REFUSAL);
  });

  it('is refused under another key', async () => {
    const result = decryptRecord(crypto, createRecordKey(crypto), await encryptPayload(), context);
    await expect(result).rejects.toMatchObject(REFUSAL);
  });
});
