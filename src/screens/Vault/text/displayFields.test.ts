import { createTestItemContent, createTestNominee } from '../../../../testing/itemFactory';
import { CATEGORY_DEFINITIONS, listCategoryFields } from '../../../domain/items/categories';
import type { ItemContent } from '../../../domain/vaultContent';
import { createI18n } from '../../../i18n/createI18n';
import categories from '../../../i18n/en/categories.json';
import { listDisplayFields } from './displayFields';

const { t } = createI18n('en');

function findField(content: ItemContent, key: string) {
  const context = {
    t,
    language: 'en' as const,
    today: '2027-01-10',
    ownerName: 'Meera',
    items: [],
  };
  return listDisplayFields(content, context).find(field => field.key === key);
}

it.each([
  ['insurance_life', 'Policy number'],
  ['mutual_fund', 'Folio number'],
  ['epf', 'UAN'],
  ['nps', 'PRAN'],
] as const)('labels the identifier of %s "%s"', (category, expectedLabel) => {
  const content = createTestItemContent({ category, payload: { identifier: '123' } });

  expect(findField(content, 'identifier')?.label).toBe(expectedLabel);
});

it('shows a value that was carried over from an earlier category', () => {
  const content = createTestItemContent({ category: 'ppf', payload: { ifsc: 'SBIN0001234' } });

  expect(findField(content, 'ifsc')?.text).toBe('SBIN0001234');
});

it('shows the later nominees of a successive nomination as alternates', () => {
  const nominees = [
    createTestNominee({ name: 'Arjun', relation: 'Husband' }),
    createTestNominee({ name: 'Diya', relation: '', share_pct: 0, guardian_name: 'Lata' }),
  ];
  const content = createTestItemContent({ payload: { nominees, is_successive_nomination: true } });

  expect(findField(content, 'nominees')?.text).toBe(
    'Arjun · 100% · Husband\nDiya · Alternate 1 · Minor · Guardian: Lata',
  );
});

it('has a translation for exactly the options that the categories offer', () => {
  const options = Object.values(CATEGORY_DEFINITIONS)
    .flatMap(listCategoryFields)
    .flatMap(field => (field.type === 'choice' ? field.options : []));

  expect(new Set(Object.keys(categories.options))).toEqual(new Set(options));
});
