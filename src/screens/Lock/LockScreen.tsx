import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useAccountActions, useAccountStore } from '../../store/accountStore';
import { CurrentPinEntry } from './components/CurrentPinEntry';
import { useBiometricKey } from './hooks/useBiometricKey';

export function LockScreen() {
  const { t } = useTranslation();
  const { unlockWithPin, unlockWithBiometrics, startPinReset } = useAccountActions();
  const firstName = useAccountStore(state => state.profile?.displayName.split(' ')[0]);
  const messageKey = useAccountStore(({ closeReason, biometricStatus }) => {
    if (closeReason === 'other_tab') {
      return 'account.lock.otherTab';
    }
    return biometricStatus === 'invalidated'
      ? 'account.lock.biometricsChanged'
      : 'account.lock.message';
  });
  const promptTitle = t('account.biometrics.unlockPrompt');
  const biometricKey = useBiometricKey(() => unlockWithBiometrics(promptTitle));

  return (
    <CurrentPinEntry
      title={firstName ? t('account.lock.title', { name: firstName }) : t('common.appName')}
      message={t(messageKey)}
      onSubmit={pin => unlockWithPin(pin, promptTitle)}
      biometricKey={biometricKey}
      footer={
        <Button variant="onBrand" label={t('account.lock.forgotPin')} onPress={startPinReset} />
      }
    />
  );
}
