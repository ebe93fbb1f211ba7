import { DAY_MS } from '../../src/domain/primitives';
import { openNewItemEditor } from '../support/itemActions';
import { addNumberedAssets } from '../support/planActions';
import { createNamedAccount } from './support/sampleAccounts';
import { closeDialog, pressButton, revealText, selectTab, typePin } from './support/screenActions';
import { test } from './support/screenTest';

const ROW_NAMES_BY_STATE = {
  privacy: 'What we can and cannot see',
  about: 'About Sandook',
  'change-pin': 'Change PIN',
  'recovery-sheet': 'Recovery sheet',
  'recently-deleted-empty': 'Recently deleted',
  'delete-account': 'Delete account',
};

test('settings', async ({ server, openUnlockedPage, inspectScreen }) => {
  const owner = await createNamedAccount(server, 'Meera Sharma');
  const overdueCreatedAt = Date.now() - 400 * DAY_MS;
  await server.collections.users.doc(owner.userId).update({ created_at: overdueCreatedAt });
  const page = await openUnlockedPage(owner);
  await pressButton(page, 'Do you still have your 24 words?');
  await pressButton(page, 'Check my words');
  await inspectScreen(page, 'settings/recovery-check-error');

  await page.goBack();
  await selectTab(page, 'Settings');
  await inspectScreen(page, 'settings/home');

  await pressButton(page, 'Change your name');
  await inspectScreen(page, 'settings/name-sheet');

  await closeDialog(page);
  await pressButton(page, 'Theme');
  await inspectScreen(page, 'settings/theme-sheet');

  await closeDialog(page);
  await pressButton(page, 'Sign out');
  await inspectScreen(page, 'settings/sign-out-dialog');

  await closeDialog(page);
  for (const [stateName, rowName] of Object.entries(ROW_NAMES_BY_STATE)) {
    await pressButton(page, rowName);
    await inspectScreen(page, `settings/${stateName}`);
    await page.goBack();
  }

  await pressButton(page, 'See your 24 words');
  await typePin(page);
  await inspectScreen(page, 'settings/recovery-phrase');
});

test('the plan', async ({ server, openUnlockedPage, inspectScreen }) => {
  const owner = await createNamedAccount(server, 'Meera Sharma');
  await addNumberedAssets(owner, 5);
  const page = await openUnlockedPage(owner);
  await openNewItemEditor(page, 'Bank account');
  await revealText(page, 'Your plan holds 5 assets');
  await inspectScreen(page, 'settings/plan-limit');

  await page.context().setOffline(true);
  await revealText(page, 'subscribing needs a connection');
  await revealText(page, 'Your records are always yours');
  await inspectScreen(page, 'settings/plan-offline');

  await page.context().setOffline(false);
  await page.goBack();
  await pressButton(page, '5 / 5 assets');
  await pressButton(page, 'Start 7-day free trial');
  await revealText(page, '7 days left');
  await inspectScreen(page, 'settings/plan-trial');
});
