import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { filterByQuery } from '../../../domain/documents/documentLists';
import { getCategoryDefinition } from '../../../domain/items/categories';
import { sortByTitle } from '../../../domain/items/itemLists';
import { createSearchIndex, searchItems } from '../../../domain/items/search';
import { isDocumentInScope, isItemInScope, type ShareTerms } from '../../../domain/shareRecords';
import type { VaultDocument, VaultItem } from '../../../domain/vaultContent';
import { useVaultDocuments } from '../../../store/documentStore';
import { useOwnVaultId, useVaultItems } from '../../../store/vaultStore';
import { getCategoryName } from '../../Vault/text/categoryText';

export interface VaultRecords {
  items: VaultItem[];
  documents: VaultDocument[];
}

/** Both lists are empty for a vault that this device does not have. */
export function useVaultRecords(vaultId: string): VaultRecords {
  const items = useVaultItems(vaultId)?.items;
  const documents = useVaultDocuments(vaultId)?.documents;
  return useMemo(
    () => ({ items: sortByTitle(items ?? []), documents: documents ?? [] }),
    [items, documents],
  );
}

/** The own records that `terms` covers. */
export function useRecordsInScope(terms: ShareTerms): VaultRecords {
  const { items, documents } = useVaultRecords(useOwnVaultId());
  return useMemo(
    () => ({
      items: items.filter(item => isItemInScope(terms, item.id)),
      documents: documents.filter(document => isDocumentInScope(terms, document)),
    }),
    [items, documents, terms],
  );
}

/** The `records` that match `query`, or all of them while it is blank. */
export function useRecordSearch(records: VaultRecords, query: string): VaultRecords {
  const { t } = useTranslation();
  const deferredQuery = useDeferredValue(query.trim());
  const isSearching = deferredQuery !== '';
  const searchIndex = useMemo(
    () =>
      createSearchIndex(isSearching ? records.items : [], item =>
        getCategoryName(t, getCategoryDefinition(item).id),
      ),
    [records.items, isSearching, t],
  );
  return useMemo(() => {
    if (deferredQuery === '') {
      return records;
    }
    return {
      items: searchItems(searchIndex, deferredQuery),
      documents: filterByQuery(records.documents, deferredQuery, ({ payload }) => [
        payload.file_name,
        payload.original_location,
        payload.label === null ? '' : t(`documents.labels.${payload.label}`),
      ]),
    };
  }, [records, searchIndex, deferredQuery, t]);
}
