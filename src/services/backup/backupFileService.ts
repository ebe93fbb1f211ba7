import { createStore } from 'zustand/vanilla';

import type { ServiceDependencies } from '../../appDependencies';
import { deriveBackupKey } from '../../crypto/accountKeys';
import type { BackupKey } from '../../crypto/backupCipher';
import { type ErrorCode, getErrorCode } from '../../domain/errors';
import type { PickedFile } from '../../platform/fileTypes';
import type { AccountState } from '../account/accountTypes';
import { getPhraseEntropy } from '../account/signInService';
import type { ObservableState } from '../observableState';
import { verifyHeader } from './backupHeader';
import { type OpenedBackup, readBackup } from './readBackup';

export type BackupFileState =
  | { status: 'none' }
  | { status: 'verifying'; percent: number }
  | { status: 'needs_phrase'; fileName: string }
  | { status: 'opened'; backup: OpenedBackup }
  | { status: 'failed'; errorCode: ErrorCode };

/**
 * Holds the backup file that the user chose. It outlives a session, so a file that is chosen while
 * the app locks opens after the next unlock. A lock drops the file's key and all that it decrypted.
 */
export function createBackupFileService(
  { crypto, filePicker }: Pick<ServiceDependencies, 'crypto' | 'filePicker'>,
  accountState: ObservableState<Pick<AccountState, 'phase' | 'profile'>>,
) {
  const store = createStore<BackupFileState>(() => ({ status: 'none' }));
  let file: PickedFile | null = null;
  let openController = new AbortController();

  /** Ends the attempt in progress, whose results are then ignored. */
  function resetState(): void {
    openController.abort();
    openController = new AbortController();
    store.setState({ status: 'none' }, true);
  }

  async function openFile(source: PickedFile, key: BackupKey): Promise<void> {
    const { signal } = openController;
    const reportState = (state: BackupFileState) => !signal.aborted && store.setState(state, true);
    const onProgress = (progress: number) =>
      reportState({ status: 'verifying', percent: Math.round(progress * 100) });
    try {
      onProgress(0);
      const cipher = await verifyHeader(crypto, source, key);
      const backup = await readBackup(crypto, source, cipher, { signal, onProgress });
      reportState({ status: 'opened', backup });
    } catch (error) {
      const errorCode = getErrorCode(error);
      reportState(
        errorCode === 'backup_phrase_mismatch'
          ? { status: 'needs_phrase', fileName: source.name }
          : { status: 'failed', errorCode },
      );
    }
  }

  /** The account's own backups open without the phrase, since its key is already unlocked. */
  async function openWithAccountKey(): Promise<void> {
    const { phase } = accountState.getState();
    if (file !== null && phase.name === 'unlocked') {
      await openFile(file, phase.session.context.keys.backupKey);
    }
  }

  function closeFile(): void {
    resetState();
    // The next launch removes a copy that this call could not.
    file?.releaseFile().catch(() => undefined);
    file = null;
  }

  accountState.subscribe(({ phase, profile }, previous) => {
    if (profile === null) {
      closeFile();
    } else if (phase !== previous.phase) {
      resetState();
      void openWithAccountKey();
    }
  });

  return {
    state: store as ObservableState<BackupFileState>,
    closeFile,

    async pickFile(): Promise<void> {
      try {
        const result = await filePicker.pickBackup();
        if (result.status === 'picked') {
          closeFile();
          file = result.files[0] ?? null;
          await openWithAccountKey();
        }
      } catch (error) {
        closeFile();
        store.setState({ status: 'failed', errorCode: getErrorCode(error) }, true);
      }
    },

    /** Rejects with `backup_phrase_mismatch`, and keeps the state, if the phrase is another file's. */
    async submitPhrase(recoveryPhrase: string): Promise<void> {
      const source = file;
      const { signal } = openController;
      if (source === null) {
        return;
      }
      const key = await deriveBackupKey(crypto, getPhraseEntropy(recoveryPhrase));
      await verifyHeader(crypto, source, key);
      if (!signal.aborted) {
        await openFile(source, key);
      }
    },
  };
}
