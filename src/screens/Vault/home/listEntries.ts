import type { ItemGroup, ListedItem } from '../../../domain/items/itemLists';

export type ListEntry =
  | { type: 'header'; key: string; group: ItemGroup }
  | { type: 'row'; key: string; item: ListedItem; isFirst: boolean; isLast: boolean };

export function createListEntries(groups: ItemGroup[]): ListEntry[] {
  return groups.flatMap((group): ListEntry[] => [
    { type: 'header', key: group.categoryId, group },
    ...group.items.map((item, index): ListEntry => ({
      type: 'row',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === group.items.length - 1,
    })),
  ]);
}
