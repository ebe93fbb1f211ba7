import type { Unsubscribe } from '../platform/types';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface Observer<Value> {
  onValue: (value: Value) => void;
  onError: () => void;
}

/** Firestore ends a listener on its first error, so this attaches a new one with backoff. */
export function subscribeWithRetry<Value>(
  attachListener: (observer: Observer<Value>) => Promise<Unsubscribe>,
  listener: (value: Value) => void,
): Unsubscribe {
  let isClosed = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let detachListener: Unsubscribe | undefined;

  function onValue(value: Value): void {
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    if (!isClosed) {
      listener(value);
    }
  }

  function onError(): void {
    if (!isClosed) {
      retryTimer = setTimeout(startListening, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function startListening(): void {
    attachListener({ onValue, onError }).then(unsubscribe => {
      detachListener = unsubscribe;
      if (isClosed) {
        unsubscribe();
      }
    }, onError);
  }

  startListening();
  return () => {
    isClosed = true;
    clearTimeout(retryTimer);
    detachListener?.();
  };
}
