import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, TextField } from '../../../components';
import { isRetryableError } from '../../../domain/errors';
import { emailSchema } from '../../../domain/primitives';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { StepLayout, type StepProps } from '../components/StepLayout';

export function EmailStep({ onboarding }: StepProps) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(onboarding.draft.email);
  const [isInvalid, setIsInvalid] = useState(false);
  const request = useAsyncAction(onboarding.submitEmail);

  function handleChange(text: string) {
    setEmail(text);
    setIsInvalid(false);
    request.clearError();
  }

  function handleSubmit() {
    const result = emailSchema.safeParse(email);
    setIsInvalid(!result.success);
    if (result.success) {
      request.run(result.data);
    }
  }

  return (
    <StepLayout
      illustration="mail"
      title={t('account.email.title')}
      message={t('account.email.message')}
      onBack={onboarding.goBack}
      footer={
        <>
          <ErrorNotice message={request.errorMessage} />
          <Button
            label={t(isRetryableError(request.error) ? 'common.retry' : 'account.email.submit')}
            isBusy={request.isBusy}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <TextField
        autoFocus
        icon="email-outline"
        label={t('account.email.label')}
        hint={t('account.email.hint')}
        error={isInvalid ? t('account.email.invalid') : null}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={email}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
    </StepLayout>
  );
}
