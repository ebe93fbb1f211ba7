import { foldText } from '../text';
import type { ItemContent } from '../vaultContent';
import { ALL_FIELDS } from './fields';
import { removeSeparators } from './identifiers';
import { findInstitution, listAllNames } from './institutions';
import type { ItemPayload } from './itemPayload';
import { listNamedPeople } from './people';

/** Folding text is the costly step, so it is done once per item and not on each keystroke. */
export type SearchIndex<Item> = { item: Item; foldedText: string }[];

function listFieldTexts(payload: ItemPayload): string[] {
  return ALL_FIELDS.flatMap(field => {
    switch (field.type) {
      case 'text':
      case 'long_text':
        return payload[field.key] ?? [];
      case 'identifier':
      case 'phone': {
        const identifier = payload[field.key];
        return identifier ? removeSeparators(identifier) : [];
      }
      default:
        return [];
    }
  });
}

function listSearchableTexts(payload: ItemPayload): string[] {
  const institution = findInstitution(payload.institution);
  return [
    payload.title,
    payload.institution,
    ...(institution ? listAllNames(institution) : []),
    ...listFieldTexts(payload),
    ...listNamedPeople(payload).map(person => person.name ?? ''),
    ...payload.nominees.map(nominee => nominee.relation),
  ];
}

/**
 * `getCategoryName` supplies the translated category name, so that "gold" finds all gold.
 * Passing the same `foldedTexts` again skips the items that have not changed since.
 */
export function createSearchIndex<Item extends ItemContent>(
  items: Item[],
  getCategoryName: (item: Item) => string,
  foldedTexts = new WeakMap<ItemPayload, string>(),
): SearchIndex<Item> {
  return items.map(item => {
    const foldedText =
      foldedTexts.get(item.payload) ?? foldText(listSearchableTexts(item.payload).join(' '));
    foldedTexts.set(item.payload, foldedText);
    return { item, foldedText: `${foldText(getCategoryName(item))} ${foldedText}` };
  });
}

/** The items that contain every word of `query`, in any order. */
export function searchItems<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const words = foldText(query).split(' ');
  return index
    .filter(({ foldedText }) => words.every(word => foldedText.includes(word)))
    .map(({ item }) => item);
}
