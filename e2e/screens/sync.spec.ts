import { createTestItemContent } from '../../testing/itemFactory';
import {
  disconnectDevice,
  queueEdit,
  reconnectDevice,
  syncEdit,
} from '../../testing/server/syncScenarios';
import { restoreTestAccount } from '../../testing/server/testDevice';
import { addItems, createActiveShare } from '../../testing/server/vaultScenarios';
import { unlockApp } from '../support/appActions';
import { openAppWithStorage } from '../support/fixtures';
import { createSampleFamily } from './support/sampleAccounts';
import { closeDialog, pressButton, revealText, stallOperation } from './support/screenActions';
import { test } from './support/screenTest';

test('conflicts and history', async ({ server, createContext, inspectScreen }) => {
  const { owner, trustedPerson, itemIds } = await createSampleFamily(server);
  const [sharedItemId] = await addItems(trustedPerson, [createTestItemContent()]);
  const shareId = await createActiveShare(trustedPerson, owner, {
    item_ids: [sharedItemId],
    permission: 'edit',
  });
  const laptop = await restoreTestAccount(server, owner, { kind: 'browser' });
  disconnectDevice(laptop);
  await queueEdit(laptop, itemIds.savingsAccount, { value_inr: 5_25_000_00 });
  await syncEdit(trustedPerson, itemIds.savingsAccount, { value_inr: 5_10_000_00 });
  await queueEdit(laptop, sharedItemId, { branch: 'Aundh, Pune' });
  await trustedPerson.session.sharing.revokeShare(shareId);
  await reconnectDevice(laptop);
  laptop.account.lockApp();
  const page = await openAppWithStorage(await createContext(), laptop.platform.storage.values);
  await unlockApp(page);
  await inspectScreen(page, 'sync/home-notice');

  await pressButton(page, /change.*saved/);
  await inspectScreen(page, 'sync/conflict');

  await pressButton(page, 'Discard');
  await inspectScreen(page, 'sync/discard-dialog');

  await closeDialog(page);
  await page.goBack();
  await pressButton(page, 'SBI Savings');
  await pressButton(page, /^More/);
  await page.context().setOffline(true);
  await pressButton(page, 'History');
  await revealText(page, 'History needs a connection');
  await inspectScreen(page, 'sync/history-offline');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'version 1' }).waitFor();
  await inspectScreen(page, 'sync/history');

  await pressButton(page, 'version 1');
  await inspectScreen(page, 'sync/history-version');

  await closeDialog(page);
  await page.goBack();
  await stallOperation(page, 'getItemHistory');
  await pressButton(page, /^More/);
  await pressButton(page, 'History');
  await revealText(page, 'versions are kept');
  await inspectScreen(page, 'sync/history-loading');
});
