import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TextField } from '../../../components';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '../../../domain/displayName';
import { StepLayout, type StepProps } from '../components/StepLayout';

export function DisplayNameStep({ onboarding }: StepProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(onboarding.draft.displayName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = displayNameSchema.safeParse(name);

  function handleSubmit() {
    setWasSubmitted(true);
    if (result.success) {
      onboarding.submitDisplayName(result.data);
    }
  }

  return (
    <StepLayout
      illustration="family"
      title={t('account.name.title')}
      message={t('account.name.message')}
      onBack={onboarding.goBack}
      footer={<Button label={t('common.continue')} onPress={handleSubmit} />}
    >
      <TextField
        autoFocus
        icon="account-outline"
        label={t('account.name.label')}
        error={wasSubmitted && !result.success ? t('account.name.required') : null}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        value={name}
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
      />
    </StepLayout>
  );
}
