import { readStoredContent } from '../../../testing/backupFiles';
import { createNewDocument, createTestPdf } from '../../../testing/documentFactory';
import { createTestItemContent } from '../../../testing/itemFactory';
import { exportAndOpenBackup, exportBackupContent } from '../../../testing/server/backupScenarios';
import { addDocument } from '../../../testing/server/documentScenarios';
import { createTestAccount, restoreTestAccount } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { addItems, createActiveShare } from '../../../testing/server/vaultScenarios';
import { exportBackup } from './exportBackup';

const server = setUpTestServer();

test('downloads a document that the device does not have', async () => {
  const owner = await createTestAccount(server);
  const bytes = createTestPdf(600_000);
  await addDocument(owner, createNewDocument({ bytes }));

  const { documents } = await exportAndOpenBackup(await restoreTestAccount(server, owner));

  const [content] = await Promise.all(documents.map(readStoredContent));
  expect(content?.equals(bytes)).toBe(true);
});

test('includes the records that are still queued offline', async () => {
  const owner = await createTestAccount(server);
  owner.platform.connectivity.setOnline(false);
  const content = createTestItemContent();
  await owner.session.vault.saveItem({
    vaultId: owner.userId,
    itemId: null,
    baseVersion: 0,
    content,
  });
  await owner.session.documents.addDocument(createNewDocument());

  const backup = await exportAndOpenBackup(owner);

  expect(backup).toMatchObject({
    manifest: { is_synced: false },
    items: [content],
    documents: [{ payload: { file_name: 'Policy bond.pdf' } }],
    omissions: [],
  });
});

test('names a document that cannot be fetched', async () => {
  const owner = await createTestAccount(server);
  await addDocument(owner, createNewDocument({ file_name: 'Will.pdf' }));
  const device = await restoreTestAccount(server, owner);
  device.platform.connectivity.setOnline(false);

  const backup = await exportAndOpenBackup(device);

  expect(backup).toMatchObject({
    documents: [],
    omissions: [{ cause: 'unavailable_document', name: 'Will.pdf' }],
  });
});

test('names an item that cannot be decrypted', async () => {
  const owner = await createTestAccount(server);
  const [itemId] = await addItems(owner, [createTestItemContent()]);
  await server.collections.items.doc(itemId).update({ ciphertext: 'AAAA' });

  const { omissions } = await exportAndOpenBackup(await restoreTestAccount(server, owner));

  expect(omissions).toEqual([
    { cause: 'unreadable_item', kind: 'asset', category: 'bank_account' },
  ]);
});

test("excludes another person's shared items", async () => {
  const [owner, grantee] = await Promise.all([
    createTestAccount(server),
    createTestAccount(server),
  ]);
  const [itemId] = await addItems(owner, [createTestItemContent()]);
  await createActiveShare(owner, grantee, { item_ids: [itemId] });

  const { items } = await exportAndOpenBackup(grantee);

  expect(items).toEqual([]);
});

test('writes no plaintext', async () => {
  const owner = await createTestAccount(server, { displayName: 'Meera Sharma' });
  await addItems(owner, [createTestItemContent()]);
  await addDocument(owner, createNewDocument());

  const content = await exportBackupContent(owner);

  expect(content.toString('latin1')).not.toMatch(/Meera|SBI Savings|Policy bond|%PDF-/);
});

test('leaves no file when it is cancelled', async () => {
  const owner = await createTestAccount(server);
  await addDocument(owner, createNewDocument({ bytes: createTestPdf(600_000) }));
  const controller = new AbortController();

  const exporting = exportBackup(owner.session, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(exporting).rejects.toMatchObject({ code: 'cancelled' });
  expect(owner.platform.temporaryFiles.files.size).toBe(0);
});
