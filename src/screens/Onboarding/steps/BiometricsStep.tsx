import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useBiometricSensor } from '../../../hooks/useBiometricSensor';
import { type Fact, FactList } from '../components/FactList';
import { StepLayout, type StepProps } from '../components/StepLayout';

const FACTS: Fact[] = [
  { key: 'pinStillWorks', icon: 'dialpad' },
  { key: 'sharedPhone', icon: 'account-multiple-outline', tone: 'warning' },
];

export function BiometricsStep({ onboarding }: StepProps) {
  const { t } = useTranslation();
  const sensor = useBiometricSensor();
  const choice = useAsyncAction(onboarding.submitBiometricChoice);
  return (
    <StepLayout
      illustration="shield"
      title={sensor?.label ?? ''}
      message={t('account.biometrics.offer')}
      onBack={onboarding.goBack}
      footer={
        <>
          <ErrorNotice message={choice.errorMessage} />
          <Button
            icon={sensor?.icon}
            label={t('account.biometrics.accept')}
            isBusy={choice.isBusy}
            onPress={() => choice.run(true)}
          />
          <Button
            variant="text"
            label={t('account.biometrics.decline')}
            isDisabled={choice.isBusy}
            onPress={() => choice.run(false)}
          />
        </>
      }
    >
      <FactList facts={FACTS} />
    </StepLayout>
  );
}
