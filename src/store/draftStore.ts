import { useEffect, useMemo, useState } from 'react';
import type * as z from 'zod';

import { createDraftStorage, type DraftStorage } from '../services/drafts/draftStorage';
import { useVaultSession } from './appContext';

export { getItemDraftName } from '../services/drafts/itemDrafts';
export type { DraftStorage };

/** `storedDraft` is undefined until it has been read, and null if there is none. */
export function useStoredDraft<Draft>(name: string, schema: z.ZodType<Draft>) {
  const { encryptedStorage } = useVaultSession().context;
  const draftStorage = useMemo(
    () => createDraftStorage(encryptedStorage, name, schema),
    [encryptedStorage, name, schema],
  );
  const [storedDraft, setStoredDraft] = useState<Draft | null>();

  useEffect(() => {
    void draftStorage.readDraft().then(setStoredDraft);
  }, [draftStorage]);

  return { draftStorage, storedDraft };
}
