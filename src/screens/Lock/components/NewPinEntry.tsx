import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PIN_LENGTH } from '../../../domain/pinPolicy';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { PinLayout } from './PinLayout';

interface NewPinEntryProps {
  title: string;
  onSubmit: (pin: string) => Promise<unknown>;
  onBack: () => void;
}

/** A full screen that asks for a new PIN twice. */
export function NewPinEntry({ title, onSubmit, onBack }: NewPinEntryProps) {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [isMismatch, setIsMismatch] = useState(false);
  const submission = useAsyncAction(onSubmit);

  function restartEntry(nextFirstPin: string | null) {
    setFirstPin(nextFirstPin);
    setPin('');
    submission.clearError();
  }

  function handleChange(nextPin: string) {
    setPin(nextPin);
    setIsMismatch(false);
    submission.clearError();
    if (nextPin.length < PIN_LENGTH) {
      return;
    }
    if (firstPin === null) {
      restartEntry(nextPin);
    } else if (nextPin === firstPin) {
      submission.run(nextPin);
    } else {
      restartEntry(null);
      setIsMismatch(true);
    }
  }

  const isConfirming = firstPin !== null;
  return (
    <PinLayout
      title={isConfirming ? t('account.pin.confirmTitle') : title}
      message={t(isConfirming ? 'account.pin.confirmMessage' : 'account.pin.chooseMessage')}
      pin={pin}
      onChange={handleChange}
      isBusy={submission.isBusy}
      errorMessage={isMismatch ? t('account.pin.mismatch') : submission.errorMessage}
      onRetry={submission.error === null ? undefined : () => submission.run(pin)}
      onBack={isConfirming ? () => restartEntry(null) : onBack}
    />
  );
}
