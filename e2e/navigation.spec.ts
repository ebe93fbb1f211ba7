import type { Page } from '@playwright/test';

import { createTestItemContent } from '../testing/itemFactory';
import { createTestAccount } from '../testing/server/testDevice';
import { addItems } from '../testing/server/vaultScenarios';
import { unlockApp } from './support/appActions';
import { expect, test } from './support/fixtures';

const DESKTOP = { viewport: { width: 1280, height: 800 } };

async function openSetting(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

test('a reload returns to the same screen after unlock', async ({ server, openUnlockedPage }) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await openSetting(page, 'About Sandook');
  await expect(page).toHaveURL('/settings/about');

  await page.reload();
  await unlockApp(page);

  await expect(page.getByRole('heading', { name: 'About Sandook' })).toBeVisible();
});

test('Back after a reload leads to the URL of the tab', async ({ server, openUnlockedPage }) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await openSetting(page, 'About Sandook');
  await page.reload();
  await unlockApp(page);

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page).toHaveURL('/settings');
});

test('a lock hides both panes and unlock restores them', async ({ server, openUnlockedPage }) => {
  const page = await openUnlockedPage(await createTestAccount(server), DESKTOP);
  const detailHeading = page.getByRole('heading', { name: 'About Sandook' });
  await openSetting(page, 'About Sandook');

  await page.getByRole('button', { name: 'Lock now' }).click();
  await expect(detailHeading).toBeHidden();
  await unlockApp(page);

  await expect(detailHeading).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('widening the window keeps the tab and its detail', async ({ server, openUnlockedPage }) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await openSetting(page, 'About Sandook');

  await page.setViewportSize(DESKTOP.viewport);

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'About Sandook' })).toBeVisible();
});

test('the URL and title of a record hold none of its content', async ({
  server,
  openUnlockedPage,
}) => {
  const owner = await createTestAccount(server);
  const [itemId] = await addItems(owner, [
    createTestItemContent({ payload: { title: 'SBI Savings' } }),
  ]);
  const page = await openUnlockedPage(owner);

  await page.getByRole('button', { name: 'SBI Savings' }).click();

  await expect(page).toHaveURL(`/records/${owner.userId}/${itemId}`);
  await expect(page).toHaveTitle('Record · Sandook');
});

test('the language chosen in Settings applies before the next unlock', async ({
  server,
  openUnlockedPage,
}) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await openSetting(page, 'Language');

  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await expect(page.getByRole('heading', { name: 'सेटिंग' })).toBeVisible();
  await page.reload();

  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
});

test('a name changed in Settings shows on the profile', async ({ server, openUnlockedPage }) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await openSetting(page, 'Change your name');

  await page.getByLabel('Your name', { exact: true }).fill('  Meera Nair ');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: 'Change your name, Meera Nair' })).toBeVisible();
});

test('a long list stays virtualised under another screen', async ({ server, openUnlockedPage }) => {
  const meera = await createTestAccount(server);
  const loan = createTestItemContent({
    kind: 'liability',
    category: 'loan',
    payload: { title: 'Gold loan' },
  });
  const loans = Array.from({ length: 40 }, () => loan);
  await addItems(meera, loans);
  const page = await openUnlockedPage(meera);
  await page.getByRole('tab', { name: 'Liabilities' }).click();

  await page.getByText('Gold loan').first().click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeVisible();
  expect(await page.getByText('Gold loan').count()).toBeLessThan(loans.length);
});
