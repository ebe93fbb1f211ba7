import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { BACKUP_FIXTURE_PATH, BACKUP_FIXTURE_PHRASE } from '../testing/backupFiles';
import { createNewDocument, createTestPdf } from '../testing/documentFactory';
import { createTestItemContent } from '../testing/itemFactory';
import { exportBackupContent } from '../testing/server/backupScenarios';
import { addDocument } from '../testing/server/documentScenarios';
import { createTestAccount } from '../testing/server/testDevice';
import { addItems } from '../testing/server/vaultScenarios';
import { unlockApp } from './support/appActions';
import { triggerAutoLock } from './support/autoLock';
import { createTestFile, openFileChooser, openViewer, saveCopy } from './support/documentActions';
import { expect, test } from './support/fixtures';
import { getButton, getItemRow, getTextbox } from './support/itemActions';
import { addNumberedAssets } from './support/planActions';

async function openBackupScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getItemRow(page, 'Backup').click();
}

async function chooseBackup(page: Page, content: Uint8Array): Promise<void> {
  await openBackupScreen(page);
  const fileChooser = await openFileChooser(page, 'Open a backup');
  await fileChooser.setFiles(createTestFile('Backup.sandook', content));
}

async function submitPhrase(page: Page, recoveryPhrase: string): Promise<void> {
  await getTextbox(page, 'Recovery phrase').fill(recoveryPhrase);
  await getButton(page, 'Open backup').click();
}

test.describe('backup', { tag: '@backup' }, () => {
  test('an export restores into a new account with its attachment', async ({
    server,
    openUnlockedPage,
  }) => {
    const owner = await createTestAccount(server);
    const bytes = createTestPdf(300_000);
    const [itemId] = await addItems(owner, [createTestItemContent()]);
    await addDocument(owner, createNewDocument({ bytes, item_ids: [itemId] }));
    const ownerPage = await openUnlockedPage(owner);
    await openBackupScreen(ownerPage);
    await getItemRow(ownerPage, 'Export a backup').click();
    const download = ownerPage.waitForEvent('download');
    await getButton(ownerPage, 'Save or share the file').click();

    const page = await openUnlockedPage(await createTestAccount(server));
    await chooseBackup(page, await readFile(await (await download).path()));
    await submitPhrase(page, owner.recoveryPhrase);
    await getButton(page, 'Restore to my vault').click();
    await getButton(page, 'Restore').click();
    await getButton(page, 'Go to my vault').click();

    await getItemRow(page, 'SBI Savings').click();
    await openViewer(page, 'Policy bond.pdf');
    expect((await saveCopy(page)).equals(bytes)).toBe(true);
  });

  test('a relative reads a file that was chosen while the app locked', async ({
    server,
    openUnlockedPage,
  }) => {
    const page = await openUnlockedPage(await createTestAccount(server));
    await openBackupScreen(page);
    const fileChooser = await openFileChooser(page, 'Open a backup');
    await triggerAutoLock(page);
    await expect(getButton(page, '7')).toBeVisible();
    await fileChooser.setFiles(BACKUP_FIXTURE_PATH);
    await unlockApp(page);

    await submitPhrase(page, BACKUP_FIXTURE_PHRASE);
    await getItemRow(page, 'कोथरूड का फ़्लैट').click();

    await expect(page.getByText('Sunita Sharma')).toBeVisible();
    await expect(getButton(page, 'Edit')).toHaveCount(0);
    await getItemRow(page, 'Sale deed.pdf').click();
    await expect(page.locator('canvas').first()).toBeVisible();
  });

  test('a restore over the plan limit starts only after an upgrade', async ({
    server,
    openUnlockedPage,
  }) => {
    const owner = await createTestAccount(server, { plan: 'premium' });
    await addNumberedAssets(owner, 6);
    const page = await openUnlockedPage(await createTestAccount(server));
    await chooseBackup(page, await exportBackupContent(owner));
    await submitPhrase(page, owner.recoveryPhrase);

    await getButton(page, 'Restore to my vault').click();
    await expect(page.getByText('You would have 6 assets, and your plan holds 5.')).toBeVisible();
    await getButton(page, 'See plans').click();
    await getButton(page, 'Start 7-day free trial').click();
    await getButton(page, 'Restore').click();

    await expect(page.getByText('6 records', { exact: true })).toBeVisible();
  });
});
