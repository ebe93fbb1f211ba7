import { createWebCryptoProvider } from '../platform/web/cryptoProvider';
import { createKeyPair, deriveAccountKeys } from './accountKeys';
import type { AccountKeys } from './keyTypes';
import {
  createRecordKey,
  deriveWrappingKey,
  type RecordKeyContext,
  unwrapRecordKey,
  wrapRecordKey,
} from './keyWrapping';

const crypto = createWebCryptoProvider();
const recordKey = createRecordKey(crypto);
const context: RecordKeyContext = { record_type: 'item', vault_id: 'v', id: 'i', key_version: 1 };
const REFUSAL = { code: 'decryption_failed' };

let owner: AccountKeys;
let grantee: AccountKeys;
let unrelatedUser: AccountKeys;

async function createKeys(): Promise<AccountKeys> {
  const entropy = crypto.getRandomBytes(32);
  const keyPair = await createKeyPair(crypto, entropy);
  return deriveAccountKeys(crypto, entropy, keyPair.wrapped_private_key);
}

async function wrapKey(sender: AccountKeys, recipient: AccountKeys): Promise<string> {
  const wrappingKey = await deriveWrappingKey(crypto, sender, recipient.publicKey, 'sender');
  return wrapRecordKey(crypto, wrappingKey, recordKey, context);
}

async function unwrapOwnerKey(recipient: AccountKeys, wrappedKey: string, keyContext = context) {
  const wrappingKey = await deriveWrappingKey(crypto, recipient, owner.publicKey, 'recipient');
  return unwrapRecordKey(crypto, wrappingKey, wrappedKey, keyContext);
}

beforeAll(async () => {
  [owner, grantee, unrelatedUser] = await Promise.all([createKeys(), createKeys(), createKeys()]);
});

describe('a wrapped record key', () => {
  it('opens for its recipient', async () => {
    expect(await unwrapOwnerKey(grantee, await wrapKey(owner, grantee))).toBe(recordKey);
  });

  it('is refused for anyone else', async () => {
    const result = unwrapOwnerKey(unrelatedUser, await wrapKey(owner, grantee));
    await expect(result).rejects.toMatchObject(REFUSAL);
  });

  it('is refused when someone other than the owner made it', async () => {
    const result = unwrapOwnerKey(grantee, await wrapKey(unrelatedUser, grantee));
    await expect(result).rejects.toMatchObject(REFUSAL);
  });

  it('is refused when it is reflected to its sender', async () => {
    const result = unwrapOwnerKey(grantee, await wrapKey(grantee, owner));
    await expect(result).rejects.toMatchObject(REFUSAL);
  });

  it.each([
    ['swapped to another record', { id: 'other' }],
    ['swapped to another vault', { vault_id: 'other' }],
    ['swapped to a document', { record_type: 'document' }],
    ['replayed after a rotation', { key_version: 2 }],
  ] as const)('is refused when %s', async (_description, changes) => {
    const wrappedKey = await wrapKey(owner, grantee);
    const result = unwrapOwnerKey(grantee, wrappedKey, { ...context, ...changes });
    await expect(result).rejects.toMatchObject(REFUSAL);
  });

  it('is refused when altered', async () => {
    const bytes = crypto.decodeBase64(await wrapKey(owner, grantee));
    const alteredBytes = bytes.map((byte, index) => (index === 20 ? 255 - byte : byte));
    const result = unwrapOwnerKey(grantee, crypto.encodeBase64(alteredBytes));
    await expect(result).rejects.toMatchObject(REFUSAL);
  });
});
