import { createTestPdf } from '../../testing/documentFactory';
import { createTestFile, openFileChooser, readFixture } from '../support/documentActions';
import { createNamedAccount, createSampleFamily } from './support/sampleAccounts';
import {
  closeDialog,
  pressButton,
  revealText,
  selectTab,
  stallOperation,
} from './support/screenActions';
import { test } from './support/screenTest';

test('a first document', async ({ server, openUnlockedPage, inspectScreen }) => {
  const page = await openUnlockedPage(await createNamedAccount(server, 'Meera Sharma'));
  await selectTab(page, 'Documents');
  await inspectScreen(page, 'documents/empty');

  await pressButton(page, 'Add document');
  await inspectScreen(page, 'documents/add-sheet');

  const oversizedFile = createTestFile('Deed.pdf', createTestPdf(11 * 1024 * 1024));
  await (await openFileChooser(page)).setFiles(oversizedFile);
  await revealText(page, 'over the 10 MB limit');
  await inspectScreen(page, 'documents/add-error');

  await page.context().setOffline(true);
  const protectedFile = createTestFile('Statement.pdf', await readFixture('password.pdf'));
  await (await openFileChooser(page)).setFiles(protectedFile);
  await revealText(page, 'Waiting to upload');
  await inspectScreen(page, 'documents/upload-offline');

  await pressButton(page, /^Statement\.pdf/);
  await inspectScreen(page, 'documents/detail-offline');

  await page.context().setOffline(false);
  await pressButton(page, /^Open$/);
  await revealText(page, 'This PDF has a password');
  await inspectScreen(page, 'documents/viewer-password');
});

test('the family’s documents', async ({ server, openUnlockedPage, inspectScreen }) => {
  const page = await openUnlockedPage((await createSampleFamily(server)).owner);
  await selectTab(page, 'Documents');
  await inspectScreen(page, 'documents/list');

  await page.getByRole('searchbox').fill('passport');
  await inspectScreen(page, 'documents/no-results');

  await pressButton(page, /^Clear$/);
  await pressButton(page, 'My will');
  await inspectScreen(page, 'documents/detail');

  await pressButton(page, 'Attach to a record');
  await inspectScreen(page, 'documents/attach-sheet');

  await closeDialog(page);
  await pressButton(page, /^Edit/);
  await inspectScreen(page, 'documents/edit-sheet');

  await closeDialog(page);
  await pressButton(page, /^More/);
  await pressButton(page, 'Delete document');
  await revealText(page, /^Delete .+\?$/);
  await inspectScreen(page, 'documents/delete-dialog');

  await pressButton(page, 'Keep it');
  await page.context().setOffline(true);
  await pressButton(page, /^Open$/);
  await revealText(page, 'This needs internet the first time');
  await inspectScreen(page, 'documents/viewer-offline');

  await page.goBack();
  await stallOperation(page, 'downloadDocumentChunk');
  await page.context().setOffline(false);
  await pressButton(page, /^Open$/);
  await revealText(page, 'Opening…');
  await inspectScreen(page, 'documents/viewer-loading');

  await pressButton(page, 'Cancel');
  await page.unrouteAll();
  await pressButton(page, /^Open$/);
  await page.locator('canvas').first().waitFor();
  await inspectScreen(page, 'documents/viewer');
});
