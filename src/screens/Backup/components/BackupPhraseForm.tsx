import { useTranslation } from 'react-i18next';

import { Button, CardGroup, ListRow, Screen } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useBackupFileActions } from '../../../store/backupStore';
import { RecoveryPhraseField } from '../../Recovery/components/RecoveryPhraseField';
import { useRecoveryPhraseInput } from '../../Recovery/hooks/useRecoveryPhraseInput';

export function BackupPhraseForm({ title, fileName }: { title: string; fileName: string }) {
  const { t } = useTranslation();
  const { submitPhrase } = useBackupFileActions();
  const input = useRecoveryPhraseInput();
  const open = useAsyncAction((recoveryPhrase: string) =>
    submitPhrase(recoveryPhrase).catch((error: unknown) =>
      input.setError(getErrorMessage(t, error)),
    ),
  );

  return (
    <Screen
      body="form"
      title={title}
      footer={
        <Button
          icon="lock-open-variant-outline"
          label={t('backup.open.submit')}
          isBusy={open.isBusy}
          onPress={() => input.submitPhrase(open.run)}
        />
      }
    >
      <CardGroup>
        <ListRow icon="file-lock-outline" title={fileName} subtitle={t('backup.open.phraseHint')} />
      </CardGroup>
      <RecoveryPhraseField {...input.fieldProps} />
    </Screen>
  );
}
