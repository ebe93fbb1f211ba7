import { useMemo } from 'react';

import { sortByTitle } from '../../../domain/items/itemLists';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useDocumentStore } from '../../../store/documentStore';
import { useSharingStore } from '../../../store/sharingStore';
import { useOwnVaultId, useVaultStore } from '../../../store/vaultStore';
import { createRecordGroupEntries, type RecordEntry } from '../recordEntries';
import { canOpenVault } from '../shareGroups';
import { getPeerLabel } from '../text/shareText';
import { useRecordSearch } from './useVaultRecords';

/** Searches every vault that is shared with the user. The entries are grouped by owner. */
export function useSharedRecordSearch(query: string) {
  const userId = useOwnVaultId();
  const incomingShares = useSharingStore(state => state.incomingShares);
  const itemsByVault = useVaultStore(state => state.vaults);
  const documentsByVault = useDocumentStore(state => state.vaults);

  const shares = useMemo(
    () => incomingShares.filter(share => canOpenVault(share, userId)),
    [incomingShares, userId],
  );
  const records = useMemo(() => {
    const vaultIds = shares.map(share => share.record.vault_id);
    return {
      items: sortByTitle(vaultIds.flatMap(id => itemsByVault[id]?.items ?? [])),
      documents: vaultIds.flatMap(id => documentsByVault[id]?.documents ?? []),
    };
  }, [shares, itemsByVault, documentsByVault]);
  const { items, documents } = useRecordSearch(records, query);

  function createOwnerEntries(share: ShareView): RecordEntry[] {
    const { id, vault_id } = share.record;
    return createRecordGroupEntries(id, getPeerLabel(share), {
      items: items.filter(item => item.vault_id === vault_id),
      documents: documents.filter(document => document.vault_id === vault_id),
    });
  }

  return {
    hasRecords: records.items.length + records.documents.length > 0,
    entries: query.trim() === '' ? [] : shares.flatMap(createOwnerEntries),
  };
}
