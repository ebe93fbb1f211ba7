import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../domain/errors';
import { getRemainingAttemptCount, PIN_LENGTH } from '../../../domain/pinPolicy';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCountdown } from '../../../hooks/useCountdown';
import { useAccountStore } from '../../../store/accountStore';
import { LockoutCountdown } from './LockoutCountdown';
import { PinLayout } from './PinLayout';
import type { PadAction } from './PinPad';

interface CurrentPinEntryProps {
  title: string;
  message: string;
  /** Passes the PIN to an account action that checks it. A rejection is shown above the pad. */
  onSubmit: (pin: string) => Promise<unknown>;
  onBack?: () => void;
  biometricKey?: PadAction & { isBusy: boolean; errorMessage: string | null };
  footer?: ReactNode;
}

/** A full screen that asks for the device's PIN, and shows the lockout in place of the pad. */
export function CurrentPinEntry({ onSubmit, biometricKey, ...layoutProps }: CurrentPinEntryProps) {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const failureCount = useAccountStore(state => state.pinFailureCount);
  const remainingSeconds = useCountdown(useAccountStore(state => state.lockoutEndsAt));
  const submission = useAsyncAction(async (completePin: string) => {
    try {
      await onSubmit(completePin);
    } catch (error) {
      if (isPinRefusal(error)) {
        setPin('');
      }
      throw error;
    }
  });

  function handleChange(nextPin: string) {
    setPin(nextPin);
    submission.clearError();
    if (nextPin.length === PIN_LENGTH) {
      submission.run(nextPin);
    }
  }

  function getPinErrorMessage(): string | null {
    if (remainingSeconds > 0) {
      return t('errors.pin_locked');
    }
    if (submission.error === null) {
      return pin === '' ? (biometricKey?.errorMessage ?? null) : null;
    }
    const errorCode = getErrorCode(submission.error);
    if (errorCode === 'pin_incorrect') {
      return t('account.pin.incorrect', { count: getRemainingAttemptCount(failureCount) });
    }
    return errorCode === 'pin_locked' ? null : submission.errorMessage;
  }

  const canRetry = submission.error !== null && pin.length === PIN_LENGTH;
  return (
    <PinLayout
      {...layoutProps}
      pin={pin}
      onChange={handleChange}
      isBusy={submission.isBusy || biometricKey?.isBusy === true}
      errorMessage={getPinErrorMessage()}
      onRetry={canRetry ? () => submission.run(pin) : undefined}
      extraKey={biometricKey}
      padReplacement={
        remainingSeconds > 0 ? <LockoutCountdown remainingSeconds={remainingSeconds} /> : undefined
      }
    />
  );
}

function isPinRefusal(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'pin_incorrect' || code === 'pin_locked';
}
