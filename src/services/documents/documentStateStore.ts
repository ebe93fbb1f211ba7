import { createStore } from 'zustand/vanilla';

import type { ObservableState } from '../observableState';
import type { DocumentContext } from './documentContext';
import { buildVaultDocuments, getUploadStatus, type UploadProgress } from './documentState';
import type { DocumentState } from './documentTypes';

/** Derives `DocumentState` from the replica and the queues. Progress leaves the lists unchanged. */
export function createDocumentStateStore(
  { userId, replica, queues, closeSignal }: DocumentContext,
  uploadProgress: ObservableState<{ active: UploadProgress | null }>,
) {
  function buildUploads(): DocumentState['uploads'] {
    const { active } = uploadProgress.getState();
    const { entries } = queues.uploads.state.getState();
    return Object.fromEntries(entries.map(upload => [upload.id, getUploadStatus(upload, active)]));
  }

  function buildState(): Omit<DocumentState, 'offlineDocumentIds'> {
    const replicas = replica.state.getState().vaults;
    const uploads = queues.uploads.state.getState().entries;
    const changes = queues.changes.state.getState().entries;
    const vaults: DocumentState['vaults'] = {};
    for (const [vaultId, vault] of Object.entries(replicas)) {
      if (vaultId !== userId) {
        vaults[vaultId] = buildVaultDocuments(vault, [], []);
      }
    }
    if (userId in replicas || uploads.length > 0) {
      vaults[userId] = buildVaultDocuments(replicas[userId], uploads, changes);
    }
    return {
      vaults,
      uploads: buildUploads(),
      refusedChanges: changes.flatMap(({ id, file_name, error_code }) =>
        error_code === null ? [] : { id, fileName: file_name, errorCode: error_code },
      ),
      unsyncedCount: uploads.length + changes.filter(change => change.error_code === null).length,
    };
  }

  const store = createStore<DocumentState>(() => ({
    ...buildState(),
    offlineDocumentIds: new Set(),
  }));
  const refreshState = () => store.setState(buildState());
  const subscriptions = [
    replica.state.subscribe(refreshState),
    queues.uploads.state.subscribe(refreshState),
    queues.changes.state.subscribe(refreshState),
    uploadProgress.subscribe(() => store.setState({ uploads: buildUploads() })),
  ];
  closeSignal.addEventListener('abort', () => subscriptions.forEach(unsubscribe => unsubscribe()));
  return store;
}
