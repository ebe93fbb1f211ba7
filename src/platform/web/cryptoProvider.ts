import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { argon2id } from 'hash-wasm';

import type { Argon2Parameters, Bytes, CryptoProvider } from '../types';

async function deriveArgon2id(parameters: Argon2Parameters): Promise<Bytes> {
  const output = await argon2id({
    password: parameters.password,
    salt: parameters.salt,
    memorySize: parameters.memoryKib,
    iterations: parameters.passCount,
    parallelism: 1,
    hashLength: parameters.outputLength,
    outputType: 'binary',
  });
  return new Uint8Array(output);
}

/** Uses no DOM global, so it also runs under Node. */
export function createWebCryptoProvider(): CryptoProvider {
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();

  return {
    subtle: crypto.subtle,
    getRandomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
    createUuid: () => crypto.randomUUID(),
    deriveArgon2id,
    encodeBase64: bytes => toBase64(bytes),
    decodeBase64: text => fromBase64(text),
    encodeUtf8: text => encoder.encode(text),
    decodeUtf8: bytes => decoder.decode(bytes),
  };
}
