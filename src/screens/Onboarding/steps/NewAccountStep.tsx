import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { type Fact, FactList } from '../components/FactList';
import { StepLayout, type StepProps } from '../components/StepLayout';
import { formatEmail } from '../../../domain/text';

const FACTS: Fact[] = [
  { key: 'choosePin', icon: 'dialpad' },
  { key: 'writeWords', icon: 'pencil-outline' },
];

export function NewAccountStep({ onboarding }: StepProps) {
  const { t } = useTranslation();
  return (
    <StepLayout
      illustration="trunk"
      title={t('account.newAccount.title')}
      message={t('account.newAccount.message', { email: formatEmail(onboarding.draft.email) })}
      onBack={onboarding.goBack}
      footer={
        <>
          <Button
            label={t('account.newAccount.submit')}
            onPress={() => onboarding.startRegistration(false)}
          />
          <Button
            variant="text"
            label={t('account.newAccount.otherEmail')}
            onPress={onboarding.goBack}
          />
        </>
      }
    >
      <FactList facts={FACTS} />
    </StepLayout>
  );
}
