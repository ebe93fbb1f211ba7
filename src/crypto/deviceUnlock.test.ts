import { createWebCryptoProvider } from '../platform/web/cryptoProvider';
import {
  createDeviceSecret,
  createPinParameters,
  decryptAccountSecrets,
  encryptAccountSecrets,
  stretchPin,
} from './deviceUnlock';

const crypto = createWebCryptoProvider();
const secrets = { entropy: 'ZW50cm9weQ==', wrapped_private_key: 'a2V5' };
const parameters = createPinParameters(crypto);
const REFUSAL = { code: 'decryption_failed' };

async function encryptSecrets() {
  const pin = await stretchPin(crypto, '135790', parameters);
  const factors = { userId: 'user', pin, deviceSecret: createDeviceSecret(crypto) };
  return { factors, ciphertext: await encryptAccountSecrets(crypto, secrets, factors) };
}

describe('account secrets on a device', () => {
  it('decrypt with the PIN and the device secret', async () => {
    const { factors, ciphertext } = await encryptSecrets();
    expect(await decryptAccountSecrets(crypto, ciphertext, factors)).toEqual(secrets);
  });

  it('do not decrypt with another PIN', async () => {
    const { factors, ciphertext } = await encryptSecrets();
    const pin = await stretchPin(crypto, '135791', parameters);
    const result = decryptAccountSecrets(crypto, ciphertext, { ...factors, pin });
    await expect(result).rejects.toMatchObject(REFUSAL);
  });

  it('do not decrypt with another device secret', async () => {
    const { factors, ciphertext } = await encryptSecrets();
    const deviceSecret = createDeviceSecret(crypto);
    const result = decryptAccountSecrets(crypto, ciphertext, { ...factors, deviceSecret });
    await expect(result).rejects.toMatchObject(REFUSAL);
  });

  it('do not decrypt with the PIN proof that the server receives', async () => {
    const { factors, ciphertext } = await encryptSecrets();
    const pin = { ...factors.pin, keyMaterial: crypto.decodeBase64(factors.pin.proof) };
    const result = decryptAccountSecrets(crypto, ciphertext, { ...factors, pin });
    await expect(result).rejects.toMatchObject(REFUSAL);
  });
});
