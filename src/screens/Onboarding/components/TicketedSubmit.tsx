import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ErrorNotice } from '../../../components';
import { getErrorCode, isRetryableError } from '../../../domain/errors';
import { type AsyncAction, useAsyncAction } from '../../../hooks/useAsyncAction';
import { CodeForm } from './CodeForm';
import type { StepProps } from './StepLayout';
import { formatEmail } from '../../../domain/text';

interface TicketedSubmitProps extends StepProps {
  label: string;
  action: Omit<AsyncAction<[]>, 'run'>;
  onPress: () => void;
}

/** Submits a step that needs the sign-in ticket. An expired ticket is renewed without leaving it. */
export function TicketedSubmit({ onboarding, label, action, onPress }: TicketedSubmitProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const renewal = useAsyncAction(async () => {
    await onboarding.resendCode();
    setIsSheetVisible(true);
  });

  async function handleCodeSubmit(code: string) {
    await onboarding.renewTicket(code);
    action.clearError();
    setIsSheetVisible(false);
  }

  return (
    <>
      <ErrorNotice message={renewal.errorMessage ?? action.errorMessage} />
      {getErrorCode(action.error) === 'sign_in_expired' ? (
        <Button label={t('account.code.resend')} isBusy={renewal.isBusy} onPress={renewal.run} />
      ) : (
        <Button
          label={isRetryableError(action.error) ? t('common.retry') : label}
          isBusy={action.isBusy}
          onPress={onPress}
        />
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('account.code.title')}
        subtitle={t('account.code.message', { email: formatEmail(onboarding.draft.email) })}
        onClose={() => setIsSheetVisible(false)}
      >
        <CodeForm onSubmit={handleCodeSubmit} onResend={onboarding.resendCode} />
      </BottomSheet>
    </>
  );
}
