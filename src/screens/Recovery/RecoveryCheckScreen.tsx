import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ErrorNotice, Screen, showToast, Text } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../navigation/types';
import { useAccountActions, useAccountReminders } from '../../store/accountStore';
import { RecoveryPhraseField } from './components/RecoveryPhraseField';
import { useRecoveryPhraseInput } from './hooks/useRecoveryPhraseInput';

export function RecoveryCheckScreen({ navigation }: RootScreenProps<'RecoveryCheck'>) {
  const { t } = useTranslation();
  const { isOwnRecoveryPhrase } = useAccountActions();
  const { markRecoveryChecked } = useAccountReminders();
  const input = useRecoveryPhraseInput();
  const check = useAsyncAction(async (recoveryPhrase: string) => {
    if (!(await isOwnRecoveryPhrase(recoveryPhrase))) {
      input.setError(t('errors.recovery_phrase_mismatch'));
      return;
    }
    await markRecoveryChecked();
    showToast(t('account.check.success'));
    navigation.goBack();
  });

  return (
    <Screen
      body="form"
      title={t('account.check.title')}
      footer={
        <>
          <ErrorNotice message={check.errorMessage} />
          <Button
            label={t('account.check.submit')}
            isBusy={check.isBusy}
            onPress={() => input.submitPhrase(check.run)}
          />
        </>
      }
    >
      <Text variant="bodyLarge">{t('account.check.message')}</Text>
      <Button
        isCompact
        variant="tonal"
        label={t('account.check.lost')}
        onPress={() => navigation.replace('RecoveryPhrase')}
        style={styles.lostButton}
      />
      <RecoveryPhraseField {...input.fieldProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lostButton: { alignSelf: 'flex-start' },
});
