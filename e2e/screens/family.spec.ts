import { createTestEmail } from '../../testing/server/accountRecord';
import { createActiveShare, inviteGrantee } from '../../testing/server/vaultScenarios';
import {
  confirmAction,
  enterGranteeEmail,
  openFamilyTab,
  openNotifications,
} from '../support/shareActions';
import { createNamedAccount, createSampleFamily } from './support/sampleAccounts';
import { closeDialog, pressButton, revealText, selectTab, typePin } from './support/screenActions';
import { test } from './support/screenTest';

test('a first share', async ({ server, openUnlockedPage, inspectScreen }) => {
  const owner = await createNamedAccount(server, 'Meera Sharma');
  const page = await openUnlockedPage(owner);
  await openNotifications(page);
  await inspectScreen(page, 'family/notifications-empty');

  await page.goBack();
  await openFamilyTab(page, 'Shared with me');
  await inspectScreen(page, 'family/shared-with-me-empty');

  await selectTab(page, 'Sharing');
  await inspectScreen(page, 'family/sharing-empty');

  await pressButton(page, 'New share');
  await enterGranteeEmail(page, owner.email);
  await inspectScreen(page, 'family/editor-person-error');

  await enterGranteeEmail(page, createTestEmail('Diya'));
  await page.getByRole('radio', { name: 'My whole vault' }).click();
  await inspectScreen(page, 'family/editor-scope');

  await pressButton(page, 'Continue');
  await page.getByRole('switch').click();
  await inspectScreen(page, 'family/editor-permission');

  await pressButton(page, 'Continue');
  await inspectScreen(page, 'family/editor-review');

  await pressButton(page, 'Send invitation');
  await inspectScreen(page, 'family/editor-pin');

  await typePin(page);
  await revealText(page, 'Cancel invitation');
  await inspectScreen(page, 'family/invitation-sent');
});

test('the owner’s shares', async ({ server, openUnlockedPage, inspectScreen }) => {
  const { owner, itemIds } = await createSampleFamily(server);
  const brother = await createNamedAccount(server, 'Vikram Menon');
  const emergencyTerms = { scope: 'full_vault', access_delay_days: 7 } as const;
  const emergencyShareId = await createActiveShare(owner, brother, emergencyTerms);
  await brother.session.sharing.requestEmergencyAccess(emergencyShareId);
  await inviteGrantee(owner, createTestEmail('CA'), { item_ids: [itemIds.flat] });
  const page = await openUnlockedPage(owner);
  await openNotifications(page);
  await page.getByRole('button', { name: 'Mark all as read' }).waitFor();
  await inspectScreen(page, 'family/notifications');

  await page.goBack();
  await openFamilyTab(page, 'Sharing');
  await inspectScreen(page, 'family/sharing');

  await pressButton(page, 'Vikram Menon');
  await inspectScreen(page, 'family/emergency-request');

  await page.goBack();
  await pressButton(page, 'Arjun Sharma');
  await inspectScreen(page, 'family/share-detail');

  await pressButton(page, 'Safety code');
  await inspectScreen(page, 'family/safety-code');

  await closeDialog(page);
  await pressButton(page, 'Stop sharing');
  await inspectScreen(page, 'family/stop-dialog');

  await closeDialog(page);
  await page.context().setOffline(true);
  await inspectScreen(page, 'family/share-detail-offline');

  await page.context().setOffline(false);
  await pressButton(page, /^Change/);
  await inspectScreen(page, 'family/editor-records');

  await page.goBack();
  await confirmAction(page, 'Stop sharing');
  await revealText(page, 'Invite again');
  await inspectScreen(page, 'family/share-ended');
});

test('a trusted person’s view', async ({ server, openUnlockedPage, inspectScreen }) => {
  const { owner, trustedPerson, itemIds } = await createSampleFamily(server);
  const uncle = await createNamedAccount(server, 'Anil Deshpande');
  await inviteGrantee(uncle, trustedPerson.email, { scope: 'full_vault' });
  const page = await openUnlockedPage(trustedPerson);
  await revealText(page, 'Anil Deshpande');
  await inspectScreen(page, 'family/shared-with-me');

  await pressButton(page, 'Anil Deshpande');
  await inspectScreen(page, 'family/invitation');

  await page.goBack();
  await pressButton(page, 'See everything');
  await inspectScreen(page, 'family/shared-vault');

  await pressButton(page, 'SBI Savings');
  await inspectScreen(page, 'family/shared-record');

  await owner.session.vault.deleteItem(itemIds.homeLoan);
  await owner.session.sync.syncNow();
  await page.goBack();
  await page.goBack();
  await openNotifications(page);
  await revealText(page, 'Meera Sharma deleted Home loan');
  await inspectScreen(page, 'family/notifications-deleted-record');
});
