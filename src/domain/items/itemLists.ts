import type { UnreadableItem, VaultItem } from '../vaultContent';
import { CATEGORY_IDS, getCategoryDefinition } from './categories';
import type { CategoryId } from './categories/categoryTypes';

export type ListedItem = VaultItem | UnreadableItem;

export interface ItemGroup {
  categoryId: CategoryId;
  items: ListedItem[];
}

export function isReadable(item: ListedItem): item is VaultItem {
  return 'payload' in item;
}

/** Compares code units: `localeCompare` is too slow on Hermes for thousands of titles. */
export function sortByTitle(items: VaultItem[]): VaultItem[] {
  return items
    .map(item => ({ item, sortKey: `${item.payload.title.toLowerCase()}\u0000${item.id}` }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ item }) => item);
}

/** The categories that have items, in display order. */
export function groupByCategory(items: ListedItem[]): ItemGroup[] {
  const itemsByCategory = new Map(CATEGORY_IDS.map(id => [id, [] as ListedItem[]]));
  for (const item of items) {
    itemsByCategory.get(getCategoryDefinition(item).id)?.push(item);
  }
  return [...itemsByCategory]
    .map(([categoryId, groupItems]) => ({ categoryId, items: groupItems }))
    .filter(group => group.items.length > 0);
}
