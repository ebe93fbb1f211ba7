import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  CardGroup,
  EmptyState,
  ErrorNotice,
  ListRow,
  Screen,
  showToast,
} from '../../components';
import { formatFileSize } from '../../domain/documents/fileSize';
import { joinParts } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import type { ExportedBackup } from '../../services/backup/exportBackup';
import { useBackupExport } from '../../store/backupStore';
import { OmissionNotices } from './components/OmissionNotices';
import { ProgressScreen } from './components/ProgressScreen';
import { ResultScreen } from './components/ResultScreen';

export function BackupExportScreen({ navigation }: RootScreenProps<'BackupExport'>) {
  const { t } = useTranslation();
  const { state, startTask } = useBackupExport();
  const title = t('navigation.pages.BackupExport');
  useEffect(startTask, [startTask]);

  switch (state.status) {
    case 'done':
      return <ExportResult title={title} backup={state.result} onRetry={startTask} />;

    case 'failed':
      return (
        <Screen title={title}>
          <EmptyState
            illustration="trunk"
            title={t('backup.export.failed')}
            message={getErrorMessage(t, state.error)}
            action={{ label: t('common.retry'), icon: 'refresh', onPress: startTask }}
          />
        </Screen>
      );

    default:
      return (
        <ProgressScreen
          title={title}
          heading={t('backup.export.running')}
          percent={state.status === 'running' ? state.percent : 0}
          onCancel={() => navigation.goBack()}
        />
      );
  }
}

interface ExportResultProps {
  title: string;
  backup: ExportedBackup;
  onRetry: () => void;
}

function ExportResult({ title, backup, onRetry }: ExportResultProps) {
  const { t } = useTranslation();
  const isComplete = backup.omissions.length === 0;
  const fileSummary = joinParts([
    t('common.recordCount', { count: backup.itemCount }),
    t('common.documentCount', { count: backup.documentCount }),
    formatFileSize(backup.sizeBytes),
  ]);
  const share = useAsyncAction(async () => {
    if ((await backup.file.shareFile()) === 'shared') {
      showToast(t('backup.export.shared'));
    }
  });

  return (
    <ResultScreen
      title={title}
      illustration={isComplete ? 'shield' : 'search'}
      heading={t(isComplete ? 'backup.export.ready' : 'backup.export.incomplete')}
      message={t(isComplete ? 'backup.export.readyMessage' : 'backup.export.incompleteMessage')}
      footer={
        <>
          <ErrorNotice message={share.errorMessage} />
          <ButtonRow>
            {!isComplete && <Button variant="tonal" label={t('common.retry')} onPress={onRetry} />}
            <Button
              icon="tray-arrow-down"
              label={t(isComplete ? 'backup.export.save' : 'backup.export.saveIncomplete')}
              isBusy={share.isBusy}
              onPress={() => share.run()}
            />
          </ButtonRow>
        </>
      }
    >
      <OmissionNotices omissions={backup.omissions} isSynced={backup.isSynced} />
      <CardGroup>
        <ListRow icon="file-lock-outline" title={backup.fileName} subtitle={fileSummary} />
      </CardGroup>
    </ResultScreen>
  );
}
