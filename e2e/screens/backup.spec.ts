import { exportBackupContent } from '../../testing/server/backupScenarios';
import { createTestFile, openFileChooser } from '../support/documentActions';
import { getTextbox } from '../support/itemActions';
import { createNamedAccount, createSampleFamily } from './support/sampleAccounts';
import { pressButton, revealText, selectTab, stallOperation } from './support/screenActions';
import { test } from './support/screenTest';

test('exporting and restoring', async ({ server, openUnlockedPage, inspectScreen }) => {
  const { owner } = await createSampleFamily(server);
  const content = await exportBackupContent(owner);
  const page = await openUnlockedPage(await createNamedAccount(server, 'Diya Sharma'));
  await selectTab(page, 'Settings');
  await pressButton(page, /^Backup/);
  await inspectScreen(page, 'backup/home');

  const truncatedFile = createTestFile('Backup.sandook', content.subarray(0, 20));
  await (await openFileChooser(page, 'Open a backup')).setFiles(truncatedFile);
  await revealText(page, 'Choose another file');
  await inspectScreen(page, 'backup/file-error');

  const intactFile = createTestFile('Backup.sandook', content);
  await (await openFileChooser(page, 'Choose another file')).setFiles(intactFile);
  await getTextbox(page, 'Recovery phrase').waitFor();
  await inspectScreen(page, 'backup/phrase');

  await getTextbox(page, 'Recovery phrase').fill(owner.recoveryPhrase);
  await pressButton(page, 'Open backup');
  await revealText(page, 'SBI Savings');
  await inspectScreen(page, 'backup/contents');

  await pressButton(page, 'LIC term plan');
  await inspectScreen(page, 'backup/record');

  await pressButton(page, /\.pdf/);
  await page.locator('canvas').first().waitFor();
  await inspectScreen(page, 'backup/document');

  await pressButton(page, 'Close');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Restore to my vault');
  await revealText(page, 'See plans');
  await inspectScreen(page, 'backup/restore-over-limit');

  await pressButton(page, 'See plans');
  await pressButton(page, 'Start 7-day free trial');
  await pressButton(page, /^Restore$/);
  await revealText(page, 'Go to my vault');
  await inspectScreen(page, 'backup/restored');

  await pressButton(page, 'Go to my vault');
  await selectTab(page, 'Settings');
  await pressButton(page, /^Backup/);
  await pressButton(page, 'Export a backup');
  await revealText(page, 'Save or share the file');
  await inspectScreen(page, 'backup/exported');

  await pressButton(page, /^Back$/);
  await stallOperation(page, 'syncAccount');
  await pressButton(page, 'Export a backup');
  await revealText(page, 'Making your backup');
  await inspectScreen(page, 'backup/exporting');
});
