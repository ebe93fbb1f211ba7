import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { SignOutDialog } from '../../Settings/SignOutDialog';
import { type Fact, FactList } from '../components/FactList';
import { StepLayout, type StepProps } from '../components/StepLayout';
import { formatEmail } from '../../../domain/text';

const FACTS: Fact[] = [
  { key: 'needWords', icon: 'key-outline' },
  { key: 'changesKept', icon: 'check-circle-outline', tone: 'success' },
];

export function ForgotPinStep({ onboarding }: StepProps) {
  const { t } = useTranslation();
  const { email } = onboarding.draft;
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const request = useAsyncAction(() => onboarding.submitEmail(email));
  return (
    <StepLayout
      illustration="key"
      title={t('account.forgotPin.title')}
      message={t('account.forgotPin.message', { email: formatEmail(email) })}
      onBack={onboarding.goBack}
      footer={
        <>
          <ErrorNotice message={request.errorMessage} />
          <Button label={t('account.email.submit')} isBusy={request.isBusy} onPress={request.run} />
          <Button
            variant="text"
            label={t('account.forgotPin.otherAccount')}
            onPress={() => setIsSignOutVisible(true)}
          />
        </>
      }
    >
      <FactList facts={FACTS} />
      <SignOutDialog
        isVisible={isSignOutVisible}
        warning={t('account.signOut.lockedWarning')}
        onCancel={() => setIsSignOutVisible(false)}
      />
    </StepLayout>
  );
}
