import { createTestAccount } from '../testing/server/testDevice';
import { expect, test } from './support/fixtures';
import {
  fillTextboxes,
  getButton,
  getItemRow,
  openNewItemEditor,
  saveItem,
} from './support/itemActions';
import { addNumberedAssets, advanceAccountClock } from './support/planActions';

test(
  'blocks a sixth asset on the free plan, but not a liability',
  { tag: '@acceptance-02' },
  async ({ server, openUnlockedPage }) => {
    const owner = await createTestAccount(server);
    await addNumberedAssets(owner, 5);
    const page = await openUnlockedPage(owner);
    await expect(page.getByText('5 / 5 assets')).toBeVisible();

    await openNewItemEditor(page, 'Bank account');
    await expect(page.getByRole('heading', { name: 'Plan', exact: true })).toBeVisible();
    await expect(page.getByText('Your plan holds 5 assets')).toBeVisible();

    await getButton(page, 'Back').click();
    await openNewItemEditor(page, 'Loan', 'Liabilities');
    await fillTextboxes(page, { Lender: 'HDFC Bank', Title: 'Home loan' });
    await saveItem(page);
    await expect(getItemRow(page, 'Home loan')).toBeVisible();
  },
);

test(
  'keeps 8 assets editable after the trial expires, and blocks a ninth',
  { tag: '@acceptance-09' },
  async ({ server, openUnlockedPage }) => {
    const owner = await createTestAccount(server);
    const page = await openUnlockedPage(owner);
    await page.getByText('0 / 5 assets').click();
    await getButton(page, 'Start 7-day free trial').click();
    await expect(page.getByText(/7 days left/)).toBeVisible();
    await getButton(page, 'Back').click();
    await addNumberedAssets(owner, 8);
    await expect(page.getByText('8 / 50 assets')).toBeVisible();

    await advanceAccountClock(owner, 7);
    await expect(page.getByText('8 / 5 assets')).toBeVisible();

    await getItemRow(page, 'Account 8').click();
    await getButton(page, 'Edit').click();
    await fillTextboxes(page, { Title: 'Edited after expiry' });
    await saveItem(page);
    await expect
      .poll(async () => {
        await owner.session.sync.syncNow();
        const items = owner.session.vault.state.getState().vaults[owner.userId]?.items ?? [];
        return items.map(item => item.payload.title);
      })
      .toContain('Edited after expiry');

    await getButton(page, 'Back').click();
    await openNewItemEditor(page, 'Bank account');
    await expect(page.getByText(/Your trial ended on/)).toBeVisible();
  },
);

test('opens the blocked editor after subscribing', async ({ server, openUnlockedPage }) => {
  const owner = await createTestAccount(server);
  await addNumberedAssets(owner, 5);
  const page = await openUnlockedPage(owner);
  await expect(page.getByText('5 / 5 assets')).toBeVisible();
  await openNewItemEditor(page, 'Fixed deposit');

  await page.getByRole('button', { name: /^Subscribe for/ }).click();

  await expect(page.getByRole('heading', { name: 'New fixed deposit' })).toBeVisible();
});
