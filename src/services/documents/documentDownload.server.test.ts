import { createNewDocument, createTestPdf } from '../../../testing/documentFactory';
import { addDocument, openDocumentContent } from '../../../testing/server/documentScenarios';
import {
  createTestAccount,
  restoreTestAccount,
  type SignedInDevice,
} from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { CHUNK_PLAINTEXT_BYTES } from '../../domain/documents/chunkLayout';

const server = setUpTestServer();
const pdf = createTestPdf(5.5 * CHUNK_PLAINTEXT_BYTES);
/** A second device of the owner, which has the record but none of the content. */
let device: SignedInDevice;
let documentId: string;

beforeEach(async () => {
  const owner = await createTestAccount(server);
  documentId = await addDocument(owner, createNewDocument({ bytes: pdf }));
  device = await restoreTestAccount(server, owner);
});

const openContent = () => openDocumentContent(device, device.userId, documentId);

async function getChunkReference(chunkIndex: number) {
  const record = (await server.collections.documents.doc(documentId).get()).data();
  return server.dependencies.firestore.doc(
    `documentBlobs/${record?.blob_ref}/chunks/${chunkIndex}`,
  );
}

async function readCiphertext(chunkIndex: number): Promise<Buffer> {
  return (await (await getChunkReference(chunkIndex)).get()).get('ciphertext') as Buffer;
}

async function writeCiphertext(chunkIndex: number, ciphertext: Buffer): Promise<void> {
  await (await getChunkReference(chunkIndex)).set({ ciphertext });
}

async function removeLastChunk(): Promise<void> {
  await (await getChunkReference(5)).delete();
}

async function swapChunks(): Promise<void> {
  const [first, second] = [await readCiphertext(0), await readCiphertext(1)];
  await writeCiphertext(0, second);
  await writeCiphertext(1, first);
}

async function alterChunk(): Promise<void> {
  const ciphertext = await readCiphertext(1);
  ciphertext.writeUInt8(ciphertext.readUInt8(100) ^ 1, 100);
  await writeCiphertext(1, ciphertext);
}

function cancelAfterFirstChunk() {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  return device.session.documents.openDocument(device.userId, documentId, options);
}

it.each([
  ['missing', 'document_incomplete', removeLastChunk],
  ['reordered', 'decryption_failed', swapChunks],
  ['altered', 'decryption_failed', alterChunk],
])('detects a chunk that is %s and leaves no plaintext', async (_case, code, damageBlob) => {
  await damageBlob();

  await expect(openContent()).rejects.toMatchObject({ code });
  expect(device.platform.temporaryFiles.files.size).toBe(0);
});

it('leaves no plaintext after a cancellation', async () => {
  await expect(cancelAfterFirstChunk()).rejects.toMatchObject({ code: 'cancelled' });

  expect(device.platform.temporaryFiles.files.size).toBe(0);
});

it('resumes an interrupted download without fetching a chunk twice', async () => {
  await cancelAfterFirstChunk().catch(() => undefined);

  await openContent();

  const requests = device.network.requests.filter(({ name }) => name === 'downloadDocumentChunk');
  expect(requests).toHaveLength(6);
});

it('opens offline after it was opened once', async () => {
  await openContent();
  device.platform.connectivity.setOnline(false);

  expect((await openContent()).equals(pdf)).toBe(true);
});

it('downloads a chunk again if the offline copy is damaged', async () => {
  await openContent();
  device.platform.fileStorage.files.forEach(content => content.fill(0));

  expect((await openContent()).equals(pdf)).toBe(true);
});

it('removes the decrypted file when the app locks', async () => {
  await openContent();

  device.account.lockApp();

  expect(device.platform.temporaryFiles.files.size).toBe(0);
});

it('reads the content in chunks without adding an offline copy', async () => {
  const chunks: Uint8Array[] = [];

  await device.session.documents.readDocumentContent(device.userId, documentId, async chunk => {
    chunks.push(chunk);
  });

  expect(Buffer.concat(chunks).equals(pdf)).toBe(true);
  expect(device.platform.fileStorage.files.size).toBe(0);
});
