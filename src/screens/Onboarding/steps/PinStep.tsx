import { useTranslation } from 'react-i18next';

import { NewPinEntry } from '../../Lock/components/NewPinEntry';
import type { StepProps } from '../components/StepLayout';

export function PinStep({ onboarding }: StepProps) {
  const { t } = useTranslation();
  return (
    <NewPinEntry
      title={t('account.pin.chooseTitle')}
      onSubmit={onboarding.submitPin}
      onBack={onboarding.goBack}
    />
  );
}
