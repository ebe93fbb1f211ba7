import { useTranslation } from 'react-i18next';

import { CodeForm } from '../components/CodeForm';
import { StepLayout, type StepProps } from '../components/StepLayout';
import { formatEmail } from '../../../domain/text';

export function CodeStep({ onboarding }: StepProps) {
  const { t } = useTranslation();
  return (
    <StepLayout
      illustration="mail"
      title={t('account.code.title')}
      message={t('account.code.message', { email: formatEmail(onboarding.draft.email) })}
      onBack={onboarding.goBack}
    >
      <CodeForm onSubmit={onboarding.submitCode} onResend={onboarding.resendCode} />
    </StepLayout>
  );
}
