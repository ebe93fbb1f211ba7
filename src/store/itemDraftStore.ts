import { useEffect, useMemo, useState } from 'react';

import type { ItemDraft } from '../domain/items/form/itemDraft';
import { createItemDraftStorage, type ItemDraftStorage } from '../services/drafts/itemDraftStorage';
import { useVaultSession } from './appContext';

export type { ItemDraftStorage };

/** `storedDraft` is undefined until it has been read, and null if there is none. */
export function useItemDraft(draftId: string) {
  const { encryptedStorage } = useVaultSession().context;
  const draftStorage = useMemo(
    () => createItemDraftStorage(encryptedStorage, draftId),
    [encryptedStorage, draftId],
  );
  const [storedDraft, setStoredDraft] = useState<ItemDraft | null>();

  useEffect(() => {
    void draftStorage.readDraft().then(setStoredDraft);
  }, [draftStorage]);

  return { draftStorage, storedDraft };
}
