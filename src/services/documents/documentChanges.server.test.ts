import { createNewDocument } from '../../../testing/documentFactory';
import {
  addDocument,
  listDocuments,
  syncDocuments,
} from '../../../testing/server/documentScenarios';
import {
  createTestAccount,
  restoreTestAccount,
  type SignedInDevice,
} from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { MAX_DOCUMENT_BYTES_PER_VAULT } from '../../domain/limits';

const server = setUpTestServer();
const RENAME = { metadata: { file_name: 'वसीयत.pdf' } };
let owner: SignedInDevice;
let documentId: string;

beforeEach(async () => {
  owner = await createTestAccount(server);
  documentId = await addDocument(owner, createNewDocument());
});

async function deleteDocument(): Promise<void> {
  await owner.session.documents.deleteDocument(documentId);
  await syncDocuments(owner);
}

it('shows an offline change at once', async () => {
  owner.platform.connectivity.setOnline(false);

  await owner.session.documents.updateDocument(documentId, RENAME);

  expect(listDocuments(owner)).toMatchObject([{ payload: RENAME.metadata, is_unsynced: true }]);
});

it('keeps both changes when another device saves just before this one', async () => {
  const secondDevice = await restoreTestAccount(server, owner);
  owner.network.setInterceptor(async (sendRequest, { name }) => {
    if (name === 'updateDocument') {
      owner.network.setInterceptor(null);
      await secondDevice.session.documents.updateDocument(documentId, {
        metadata: { label: 'will' },
      });
      await syncDocuments(secondDevice);
    }
    return sendRequest();
  });

  await owner.session.documents.updateDocument(documentId, RENAME);
  await syncDocuments(owner);
  await syncDocuments(owner);

  expect(listDocuments(owner)).toMatchObject([
    { version: 3, payload: { ...RENAME.metadata, label: 'will' } },
  ]);
});

it('applies a change once when its reply is lost', async () => {
  owner.network.injectFault('updateDocument', 'lose_reply');

  await owner.session.documents.updateDocument(documentId, RENAME);
  await syncDocuments(owner).catch(() => syncDocuments(owner));

  expect(listDocuments(owner)).toMatchObject([{ version: 2, is_unsynced: false }]);
});

it('includes a change made before the upload in the first version', async () => {
  const queued = createNewDocument();
  owner.platform.connectivity.setOnline(false);
  await owner.session.documents.addDocument(queued);
  await owner.session.documents.updateDocument(queued.id, RENAME);

  owner.platform.connectivity.setOnline(true);
  await syncDocuments(owner);

  expect(listDocuments(owner).find(({ id }) => id === queued.id)).toMatchObject({
    version: 1,
    is_unsynced: false,
    payload: RENAME.metadata,
  });
});

it('rejects a blank name', async () => {
  await expect(
    owner.session.documents.updateDocument(documentId, { metadata: { file_name: '  ' } }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

it('moves a deleted document to the deleted list', async () => {
  await deleteDocument();

  expect(owner.session.documents.state.getState().vaults[owner.userId]).toMatchObject({
    documents: [],
    deletedDocuments: [{ id: documentId, is_unsynced: false }],
  });
});

it('restores a deleted document', async () => {
  await deleteDocument();

  await owner.session.documents.restoreDocument(documentId);
  await syncDocuments(owner);

  expect(listDocuments(owner)).toMatchObject([{ id: documentId, is_unsynced: false }]);
});

it('reports a restoration that the server refuses', async () => {
  await deleteDocument();
  await server.collections.vaults
    .doc(owner.userId)
    .update({ document_bytes: MAX_DOCUMENT_BYTES_PER_VAULT });

  await owner.session.documents.restoreDocument(documentId);
  await syncDocuments(owner);

  expect(owner.session.documents.state.getState().refusedChanges).toMatchObject([
    { fileName: 'Policy bond.pdf', errorCode: 'storage_limit_reached' },
  ]);
});
