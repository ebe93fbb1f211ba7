import { createTestItemContent, createTestNominee } from '../../../../testing/itemFactory';
import type { ItemContent } from '../../vaultContent';
import { CATEGORY_IDS, getCategoryDefinition } from '../categories';
import { itemPayloadSchema } from '../itemPayload';
import { changeCategory, listCategoryChangeLosses } from './categoryChange';
import { createItemContent } from './formContent';
import { createItemFormSchema } from './formValidation';
import {
  createInitialContent,
  createFormValues,
  type ItemFormValues,
  listCarriedFields,
} from './formValues';

const TODAY = '2027-01-10';

function createValues(content: ItemContent, texts: Record<string, string> = {}): ItemFormValues {
  const values = createFormValues(content, 'en');
  return { ...values, texts: { ...values.texts, ...texts } };
}

function createContentWithShares(shares: number[]): ItemContent {
  const nominees = shares.map(share_pct => createTestNominee({ share_pct }));
  return createTestItemContent({ payload: { nominees } });
}

function listErrorCodes(values: ItemFormValues): string[] {
  const { error } = createItemFormSchema(TODAY).safeParse(values);
  return error?.issues.map(issue => issue.message) ?? [];
}

describe('validation', () => {
  it.each(CATEGORY_IDS)('requires only the title and the institution of %s', categoryId => {
    expect(listErrorCodes(createValues(createInitialContent(categoryId)))).toEqual([
      'title_required',
      'institution_required',
    ]);
  });

  it.each([
    [200, []],
    [201, ['institution_too_long']],
  ])('for an institution of %d characters reports %j', (length, expectedCodes) => {
    const content = createTestItemContent({ payload: { institution: 'क'.repeat(length) } });

    expect(listErrorCodes(createValues(content))).toEqual(expectedCodes);
  });

  it.each([
    [80, []],
    [81, ['title_too_long']],
  ])('for a title of %d characters reports %j', (length, expectedCodes) => {
    const content = createTestItemContent({ payload: { title: 'क'.repeat(length) } });

    expect(listErrorCodes(createValues(content))).toEqual(expectedCodes);
  });

  it.each([
    ['value_inr', '1,5', 'amount_invalid'],
    ['value_inr', '1,00,00,00,00,000', 'amount_too_large'],
    ['valuation_date', '31/02/2026', 'date_invalid'],
    ['valuation_date', '11/01/2027', 'date_in_future'],
  ])('rejects %s of %j as %s', (key, text, expectedCode) => {
    const values = createValues(createTestItemContent(), { [key]: text });

    expect(listErrorCodes(values)).toEqual([expectedCode]);
  });

  it('accepts an IFSC in an unusual format', () => {
    expect(listErrorCodes(createValues(createTestItemContent(), { ifsc: 'SBI12' }))).toEqual([]);
  });

  it('rejects a full card number', () => {
    const card = createTestItemContent({ kind: 'liability', category: 'credit_card' });

    const values = createValues(card, { identifier: '4111 1111 1111 1111' });

    expect(listErrorCodes(values)).toEqual(['card_digits_invalid']);
  });

  it('rejects nominee shares that total 90', () => {
    const values = createValues(createContentWithShares([60, 30]));

    expect(listErrorCodes(values)).toEqual(['share_total_invalid']);
  });

  it("accepts more nominees than the product's legal maximum", () => {
    const values = createValues(createContentWithShares([20, 20, 20, 20, 20]));

    expect(listErrorCodes(values)).toEqual([]);
  });
});

describe('createItemContent', () => {
  it.each(CATEGORY_IDS)('stores %s so that it resolves to the same category', categoryId => {
    const emptyContent = createInitialContent(categoryId);

    const content = createItemContent(createValues(emptyContent), emptyContent.payload, TODAY);

    expect(getCategoryDefinition(content).id).toBe(categoryId);
  });

  it('keeps the fields and options of a later release', () => {
    const payload = itemPayloadSchema.parse({
      ...createTestItemContent().payload,
      upi_id: 'meera@sbi',
      operation_mode: 'anyone_or_survivor',
      nominees: [{ ...createTestNominee(), address: 'Pune' }],
    });

    const content = createItemContent(
      createValues(createTestItemContent({ payload })),
      payload,
      TODAY,
    );

    expect(content.payload).toStrictEqual({
      ...createTestItemContent().payload,
      upi_id: 'meera@sbi',
      operation_mode: 'anyone_or_survivor',
      nominees: [{ ...createTestNominee(), address: 'Pune' }],
    });
  });

  it('removes a field that was cleared', () => {
    const base = createTestItemContent({ payload: { branch: 'Fort' } });

    const content = createItemContent(createValues(base, { branch: ' ' }), base.payload, TODAY);

    expect(content.payload).not.toHaveProperty('branch');
  });

  it('gives the first successive nominee 100 and the alternates 0', () => {
    const base = createContentWithShares([60, 30]);
    const values = { ...createValues(base), is_successive_nomination: true };

    const { payload } = createItemContent(values, base.payload, TODAY);

    expect(payload.nominees.map(nominee => nominee.share_pct)).toEqual([100, 0]);
  });

  it.each([
    ['keeps the date of an unchanged value', {}, '2025-03-31'],
    ['dates a changed value today', { value_inr: '2' }, TODAY],
    [
      'takes a date entered with the value',
      { value_inr: '2', valuation_date: '1/1/27' },
      '2027-01-01',
    ],
    ['drops the date with the value', { value_inr: '' }, undefined],
  ])('%s', (_description, texts, expectedDate) => {
    const base = createTestItemContent({
      payload: { value_inr: 100, valuation_date: '2025-03-31' },
    });

    const { payload } = createItemContent(createValues(base, texts), base.payload, TODAY);

    expect(payload.valuation_date).toBe(expectedDate);
  });
});

describe('changing the category', () => {
  it('carries over a value that the new category has no field for', () => {
    const values = createValues(createTestItemContent(), { ifsc: 'SBIN0001234' });

    const carriedFields = listCarriedFields(changeCategory(values, 'mutual_fund'));

    expect(carriedFields.map(field => field.key)).toEqual(['ifsc']);
  });

  it.each([
    ['loan', ['nominees']],
    ['locker', ['nominee_shares']],
    ['ppf', []],
  ] as const)('from an account with two nominees to %s loses %j', (categoryId, expectedLosses) => {
    const values = createValues(createContentWithShares([60, 40]));

    expect(listCategoryChangeLosses(values, categoryId)).toEqual(expectedLosses);
  });

  it('reports the loss of a chosen subtype', () => {
    const values = createValues(createTestItemContent(), { subtype: 'nre' });

    expect(listCategoryChangeLosses(values, 'ppf')).toEqual(['subtype']);
  });
});
