import type { Page } from '@playwright/test';

import { listCategories } from '../src/domain/items/categories';
import { ITEM_KINDS } from '../src/domain/records';
import { createTestItemContent } from '../testing/itemFactory';
import { createTestAccount } from '../testing/server/testDevice';
import { addItems } from '../testing/server/vaultScenarios';
import {
  createItemSample,
  enterItemSample,
  type ItemSample,
  SAMPLE_NOMINEE,
  SECURED_ASSET_TITLE,
} from './support/fieldSamples';
import { expect, test } from './support/fixtures';
import { getButton, getItemRow, saveItem } from './support/itemActions';

/** Each test opens two browsers, so it covers several categories, but few enough to stay short. */
const CATEGORIES_PER_TEST = 7;

const definitions = ITEM_KINDS.flatMap(listCategories);

async function expectItemDetail(page: Page, sample: ItemSample) {
  await page.getByRole('searchbox').fill(sample.title);
  await getItemRow(page, sample.title).click();
  const getVisibleText = (text: string) => page.getByText(text).filter({ visible: true }).first();

  await expect(page.getByRole('heading', { name: sample.title })).toBeVisible();
  await expect(getVisibleText(sample.institution)).toBeVisible();
  for (const { field, label, expectedText } of sample.fields) {
    if (field.type === 'identifier' && field.isMasked) {
      await getButton(page, `Show ${label}`).click();
    }
    await expect(getVisibleText(expectedText), label).toBeVisible();
  }
  await expect(getVisibleText(SAMPLE_NOMINEE.name)).toHaveCount(
    sample.definition.nomination ? 1 : 0,
  );
  await getButton(page, 'Back').click();
}

for (let start = 0; start < definitions.length; start += CATEGORIES_PER_TEST) {
  const samples = definitions.slice(start, start + CATEGORIES_PER_TEST).map(createItemSample);
  const categoryIds = samples.map(sample => sample.definition.id).join(', ');

  test(
    `a second device shows every field of ${categoryIds}`,
    { tag: '@record-types' },
    async ({ server, openUnlockedPage }) => {
      test.slow();
      const owner = await createTestAccount(server, { plan: 'premium' });
      await addItems(owner, [
        createTestItemContent({ category: 'property', payload: { title: SECURED_ASSET_TITLE } }),
      ]);
      const firstPage = await openUnlockedPage(owner, { reducedMotion: 'reduce' });

      for (const sample of samples) {
        await enterItemSample(firstPage, sample);
        await saveItem(firstPage);
      }

      const secondPage = await openUnlockedPage(owner, { reducedMotion: 'reduce' });
      await getButton(secondPage, 'Search').click();
      for (const sample of samples) {
        await test.step(sample.definition.id, () => expectItemDetail(secondPage, sample));
      }
    },
  );
}
