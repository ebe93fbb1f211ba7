import { randomBytes, randomUUID } from 'node:crypto';

import {
  CHUNK_OVERHEAD_BYTES,
  CHUNK_PLAINTEXT_BYTES,
} from '../../../src/domain/documents/chunkLayout';
import { MAX_DOCUMENT_BYTES, MAX_DOCUMENT_BYTES_PER_VAULT } from '../../../src/domain/limits';
import {
  beginDocumentUploadOperation,
  cancelDocumentUploadOperation,
  createDocumentOperation,
  deleteDocumentOperation,
  downloadDocumentChunkOperation,
  restoreDocumentOperation,
  updateDocumentOperation,
  uploadDocumentChunkOperation,
} from '../../../src/domain/operations/documentOperations';
import { DAY_MS } from '../../../src/domain/primitives';
import { createAccountRecord } from '../../../testing/server/accountRecord';
import { readAllDocuments } from '../../../testing/server/storedDocuments';
import { setUpTestServer } from '../../../testing/server/testServer';
import { ABANDONED_UPLOAD_AGE_MS } from './blobStore';
import { purgeDocuments, purgeVaultDocuments } from './purgeDocuments';
import { UPLOAD_REFERENCE_LIFETIME_MS } from './uploadReference';

const server = setUpTestServer();
const SIZE_BYTES = 100;
let ownerId: string;

beforeEach(async () => {
  ownerId = (await createAccountRecord(server)).id;
});

const createBase64 = (length: number) => randomBytes(length).toString('base64');

function createMetadata(documentId: string) {
  const encrypted = { ciphertext: createBase64(60), nonce: createBase64(12) };
  return { ...encrypted, document_id: documentId, item_ids: [], link_proof: createBase64(28) };
}

async function beginUpload(sizeBytes = SIZE_BYTES, blobRef: string = randomUUID()) {
  const input = { blob_ref: blobRef, size_bytes: sizeBytes };
  return { blobRef, ...(await server.callOperation(ownerId, beginDocumentUploadOperation, input)) };
}

function uploadChunk(
  reference: string,
  { length = SIZE_BYTES, index = 0, callerId = ownerId } = {},
) {
  return server.callOperation(callerId, uploadDocumentChunkOperation, {
    upload_reference: reference,
    chunk_index: index,
    ciphertext: createBase64(length + CHUNK_OVERHEAD_BYTES),
  });
}

function createRecord(blobRef: string, documentId: string = randomUUID(), callerId = ownerId) {
  return server.callOperation(callerId, createDocumentOperation, {
    ...createMetadata(documentId),
    blob_ref: blobRef,
    mime: 'application/pdf',
    wrapped_doc_key_owner: createBase64(60),
  });
}

async function storeDocument() {
  const { blobRef, upload_reference } = await beginUpload();
  const document_id = randomUUID();
  await uploadChunk(upload_reference);
  await createRecord(blobRef, document_id);
  return { blobRef, document_id };
}

async function storeDeletedDocument() {
  const document = await storeDocument();
  await server.callOperation(ownerId, deleteDocumentOperation, document);
  return document;
}

const readVault = async () => (await server.collections.vaults.doc(ownerId).get()).data();
const readRecord = async (id: string) => (await server.collections.documents.doc(id).get()).data();

function setDocumentBytes(documentBytes: number) {
  return server.collections.vaults.doc(ownerId).update({ document_bytes: documentBytes });
}

async function isBlobStored(blobRef: string): Promise<boolean> {
  const blob = server.dependencies.firestore.doc(`documentBlobs/${blobRef}`);
  return (await blob.get()).exists || Object.keys(await readAllDocuments(blob)).length > 0;
}

describe('uploading', () => {
  it('refuses a document over 10 MB', async () => {
    await expect(beginUpload(MAX_DOCUMENT_BYTES + 1)).rejects.toMatchObject({
      code: 'file_too_large',
    });
  });

  it('counts an unfinished upload toward the 1 GB limit', async () => {
    await setDocumentBytes(MAX_DOCUMENT_BYTES_PER_VAULT - SIZE_BYTES);
    await beginUpload();

    await expect(beginUpload(1)).rejects.toMatchObject({ code: 'storage_limit_reached' });
  });

  it('reserves the bytes of a resumed upload once', async () => {
    const { blobRef } = await beginUpload();

    await beginUpload(SIZE_BYTES, blobRef);

    expect(await readVault()).toMatchObject({ document_bytes: SIZE_BYTES });
  });

  it('refuses a chunk larger than the reserved size', async () => {
    const { upload_reference } = await beginUpload();

    await expect(uploadChunk(upload_reference, { length: SIZE_BYTES + 1 })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  it('refuses a chunk after the last one', async () => {
    const { upload_reference } = await beginUpload(CHUNK_PLAINTEXT_BYTES);
    await uploadChunk(upload_reference, { length: CHUNK_PLAINTEXT_BYTES });

    await expect(uploadChunk(upload_reference, { length: 0, index: 1 })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  it('ignores a repeated chunk', async () => {
    const { upload_reference } = await beginUpload();
    await uploadChunk(upload_reference);

    expect(await uploadChunk(upload_reference)).toMatchObject({ stored_chunk_count: 1 });
  });

  it('refuses an expired upload reference', async () => {
    const { upload_reference } = await beginUpload();
    server.clock.advanceTime(UPLOAD_REFERENCE_LIFETIME_MS);

    await expect(uploadChunk(upload_reference)).rejects.toMatchObject({ code: 'upload_expired' });
  });

  it('refuses an upload reference with an extended expiry', async () => {
    const [blobRef, expiresAt, signature] = (await beginUpload()).upload_reference.split('.');

    await expect(uploadChunk(`${blobRef}.${expiresAt}0.${signature}`)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('refuses a record for an incomplete upload', async () => {
    const { blobRef } = await beginUpload();

    await expect(createRecord(blobRef)).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('returns the bytes of a cancelled upload to the vault', async () => {
    const { blobRef } = await beginUpload();

    await server.callOperation(ownerId, cancelDocumentUploadOperation, { blob_ref: blobRef });

    expect(await readVault()).toMatchObject({ document_bytes: 0 });
  });

  it('keeps the content when the cancellation arrives after the record', async () => {
    const { blobRef } = await storeDocument();

    await server.callOperation(ownerId, cancelDocumentUploadOperation, { blob_ref: blobRef });

    expect(await isBlobStored(blobRef)).toBe(true);
  });
});

describe('changing a document', () => {
  it('applies a repeated update once', async () => {
    const { document_id } = await storeDocument();
    const input = { ...createMetadata(document_id), base_version: 1, key_version: 1 };
    await server.callOperation(ownerId, updateDocumentOperation, input);

    await server.callOperation(ownerId, updateDocumentOperation, input);

    expect(await readRecord(document_id)).toMatchObject({ version: 2 });
  });

  it.each([
    { base_version: 0, key_version: 1 },
    { base_version: 1, key_version: 0 },
  ])('refuses an update based on %j', async versions => {
    const { document_id } = await storeDocument();
    const input = { ...createMetadata(document_id), ...versions };

    await expect(
      server.callOperation(ownerId, updateDocumentOperation, input),
    ).rejects.toMatchObject({ code: 'version_conflict' });
  });

  it('frees the bytes of a twice-deleted document once', async () => {
    const document = await storeDeletedDocument();

    await server.callOperation(ownerId, deleteDocumentOperation, document);

    expect(await readVault()).toMatchObject({ document_bytes: 0 });
  });

  it('refuses a restoration that would exceed the 1 GB limit', async () => {
    const document = await storeDeletedDocument();
    await setDocumentBytes(MAX_DOCUMENT_BYTES_PER_VAULT);

    await expect(
      server.callOperation(ownerId, restoreDocumentOperation, document),
    ).rejects.toMatchObject({ code: 'storage_limit_reached' });
  });
});

describe('an unrelated user', () => {
  let unrelatedUserId: string;

  beforeEach(async () => {
    unrelatedUserId = (await createAccountRecord(server)).id;
  });

  it('cannot download a chunk', async () => {
    const input = { ...(await storeDocument()), chunk_index: 0 };

    await expect(
      server.callOperation(unrelatedUserId, downloadDocumentChunkOperation, input),
    ).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it('cannot delete a document', async () => {
    await expect(
      server.callOperation(unrelatedUserId, deleteDocumentOperation, await storeDocument()),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it("cannot use the owner's upload reference", async () => {
    const { upload_reference } = await beginUpload();

    await expect(
      uploadChunk(upload_reference, { callerId: unrelatedUserId }),
    ).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it("cannot create a record for the owner's content", async () => {
    const { blobRef } = await storeDocument();

    await expect(createRecord(blobRef, randomUUID(), unrelatedUserId)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});

describe('purging', () => {
  async function runPurgeAfter(elapsedMs: number): Promise<void> {
    server.clock.advanceTime(elapsedMs);
    await purgeDocuments(server.dependencies);
  }

  it('keeps a deleted document for 30 days', async () => {
    const { blobRef } = await storeDeletedDocument();

    await runPurgeAfter(30 * DAY_MS - 1);

    expect(await isBlobStored(blobRef)).toBe(true);
  });

  it('deletes the record and the content after 30 days', async () => {
    const { blobRef, document_id } = await storeDeletedDocument();

    await runPurgeAfter(30 * DAY_MS);

    expect(await readRecord(document_id)).toBeUndefined();
    expect(await isBlobStored(blobRef)).toBe(false);
    expect(await readVault()).toMatchObject({ purge_version: 1, document_bytes: 0 });
  });

  it('deletes an abandoned upload and leaves the stored document', async () => {
    const stored = await storeDocument();
    const abandoned = await beginUpload();
    await uploadChunk(abandoned.upload_reference);

    await runPurgeAfter(ABANDONED_UPLOAD_AGE_MS);

    expect(await isBlobStored(abandoned.blobRef)).toBe(false);
    expect(await isBlobStored(stored.blobRef)).toBe(true);
    expect(await readVault()).toMatchObject({ document_bytes: SIZE_BYTES });
  });

  it('deletes the documents and unfinished uploads of a deleted account', async () => {
    const stored = await storeDocument();
    const unfinished = await beginUpload();

    await purgeVaultDocuments(server.dependencies.firestore, ownerId);

    expect(await readRecord(stored.document_id)).toBeUndefined();
    expect(await isBlobStored(stored.blobRef)).toBe(false);
    expect(await isBlobStored(unfinished.blobRef)).toBe(false);
  });
});
