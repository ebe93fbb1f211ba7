import { createSampleFamily } from './support/sampleAccounts';
import { closeDialog, pressButton, revealText, selectTab } from './support/screenActions';
import { test } from './support/screenTest';

test('readiness and the summary', async ({ server, openUnlockedPage, inspectScreen }) => {
  const page = await openUnlockedPage((await createSampleFamily(server)).owner);
  await selectTab(page, 'Settings');
  await pressButton(page, 'When it matters');
  await inspectScreen(page, 'preparedness/summary');

  await pressButton(page, 'Print the summary');
  await inspectScreen(page, 'preparedness/print-sheet');

  await closeDialog(page);
  await pressButton(page, /^Owed$/);
  await inspectScreen(page, 'preparedness/summary-owed');

  await pressButton(page, 'What to do: Home loan');
  await page.getByRole('checkbox').first().click();
  await inspectScreen(page, 'preparedness/claim-guide');

  await page.goBack();
  await pressButton(page, 'After a death: do these first');
  await inspectScreen(page, 'preparedness/first-steps');

  await page.goBack();
  await selectTab(page, 'Vault');
  await pressButton(page, 'things need your attention');
  await inspectScreen(page, 'preparedness/checks');

  await selectTab(page, 'By nominee');
  await inspectScreen(page, 'preparedness/nominees');

  await selectTab(page, 'To do');
  await pressButton(page, 'Dismiss: EPS pension');
  await revealText(page, 'Undo');
  await inspectScreen(page, 'preparedness/check-dismissed');
});
