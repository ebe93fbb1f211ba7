import { TEST_PIN } from '../../dev/testLogins';
import { createI18n } from '../../src/i18n/createI18n';
import { addItems } from '../../testing/server/vaultScenarios';
import { expect } from '../support/fixtures';
import { getTextbox, openNewItemEditor } from '../support/itemActions';
import { openFamilyTab } from '../support/shareActions';
import { DESKTOP_VIEWPORT, KEYBOARD_VIEWPORT, NARROW_VIEWPORT } from './support/inspectors';
import { createAccountWithRoutes } from './support/routePaths';
import { createNamedAccount, EXTREME_ITEM } from './support/sampleAccounts';
import { pressButton, selectTab } from './support/screenActions';
import { test } from './support/screenTest';

const { t } = createI18n('hi');

test('every route, loaded by its URL in Hindi at 320 px', async ({
  server,
  openLockedPage,
  inspectScreen,
}) => {
  const { owner, routes } = await createAccountWithRoutes(server);
  const page = await openLockedPage(owner, {
    locale: 'hi-IN',
    viewport: NARROW_VIEWPORT,
    colorScheme: 'dark',
  });
  const forgotPinButton = page.getByRole('button', { name: t('account.lock.forgotPin') });
  await forgotPinButton.waitFor();
  await inspectScreen(page, 'extremes/Lock');

  for (const [routeName, path] of routes) {
    await page.goto(path);
    await forgotPinButton.waitFor();
    await page.keyboard.type(TEST_PIN);
    await expect(page).toHaveTitle(new RegExp(`^${t(`navigation.pages.${routeName}`)} · `));
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
    await inspectScreen(page, `extremes/${routeName}`);
  }
});

test('forms with the keyboard open', async ({ server, openUnlockedPage, inspectScreen }) => {
  const page = await openUnlockedPage(await createNamedAccount(server, 'Meera Sharma'));
  await page.setViewportSize(KEYBOARD_VIEWPORT);
  await openNewItemEditor(page, 'Bank account');
  await getTextbox(page, 'Balance').click();
  await inspectScreen(page, 'extremes/keyboard-editor');

  await pressButton(page, 'Cancel');
  await openFamilyTab(page, 'Sharing');
  await pressButton(page, 'New share');
  await getTextbox(page, 'Their email address').click();
  await inspectScreen(page, 'extremes/keyboard-share-editor');

  await pressButton(page, 'Close');
  await selectTab(page, 'Settings');
  await pressButton(page, 'Change your name');
  await inspectScreen(page, 'extremes/keyboard-sheet');
});

test('two panes, after visiting every tab', async ({ server, openUnlockedPage, inspectScreen }) => {
  const owner = await createNamedAccount(server, 'Meera Sharma');
  await addItems(owner, [EXTREME_ITEM]);
  const page = await openUnlockedPage(owner, { viewport: DESKTOP_VIEWPORT });
  for (const tabName of ['Settings', 'Family', 'Documents', 'Vault']) {
    await selectTab(page, tabName);
  }
  await pressButton(page, EXTREME_ITEM.payload.title);
  await inspectScreen(page, 'extremes/two-panes');

  await pressButton(page, /^Edit$/);
  await inspectScreen(page, 'extremes/two-panes-editor');
});
