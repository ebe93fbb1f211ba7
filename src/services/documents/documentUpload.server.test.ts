import { TEST_PIN } from '../../../dev/testLogins';
import { createNewDocument, createTestPdf } from '../../../testing/documentFactory';
import { createTestItemContent } from '../../../testing/itemFactory';
import {
  addDocument,
  listDocuments,
  openDocumentContent,
  syncDocuments,
} from '../../../testing/server/documentScenarios';
import { readAllDocuments } from '../../../testing/server/storedDocuments';
import {
  createTestAccount,
  restoreTestAccount,
  type SignedInDevice,
} from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { addItems } from '../../../testing/server/vaultScenarios';
import { waitUntil } from '../../../testing/waitUntil';
import { CHUNK_PLAINTEXT_BYTES } from '../../domain/documents/chunkLayout';
import { MAX_DOCUMENT_BYTES_PER_VAULT } from '../../domain/limits';

const server = setUpTestServer();
const threeChunkPdf = createTestPdf(2.5 * CHUNK_PLAINTEXT_BYTES);
let owner: SignedInDevice;

beforeEach(async () => {
  owner = await createTestAccount(server);
});

const getState = () => owner.session.documents.state.getState();
const getVaultReference = () => server.collections.vaults.doc(owner.userId);

function listSentChunkIndexes(): number[] {
  return owner.network.requests
    .filter(({ name }) => name === 'uploadDocumentChunk')
    .map(({ input }) => (input as { chunk_index: number }).chunk_index);
}

/** Adds a three-chunk document, and holds the reply to its first chunk until `releaseReply`. */
async function startHeldUpload() {
  const document = createNewDocument({ bytes: threeChunkPdf });
  const releaseReply = await new Promise<() => void>(onHeld => {
    owner.network.setInterceptor(async (sendRequest, { name }) => {
      const reply = await sendRequest();
      if (name === 'uploadDocumentChunk') {
        owner.network.setInterceptor(null);
        await new Promise<void>(resolve => onHeld(resolve));
      }
      return reply;
    });
    void owner.session.documents.addDocument(document);
  });
  return { documentId: document.id, releaseReply };
}

it('gives a second device the same bytes', async () => {
  const documentId = await addDocument(owner, createNewDocument({ bytes: threeChunkPdf }));
  const secondDevice = await restoreTestAccount(server, owner);

  const content = await openDocumentContent(secondDevice, owner.userId, documentId);

  expect(content.equals(threeChunkPdf)).toBe(true);
});

it('stores no name or content in plaintext on the server', async () => {
  await addDocument(owner, createNewDocument({ file_name: 'Policy bond.pdf' }));

  const stored = Object.values(await readAllDocuments(server.dependencies.firestore));

  expect(stored.flatMap(Object.values).map(String).join()).not.toContain('Policy bond');
});

it('keeps a document that is added offline encrypted in the queue', async () => {
  const { connectivity, fileStorage, storage } = owner.platform;
  const document = createNewDocument({ file_name: 'Policy bond.pdf' });
  connectivity.setOnline(false);

  await owner.session.documents.addDocument(document);

  expect(getState().uploads).toEqual({ [document.id]: { phase: 'queued' } });
  expect(Buffer.concat([...fileStorage.files.values()]).includes('Policy bond')).toBe(false);
  expect([...storage.values.values()].join()).not.toContain('Policy bond');
});

it('uploads a queued document when the connection returns', async () => {
  owner.platform.connectivity.setOnline(false);
  await owner.session.documents.addDocument(createNewDocument());

  owner.platform.connectivity.setOnline(true);

  await waitUntil(() => getState().unsyncedCount === 0);
  expect(listDocuments(owner)).toMatchObject([{ version: 1, is_unsynced: false }]);
});

it('reports progress for each chunk', async () => {
  const document = createNewDocument({ bytes: threeChunkPdf });
  const progressValues = new Set<number>();
  owner.session.documents.state.subscribe(({ uploads }) => {
    const upload = uploads[document.id];
    return upload?.phase === 'uploading' && progressValues.add(upload.progress);
  });

  await addDocument(owner, document);

  expect([...progressValues]).toEqual([0, 1 / 3, 2 / 3, 1]);
});

it('resumes after a restart without sending a chunk twice', async () => {
  const { releaseReply } = await startHeldUpload();
  owner.restartApp();
  releaseReply();

  await owner.account.unlockWithPin(TEST_PIN);
  await syncDocuments(owner);

  expect(listSentChunkIndexes()).toEqual([0, 1, 2]);
  expect(listDocuments(owner)).toMatchObject([{ version: 1 }]);
});

it.each(['beginDocumentUpload', 'uploadDocumentChunk', 'createDocument'])(
  'stores the document once when the reply to %s is lost',
  async operationName => {
    owner.network.injectFault(operationName, 'lose_reply');

    await addDocument(owner, createNewDocument({ bytes: threeChunkPdf }));

    expect(listDocuments(owner)).toMatchObject([{ version: 1 }]);
    expect((await getVaultReference().get()).get('document_bytes')).toBe(threeChunkPdf.length);
  },
);

it('syncs an item while an upload is in progress', async () => {
  const { releaseReply } = await startHeldUpload();

  const [itemId] = await addItems(owner, [createTestItemContent()]);

  expect((await server.collections.items.doc(itemId).get()).exists).toBe(true);
  releaseReply();
});

it('leaves nothing on the device or the server after a cancellation', async () => {
  const { documentId, releaseReply } = await startHeldUpload();

  await owner.session.documents.cancelUpload(documentId);
  releaseReply();
  await syncDocuments(owner);

  expect(getState()).toMatchObject({ unsyncedCount: 0, refusedChanges: [] });
  expect(listDocuments(owner)).toEqual([]);
  expect(owner.platform.fileStorage.files.size).toBe(0);
  expect((await getVaultReference().get()).get('document_bytes')).toBe(0);
});

it('adds a document with a chosen id only once', async () => {
  const document = createNewDocument();
  await addDocument(owner, document);

  await addDocument(owner, { ...document, file_name: 'Duplicate.pdf' });

  expect(listDocuments(owner)).toMatchObject([{ payload: { file_name: document.file_name } }]);
});

it('rejects, and lists nothing, when the device cannot store a chunk', async () => {
  owner.platform.fileStorage.writeFaults.failNextCalls();

  await expect(owner.session.documents.addDocument(createNewDocument())).rejects.toMatchObject({
    code: 'storage_failed',
  });
  expect(listDocuments(owner)).toEqual([]);
});

describe('when the vault is full', () => {
  let documentId: string;

  beforeEach(async () => {
    await getVaultReference().update({ document_bytes: MAX_DOCUMENT_BYTES_PER_VAULT });
    documentId = await addDocument(owner, createNewDocument({ bytes: threeChunkPdf }));
  });

  it('reports the cause', () => {
    expect(getState().uploads[documentId]).toEqual({
      phase: 'refused',
      errorCode: 'storage_limit_reached',
    });
  });

  it('still opens the refused document', async () => {
    const content = await openDocumentContent(owner, owner.userId, documentId);

    expect(content.equals(threeChunkPdf)).toBe(true);
  });

  it('uploads it on retry once the vault is below its limit', async () => {
    await getVaultReference().update({ document_bytes: 0 });

    await owner.session.documents.retryUpload(documentId);
    await syncDocuments(owner);

    expect(listDocuments(owner)).toMatchObject([{ version: 1 }]);
  });
});
