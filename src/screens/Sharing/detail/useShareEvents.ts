import { useEffect, useState } from 'react';

import type { ShareEvent, ShareRecord } from '../../../domain/shareRecords';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useSharingActions } from '../../../store/sharingStore';
import { useSyncStore } from '../../../store/syncStore';

/** `events` is null until it first loads. It loads again after each change and each sync. */
export function useShareEvents({ id, revision }: ShareRecord) {
  const { getShareEvents } = useSharingActions();
  const isOffline = useIsOffline();
  const syncTime = useSyncStore(state => state.account?.server_time);
  const [events, setEvents] = useState<ShareEvent[] | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (isOffline) {
      return undefined;
    }
    let isCurrent = true;
    getShareEvents(id).then(
      loadedEvents => isCurrent && setEvents(loadedEvents),
      (loadError: unknown) => isCurrent && setError(loadError),
    );
    return () => {
      isCurrent = false;
    };
  }, [getShareEvents, id, revision, syncTime, isOffline, attemptCount]);

  function reloadEvents() {
    setError(null);
    setAttemptCount(count => count + 1);
  }

  return { events, error, reloadEvents };
}
