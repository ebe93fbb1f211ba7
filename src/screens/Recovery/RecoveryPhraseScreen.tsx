import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Notice, Screen, Text } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../navigation/types';
import { useAccountActions, useAccountReminders } from '../../store/accountStore';
import { CurrentPinEntry } from '../Lock/components/CurrentPinEntry';
import { RecoveryWordGrid } from './components/RecoveryWordGrid';

export function RecoveryPhraseScreen({ navigation }: RootScreenProps<'RecoveryPhrase'>) {
  const { t } = useTranslation();
  const { getRecoveryWords } = useAccountActions();
  const { markRecoveryChecked } = useAccountReminders();
  const [words, setWords] = useState<string[] | null>(null);
  const confirmation = useAsyncAction(async () => {
    await markRecoveryChecked();
    navigation.goBack();
  });

  if (words === null) {
    return (
      <CurrentPinEntry
        title={t('account.pin.enterTitle')}
        message={t('account.phrase.pinMessage')}
        onSubmit={pin => getRecoveryWords(pin).then(setWords)}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <Screen
      title={t('account.phrase.title')}
      footer={
        <>
          <ErrorNotice message={confirmation.errorMessage} />
          <Button label={t('account.phrase.haveCopy')} onPress={confirmation.run} />
        </>
      }
    >
      <Text color="onSurfaceVariant">{t('account.phrase.viewMessage')}</Text>
      <RecoveryWordGrid words={words} />
      <Notice tone="warning" message={t('account.phrase.secrecyWarning')} />
    </Screen>
  );
}
