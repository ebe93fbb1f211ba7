import { createDecipheriv } from 'node:crypto';

import { CHUNK_OVERHEAD_BYTES } from '../domain/documents/chunkLayout';
import { createWebCryptoProvider } from '../platform/web/cryptoProvider';
import { type ChunkContext, createChunkDecryptor, createChunkEncryptor } from './chunkCipher';

const crypto = createWebCryptoProvider();
const document: ChunkContext = { id: 'will', vault_id: 'vault', payload: { chunk_count: 3 } };
const plaintext = crypto.encodeUtf8('Last will and testament');

async function encryptSecondChunk() {
  const encryptor = await createChunkEncryptor(crypto, document);
  return { encryptor, ciphertext: await encryptor.encryptChunk(1, plaintext) };
}

it('decrypts a chunk at its own index', async () => {
  const { encryptor, ciphertext } = await encryptSecondChunk();
  const decryptor = await createChunkDecryptor(crypto, document, encryptor.contentKey);

  expect(await decryptor.decryptChunk(1, ciphertext)).toEqual(plaintext);
});

it('writes the documented format', async () => {
  const { encryptor, ciphertext } = await encryptSecondChunk();
  const key = Buffer.from(encryptor.contentKey, 'base64');
  const nonce = Buffer.from('000000000000000000000001', 'hex');
  const decipher = createDecipheriv('aes-256-gcm', key, nonce)
    .setAAD(Buffer.from('[1,"document_chunk","vault","will",1,3]'))
    .setAuthTag(ciphertext.subarray(-16));

  const decrypted = Buffer.concat([decipher.update(ciphertext.subarray(0, -16)), decipher.final()]);

  expect(decrypted.toString()).toBe('Last will and testament');
});

it('adds exactly the overhead that the server expects', async () => {
  const { ciphertext } = await encryptSecondChunk();

  expect(ciphertext).toHaveLength(plaintext.length + CHUNK_OVERHEAD_BYTES);
});

it('uses a new key for each encryption of a document', async () => {
  const first = await encryptSecondChunk();
  const second = await encryptSecondChunk();

  expect(second.encryptor.contentKey).not.toBe(first.encryptor.contentKey);
});

it('refuses to encrypt an index twice under one key', async () => {
  const { encryptor } = await encryptSecondChunk();

  await expect(encryptor.encryptChunk(1, plaintext)).rejects.toThrow('already encrypted');
});

it.each<[string, number, ChunkContext]>([
  ['at another index', 2, document],
  ['under a lower chunk count', 1, { ...document, payload: { chunk_count: 2 } }],
  ['in another document', 1, { ...document, id: 'other-document' }],
  ['in another vault', 1, { ...document, vault_id: 'other-vault' }],
])('rejects a chunk %s', async (_case, chunkIndex, context) => {
  const { encryptor, ciphertext } = await encryptSecondChunk();
  const decryptor = await createChunkDecryptor(crypto, context, encryptor.contentKey);

  await expect(decryptor.decryptChunk(chunkIndex, ciphertext)).rejects.toMatchObject({
    code: 'decryption_failed',
  });
});
