import type * as z from 'zod';

import { createMutex } from '../mutex';
import type { EncryptedStorage } from '../session/sessionContext';

/**
 * Keeps one editor's draft across a lock or a restart. No call rejects: the form still holds the
 * text, and failing storage is reported to the user when the form itself is saved.
 */
export interface DraftStorage<Draft> {
  readDraft(): Promise<Draft | null>;
  writeDraft(draft: Draft): Promise<void>;
  removeDraft(): Promise<void>;
  /** Removes the draft and ignores later writes, such as one caused by a field losing focus. */
  closeDraft(): Promise<void>;
}

export function createDraftStorage<Draft>(
  encryptedStorage: EncryptedStorage,
  name: string,
  schema: z.ZodType<Draft>,
): DraftStorage<Draft> {
  // Encryption is asynchronous, so an unordered write could land after the draft's removal.
  const mutex = createMutex();
  let isClosed = false;

  const runInOrder = (task: () => Promise<void>) => mutex.runExclusive(task).catch(() => undefined);
  const removeDraft = () => runInOrder(() => encryptedStorage.removeValues([name]));

  return {
    readDraft: () => encryptedStorage.readValue(name, schema).catch(() => null),
    async writeDraft(draft) {
      if (!isClosed) {
        await runInOrder(() => encryptedStorage.writeValues({ [name]: draft }));
      }
    },
    removeDraft,
    closeDraft() {
      isClosed = true;
      return removeDraft();
    },
  };
}
