import { createNewDocument, createTestPdf } from '../../../testing/documentFactory';
import { createTestItemContent } from '../../../testing/itemFactory';
import {
  addDocument,
  listDocuments,
  openDocumentContent,
  syncDocuments,
} from '../../../testing/server/documentScenarios';
import { createTestAccount, type SignedInDevice } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { addItems, createActiveShare } from '../../../testing/server/vaultScenarios';
import {
  deleteDocumentOperation,
  downloadDocumentChunkOperation,
} from '../../domain/operations/documentOperations';

const server = setUpTestServer();
const pdf = createTestPdf();
let owner: SignedInDevice;
let grantee: SignedInDevice;
let itemId: string;
let attachedId: string;
let standaloneId: string;

beforeEach(async () => {
  owner = await createTestAccount(server);
  grantee = await createTestAccount(server, { displayName: 'Arjun' });
  [itemId] = await addItems(owner, [createTestItemContent()]);
  attachedId = await addDocument(owner, createNewDocument({ bytes: pdf, item_ids: [itemId] }));
  standaloneId = await addDocument(owner, createNewDocument({ label: 'will' }));
});

async function syncAndListSharedIds(): Promise<string[]> {
  await syncDocuments(owner);
  await grantee.session.sync.syncNow();
  return listDocuments(grantee, owner.userId).map(({ id }) => id);
}

function requestChunk(documentId: string) {
  const input = { document_id: documentId, chunk_index: 0 };
  return server.callOperation(grantee.userId, downloadDocumentChunkOperation, input);
}

it('shares only the documents that are attached to a shared item', async () => {
  await createActiveShare(owner, grantee, { item_ids: [itemId] });

  expect(await syncAndListSharedIds()).toEqual([attachedId]);
  await expect(requestChunk(standaloneId)).rejects.toMatchObject({ code: 'permission_denied' });
});

it('shares a document that is chosen on its own', async () => {
  await createActiveShare(owner, grantee, { document_ids: [standaloneId] });

  expect(await syncAndListSharedIds()).toEqual([standaloneId]);
});

it('shares a later document through the full vault', async () => {
  await createActiveShare(owner, grantee, { scope: 'full_vault' });

  const laterId = await addDocument(owner, createNewDocument());

  expect((await syncAndListSharedIds()).sort()).toEqual([attachedId, standaloneId, laterId].sort());
});

it('shares a document when the owner attaches it', async () => {
  await createActiveShare(owner, grantee, { item_ids: [itemId] });

  await owner.session.documents.updateDocument(standaloneId, { item_links: { [itemId]: true } });

  expect(await syncAndListSharedIds()).toContain(standaloneId);
});

it('refuses the content while emergency access is closed', async () => {
  await createActiveShare(owner, grantee, { scope: 'full_vault', access_delay_days: 7 });

  await expect(requestChunk(attachedId)).rejects.toMatchObject({ code: 'permission_denied' });
});

it('refuses a deletion by a person who can edit the full vault', async () => {
  await createActiveShare(owner, grantee, { scope: 'full_vault', permission: 'edit' });

  await expect(
    server.callOperation(grantee.userId, deleteDocumentOperation, { document_id: attachedId }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

it.each<[string, (shareId: string) => Promise<void>]>([
  ['revokes the share', shareId => owner.session.sharing.revokeShare(shareId)],
  [
    'detaches the document',
    () => owner.session.documents.updateDocument(attachedId, { item_links: { [itemId]: false } }),
  ],
  ['deletes the document', () => owner.session.documents.deleteDocument(attachedId)],
  ['deletes the item', () => owner.session.vault.deleteItem(itemId)],
])('ends access and deletes the offline copy when the owner %s', async (_case, endAccess) => {
  const shareId = await createActiveShare(owner, grantee, { item_ids: [itemId] });
  await openDocumentContent(grantee, owner.userId, attachedId);

  await endAccess(shareId);

  expect(await syncAndListSharedIds()).toEqual([]);
  expect(grantee.platform.fileStorage.files.size).toBe(0);
  await expect(requestChunk(attachedId)).rejects.toMatchObject({ code: 'permission_denied' });
});

it('opens the same content for a new share after a key rotation', async () => {
  const firstShareId = await createActiveShare(owner, grantee, { item_ids: [itemId] });
  await owner.session.sharing.revokeShare(firstShareId);
  await createActiveShare(owner, grantee, { item_ids: [itemId] });

  const content = await openDocumentContent(grantee, owner.userId, attachedId);

  expect((await server.collections.documents.doc(attachedId).get()).get('key_version')).toBe(2);
  expect(content.equals(pdf)).toBe(true);
});
