import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardGroup, CheckboxRow } from '../../../components';
import { type Fact, FactList } from '../components/FactList';
import { StepLayout, type StepProps } from '../components/StepLayout';

const FACTS: Fact[] = [
  { key: 'recordsLost', icon: 'lock-outline', tone: 'error' },
  { key: 'sharesLost', icon: 'account-multiple-outline', tone: 'warning' },
  { key: 'nothingDeleted', icon: 'archive-outline' },
];

export function StartAgainStep({ onboarding }: StepProps) {
  const { t } = useTranslation();
  const [isAccepted, setIsAccepted] = useState(false);
  return (
    <StepLayout
      title={t('account.startAgain.title')}
      message={t('account.startAgain.message')}
      onBack={onboarding.goBack}
      footer={
        <Button
          variant="danger"
          label={t('account.startAgain.submit')}
          isDisabled={!isAccepted}
          onPress={() => onboarding.startRegistration(true)}
        />
      }
    >
      <FactList facts={FACTS} />
      <CardGroup>
        <CheckboxRow
          title={t('account.startAgain.acceptance')}
          isChecked={isAccepted}
          onChange={setIsAccepted}
        />
      </CardGroup>
    </StepLayout>
  );
}
