import { useMemo } from 'react';

import { sortWillFirst } from '../../../domain/documents/documentLists';
import { groupByCategory, isReadable, sortByTitle } from '../../../domain/items/itemLists';
import {
  isDocumentInScope,
  isItemInScope,
  isShareOpen,
  type ShareTerms,
} from '../../../domain/shareRecords';
import type { VaultDocument, VaultItem } from '../../../domain/vaultContent';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useVaultDocuments } from '../../../store/documentStore';
import { useSharingStore } from '../../../store/sharingStore';
import { useOwnVaultId, useVaultItems } from '../../../store/vaultStore';
import { useOwnerName } from '../../Vault/hooks/useOwnerName';

export interface Summary {
  vaultId: string;
  ownerName: string;
  /** By category, then by title. */
  items: VaultItem[];
  /** Wills first. */
  documents: VaultDocument[];
  unreadableCount: number;
  coverage: 'own_vault' | ShareTerms['scope'];
  /** The share that the summary is seen through. Undefined for the owner's own summary. */
  share: ShareView | undefined;
}

/** Null if the vault is not on this device, or the share behind the summary has ended. */
export function useSummary(vaultId: string, previewShareId?: string): Summary | null {
  const isOwnSummary = useOwnVaultId() === vaultId && previewShareId === undefined;
  const vault = useVaultItems(vaultId);
  const documents = useVaultDocuments(vaultId)?.documents;
  const ownerName = useOwnerName(vaultId);
  const share = useSharingStore(({ incomingShares, outgoingShares }) =>
    (previewShareId === undefined
      ? incomingShares
      : outgoingShares.filter(({ record }) => record.id === previewShareId)
    ).find(({ record }) => record.vault_id === vaultId && isShareOpen(record)),
  );

  return useMemo(() => {
    if (!vault || (!share && !isOwnSummary)) {
      return null;
    }
    const isIncluded = ({ id }: { id: string }) => !share || isItemInScope(share.terms, id);
    return {
      vaultId,
      ownerName,
      items: groupByCategory(sortByTitle(vault.items.filter(isIncluded))).flatMap(group =>
        group.items.filter(isReadable),
      ),
      documents: sortWillFirst(
        (documents ?? []).filter(document => !share || isDocumentInScope(share.terms, document)),
      ),
      unreadableCount: vault.unreadableItems.filter(isIncluded).length,
      coverage: share?.terms.scope ?? 'own_vault',
      share,
    };
  }, [vaultId, ownerName, vault, documents, share, isOwnSummary]);
}
