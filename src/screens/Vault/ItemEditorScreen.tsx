import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { itemDraftSchema } from '../../domain/items/form/itemDraft';
import { ITEM_CATEGORIES, ITEM_KINDS } from '../../domain/records';
import { useIsVaultLoading } from '../../hooks/useIsVaultLoading';
import type { RootScreenProps } from '../../navigation/types';
import { getItemDraftName, useStoredDraft } from '../../store/draftStore';
import { useLanguage } from '../../store/preferencesStore';
import { usePlanUsage } from '../../store/syncStore';
import { useOwnVaultId, useVaultItem, useVaultRole } from '../../store/vaultStore';
import { ItemPlaceholderScreen } from './components/ItemPlaceholderScreen';
import { createEditDraft, createNewItemDraft, type NewItemParams } from './editor/initialDraft';
import { ItemForm } from './editor/ItemForm';

function useItemDraft(vaultId: string, draftId: string) {
  return useStoredDraft(getItemDraftName(vaultId, draftId), itemDraftSchema);
}

function NewItemEditor({ draftId, params }: { draftId: string; params: NewItemParams }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const vaultId = useOwnVaultId();
  const { canAddAsset } = usePlanUsage();
  const { draftStorage, storedDraft } = useItemDraft(vaultId, draftId);
  const { category, template, holderItemId = '' } = params;
  const holders = useVaultItem(vaultId, holderItemId)?.payload.holders;
  // Decided once: saving the last asset that fits must not lead to Plan.
  const [isBlocked] = useState(params.kind === 'asset' && !canAddAsset);

  useEffect(() => {
    if (isBlocked) {
      navigation.dispatch(StackActions.replace('Plan', { limit: 'assets', category, template }));
    }
  }, [isBlocked, navigation, category, template]);

  if (isBlocked || storedDraft === undefined) {
    return <ItemPlaceholderScreen cause="loading" />;
  }
  return (
    <ItemForm
      vaultId={vaultId}
      itemId={null}
      initialDraft={storedDraft ?? createNewItemDraft(t, language, params, holders)}
      isDraftRestored={storedDraft !== null}
      draftStorage={draftStorage}
    />
  );
}

function ExistingItemEditor({ vaultId, itemId }: { vaultId: string; itemId: string }) {
  const language = useLanguage();
  const role = useVaultRole(vaultId);
  const isLoading = useIsVaultLoading(vaultId);
  const { draftStorage, storedDraft } = useItemDraft(vaultId, itemId);
  const currentItem = useVaultItem(vaultId, itemId);
  // An owner's edit outlives a deletion on another device. A trusted person's ends with access.
  const [firstItem] = useState(currentItem);
  const item = currentItem ?? (role === 'owner' ? firstItem : undefined);
  const isUnavailable = !isLoading && (!item || role === null);

  useEffect(() => {
    if (isUnavailable && role !== 'owner') {
      void draftStorage.removeDraft();
    }
  }, [isUnavailable, role, draftStorage]);

  if (isUnavailable || role === 'viewer') {
    return <ItemPlaceholderScreen cause={isUnavailable ? 'unavailable' : 'readOnly'} />;
  }
  if (!item || storedDraft === undefined) {
    return <ItemPlaceholderScreen cause="loading" />;
  }
  return (
    <ItemForm
      vaultId={vaultId}
      itemId={itemId}
      initialDraft={storedDraft ?? createEditDraft(item, language)}
      isDraftRestored={storedDraft !== null}
      draftStorage={draftStorage}
    />
  );
}

export function ItemEditorScreen({ route: { params } }: RootScreenProps<'ItemEditor'>) {
  if (params && 'itemId' in params) {
    return <ExistingItemEditor key={params.itemId} {...params} />;
  }
  // In the browser the parameters come from the address bar, where they can be anything.
  if (!ITEM_KINDS.includes(params?.kind) || !ITEM_CATEGORIES.includes(params.category)) {
    return <ItemPlaceholderScreen cause="unavailable" />;
  }
  const draftId = ['new', params.kind, params.category, params.template, params.holderItemId].join(
    '_',
  );
  return <NewItemEditor key={draftId} draftId={draftId} params={params} />;
}
