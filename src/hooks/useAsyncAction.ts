import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/errorMessages';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Does nothing while an earlier run is in progress. */
  run: (...actionArguments: Arguments) => void;
  isBusy: boolean;
  /** What the last run rejected with, or null. */
  error: unknown;
  errorMessage: string | null;
  clearError: () => void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // State updates only at the next render, which a second tap can precede.
  const isRunningRef = useRef(false);

  async function runAction(actionArguments: Arguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return {
    run: (...actionArguments) => void runAction(actionArguments),
    isBusy,
    error,
    errorMessage: error === null ? null : getErrorMessage(t, error),
    clearError: () => setError(null),
  };
}
