import type { Page } from '@playwright/test';

import { TEST_PIN } from '../dev/testLogins';
import { createTestEmail } from '../testing/server/accountRecord';
import { setUpOwner } from '../testing/server/syncScenarios';
import { createTestAccount } from '../testing/server/testDevice';
import { enterPin, readSignInCode } from './support/appActions';
import { expect, test } from './support/fixtures';

const NEW_PIN = '864202';
const EMPTY_VAULT = 'Add your first bank account, policy or property';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

async function enterMailedCode(page: Page, email: string) {
  await pressButton(page, 'Email me a code');
  // The field appears once the newest code has been mailed.
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email));
}

async function verifyEmail(page: Page, email: string) {
  await pressButton(page, 'Continue with email');
  await page.getByLabel('Email address').fill(` ${email.toUpperCase()} `);
  await enterMailedCode(page, email);
}

async function choosePin(page: Page, pin: string) {
  await enterPin(page, pin);
  await expect(page.getByRole('heading', { name: 'Enter it again' })).toBeVisible();
  await enterPin(page, pin);
}

async function readAndConfirmWords(page: Page): Promise<string[]> {
  await expect(page.getByText('your data is gone for good')).toBeVisible();
  const cells = await page.getByRole('listitem').allTextContents();
  const words = cells.map(cell => cell.replace(/\d/g, ''));
  await pressButton(page, 'I’ve written them down');
  for (const field of await page.getByRole('textbox').all()) {
    const position = Number((await field.getAttribute('aria-label'))?.replace(/\D/g, ''));
    await field.fill(words[position - 1] ?? '');
  }
  await pressButton(page, 'Open my vault');
  return words;
}

async function enterRecoveryPhrase(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Recovery phrase' }).fill(text);
  await pressButton(page, 'Continue');
}

test('signs up, then opens the account on a second device', async ({ openNewPage }) => {
  const email = createTestEmail();
  const firstPage = await openNewPage();
  await verifyEmail(firstPage, email);
  await pressButton(firstPage, 'Create my account');
  await firstPage.getByLabel('Your name').fill('Meera Sharma');
  await pressButton(firstPage, 'Continue');
  await choosePin(firstPage, TEST_PIN);
  const words = await readAndConfirmWords(firstPage);
  await expect(firstPage.getByText(EMPTY_VAULT)).toBeVisible();

  const secondPage = await openNewPage();
  await verifyEmail(secondPage, email);
  await enterRecoveryPhrase(secondPage, words.join('\n'));
  await choosePin(secondPage, NEW_PIN);
  await expect(secondPage.getByText(EMPTY_VAULT)).toBeVisible();

  await secondPage.reload();
  await expect(secondPage.getByRole('heading', { name: 'Welcome back, Meera' })).toBeVisible();
  await secondPage.keyboard.type(NEW_PIN);
  await expect(secondPage.getByText(EMPTY_VAULT)).toBeVisible();
});

test(
  'shows a 60 s wait after 5 wrong PINs',
  { tag: '@acceptance-10' },
  async ({ server, openLockedPage }) => {
    const page = await openLockedPage(await createTestAccount(server));

    for (const remainingCount of [4, 3, 2, 1]) {
      await enterPin(page, '000001');
      await expect(page.getByRole('alert')).toContainText(`Wrong PIN. ${remainingCount} more`);
    }
    await enterPin(page, '000001');

    await expect(page.getByRole('timer')).toHaveText(/^(60|5\d) s$/);
    await expect(page.getByRole('button', { name: '1', exact: true })).toBeHidden();
  },
);

test('stores no Firebase session in the browser', async ({ server, openUnlockedPage }) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await expect(page.getByText(EMPTY_VAULT)).toBeVisible();

  const storageState = await page.context().storageState({ indexedDB: true });

  expect(JSON.stringify(storageState)).not.toContain('firebase:authUser');
});

test('replaces a forgotten PIN with a code and the phrase', async ({ server, openLockedPage }) => {
  const { owner } = await setUpOwner(server);
  const page = await openLockedPage(owner);

  await pressButton(page, 'Forgot PIN?');
  await enterMailedCode(page, owner.email);
  await enterRecoveryPhrase(page, owner.recoveryPhrase);
  await choosePin(page, NEW_PIN);

  await expect(page.getByText('SBI Savings')).toBeVisible();
});

test('deletes the account after DELETE and the PIN', async ({ server, openUnlockedPage }) => {
  const owner = await createTestAccount(server);
  const page = await openUnlockedPage(owner);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await pressButton(page, 'Delete my account');
  await enterPin(page, TEST_PIN);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
});
