import { createTestDocument } from '../../testing/documentFactory';
import { CHUNK_OVERHEAD_BYTES } from '../domain/documents/chunkLayout';
import { createWebCryptoProvider } from '../platform/web/cryptoProvider';
import { type ChunkContext, createChunkCipher } from './chunkCipher';

const crypto = createWebCryptoProvider();
const document = createTestDocument({ payload: { chunk_count: 3 } });
const plaintext = crypto.encodeUtf8('Last will and testament');

async function encryptSecondChunk() {
  return (await createChunkCipher(crypto, document)).encryptChunk(1, plaintext);
}

it('decrypts a chunk at its own index', async () => {
  const cipher = await createChunkCipher(crypto, document);

  expect(await cipher.decryptChunk(1, await encryptSecondChunk())).toEqual(plaintext);
});

it('adds exactly the overhead that the server expects', async () => {
  expect(await encryptSecondChunk()).toHaveLength(plaintext.length + CHUNK_OVERHEAD_BYTES);
});

it('uses a new nonce for each encryption', async () => {
  expect(await encryptSecondChunk()).not.toEqual(await encryptSecondChunk());
});

it.each<[string, number, ChunkContext]>([
  ['at another index', 2, document],
  [
    'under a lower chunk count',
    1,
    { ...document, payload: { ...document.payload, chunk_count: 2 } },
  ],
  ['in another document', 1, { ...document, id: 'other-document' }],
  ['in another vault', 1, { ...document, vault_id: 'other-vault' }],
])('rejects a chunk %s', async (_case, chunkIndex, context) => {
  const cipher = await createChunkCipher(crypto, context);

  await expect(cipher.decryptChunk(chunkIndex, await encryptSecondChunk())).rejects.toMatchObject({
    code: 'decryption_failed',
  });
});
