import type { BrowserContext, Locator, Page } from '@playwright/test';

import { getTestEnvironment } from '../dev/nodeEnvironment';
import { createTestPdf } from '../testing/documentFactory';
import { setUpOwner } from '../testing/server/syncScenarios';
import { createTestAccount } from '../testing/server/testDevice';
import { typePin } from './screens/support/screenActions';
import { unlockApp } from './support/appActions';
import { addFiles, createTestFile, openViewer, readFixture } from './support/documentActions';
import { expect, openAppWithStorage, test } from './support/fixtures';
import { getButton, getItemRow, getTextbox } from './support/itemActions';

const MAX_TAB_PRESS_COUNT = 40;

/** Presses Tab until `control` has the focus. */
async function moveFocusTo(page: Page, control: Locator): Promise<void> {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await control.evaluate(element => element === document.activeElement)) {
      return;
    }
    await page.keyboard.press('Tab');
  }
  throw new Error(`The control has no focus after ${MAX_TAB_PRESS_COUNT} presses of Tab`);
}

async function activateWithKeyboard(page: Page, control: Locator): Promise<void> {
  await moveFocusTo(page, control);
  await page.keyboard.press('Enter');
}

async function recordPolicyViolations(context: BrowserContext): Promise<string[]> {
  const violations: string[] = [];
  await context.exposeFunction('reportViolation', (text: string) => violations.push(text));
  await context.addInitScript(
    `addEventListener('securitypolicyviolation', event =>
      reportViolation(event.violatedDirective + ' ' + event.blockedURI + ' ' + event.sourceFile))`,
  );
  return violations;
}

test('a session contacts only its own servers and violates no content security policy', async ({
  server,
  createContext,
  baseURL,
}) => {
  const owner = await createTestAccount(server, { kind: 'browser' });
  owner.account.lockApp();
  const context = await createContext();
  const violations = await recordPolicyViolations(context);
  const origins = new Set<string>();
  context.on('request', request => origins.add(new URL(request.url()).origin));

  const page = await openAppWithStorage(context, owner.platform.storage.values);
  await unlockApp(page);
  // The HEIC decoder and the PDF viewer are the libraries that load workers and WebAssembly.
  await addFiles(page, [
    createTestFile('Photo.heic', await readFixture('quadrants.heic')),
    createTestFile('Will.pdf', createTestPdf()),
  ]);
  await page.getByText('2 documents added').waitFor();
  await openViewer(page, 'Will.pdf');
  await page.locator('canvas').first().waitFor();

  const { host, ports } = getTestEnvironment();
  const ownOrigins = [ports.auth, ports.firestore, ports.functions]
    .map(port => `http://${host}:${port}`)
    .concat(new URL(baseURL ?? '').origin);
  expect([...origins].filter(origin => !ownOrigins.includes(origin))).toEqual([]);
  expect(violations).toEqual([]);
});

test('a keyboard alone unlocks the app and saves a record', async ({ server, openLockedPage }) => {
  const page = await openLockedPage(await createTestAccount(server));

  await typePin(page);
  await activateWithKeyboard(page, getButton(page, 'Add to your vault'));
  await activateWithKeyboard(page, getButton(page, 'Bank account'));
  await moveFocusTo(page, getTextbox(page, 'Bank'));
  await page.keyboard.type('Konkan Sahakari');
  await moveFocusTo(page, getTextbox(page, 'Title'));
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('Pension account');
  await activateWithKeyboard(page, getButton(page, 'Save'));

  await expect(getItemRow(page, 'Pension account')).toBeVisible();
});

test('the focus moves into an opened screen', async ({ server, openUnlockedPage }) => {
  const page = await openUnlockedPage((await setUpOwner(server)).owner, {
    viewport: { width: 1280, height: 800 },
  });

  await activateWithKeyboard(page, getItemRow(page, 'SBI Savings'));
  await getButton(page, 'Edit').waitFor();
  await page.keyboard.press('Tab');

  await expect(getButton(page, 'Back')).toBeFocused();
});

test('the focus returns to the row whose screen closed', async ({ server, openUnlockedPage }) => {
  const page = await openUnlockedPage((await setUpOwner(server)).owner);
  await activateWithKeyboard(page, getItemRow(page, 'SBI Savings'));

  await activateWithKeyboard(page, getButton(page, 'Back'));

  await expect(getItemRow(page, 'SBI Savings')).toBeFocused();
});

test('a control with the keyboard focus shows a ring', async ({ openNewPage }) => {
  const page = await openNewPage();

  await moveFocusTo(page, getButton(page, 'Next'));

  await expect(getButton(page, 'Next')).toHaveCSS('outline-style', 'solid');
});
