import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import {
  argon2,
  bufferToString,
  getRandomValues,
  randomUUID,
  subtle,
} from 'react-native-quick-crypto';

import type { Argon2Parameters, Bytes, CryptoProvider } from '../types';

function deriveArgon2id(parameters: Argon2Parameters): Promise<Bytes> {
  return new Promise((resolve, reject) => {
    const options = {
      message: parameters.password,
      nonce: parameters.salt,
      memory: parameters.memoryKib,
      passes: parameters.passCount,
      parallelism: 1,
      tagLength: parameters.outputLength,
    };
    argon2('argon2id', options, (error, output) =>
      error ? reject(error) : resolve(new Uint8Array(output)),
    );
  });
}

export function createNativeCryptoProvider(): CryptoProvider {
  return {
    // quick-crypto implements Web Crypto but declares its own key and algorithm types.
    subtle: subtle as unknown as SubtleCrypto,
    getRandomBytes(length) {
      const bytes = new Uint8Array(length);
      getRandomValues(bytes);
      return bytes;
    },
    createUuid: () => randomUUID(),
    deriveArgon2id,
    encodeBase64: bytes => fromByteArray(bytes),
    decodeBase64: text => toByteArray(text) as Bytes,
    encodeUtf8: text => new TextEncoder().encode(text),
    // Hermes has no TextDecoder.
    decodeUtf8: ({ buffer, byteOffset, byteLength }) =>
      bufferToString(buffer as ArrayBuffer, 'utf8', byteOffset, byteOffset + byteLength),
  };
}
