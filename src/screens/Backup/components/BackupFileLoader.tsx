import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../../components';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import type { OpenedBackup } from '../../../services/backup/readBackup';
import { useBackupFileActions, useBackupFileState } from '../../../store/backupStore';
import { BackupPhraseForm } from './BackupPhraseForm';
import { ProgressScreen } from './ProgressScreen';

/** Shows the steps that open the chosen file, and then `children`. A lock repeats the steps. */
export function BackupFileLoader({ children }: { children: (backup: OpenedBackup) => ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useBackupFileState();
  const { pickFile } = useBackupFileActions();
  const title = t('backup.open.title');

  switch (state.status) {
    case 'opened':
      return children(state.backup);

    case 'needs_phrase':
      return <BackupPhraseForm title={title} fileName={state.fileName} />;

    case 'verifying':
      return (
        <ProgressScreen
          title={title}
          heading={t('backup.open.verifying')}
          percent={state.percent}
          onCancel={() => navigation.goBack()}
        />
      );

    case 'failed':
      return (
        <Screen title={title}>
          <EmptyState
            illustration="search"
            title={t('backup.open.failed')}
            message={getErrorCodeMessage(t, state.errorCode)}
            action={{
              label: t('backup.open.chooseAnother'),
              icon: 'folder-open-outline',
              onPress: pickFile,
            }}
          />
        </Screen>
      );

    case 'none':
      return (
        <Screen title={title}>
          <EmptyState
            illustration="key"
            title={t('backup.open.emptyTitle')}
            message={t('backup.open.emptyMessage')}
            action={{
              label: t('backup.open.choose'),
              icon: 'folder-open-outline',
              onPress: pickFile,
            }}
          />
        </Screen>
      );
  }
}
