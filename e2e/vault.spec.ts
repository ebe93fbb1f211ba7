import type { Page } from '@playwright/test';

import { CATEGORY_DEFINITIONS } from '../src/domain/items/categories';
import { createTestItemContent } from '../testing/itemFactory';
import { readAllDocuments } from '../testing/server/storedDocuments';
import { createTestAccount, type SignedInDevice } from '../testing/server/testDevice';
import { addItems } from '../testing/server/vaultScenarios';
import { unlockApp } from './support/appActions';
import { createItemSample, enterItemSample, SAMPLE_NOMINEE } from './support/fieldSamples';
import { expect, test } from './support/fixtures';
import {
  addNominee,
  fillTextboxes,
  getButton,
  getItemRow,
  getTextbox,
  openNewItemEditor,
  saveItem,
} from './support/itemActions';

async function fetchItems({ session, userId }: SignedInDevice) {
  await session.sync.syncNow();
  return session.vault.state.getState().vaults[userId]?.items ?? [];
}

/** `text` itself, and the base64 that it turns into at each of the three byte alignments. */
function listEncodings(text: string): string[] {
  const bytes = Buffer.from(text);
  const base64Texts = [0, 1, 2].map(offset => {
    const wholeGroupLength = Math.floor((bytes.length - offset) / 3) * 3;
    return bytes.subarray(offset, offset + wholeGroupLength).toString('base64');
  });
  return [text, ...base64Texts];
}

async function readBrowserStorage(page: Page): Promise<string> {
  const persistentState = await page.context().storageState({ indexedDB: true });
  const tabState = await page.evaluate(() =>
    JSON.stringify([sessionStorage, history.state, location.href]),
  );
  return JSON.stringify(persistentState) + tabState;
}

test(
  'a new account opens on the empty state with 0 / 5 assets',
  { tag: '@acceptance-01' },
  async ({ server, openUnlockedPage }) => {
    const page = await openUnlockedPage(await createTestAccount(server));

    await expect(page.getByText('Add your first bank account, policy or property')).toBeVisible();
    await expect(page.getByText('0 / 5 assets')).toBeVisible();
    await expect(getButton(page, 'Add asset')).toBeVisible();
  },
);

test(
  'nominees at 60% and 30% get an inline error, and nothing is saved',
  { tag: '@acceptance-03' },
  async ({ server, openUnlockedPage }) => {
    const owner = await createTestAccount(server);
    const page = await openUnlockedPage(owner);
    await openNewItemEditor(page, 'Bank account');
    await fillTextboxes(page, { Bank: 'SBI' });
    await addNominee(page, 'Arjun', 'Husband');
    await addNominee(page, 'Diya', 'Daughter');
    await fillTextboxes(page, { 'Share of Arjun': '60', 'Share of Diya': '30' });

    await getButton(page, 'Save').click();

    await expect(page.getByText('Shares must total 100%. They add up to 90%.')).toBeInViewport();
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Discard').click();
    await expect(page.getByText('0 / 5 assets')).toBeVisible();
    expect(await fetchItems(owner)).toEqual([]);
  },
);

test(
  'neither the database nor the browser stores any field in plain text',
  { tag: '@acceptance-04' },
  async ({ server, openUnlockedPage }) => {
    const owner = await createTestAccount(server);
    const page = await openUnlockedPage(owner);
    const sample = { ...createItemSample(CATEGORY_DEFINITIONS.bank_account), title: 'SBI Savings' };
    await enterItemSample(page, sample);
    const storageWithDraft = await readBrowserStorage(page);

    await saveItem(page);

    await expect.poll(() => fetchItems(owner)).toHaveLength(1);
    const [item] = await fetchItems(owner);
    const storedText = [
      storageWithDraft,
      await readBrowserStorage(page),
      JSON.stringify(await readAllDocuments(server.dependencies.firestore)),
    ].join();
    // Short values, such as the option "nro", occur in random ciphertext by chance.
    const secrets = [
      ...Object.values(item?.payload ?? {}).filter(value => typeof value !== 'object'),
      ...sample.fields.map(({ input }) => input),
      ...Object.values(SAMPLE_NOMINEE),
    ]
      .map(String)
      .filter(text => text.length >= 8);
    expect(secrets).toContain('SBI Savings');
    expect(storageWithDraft).toContain('item_draft');
    expect(storedText).toContain(item?.id);
    expect(secrets.flatMap(listEncodings).filter(text => storedText.includes(text))).toEqual([]);
  },
);

test('a bank account takes one suggestion, a number and an amount', async ({
  server,
  openUnlockedPage,
}) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await openNewItemEditor(page, 'Bank account');

  await getTextbox(page, 'Bank').fill('syndicate');
  await page.getByRole('button', { name: 'Canara Bank' }).click();
  await getTextbox(page, 'Title').press('Enter');
  await expect(getTextbox(page, 'Account number')).toBeFocused();
  await page.keyboard.type('001234564821\n');
  await expect(getTextbox(page, 'Balance')).toBeFocused();
  await page.keyboard.type('5 lakh');
  await expect(page.getByText('Five lakh rupees')).toBeVisible();
  await saveItem(page);

  await expect(getItemRow(page, 'Canara Savings')).toContainText(/••••\s4821.*₹5,00,000\.00/);
});

test('a draft is still there after a reload and an unlock', async ({
  server,
  openUnlockedPage,
}) => {
  const page = await openUnlockedPage(await createTestAccount(server));
  await openNewItemEditor(page, 'Loan', 'Liabilities');
  await fillTextboxes(page, { Lender: 'Saraswat Bank' });
  await expect.poll(() => readBrowserStorage(page)).toContain('item_draft');

  await page.reload();
  await unlockApp(page);

  await expect(getTextbox(page, 'Lender')).toHaveValue('Saraswat Bank');
});

test('a deleted item comes back from Recently deleted', async ({ server, openUnlockedPage }) => {
  const owner = await createTestAccount(server);
  await addItems(owner, [createTestItemContent()]);
  const page = await openUnlockedPage(owner);
  await getItemRow(page, 'SBI Savings').click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: 'Delete “SBI Savings”?' }), 'Delete').click();
  await expect(page.getByText('0 / 5 assets')).toBeVisible();

  await getButton(page, 'Recently deleted').click();
  await getButton(page, 'Restore SBI Savings').click();

  await getButton(page, 'Back').click();
  await expect(getItemRow(page, 'SBI Savings')).toBeVisible();
});
