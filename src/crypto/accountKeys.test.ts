import { createWebCryptoProvider } from '../platform/web/cryptoProvider';
import { createKeyPair, deriveAccountKeys, deriveBackupKey } from './accountKeys';
import { decryptJson, encryptJson } from './aead';

const crypto = createWebCryptoProvider();

async function createAccount() {
  const entropy = crypto.getRandomBytes(32);
  const keyPair = await createKeyPair(crypto, entropy);
  const keys = await deriveAccountKeys(crypto, entropy, keyPair.wrapped_private_key);
  return { entropy, keyPair, keys };
}

describe('account keys', () => {
  it('recomputes the registered public key from the private key', async () => {
    const { keyPair, keys } = await createAccount();
    expect(keys.publicKey).toBe(keyPair.public_key);
  });

  it("refuses another account's wrapped private key", async () => {
    const [own, other] = await Promise.all([createAccount(), createAccount()]);
    await expect(
      deriveAccountKeys(crypto, own.entropy, other.keyPair.wrapped_private_key),
    ).rejects.toMatchObject({ code: 'decryption_failed' });
  });

  it('derives the backup key from the entropy alone', async () => {
    const { entropy, keys } = await createAccount();
    const envelope = await encryptJson(crypto, keys.backupKey, 'content', ['test']);
    const backupKey = await deriveBackupKey(crypto, entropy);
    expect(await decryptJson(crypto, backupKey, envelope, ['test'])).toBe('content');
  });

  it.each(['ownerDataKey', 'backupKey', 'ownWrappingKey'] as const)(
    'derives a %s that differs from the cache key',
    async keyName => {
      const { keys } = await createAccount();
      const envelope = await encryptJson(crypto, keys.cacheKey, 'content', ['test']);
      await expect(decryptJson(crypto, keys[keyName], envelope, ['test'])).rejects.toMatchObject({
        code: 'decryption_failed',
      });
    },
  );
});
