import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryDefinition } from '../../../domain/items/categories';
import { createSearchIndex, searchItems } from '../../../domain/items/search';
import type { ItemKind } from '../../../domain/records';
import { useVaultItems } from '../../../store/vaultStore';
import { getCategoryName } from '../text/categoryText';
import { groupByCategory, type ItemGroup, sortByTitle } from './listEntries';

/** The groups of one kind, or of every kind that matches `query` when it is not null. */
export function useItemGroups(vaultId: string, kind: ItemKind, query: string | null): ItemGroup[] {
  const { t } = useTranslation();
  const vault = useVaultItems(vaultId);
  const deferredQuery = useDeferredValue(query);
  const isSearching = deferredQuery !== null;

  const items = useMemo(() => sortByTitle(vault?.items ?? []), [vault?.items]);
  const searchIndex = useMemo(
    () =>
      createSearchIndex(isSearching ? items : [], item =>
        getCategoryName(t, getCategoryDefinition(item).id),
      ),
    [items, isSearching, t],
  );

  return useMemo(
    () =>
      groupByCategory(
        deferredQuery === null
          ? [...items, ...(vault?.unreadableItems ?? [])].filter(item => item.kind === kind)
          : searchItems(searchIndex, deferredQuery),
      ),
    [items, vault?.unreadableItems, kind, searchIndex, deferredQuery],
  );
}
