import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { LinkChanges } from '../domain/documents/documentPatch';
import { isRetryableError } from '../domain/errors';
import type { VaultDocument } from '../domain/vaultContent';
import { useIsOffline } from '../hooks/useIsOffline';
import type {
  DocumentState,
  OpenedDocument,
  TransferOptions,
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

/** Its identity must be stable: a new one opens the document again. */
export type DocumentOpener = (options: TransferOptions) => Promise<OpenedDocument>;

export function useDocumentOpener(vaultId: string, documentId: string): DocumentOpener {
  const { documents } = useVaultSession();
  return useCallback(
    options => documents.openDocument(vaultId, documentId, options),
    [documents, vaultId, documentId],
  );
}

/** Holds the decrypted file while the caller is mounted. Unmounting cancels the download. */
export function useOpenedDocument(openFile: DocumentOpener) {
  const [openState, setOpenState] = useState<OpenState>({ status: 'loading', progress: 0 });
  const [attemptCount, setAttemptCount] = useState(0);
  const retryOpen = () => setAttemptCount(count => count + 1);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const reportState = (state: OpenState) => !signal.aborted && setOpenState(state);
    const onProgress = (progress: number) => reportState({ status: 'loading', progress });

    onProgress(0);
    const opening = openFile({ signal, onProgress });
    opening.then(
      file => reportState({ status: 'opened', file }),
      (error: unknown) => reportState({ status: 'failed', error }),
    );
    return () => {
      controller.abort();
      // A rejected `openFile` removed its own file, and locking removes any other.
      opening.then(file => file.removeFile()).catch(() => undefined);
    };
  }, [openFile, attemptCount]);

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
