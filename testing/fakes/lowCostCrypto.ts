import type { CryptoProvider } from '../../src/platform/types';
import { createWebCryptoProvider } from '../../src/platform/web/cryptoProvider';

/** The real provider with Argon2id at its minimum cost, for tests that set up many PINs. */
export function createLowCostCrypto(): CryptoProvider {
  const crypto = createWebCryptoProvider();
  return {
    ...crypto,
    deriveArgon2id: parameters =>
      crypto.deriveArgon2id({ ...parameters, memoryKib: 8, passCount: 1 }),
  };
}
