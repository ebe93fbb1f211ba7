import { TEST_PIN } from '../../dev/testLogins';
import { createTestEmail } from '../../testing/server/accountRecord';
import { readSignInCode } from '../support/appActions';
import { getTextbox } from '../support/itemActions';
import { createNamedAccount } from './support/sampleAccounts';
import { pressButton, revealText, selectTab, stallOperation } from './support/screenActions';
import { test } from './support/screenTest';

test('signing up', async ({ openNewPage, inspectScreen }) => {
  const email = createTestEmail();
  const page = await openNewPage();
  await revealText(page, 'Your family’s money, in one place');
  await inspectScreen(page, 'account/intro');

  await pressButton(page, 'Continue with email');
  await page.getByLabel('Email address').fill(email);
  await inspectScreen(page, 'account/email');

  await page.context().setOffline(true);
  await pressButton(page, 'Email me a code');
  await page.getByRole('alert').waitFor();
  await inspectScreen(page, 'account/email-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'Retry');
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByRole('alert').waitFor();
  await inspectScreen(page, 'account/code-error');

  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await revealText(page, 'Start a new vault?');
  await inspectScreen(page, 'account/new-account');

  await pressButton(page, 'Create my account');
  await page.getByLabel('Your name').fill('Meera Sharma');
  await inspectScreen(page, 'account/name');

  await page.keyboard.press('Enter');
  await revealText(page, '6 digits, for this device only');
  await inspectScreen(page, 'account/choose-pin');

  await page.keyboard.type(TEST_PIN);
  await revealText(page, 'Enter it again');
  await page.keyboard.type('000001');
  await revealText(page, 'The two PINs didn’t match');
  await inspectScreen(page, 'account/pin-mismatch');

  await page.keyboard.type(TEST_PIN);
  await revealText(page, 'Enter it again');
  await page.keyboard.type(TEST_PIN);
  await revealText(page, 'Your recovery phrase');
  await inspectScreen(page, 'account/phrase');

  await pressButton(page, 'I’ve written them down');
  await pressButton(page, 'Open my vault');
  await inspectScreen(page, 'account/confirm-words-error');
});

test('signing in on a slow network', async ({ server, openNewPage, inspectScreen }) => {
  const { email, recoveryPhrase } = await createNamedAccount(server, 'Meera Sharma');
  const page = await openNewPage();
  await pressButton(page, 'Continue with email');
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await pressButton(page, 'I’ve lost my phrase');
  await inspectScreen(page, 'account/start-again');

  await pressButton(page, 'Back');
  await getTextbox(page, 'Recovery phrase').fill('legal winner thnak year wave sa');
  await inspectScreen(page, 'account/restore-error');

  await stallOperation(page, 'syncAccount');
  await getTextbox(page, 'Recovery phrase').fill(recoveryPhrase);
  await pressButton(page, 'Continue');
  await revealText(page, '6 digits, for this device only');
  await page.keyboard.type(TEST_PIN);
  await revealText(page, 'Enter it again');
  await page.keyboard.type(TEST_PIN);
  for (const tabName of ['Vault', 'Documents', 'Family', 'Settings']) {
    await selectTab(page, tabName);
    await inspectScreen(page, `account/loading-${tabName.toLowerCase()}`);
  }

  await pressButton(page, /^Plan/);
  await inspectScreen(page, 'account/loading-plan');
});

test('the lock', async ({ server, openLockedPage, inspectScreen }) => {
  const page = await openLockedPage(await createNamedAccount(server, 'Meera Sharma'));
  await revealText(page, 'Welcome back, Meera');
  await page.keyboard.type('000');
  await inspectScreen(page, 'account/lock');

  await page.keyboard.type('001');
  await revealText(page, 'Wrong PIN. 4 more');
  await inspectScreen(page, 'account/lock-error');

  for (const remainingCount of [3, 2, 1]) {
    await page.keyboard.type('000001');
    await revealText(page, `Wrong PIN. ${remainingCount} more`);
  }
  await page.keyboard.type('000001');
  await page.getByRole('timer').waitFor();
  await inspectScreen(page, 'account/lockout');

  await pressButton(page, 'Forgot PIN?');
  await inspectScreen(page, 'account/forgot-pin');
});
