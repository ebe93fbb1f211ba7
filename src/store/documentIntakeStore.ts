import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { PickResult } from '../platform/fileTypes';
import type {
  DocumentIntakeState,
  DocumentSource,
  IntakeTarget,
} from '../services/documents/documentIntakeService';
import { useAppServices, useVaultSession } from './appContext';

export function useIntakeStore<Value>(selector: (state: DocumentIntakeState) => Value): Value {
  return useStore(useAppServices().documentIntake.state, selector);
}

/** The actions stay valid after their component unmounts, which a lock behind a picker causes. */
export function useIntakeActions(target: IntakeTarget) {
  const { documentIntake } = useAppServices();
  const request = { userId: useVaultSession().context.userId, target };
  return {
    openSheet: () => documentIntake.openSheet(request),
    closeSheet: documentIntake.closeSheet,
    openCamera: documentIntake.openCamera,
    pickFiles: (source: 'gallery' | 'files') => void documentIntake.pickFiles(request, source),
    acceptPick: (source: DocumentSource, result: PickResult) =>
      void documentIntake.acceptPick(request, source, result),
  };
}

/** Reports, once, the documents that were added for a matching target, even during a lock. */
export function useAddedDocuments(
  isMatchingTarget: (target: IntakeTarget) => boolean,
  onAdded: (documentIds: string[]) => void,
): void {
  const { documentIntake } = useAppServices();
  const addedDocuments = useIntakeStore(state => state.addedDocuments);
  const isIdle = useIntakeStore(state => state.pendingFiles.length === 0);

  const reportAddedDocuments = useEffectEvent(() => {
    const matches = addedDocuments.filter(added => isMatchingTarget(added.target));
    if (matches.length > 0) {
      documentIntake.acknowledgeDocuments(matches);
      onAdded(matches.map(added => added.documentId));
    }
  });
  useEffect(() => {
    if (isIdle) {
      reportAddedDocuments();
    }
  }, [addedDocuments, isIdle]);
}
