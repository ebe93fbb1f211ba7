import { advanceAccountClockOperation } from '../dev/billing/accountScenarioOperations';
import { TEST_PIN } from '../dev/testLogins';
import { createTestItemContent } from '../testing/itemFactory';
import { createFamily, createSharingFamily } from '../testing/server/shareScenarios';
import { createTestAccount } from '../testing/server/testDevice';
import { addItems, createActiveShare } from '../testing/server/vaultScenarios';
import { enterPin, unlockApp } from './support/appActions';
import { triggerAutoLock } from './support/autoLock';
import { expect, test } from './support/fixtures';
import {
  fillTextboxes,
  getButton,
  getItemRow,
  getTextbox,
  openNewItemEditor,
  saveItem,
} from './support/itemActions';
import {
  acceptInvitation,
  confirmAction,
  continueToReview,
  enterGranteeEmail,
  getVisibleText,
  openFamilyTab,
  openNotifications,
  shareRecords,
} from './support/shareActions';

test(
  'a view-only share shows one item without Edit, and the owner hears of the acceptance',
  { tag: '@acceptance-05' },
  async ({ server, openUnlockedPage }) => {
    const { owner, grantee } = await createFamily(server);
    const ownerPage = await openUnlockedPage(owner);
    await shareRecords(ownerPage, ` ${grantee.email.toUpperCase()} `, ['Savings']);

    const granteePage = await openUnlockedPage(grantee);
    await acceptInvitation(granteePage);

    await expect(getItemRow(granteePage, 'Savings')).toBeVisible();
    await expect(getItemRow(granteePage, 'Locker')).toBeHidden();
    await getItemRow(granteePage, 'Savings').click();
    await expect(granteePage.getByRole('heading', { name: 'Savings' })).toBeVisible();
    await expect(getButton(granteePage, 'Edit')).toBeHidden();
    await getButton(ownerPage, 'Back').click();
    await openNotifications(ownerPage);
    await expect(ownerPage.getByText('Arjun accepted your invitation')).toBeVisible();
  },
);

test(
  "a trusted person's edit reaches the owner with a notification",
  { tag: '@acceptance-06' },
  async ({ server, openUnlockedPage }) => {
    const { owner, grantee } = await createSharingFamily(server, { permission: 'edit' });
    const ownerPage = await openUnlockedPage(owner);
    const granteePage = await openUnlockedPage(grantee);

    await openFamilyTab(granteePage, 'Shared with me');
    await getItemRow(granteePage, 'Savings').click();
    await getButton(granteePage, 'Edit').click();
    await fillTextboxes(granteePage, { Balance: '75,000' });
    await saveItem(granteePage);

    await expect(getItemRow(ownerPage, 'Savings')).toContainText('₹75,000.00');
    await openNotifications(ownerPage);
    await ownerPage.getByRole('button', { name: 'Arjun edited Savings' }).click();
    await expect(ownerPage.getByRole('heading', { name: 'Savings' })).toBeVisible();
  },
);

test(
  'a revocation closes the open item, empties the list and notifies the trusted person',
  { tag: '@acceptance-07' },
  async ({ server, openUnlockedPage }) => {
    const { owner, grantee } = await createSharingFamily(server);
    const granteePage = await openUnlockedPage(grantee);
    await openFamilyTab(granteePage, 'Shared with me');
    await getItemRow(granteePage, 'Savings').click();
    await expect(granteePage.getByRole('heading', { name: 'Savings' })).toBeVisible();

    const ownerPage = await openUnlockedPage(owner);
    await openFamilyTab(ownerPage, 'Sharing');
    await getItemRow(ownerPage, 'Arjun').click();
    await confirmAction(ownerPage, 'Stop sharing');

    await expect(granteePage.getByText('no longer shared with you')).toBeVisible();
    await getButton(granteePage, 'Go back').click();
    await expect(granteePage.getByText('Nothing is shared with you')).toBeVisible();
    await expect(granteePage.getByText('Savings')).toHaveCount(0);
    await openNotifications(granteePage);
    await expect(granteePage.getByText('Meera stopped sharing with you')).toBeVisible();
  },
);

test(
  'a second share on the free plan leads to Plan, and continues after the upgrade',
  { tag: '@acceptance-08' },
  async ({ server, openUnlockedPage }) => {
    const owner = await createTestAccount(server);
    const itemIds = await addItems(owner, [createTestItemContent()]);
    await createActiveShare(owner, await createTestAccount(server), { item_ids: itemIds });
    const page = await openUnlockedPage(owner);
    await openFamilyTab(page, 'Sharing');
    await expect(getButton(page, '1 / 1 share')).toBeVisible();

    await getButton(page, 'New share').click();

    await expect(page.getByRole('heading', { name: 'Plan', exact: true })).toBeVisible();
    await expect(getTextbox(page, 'Their email address')).toBeHidden();
    await page.getByRole('button', { name: /free trial/ }).click();
    await expect(getTextbox(page, 'Their email address')).toBeVisible();
  },
);

test(
  'a whole vault that is accepted while the owner is away opens on their return, with later items',
  { tag: '@whole-vault' },
  async ({ server, openUnlockedPage }) => {
    const { owner, grantee } = await createFamily(server);
    owner.account.lockApp();
    const ownerPage = await openUnlockedPage(owner);
    await openFamilyTab(ownerPage, 'Sharing');
    await getButton(ownerPage, 'New share').click();
    await enterGranteeEmail(ownerPage, grantee.email);
    await ownerPage.getByRole('radio', { name: 'My whole vault' }).click();
    await continueToReview(ownerPage);
    await getButton(ownerPage, 'Send invitation').click();
    await enterPin(ownerPage, TEST_PIN);
    await getButton(ownerPage, 'Cancel invitation').waitFor();
    await ownerPage.goto('/');

    const granteePage = await openUnlockedPage(grantee);
    await acceptInvitation(granteePage);
    await expect(getVisibleText(granteePage, 'Active – awaiting keys')).toBeVisible();
    await expect(getVisibleText(granteePage, 'Ask Meera to open Sandook once')).toBeVisible();

    await unlockApp(ownerPage);
    await expect(getItemRow(granteePage, 'Locker')).toBeVisible();
    await openNewItemEditor(ownerPage, 'Bank account');
    await fillTextboxes(ownerPage, { Bank: 'Canara Bank', Title: 'Pension account' });
    await saveItem(ownerPage);

    await getItemRow(granteePage, 'See everything').click();
    await expect(getItemRow(granteePage, 'Pension account')).toBeVisible();
  },
);

test(
  "emergency access opens the summary after the delay, with the owner's device closed",
  { tag: '@emergency-access' },
  async ({ server, openUnlockedPage }) => {
    const { owner, grantee } = await createSharingFamily(server, {
      scope: 'full_vault',
      access_delay_days: 7,
    });
    owner.account.lockApp();
    const page = await openUnlockedPage(grantee);
    await openFamilyTab(page, 'Shared with me');
    await getItemRow(page, 'Meera').click();

    await confirmAction(page, 'Ask for access', 'Ask now');
    await expect(page.getByRole('heading', { name: 'You have asked for access' })).toBeVisible();
    await expect(page.getByText('Savings')).toHaveCount(0);
    await server.callOperation(grantee.userId, advanceAccountClockOperation, { day_count: 7 });

    await getItemRow(page, 'When it matters').click();
    await expect(page.getByRole('heading', { name: 'When it matters' })).toBeVisible();
    await expect(getItemRow(page, 'Savings')).toBeVisible();
  },
);

test('a share draft continues at its step after a lock', async ({ server, openUnlockedPage }) => {
  const owner = await createTestAccount(server);
  await addItems(owner, [createTestItemContent()]);
  const page = await openUnlockedPage(owner);
  await openFamilyTab(page, 'Sharing');
  await getButton(page, 'New share').click();
  await enterGranteeEmail(page, 'arjun@example.com');
  await page.getByRole('checkbox', { name: 'SBI Savings' }).click();
  await getButton(page, 'Continue').click();

  await triggerAutoLock(page);
  await unlockApp(page);

  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'arjun@example.com')).toBeVisible();
  await expect(getVisibleText(page, 'Sees 1 record')).toBeVisible();
});
