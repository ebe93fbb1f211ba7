import { createStore } from 'zustand/vanilla';

import type { ServiceDependencies } from '../../appDependencies';
import { type ErrorCode, getErrorCode } from '../../domain/errors';
import type { PickedFile, PickResult } from '../../platform/fileTypes';
import type { AccountState } from '../account/accountTypes';
import { createMutex } from '../mutex';
import type { ObservableState } from '../observableState';

export type DocumentSource = 'camera' | 'gallery' | 'files';

/** What a new document is added for. A `draft` attaches it only when the editor saves. */
export type IntakeTarget =
  { type: 'vault' } | { type: 'item'; itemId: string } | { type: 'draft'; itemId: string | null };

export interface IntakeRefusal {
  /** Null when the picker itself failed. */
  fileName: string | null;
  errorCode: ErrorCode;
}

export interface AddedDocument {
  documentId: string;
  target: IntakeTarget;
}

export interface DocumentIntakeState {
  /** Not null while the add-document sheet is open. */
  request: { userId: string; target: IntakeTarget } | null;
  isCameraOpen: boolean;
  deniedSource: DocumentSource | null;
  pendingFiles: PendingFile[];
  refusals: IntakeRefusal[];
  /** Each stays until the screen that it was added for acknowledges it. */
  addedDocuments: AddedDocument[];
}

export type IntakeRequest = NonNullable<DocumentIntakeState['request']>;

interface PendingFile {
  file: PickedFile;
  request: IntakeRequest;
}

export type DocumentIntakeService = ReturnType<typeof createDocumentIntakeService>;

const CLOSED_SHEET = { request: null, isCameraOpen: false, deniedSource: null, refusals: [] };

/**
 * Takes files from the pickers to the vault. It outlives a session, so a file that is chosen while
 * the app locks is added after the next unlock, and no picker has to postpone locking.
 */
export function createDocumentIntakeService(
  { filePicker, temporaryFiles }: Pick<ServiceDependencies, 'filePicker' | 'temporaryFiles'>,
  accountState: ObservableState<Pick<AccountState, 'phase' | 'profile'>>,
) {
  const store = createStore<DocumentIntakeState>(() => ({
    ...CLOSED_SHEET,
    pendingFiles: [],
    addedDocuments: [],
  }));
  const mutex = createMutex();

  function getSession() {
    const { phase } = accountState.getState();
    return phase.name === 'unlocked' ? phase.session : null;
  }

  function showRefusal(request: IntakeRequest, refusal: IntakeRefusal): void {
    store.setState(state => ({ request, refusals: [...state.refusals, refusal] }));
  }

  async function discardPendingFile(pending: PendingFile): Promise<void> {
    store.setState(state => ({
      pendingFiles: state.pendingFiles.filter(other => other !== pending),
    }));
    // The next launch removes a copy that this call could not.
    await pending.file.releaseFile().catch(() => undefined);
  }

  async function addPendingFile(pending: PendingFile): Promise<void> {
    const { file, request } = pending;
    const { target } = request;
    const session = getSession();
    if (session === null) {
      return;
    }
    if (session.context.userId !== request.userId) {
      return discardPendingFile(pending);
    }
    try {
      const itemIds = target.type === 'item' ? [target.itemId] : [];
      const documentId = await session.documents.addFile(file, itemIds);
      store.setState(state => ({
        addedDocuments: [...state.addedDocuments, { documentId, target }],
      }));
    } catch (error) {
      if (session.context.closeSignal.aborted) {
        return;
      }
      showRefusal(request, { fileName: file.name, errorCode: getErrorCode(error) });
    }
    const { pendingFiles, refusals } = store.getState();
    if (pendingFiles.length === 1 && refusals.length === 0) {
      store.setState(CLOSED_SHEET);
    }
    await discardPendingFile(pending);
  }

  function processPendingFiles(action: (pending: PendingFile) => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      for (const pending of store.getState().pendingFiles) {
        await action(pending);
      }
    });
  }

  async function acceptPick(request: IntakeRequest, source: DocumentSource, result: PickResult) {
    const files = result.status === 'picked' ? result.files : [];
    store.setState(state => ({
      isCameraOpen: false,
      deniedSource: result.status === 'permission_denied' ? source : null,
      refusals: [],
      pendingFiles: [...state.pendingFiles, ...files.map(file => ({ file, request }))],
    }));
    await processPendingFiles(addPendingFile);
  }

  function openSheet(request: IntakeRequest): void {
    store.setState({ ...CLOSED_SHEET, request });
  }

  accountState.subscribe(({ phase, profile }, previous) => {
    if (profile === null && previous.profile !== null) {
      store.setState({ ...CLOSED_SHEET, addedDocuments: [] });
      void processPendingFiles(discardPendingFile);
    } else if (phase.name === 'unlocked') {
      void processPendingFiles(addPendingFile);
    } else {
      store.setState({ isCameraOpen: false, refusals: [] });
    }
  });

  // Plaintext that a crash left behind. After a failure the next launch tries again.
  void mutex.runExclusive(() =>
    Promise.allSettled([temporaryFiles.removeAllFiles(), temporaryFiles.removePickedFiles()]),
  );

  return {
    state: store as ObservableState<DocumentIntakeState>,
    openSheet,
    acceptPick,
    closeSheet: () => store.setState(CLOSED_SHEET),
    openCamera: () => store.setState({ isCameraOpen: true }),

    async pickFiles(request: IntakeRequest, source: 'gallery' | 'files'): Promise<void> {
      try {
        const result = await (source === 'gallery'
          ? filePicker.pickImages()
          : filePicker.pickDocuments());
        await acceptPick(request, source, result);
      } catch (error) {
        showRefusal(request, { fileName: null, errorCode: getErrorCode(error) });
      }
    },

    acknowledgeDocuments(acknowledged: AddedDocument[]): void {
      store.setState(state => ({
        addedDocuments: state.addedDocuments.filter(added => !acknowledged.includes(added)),
      }));
    },
  };
}
