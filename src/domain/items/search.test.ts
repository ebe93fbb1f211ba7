import { createTestItem, createTestNominee } from '../../../testing/itemFactory';
import { createSearchIndex, searchItems } from './search';

const account = createTestItem({
  payload: {
    title: 'Café savings',
    institution: 'Canara Bank',
    identifier: '0012 3456/78',
    notes: 'पासबुक माँ की अलमारी में, ज़रूरी काग़ज़',
    nominees: [createTestNominee({ name: "Sunita D'Souza" })],
  },
});
const otherItem = createTestItem({ payload: { title: 'Salary', institution: 'HDFC Bank' } });
const index = createSearchIndex([account, otherItem], () => 'Bank account');

describe('searchItems', () => {
  it.each([
    ['the title in another case, without its accent', 'CAFE'],
    ['a former name of the institution', 'syndicate'],
    ['the Devanagari name of the institution', 'केनरा'],
    ['the identifier without its separators', '12345678'],
    ['the identifier in Devanagari digits', '३४५६'],
    ['a nominee without the apostrophe', 'dsouza'],
    ['notes with another Devanagari spelling', 'मां जरूरी'],
    ['words from several fields in any order', ' sunita  canara '],
  ])('finds an item by %s', (_description, query) => {
    expect(searchItems(index, query)).toEqual([account]);
  });

  it('finds nothing when one word matches no field', () => {
    expect(searchItems(index, 'canara locker')).toEqual([]);
  });
});
