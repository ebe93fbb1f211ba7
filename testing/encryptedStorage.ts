import { createKeyPair, deriveAccountKeys } from '../src/crypto/accountKeys';
import { createEncryptedStorage } from '../src/services/session/encryptedStorage';
import { createFakePlatform } from './fakes/fakePlatform';

/** The encrypted storage of a new account, over `storage`, which is in memory. */
export async function createTestStorage() {
  const { crypto, storage } = createFakePlatform();
  const entropy = crypto.getRandomBytes(32);
  const keyPair = await createKeyPair(crypto, entropy);
  const keys = await deriveAccountKeys(crypto, entropy, keyPair.wrapped_private_key);
  const account = { userId: crypto.createUuid(), email: 'meera@example.com', keys };
  const closeController = new AbortController();
  return {
    storage,
    encryptedStorage: createEncryptedStorage({ crypto, storage }, account, closeController.signal),
    closeSession: () => closeController.abort(),
  };
}
