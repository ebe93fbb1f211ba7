import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { LinkChanges } from '../domain/documents/documentPatch';
import { isRetryableError } from '../domain/errors';
import type { VaultDocument } from '../domain/vaultContent';
import { useIsOffline } from '../hooks/useIsOffline';
import type {
  DocumentState,
  OpenedDocument,
  VaultDocuments,
} from '../services/documents/documentTypes';
import { useVaultSession } from './appContext';

export function useDocumentStore<Value>(selector: (state: DocumentState) => Value): Value {
  return useStore(useVaultSession().documents.state, selector);
}

/** Undefined until the vault has loaded, and for a vault that the account cannot read. */
export function useVaultDocuments(vaultId: string): VaultDocuments | undefined {
  return useDocumentStore(state => state.vaults[vaultId]);
}

export function useVaultDocument(vaultId: string, documentId: string): VaultDocument | undefined {
  return useVaultDocuments(vaultId)?.documents.find(({ id }) => id === documentId);
}

export function useDocumentActions() {
  const { documents } = useVaultSession();
  return useMemo(
    () => ({
      updateDocument: documents.updateDocument,
      deleteDocument: documents.deleteDocument,
      restoreDocument: documents.restoreDocument,
      dismissRefusedChange: documents.dismissRefusedChange,
      retryUpload: documents.retryUpload,
      cancelUpload: documents.cancelUpload,
      /** `changes` is keyed by document id. A document that was deleted meanwhile is skipped. */
      async updateItemDocuments(vaultId: string, itemId: string, changes: LinkChanges) {
        for (const { id } of documents.state.getState().vaults[vaultId]?.documents ?? []) {
          const isLinked = changes[id];
          if (isLinked !== undefined) {
            await documents.updateDocument(id, { item_links: { [itemId]: isLinked } });
          }
        }
      },
    }),
    [documents],
  );
}

export type OpenState =
  | { status: 'loading'; progress: number }
  | { status: 'opened'; file: OpenedDocument }
  | { status: 'failed'; error: unknown };

/** Holds the decrypted file while the caller is mounted. Unmounting cancels the download. */
export function useOpenedDocument(vaultId: string, documentId: string) {
  const { documents } = useVaultSession();
  const [openState, setOpenState] = useState<OpenState>({ status: 'loading', progress: 0 });
  const [attemptCount, setAttemptCount] = useState(0);
  const retryOpen = () => setAttemptCount(count => count + 1);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const reportState = (state: OpenState) => !signal.aborted && setOpenState(state);
    const onProgress = (progress: number) => reportState({ status: 'loading', progress });

    onProgress(0);
    const opening = documents.openDocument(vaultId, documentId, { signal, onProgress });
    opening.then(
      file => reportState({ status: 'opened', file }),
      (error: unknown) => reportState({ status: 'failed', error }),
    );
    return () => {
      controller.abort();
      // A rejected `openDocument` removed its own file, and locking removes any other.
      opening.then(file => file.removeFile()).catch(() => undefined);
    };
  }, [documents, vaultId, documentId, attemptCount]);

  const isOffline = useIsOffline();
  const [wasOffline, setWasOffline] = useState(isOffline);
  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    if (!isOffline && openState.status === 'failed' && isRetryableError(openState.error)) {
      retryOpen();
    }
  }

  return { openState, retryOpen };
}
