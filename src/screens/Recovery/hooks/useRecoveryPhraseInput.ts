import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountActions } from '../../../store/accountStore';

/** The state of a `RecoveryPhraseField`. */
export function useRecoveryPhraseInput() {
  const { t } = useTranslation();
  const { findPhraseError } = useAccountActions();
  const [value, setValue] = useState('');
  const [error, setError] = useState<string | null>(null);

  function onChangeText(text: string) {
    setValue(text);
    setError(null);
  }

  /** Calls `onValid` with a well-formed phrase, or shows what is wrong with it. */
  function submitPhrase(onValid: (recoveryPhrase: string) => void) {
    const phraseError = findPhraseError(value);
    if (phraseError === null) {
      onValid(value);
    } else {
      setError(t(`account.phrase.errors.${phraseError.code}`, { replace: phraseError }));
    }
  }

  return { fieldProps: { value, onChangeText, error }, submitPhrase, setError };
}
