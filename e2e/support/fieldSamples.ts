import type { Page } from '@playwright/test';

import { listCategoryFields } from '../../src/domain/items/categories';
import type { CategoryDefinition } from '../../src/domain/items/categories/categoryTypes';
import type { FieldDefinition } from '../../src/domain/items/fields';
import { createI18n } from '../../src/i18n/createI18n';
import {
  getCategoryName,
  getFieldLabel,
  getOptionLabel,
} from '../../src/screens/Vault/text/categoryText';
import { addNominee, fillTextboxes, getButton, getTextbox, openNewItemEditor } from './itemActions';

const { t } = createI18n('en');

/** The asset that sample loans are secured on. The vault must hold it. */
export const SECURED_ASSET_TITLE = 'Family flat';
export const SAMPLE_NOMINEE = { name: 'Sunita Deshpande', relation: 'Sister-in-law' };

export interface FieldSample {
  field: FieldDefinition;
  label: string;
  /** What is typed or chosen. */
  input: string;
  /** What Item Detail shows for it, once revealed. */
  expectedText: string;
}

/** `number` has two digits, and makes the texts of one item differ from each other. */
function createTexts(field: FieldDefinition, number: number): [string, string?] {
  switch (field.type) {
    case 'amount':
      return [`Rs. 4,82,37,6${number}/-`, `₹4,82,37,6${number}.00`];
    case 'date':
      return [`${number}/03/2021`, `${number} Mar 2021`];
    case 'identifier':
      return [field.format === 'card_last_digits' ? '0482' : `00ZX7391${number}`];
    case 'phone':
      return [`+91 98200 123${number}`];
    case 'choice':
      return [getOptionLabel(t, field.options.at(-1) ?? '')];
    case 'asset_link':
      return [SECURED_ASSET_TITLE];
    case 'people':
      return [`Relative number ${number}`];
    default:
      return [`Sample text ${number} नमूना`];
  }
}

export function createItemSample(definition: CategoryDefinition) {
  const name = getCategoryName(t, definition.id);
  return {
    definition,
    title: `Our ${name.toLowerCase()}`,
    institution: 'Konkan Sahakari Sanstha',
    fields: listCategoryFields(definition).map((field, index): FieldSample => {
      const [input, expectedText = input] = createTexts(field, 10 + index);
      return { field, label: getFieldLabel(t, definition.id, field.key), input, expectedText };
    }),
  };
}

export type ItemSample = ReturnType<typeof createItemSample>;

async function enterField(page: Page, { field, label, input }: FieldSample) {
  const group = page.getByRole('group', { name: label, exact: true });
  switch (field.type) {
    case 'choice':
      return getButton(group, input).click();
    case 'people':
      await getButton(group, 'Someone else').click();
      await getTextbox(page, 'Their full name').fill(input);
      return getTextbox(page, 'Their full name').press('Enter');
    case 'asset_link':
      await page.getByRole('button', { name: label }).click();
      return page.getByRole('radio', { name: input }).click();
    default:
      return getTextbox(page, label).fill(input);
  }
}

/** Opens the editor of the sample's category from the add sheet, and fills in every field. */
export async function enterItemSample(page: Page, sample: ItemSample) {
  const { id, kind, nomination } = sample.definition;
  const tileLabel = kind === 'entitlement' ? t('vault.add.otherBenefit') : getCategoryName(t, id);
  await openNewItemEditor(page, tileLabel, t(`categories.kinds.${kind}`));
  await fillTextboxes(page, {
    [t(`categories.types.${id}.institution`)]: sample.institution,
    Title: sample.title,
  });
  await page.getByRole('button', { name: 'More details' }).click();
  for (const fieldSample of sample.fields) {
    await enterField(page, fieldSample);
  }
  if (nomination) {
    await addNominee(page, SAMPLE_NOMINEE.name, SAMPLE_NOMINEE.relation);
  }
}
