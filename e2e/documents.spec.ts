import { MAX_DOCUMENT_BYTES } from '../src/domain/limits';
import { createNewDocument, createTestPdf } from '../testing/documentFactory';
import { createTestItemContent } from '../testing/itemFactory';
import {
  addDocument,
  listDocuments,
  openDocumentContent,
} from '../testing/server/documentScenarios';
import { createTestAccount, type SignedInDevice } from '../testing/server/testDevice';
import { addItems, createActiveShare } from '../testing/server/vaultScenarios';
import { waitUntil } from '../testing/waitUntil';
import { unlockApp } from './support/appActions';
import { triggerAutoLock } from './support/autoLock';
import {
  addFiles,
  createTestFile,
  openDocumentsTab,
  openFileChooser,
  openViewer,
  readFixture,
  saveCopy,
} from './support/documentActions';
import { expect, test } from './support/fixtures';
import {
  fillTextboxes,
  getButton,
  getItemRow,
  getTextbox,
  openNewItemEditor,
  saveItem,
} from './support/itemActions';
import { addExif, GPS_MARKER, readQuadrantColors } from './support/photoFixtures';

/** Syncs `device` until it has `count` documents, and resolves to them in order of name. */
async function waitForDocuments(device: SignedInDevice, count: number) {
  await waitUntil(async () => {
    await device.session.sync.syncNow();
    return listDocuments(device).length === count;
  });
  return [...listDocuments(device)].sort((left, right) =>
    left.payload.file_name.localeCompare(right.payload.file_name),
  );
}

test(
  'refuses a 12 MB PDF with a message that states the 10 MB limit',
  { tag: '@acceptance-12' },
  async ({ server, openUnlockedPage }) => {
    const page = await openUnlockedPage(await createTestAccount(server));
    const pdf = createTestPdf(12 * 1024 * 1024);

    await addFiles(page, [createTestFile('Statement.pdf', pdf, 'application/pdf')]);

    await expect(page.getByRole('alert')).toContainText('over the 10 MB limit');
    await expect(page.getByText('Statement.pdf', { exact: true })).toHaveCount(0);
  },
);

test(
  'delivers a 10 MB PDF to a trusted person byte for byte',
  { tag: '@documents' },
  async ({ server, openLockedPage, openUnlockedPage }) => {
    test.slow();
    const meera = await createTestAccount(server);
    const arjun = await createTestAccount(server, { displayName: 'Arjun' });
    const content = createTestItemContent({ payload: { title: 'SBI Savings' } });
    const [itemId] = await addItems(meera, [content]);
    await createActiveShare(meera, arjun, { item_ids: [itemId] });
    const pdf = createTestPdf(MAX_DOCUMENT_BYTES);
    const ownerPage = await openUnlockedPage(meera);

    await getItemRow(ownerPage, 'SBI Savings').click();
    await ownerPage.getByRole('button', { name: 'Attach a document' }).click();
    await (await openFileChooser(ownerPage)).setFiles(createTestFile('SCAN.PDF', pdf));
    const granteePage = await openLockedPage(arjun);
    await getButton(granteePage, '7').waitFor();
    await granteePage.goto(`/records/${meera.userId}/${itemId}`);
    await unlockApp(granteePage);
    await getItemRow(granteePage, 'SCAN.PDF').waitFor({ timeout: 120_000 });
    await openViewer(granteePage, 'SCAN.PDF');

    expect((await saveCopy(granteePage)).equals(pdf)).toBe(true);
    await expect(granteePage.getByText('Page 1 of 2')).toBeVisible();
  },
);

test('stores a photo upright and without location for each EXIF orientation', async ({
  server,
  openUnlockedPage,
}) => {
  const expectedColors = ['RGBW', 'GRWB', 'WBGR', 'BWRG', 'RBGW', 'BRWG', 'WGBR', 'GWRB'];
  const meera = await createTestAccount(server);
  const page = await openUnlockedPage(meera);
  const jpeg = await readFixture('quadrants.jpg');
  const photos = expectedColors.map((_colors, index) =>
    createTestFile(`${index + 1}.jpg`, addExif(jpeg, index + 1), 'image/jpeg'),
  );

  await addFiles(page, photos, 'Choose from gallery');

  const documents = await waitForDocuments(meera, photos.length);
  const stored = await Promise.all(
    documents.map(({ id }) => openDocumentContent(meera, meera.userId, id)),
  );
  expect(await Promise.all(stored.map(photo => readQuadrantColors(page, photo)))).toEqual(
    expectedColors,
  );
  expect(stored.filter(photo => photo.includes(GPS_MARKER) || photo.includes('Exif'))).toEqual([]);
});

test('converts a HEIC photo without a MIME type to a viewable JPEG', async ({
  server,
  openUnlockedPage,
}) => {
  const page = await openUnlockedPage(await createTestAccount(server));

  await addFiles(page, [createTestFile('आधार.HEIC', await readFixture('quadrants.heic'))]);
  await openViewer(page, 'आधार.jpg');

  await expect(page.getByRole('img', { name: 'आधार.jpg' })).toBeAttached();
  expect(await readQuadrantColors(page, await saveCopy(page))).toBe('RGBW');
});

test('opens a photo that was added offline', async ({ server, openUnlockedPage }) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await page.context().setOffline(true);
  await addFiles(page, [createTestFile('PAN card.jpg', await readFixture('quadrants.jpg'))]);

  await openViewer(page, 'PAN card.jpg');

  await expect(page.getByRole('img', { name: 'PAN card.jpg' })).toBeVisible();
});

test('reports a network error for a HEIC photo that is added offline', async ({
  server,
  openUnlockedPage,
}) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await page.context().setOffline(true);

  await addFiles(page, [createTestFile('PAN card.heic', await readFixture('quadrants.heic'))]);

  await expect(page.getByText('Check your internet and try again')).toBeVisible();
});

test('asks for a connection to show the first PDF, and shows it on Retry', async ({
  server,
  openUnlockedPage,
}) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await page.context().setOffline(true);
  await addFiles(page, [createTestFile('Will.pdf', createTestPdf())]);
  await openViewer(page, 'Will.pdf');
  await page.getByText('This needs internet the first time').waitFor();

  await page.context().setOffline(false);
  await getButton(page, 'Retry').click();

  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
});

test('opens a PDF offline once one has been shown', async ({ server, openUnlockedPage }) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await addFiles(page, [createTestFile('Will.pdf', createTestPdf())]);
  await openViewer(page, 'Will.pdf');
  await page.getByText(/^Page 1 of/).waitFor();
  await getButton(page, 'Close').click();

  await page.context().setOffline(true);
  await getButton(page, 'Open').click();

  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
});

test("opens a bank's PDF after a wrong password and then the right one", async ({
  server,
  openUnlockedPage,
}) => {
  const meera = await createTestAccount(server);
  const bytes = new Uint8Array(await readFixture('password.pdf'));
  await addDocument(meera, createNewDocument({ file_name: 'Statement.pdf', bytes }));
  const page = await openUnlockedPage(meera);
  await openDocumentsTab(page);
  await openViewer(page, 'Statement.pdf');

  await page.getByLabel('PDF password').fill('meer0108');
  await getButton(page, 'Open').click();
  await expect(page.getByText('That password didn’t work')).toBeVisible();
  await page.getByLabel('PDF password').fill('MEER0108');
  await getButton(page, 'Open').click();

  await expect(page.getByText('Page 1 of 2')).toBeVisible();
});

test('keeps the draft and the chosen file when the app locks behind the picker', async ({
  server,
  openUnlockedPage,
}) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await openNewItemEditor(page, 'Bank account');
  await fillTextboxes(page, { Bank: 'SBI', Title: 'SBI Savings' });
  await page.getByRole('button', { name: 'Attach a document' }).click();
  const fileChooser = await openFileChooser(page);

  await triggerAutoLock(page);
  await expect(getButton(page, '7')).toBeVisible();
  await fileChooser.setFiles(createTestFile('Passbook.pdf', createTestPdf()));
  await unlockApp(page);

  await expect(getTextbox(page, 'Title')).toHaveValue('SBI Savings');
  await expect(getButton(page, 'Detach Passbook.pdf')).toBeVisible();
  await saveItem(page);
  await getItemRow(page, 'SBI Savings').click();
  await expect(getItemRow(page, 'Passbook.pdf')).toBeVisible();
});

test('finds a document by the name and location that its owner gave it', async ({
  server,
  openUnlockedPage,
}) => {
  const meera = await createTestAccount(server);
  await addDocument(meera, createNewDocument({ file_name: 'Policy bond.pdf' }));
  await addDocument(meera, createNewDocument({ file_name: 'SCAN.PDF' }));
  const page = await openUnlockedPage(meera);
  await openDocumentsTab(page);

  await getItemRow(page, 'SCAN.PDF').click();
  await getButton(page, 'Edit').click();
  await fillTextboxes(page, { Name: 'Papa’s papers', 'Original kept in': 'Steel cupboard' });
  await getButton(page, 'Will').click();
  await saveItem(page);
  await getButton(page, 'Back').click();
  await page.getByPlaceholder('Search documents').fill('cupboard will');

  await expect(getItemRow(page, 'Papa’s papers')).toBeVisible();
  await expect(getItemRow(page, 'Policy bond.pdf')).toBeHidden();
});

test('restores a deleted document from Recently deleted', async ({ server, openUnlockedPage }) => {
  const meera = await createTestAccount(server);
  await addDocument(meera, createNewDocument({ file_name: 'Deed.pdf' }));
  const page = await openUnlockedPage(meera);
  await openDocumentsTab(page);
  await getItemRow(page, 'Deed.pdf').click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete document').click();
  await getButton(page, 'Delete').click();

  await getButton(page, 'Recently deleted').click();
  await getButton(page, 'Restore Deed.pdf').click();
  await getButton(page, 'Back').click();

  await expect(getItemRow(page, 'Deed.pdf')).toBeVisible();
});

test('adds a file that is dropped on the Documents tab', async ({ server, openUnlockedPage }) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await openDocumentsTab(page);
  const dataTransfer = await page.evaluateHandle(
    bytes => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], 'वसीयत.pdf'));
      return transfer;
    },
    [...createTestPdf()],
  );

  await getButton(page, 'Add document').dispatchEvent('drop', { dataTransfer });

  await expect(getItemRow(page, 'वसीयत.pdf')).toBeVisible();
});
