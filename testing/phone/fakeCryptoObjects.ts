/** The C++ objects beneath react-native-quick-crypto, for the algorithms that the app uses. */
import * as nodeCrypto from 'node:crypto';

import { argon2id } from 'hash-wasm';

/** quick-crypto's `KeyType` enum. */
const KEY_TYPES = { secret: 0, public: 1, private: 2 };

/** The DER headers that precede the 32 bytes of an X25519 key. */
const SPKI_HEADER = Buffer.from('302a300506032b656e032100', 'hex');
const PKCS8_HEADER = Buffer.from('302e020100300506032b656e04220420', 'hex');

const copyToArrayBuffer = (bytes: Uint8Array) => Uint8Array.from(bytes).buffer;

/** Nitro refuses a typed array where a method takes an `ArrayBuffer`. */
function readArrayBuffer(buffer: ArrayBuffer): Buffer {
  if (ArrayBuffer.isView(buffer)) {
    throw new TypeError('Expected an ArrayBuffer, received a typed array');
  }
  return Buffer.from(buffer.slice(0));
}

function createX25519Key(keyType: number, rawKey: Buffer): nodeCrypto.KeyObject {
  const header = keyType === KEY_TYPES.public ? SPKI_HEADER : PKCS8_HEADER;
  const input = { key: Buffer.concat([header, rawKey]), format: 'der' } as const;
  return keyType === KEY_TYPES.public
    ? nodeCrypto.createPublicKey({ ...input, type: 'spki' })
    : nodeCrypto.createPrivateKey({ ...input, type: 'pkcs8' });
}

function createKeyObjectHandle() {
  let keyType = KEY_TYPES.secret;
  let rawKey: Buffer = Buffer.alloc(0);
  const getHeader = () => (keyType === KEY_TYPES.public ? SPKI_HEADER : PKCS8_HEADER);

  // Without a `format`, a key is its raw bytes. With one, it is DER.
  return {
    init(newKeyType: number, key: ArrayBuffer, format?: number) {
      keyType = newKeyType;
      rawKey = readArrayBuffer(key).subarray(format === undefined ? 0 : getHeader().length);
      return true;
    },
    exportKey: (format?: number) =>
      copyToArrayBuffer(format === undefined ? rawKey : Buffer.concat([getHeader(), rawKey])),
    exportJwk: (jwk: object) => ({
      ...jwk,
      ...createX25519Key(keyType, rawKey).export({ format: 'jwk' }),
    }),
  };
}

function createEdKeyPair() {
  const { publicKey, privateKey } = nodeCrypto.generateKeyPairSync('x25519');
  return {
    setCurve() {},
    async generateKeyPair() {},
    getPublicKey: () => copyToArrayBuffer(publicKey.export({ format: 'der', type: 'spki' })),
    getPrivateKey: () => copyToArrayBuffer(privateKey.export({ format: 'der', type: 'pkcs8' })),
    diffieHellman: (rawPrivateKey: ArrayBuffer, rawPublicKey: ArrayBuffer) =>
      copyToArrayBuffer(
        nodeCrypto.diffieHellman({
          privateKey: createX25519Key(KEY_TYPES.private, readArrayBuffer(rawPrivateKey)),
          publicKey: createX25519Key(KEY_TYPES.public, readArrayBuffer(rawPublicKey)),
        }),
      ),
  };
}

interface CipherArguments {
  isCipher: boolean;
  cipherType: nodeCrypto.CipherGCMTypes;
  cipherKey: ArrayBuffer;
  iv: ArrayBuffer;
}

function createCipher({ isCipher, cipherType, cipherKey, iv }: CipherArguments) {
  const encryptor = nodeCrypto.createCipheriv(
    cipherType,
    readArrayBuffer(cipherKey),
    readArrayBuffer(iv),
  );
  const decryptor = nodeCrypto.createDecipheriv(
    cipherType,
    readArrayBuffer(cipherKey),
    readArrayBuffer(iv),
  );
  const cipher = isCipher ? encryptor : decryptor;
  return {
    setAAD: (data: ArrayBuffer) => void cipher.setAAD(readArrayBuffer(data)),
    update: (data: ArrayBuffer) => copyToArrayBuffer(cipher.update(readArrayBuffer(data))),
    final: () => copyToArrayBuffer(cipher.final()),
    getAuthTag: () => copyToArrayBuffer(encryptor.getAuthTag()),
    setAuthTag: (tag: ArrayBuffer) => void decryptor.setAuthTag(readArrayBuffer(tag)),
  };
}

function createHash() {
  let hash: nodeCrypto.Hash;
  return {
    createHash(algorithm: string) {
      hash = nodeCrypto.createHash(algorithm);
    },
    update: (data: ArrayBuffer) => void hash.update(readArrayBuffer(data)),
    digest: () => copyToArrayBuffer(hash.digest()),
  };
}

type HkdfArguments = [
  digest: string,
  key: ArrayBuffer,
  salt: ArrayBuffer,
  info: ArrayBuffer,
  length: number,
];

function deriveKeySync(...[digest, key, salt, info, length]: HkdfArguments) {
  return nodeCrypto.hkdfSync(
    digest,
    readArrayBuffer(key),
    readArrayBuffer(salt),
    readArrayBuffer(info),
    length,
  );
}

async function hashArgon2(
  _algorithm: 'argon2id',
  message: ArrayBuffer,
  nonce: ArrayBuffer,
  parallelism: number,
  hashLength: number,
  memorySize: number,
  iterations: number,
) {
  const inputs = { password: readArrayBuffer(message), salt: readArrayBuffer(nonce) };
  const costs = { parallelism, hashLength, memorySize, iterations };
  return copyToArrayBuffer(await argon2id({ ...inputs, ...costs, outputType: 'binary' }));
}

function randomFillSync(buffer: ArrayBuffer, offset: number, size: number) {
  nodeCrypto.randomFillSync(new Uint8Array(buffer, offset, size));
  return buffer;
}

const utilities = {
  bufferToString: (buffer: ArrayBuffer, encoding: BufferEncoding, start: number, end: number) =>
    readArrayBuffer(buffer).toString(encoding, start, end),
};

const HYBRID_OBJECT_FACTORIES = {
  Argon2: () => ({ hash: hashArgon2 }),
  // Created at import, for functions that the app does not call.
  Cipher: () => ({}),
  CipherFactory: () => ({ createCipher }),
  EdKeyPair: createEdKeyPair,
  Hash: createHash,
  Hkdf: () => ({ deriveKeySync }),
  KeyObjectHandle: createKeyObjectHandle,
  Random: () => ({ randomFillSync }),
  Utils: () => utilities,
};

export const fakeNitroModules = {
  NitroModules: {
    createHybridObject(name: keyof typeof HYBRID_OBJECT_FACTORIES) {
      return HYBRID_OBJECT_FACTORIES[name]();
    },
  },
};
