import { foldText } from '../text';
import type { DocumentSummary } from '../vaultContent';

/** Puts wills first, since a family needs them before any other document. Otherwise keeps the order. */
export function sortWillFirst<Entry extends DocumentSummary>(documents: Entry[]): Entry[] {
  const isWill = (document: Entry) => document.payload.label === 'will';
  return [...documents.filter(isWill), ...documents.filter(document => !isWill(document))];
}

/** The entries whose texts contain every word of `query`, in any order. */
export function filterByQuery<Entry>(
  entries: Entry[],
  query: string,
  getTexts: (entry: Entry) => string[],
): Entry[] {
  const words = foldText(query).split(' ');
  return entries.filter(entry => {
    const searchText = foldText(getTexts(entry).join(' '));
    return words.every(word => searchText.includes(word));
  });
}
