import { createWebCryptoProvider } from '../platform/web/cryptoProvider';
import { computeKeyFingerprint } from './keyFingerprint';

const crypto = createWebCryptoProvider();
const createPublicKey = (byte: number) => crypto.encodeBase64(new Uint8Array(32).fill(byte));
const computeFingerprint = (firstByte: number, secondByte: number) =>
  computeKeyFingerprint(crypto, createPublicKey(firstByte), createPublicKey(secondByte));

describe('computeKeyFingerprint', () => {
  it('returns 8 groups of 5 digits', async () => {
    expect(await computeFingerprint(1, 2)).toMatch(/^\d{5}( \d{5}){7}$/);
  });

  it('is the same for both people', async () => {
    expect(await computeFingerprint(1, 2)).toBe(await computeFingerprint(2, 1));
  });

  it('changes when one key changes', async () => {
    expect(await computeFingerprint(1, 2)).not.toBe(await computeFingerprint(1, 3));
  });
});
