import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useAccountActions } from '../../store/accountStore';
import { CurrentPinEntry } from '../Lock/components/CurrentPinEntry';
import { NewPinEntry } from '../Lock/components/NewPinEntry';

export function ChangePinScreen({ navigation }: RootScreenProps<'ChangePin'>) {
  const { t } = useTranslation();
  const { verifyPin, changePin } = useAccountActions();
  const [currentPin, setCurrentPin] = useState<string | null>(null);

  if (currentPin === null) {
    return (
      <CurrentPinEntry
        title={t('account.settings.changePin')}
        message={t('account.pin.currentMessage')}
        onSubmit={pin => verifyPin(pin).then(() => setCurrentPin(pin))}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <NewPinEntry
      title={t('account.pin.newTitle')}
      onSubmit={async newPin => {
        await changePin(currentPin, newPin);
        showToast(t('account.pin.changed'));
        navigation.goBack();
      }}
      onBack={navigation.goBack}
    />
  );
}
