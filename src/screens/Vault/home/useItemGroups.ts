import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryDefinition } from '../../../domain/items/categories';
import { groupByCategory, type ItemGroup, sortByTitle } from '../../../domain/items/itemLists';
import type { ItemPayload } from '../../../domain/items/itemPayload';
import { createSearchIndex, searchItems } from '../../../domain/items/search';
import type { ItemKind } from '../../../domain/records';
import { useVaultItems } from '../../../store/vaultStore';
import { getCategoryName } from '../text/categoryText';

/** The groups of one kind, or of every kind that matches `query` when it is not null. */
export function useItemGroups(vaultId: string, kind: ItemKind, query: string | null): ItemGroup[] {
  const { t } = useTranslation();
  const vault = useVaultItems(vaultId);
  // `query` must not be deferred: FlashList mutates its state while it renders, and crashes when
  // React interrupts a render that has fewer rows.
  const isSearching = query !== null;

  const items = useMemo(() => sortByTitle(vault?.items ?? []), [vault?.items]);
  const [foldedTexts] = useState(() => new WeakMap<ItemPayload, string>());
  const searchIndex = useMemo(
    () =>
      createSearchIndex(
        isSearching ? items : [],
        item => getCategoryName(t, getCategoryDefinition(item).id),
        foldedTexts,
      ),
    [items, isSearching, t, foldedTexts],
  );

  return useMemo(
    () =>
      groupByCategory(
        query === null
          ? [...items, ...(vault?.unreadableItems ?? [])].filter(item => item.kind === kind)
          : searchItems(searchIndex, query),
      ),
    [items, vault?.unreadableItems, kind, searchIndex, query],
  );
}
