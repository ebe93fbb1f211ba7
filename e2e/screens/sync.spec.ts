import {
  disconnectDevice,
  queueEdit,
  reconnectDevice,
  syncEdit,
} from '../../testing/server/syncScenarios';
import { restoreTestAccount } from '../../testing/server/testDevice';
import { unlockApp } from '../support/appActions';
import { openAppWithStorage } from '../support/fixtures';
import { createSampleFamily } from './support/sampleAccounts';
import { pressButton } from './support/screenActions';
import { test } from './support/screenTest';

test('conflicts and history', async ({ server, createContext, inspectScreen }) => {
  const { owner, trustedPerson, itemIds } = await createSampleFamily(server);
  const laptop = await restoreTestAccount(server, owner, { kind: 'browser' });
  disconnectDevice(laptop);
  await queueEdit(laptop, itemIds.savingsAccount, { value_inr: 5_25_000_00 });
  await syncEdit(trustedPerson, itemIds.savingsAccount, { value_inr: 5_10_000_00 });
  await reconnectDevice(laptop);
  laptop.account.lockApp();
  const page = await openAppWithStorage(await createContext(), laptop.platform.storage.values);
  await unlockApp(page);
  await inspectScreen(page, 'sync/home-notice');

  await pressButton(page, /change.*saved/);
  await inspectScreen(page, 'sync/conflict');

  await page.goBack();
  await pressButton(page, 'SBI Savings');
  await pressButton(page, /^More/);
  await pressButton(page, 'History');
  await page.getByRole('button', { name: 'version 1' }).waitFor();
  await inspectScreen(page, 'sync/history');

  await pressButton(page, 'version 1');
  await inspectScreen(page, 'sync/history-version');
});
