import type { Page } from '@playwright/test';

import { createTestItemContent } from '../testing/itemFactory';
import { setUpOwner, syncEdit } from '../testing/server/syncScenarios';
import type { TestServer } from '../testing/server/testServer';
import { unlockApp } from './support/appActions';
import { expect, test } from './support/fixtures';
import { fillTextboxes, getButton, getItemRow, saveItem } from './support/itemActions';

const OFFLINE_BANNER = 'Offline – changes will sync';
const SAVINGS = createTestItemContent({ payload: { value_inr: 100_000 } });

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

async function readStoredVersion(server: TestServer, itemId: string) {
  return (await server.collections.items.doc(itemId).get()).data()?.version;
}

/** Starts from Item Detail, and returns to it. */
async function editBalance(page: Page, balance: string) {
  await getButton(page, 'Edit').click();
  await fillTextboxes(page, { Balance: balance });
  await saveItem(page);
}

test(
  'an offline edit shows the banner, then syncs and increments the version',
  { tag: '@acceptance-11' },
  async ({ server, openUnlockedPage }) => {
    const { owner, itemId } = await setUpOwner(server, SAVINGS);
    const page = await openUnlockedPage(owner);
    await getItemRow(page, 'SBI Savings').click();

    await page.context().setOffline(true);
    await editBalance(page, '5,000');
    await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
    await expect(getVisibleText(page, 'Not synced')).toBeVisible();
    expect(await readStoredVersion(server, itemId)).toBe(1);

    await page.context().setOffline(false);
    await expect(getVisibleText(page, 'Not synced')).toBeHidden();
    await expect(getVisibleText(page, OFFLINE_BANNER)).toBeHidden();
    expect(await readStoredVersion(server, itemId)).toBe(2);
  },
);

test('a conflict that the queue finds shows both values, and can be overwritten', async ({
  server,
  openUnlockedPage,
}) => {
  const { owner, itemId } = await setUpOwner(server, SAVINGS);
  const page = await openUnlockedPage(owner);
  await getItemRow(page, 'SBI Savings').click();
  await page.context().setOffline(true);
  await editBalance(page, '5,000');
  await syncEdit(owner, itemId, { value_inr: 200_000 });

  await page.context().setOffline(false);
  await expect(page.getByRole('group', { name: 'Balance' })).toContainText('₹2,000.00₹5,000.00');
  await getButton(page, 'Overwrite').click();

  await expect.poll(() => readStoredVersion(server, itemId)).toBe(3);
  await expect(getVisibleText(page, '₹5,000.00')).toBeVisible();
});

test('the owner restores an earlier version from the history', async ({
  server,
  openUnlockedPage,
}) => {
  const { owner, itemId } = await setUpOwner(server, SAVINGS);
  await syncEdit(owner, itemId, { value_inr: 200_000 });
  const page = await openUnlockedPage(owner);
  await getItemRow(page, 'SBI Savings').click();
  await getButton(page, 'More options').click();
  await page.getByRole('button', { name: /^History/ }).click();

  await page.getByRole('button', { name: /^Restore version 1/ }).click();
  await getButton(page.getByRole('dialog'), 'Restore').click();

  await expect(getVisibleText(page, 'Was ₹2,000.00')).toBeVisible();
});

test('a second tab takes over the queue and sends it once', async ({
  server,
  openUnlockedPage,
}) => {
  const { owner, itemId } = await setUpOwner(server, SAVINGS);
  const firstTab = await openUnlockedPage(owner);
  await getItemRow(firstTab, 'SBI Savings').click();
  await firstTab.route('**/callOperation', route => route.abort());
  await editBalance(firstTab, '5,000');

  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await unlockApp(secondTab);

  await expect(getButton(firstTab, '7')).toBeVisible();
  await expect.poll(() => readStoredVersion(server, itemId)).toBe(2);
});
