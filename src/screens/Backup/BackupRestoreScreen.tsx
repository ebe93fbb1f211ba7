import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardGroup,
  EmptyState,
  ListRow,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../components';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { OpenedBackup } from '../../services/backup/readBackup';
import type { RestorePlan } from '../../services/backup/restorePlan';
import { useRestore, useRestorePlan } from '../../store/backupStore';
import { radii } from '../../theme';
import { BackupFileLoader } from './components/BackupFileLoader';
import { ProgressScreen } from './components/ProgressScreen';
import { RestorePreview } from './components/RestorePreview';
import { ResultScreen } from './components/ResultScreen';

export function BackupRestoreScreen() {
  return <BackupFileLoader>{backup => <RestoreSteps backup={backup} />}</BackupFileLoader>;
}

function RestoreSteps({ backup }: { backup: OpenedBackup }) {
  const { t } = useTranslation();
  const { state, startTask, cancelTask } = useRestore(backup);
  const title = t('navigation.pages.BackupRestore');

  if (state.status === 'running') {
    const heading = t('backup.restore.running');
    return (
      <ProgressScreen
        title={title}
        heading={heading}
        percent={state.percent}
        onCancel={cancelTask}
      />
    );
  }
  if (state.status === 'done' && state.result.limit === null) {
    return <RestoreResult title={title} plan={state.result} />;
  }
  if (state.status === 'failed' || state.status === 'cancelled') {
    const cause = state.status === 'failed' ? `${getErrorMessage(t, state.error)} ` : '';
    return (
      <Screen title={title}>
        <EmptyState
          illustration="trunk"
          title={t('backup.restore.stopped')}
          message={cause + t('backup.restore.stoppedMessage')}
          action={{ label: t('common.continue'), onPress: startTask }}
        />
      </Screen>
    );
  }
  return <PlanStep title={title} backup={backup} onConfirm={startTask} />;
}

interface PlanStepProps {
  title: string;
  backup: OpenedBackup;
  onConfirm: () => void;
}

function PlanStep({ title, backup, onConfirm }: PlanStepProps) {
  const { t } = useTranslation();
  const { state, startTask } = useRestorePlan(backup);
  // The user may return from Plan or from Recently deleted, which changes the result.
  useFocusEffect(startTask);

  switch (state.status) {
    case 'done':
      return <RestorePreview title={title} plan={state.result} onConfirm={onConfirm} />;

    case 'failed':
      return (
        <Screen title={title}>
          <EmptyState
            illustration="trunk"
            title={t('backup.restore.planFailed')}
            message={`${getErrorMessage(t, state.error)} ${t('backup.restore.stillReadable')}`}
            action={{ label: t('common.retry'), icon: 'refresh', onPress: startTask }}
          />
        </Screen>
      );

    default:
      return (
        <Screen title={title}>
          <Skeleton height={150} radius={radii.sheet} />
          <SkeletonList rowCount={2} />
        </Screen>
      );
  }
}

function RestoreResult({ title, plan }: { title: string; plan: RestorePlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { newItems, newDocuments } = plan;
  return (
    <ResultScreen
      title={title}
      illustration="shield"
      heading={t('backup.restore.done')}
      footer={
        <Button
          label={t('backup.restore.openVault')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Vault' })}
        />
      }
    >
      <CardGroup>
        {newItems.length > 0 && (
          <ListRow
            icon="safe-square-outline"
            title={t('common.recordCount', { count: newItems.length })}
            subtitle={t('backup.restore.recordsHint')}
          />
        )}
        {newDocuments.length > 0 && (
          <ListRow
            icon="cloud-upload-outline"
            tone="info"
            title={t('common.documentCount', { count: newDocuments.length })}
            subtitle={t('backup.restore.uploading')}
          />
        )}
      </CardGroup>
    </ResultScreen>
  );
}
