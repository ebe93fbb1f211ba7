import { createTestDocument } from '../../../testing/documentFactory';
import { filterByQuery, sortWillFirst } from './documentLists';

const deed = createTestDocument({
  payload: { file_name: 'Sale deed.pdf', label: 'deed', original_location: 'SBI locker' },
});
const policy = createTestDocument({ payload: { file_name: 'बीमा पॉलिसी.pdf', label: 'policy' } });
const will = createTestDocument({ payload: { file_name: 'SCAN.PDF', label: 'will' } });
const documents = [deed, policy, will];

it('sorts the will first and keeps the order of the rest', () => {
  expect(sortWillFirst(documents)).toEqual([will, deed, policy]);
});

it.each([
  ['  LOCKER  sale ', [deed]],
  ['बीमा', [policy]],
  ['', documents],
  ['passport', []],
])('filters by the query %j', (query, expected) => {
  expect(
    filterByQuery(documents, query, ({ payload }) => [
      payload.file_name,
      payload.original_location,
    ]),
  ).toEqual(expected);
});
