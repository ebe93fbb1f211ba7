import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { BackupFileState } from '../services/backup/backupFileService';
import { exportBackup, type ExportedBackup } from '../services/backup/exportBackup';
import { openStoredDocument } from '../services/backup/openStoredDocument';
import type { OpenedBackup, StoredDocument } from '../services/backup/readBackup';
import { restoreBackup } from '../services/backup/restoreBackup';
import { planRestore } from '../services/backup/restorePlan';
import type { TransferOptions } from '../services/documents/documentTypes';
import { useAppServices, useVaultSession } from './appContext';

type TaskState<Result> =
  | { status: 'idle' | 'cancelled' }
  | { status: 'running'; percent: number }
  | { status: 'done'; result: Result }
  | { status: 'failed'; error: unknown };

/** Runs `task` with progress. Starting again, `cancelTask` and unmounting abort the run in progress. */
function useCancellableTask<Result>(task: (options: TransferOptions) => Promise<Result>) {
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const startTask = useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const reportState = (next: TaskState<Result>) => !signal.aborted && setState(next);
    const onProgress = (progress: number) =>
      reportState({ status: 'running', percent: Math.round(progress * 100) });
    onProgress(0);
    task({ signal, onProgress }).then(
      result => reportState({ status: 'done', result }),
      (error: unknown) => reportState({ status: 'failed', error }),
    );
  }, [task]);

  function cancelTask() {
    controllerRef.current?.abort();
    setState({ status: 'cancelled' });
  }

  return { state, startTask, cancelTask };
}

/** Keeps the exported file until the next export, or until the caller unmounts. */
export function useBackupExport() {
  const session = useVaultSession();
  const task = useCancellableTask<ExportedBackup>(
    useCallback(options => exportBackup(session, options), [session]),
  );
  const file = task.state.status === 'done' ? task.state.result.file : null;
  // The next lock removes a file that this call could not.
  useEffect(() => () => void file?.removeFile().catch(() => undefined), [file]);
  return task;
}

export function useRestorePlan(backup: OpenedBackup) {
  const session = useVaultSession();
  return useCancellableTask(useCallback(() => planRestore(session, backup), [session, backup]));
}

export function useRestore(backup: OpenedBackup) {
  const session = useVaultSession();
  return useCancellableTask(
    useCallback(
      (options: TransferOptions) => restoreBackup(session, backup, options),
      [session, backup],
    ),
  );
}

export function useBackupFileState(): BackupFileState {
  return useStore(useAppServices().backupFile.state);
}

/** The actions stay valid after their component unmounts, which a lock behind a picker causes. */
export function useBackupFileActions() {
  const { pickFile, submitPhrase, closeFile } = useAppServices().backupFile;
  return { pickFile: () => void pickFile(), submitPhrase, closeFile };
}

export function useStoredDocumentOpener(document: StoredDocument) {
  const { context } = useVaultSession();
  return useCallback(
    (options: TransferOptions) => openStoredDocument(context, document, options),
    [context, document],
  );
}
