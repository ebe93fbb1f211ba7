import { useEffect, useState } from 'react';

import { useIsOffline } from '../../hooks/useIsOffline';
import type { ItemVersion } from '../../services/vault/vaultTypes';
import { useVaultActions } from '../../store/vaultStore';

type HistoryResult =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded'; versions: ItemVersion[] };

/** Fetches again when `syncedVersion` changes or the connection returns. */
export function useItemHistory(itemId: string, syncedVersion: number | undefined) {
  const { getItemHistory } = useVaultActions();
  const isOffline = useIsOffline();
  const [result, setResult] = useState<HistoryResult>({ status: 'loading' });
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    if (isOffline || syncedVersion === 0) {
      return;
    }
    let isLatestRequest = true;
    getItemHistory(itemId).then(
      versions => isLatestRequest && setResult({ status: 'loaded', versions }),
      (error: unknown) => isLatestRequest && setResult({ status: 'failed', error }),
    );
    return () => {
      isLatestRequest = false;
    };
  }, [attemptIndex, getItemHistory, isOffline, itemId, syncedVersion]);

  function retryFetch() {
    setResult({ status: 'loading' });
    setAttemptIndex(attemptIndex + 1);
  }

  return { result, retryFetch };
}
