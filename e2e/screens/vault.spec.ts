import { addNominee, fillTextboxes, getTextbox, openNewItemEditor } from '../support/itemActions';
import { createNamedAccount, createSampleFamily } from './support/sampleAccounts';
import { closeDialog, pressButton, revealText, selectTab } from './support/screenActions';
import { test } from './support/screenTest';

test('a first record', async ({ server, openUnlockedPage, inspectScreen }) => {
  const page = await openUnlockedPage(await createNamedAccount(server, 'Meera Sharma'));
  await revealText(page, '0 / 5 assets');
  await inspectScreen(page, 'vault/home-empty');

  await pressButton(page, 'Add to your vault');
  await inspectScreen(page, 'vault/add-sheet');

  await selectTab(page, 'Entitlements');
  await inspectScreen(page, 'vault/add-sheet-entitlements');

  await closeDialog(page);
  await openNewItemEditor(page, 'Fixed deposit');
  await getTextbox(page, 'Bank or post office').fill('synd');
  await inspectScreen(page, 'vault/editor-suggestions');

  await pressButton(page, 'Earlier Syndicate');
  await fillTextboxes(page, { 'Deposit amount': '5 lakh', 'Maturity date': '31/8/35' });
  await getTextbox(page, 'Title').fill('College fund FD');
  await inspectScreen(page, 'vault/editor');

  await addNominee(page, 'Arjun Sharma', 'Husband');
  await addNominee(page, 'Diya Sharma', 'Daughter');
  await fillTextboxes(page, { 'Share of Arjun Sharma': '60', 'Share of Diya Sharma': '30' });
  await pressButton(page, /^Save$/);
  await revealText(page, 'Shares must total');
  await inspectScreen(page, 'vault/editor-error');

  await pressButton(page, 'Cancel');
  await inspectScreen(page, 'vault/editor-discard');

  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Split equally');
  await page.context().setOffline(true);
  await pressButton(page, /^Save$/);
  await revealText(page, 'Not synced');
  await inspectScreen(page, 'vault/home-saved-offline');
});

test('a full vault', async ({ server, openUnlockedPage, inspectScreen }) => {
  const page = await openUnlockedPage((await createSampleFamily(server)).owner);
  await revealText(page, 'SBI Savings');
  await inspectScreen(page, 'vault/home');

  await pressButton(page, 'SBI Savings');
  await inspectScreen(page, 'vault/detail-bank');

  await page.goBack();
  await pressButton(page, 'How this adds up');
  await inspectScreen(page, 'vault/totals');

  await closeDialog(page);
  await selectTab(page, 'Liabilities');
  await inspectScreen(page, 'vault/liabilities');

  await pressButton(page, /^Search$/);
  await page.getByRole('searchbox').fill('yacht');
  await inspectScreen(page, 'vault/search-no-results');

  await page.getByRole('searchbox').fill('lic');
  await inspectScreen(page, 'vault/search');

  await pressButton(page, 'LIC term plan');
  await inspectScreen(page, 'vault/detail');

  await revealText(page, 'Last changed on');
  await inspectScreen(page, 'vault/detail-end');

  await pressButton(page, /^More/);
  await inspectScreen(page, 'vault/detail-menu');

  await pressButton(page, /^Delete/);
  await revealText(page, 'Delete “LIC term plan”?');
  await inspectScreen(page, 'vault/delete-dialog');

  await pressButton(page, /^Delete/);
  await selectTab(page, 'Settings');
  await pressButton(page, 'Recently deleted');
  await inspectScreen(page, 'vault/recently-deleted');
});
