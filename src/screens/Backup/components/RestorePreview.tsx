import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, CardGroup, EmptyState, ListRow, Notice, Screen } from '../../../components';
import type { RestoreLimit } from '../../../domain/backup/restoreLimits';
import { formatFileSize } from '../../../domain/documents/fileSize';
import { PLAN_LIMITS } from '../../../domain/plans';
import type { RestorePlan } from '../../../services/backup/restorePlan';
import { BackupHero } from './BackupHero';

interface RestorePreviewProps {
  title: string;
  plan: RestorePlan;
  onConfirm: () => void;
}

function fitsPremiumLimit({ counter, required }: RestoreLimit): boolean {
  return counter === 'asset_count' && required <= PLAN_LIMITS.premium.assetCount;
}

function LimitNotice({ limit }: { limit: RestoreLimit }) {
  const { t } = useTranslation();
  const formatValue = limit.counter === 'document_bytes' ? formatFileSize : String;
  const values = { required: formatValue(limit.required), maximum: formatValue(limit.maximum) };
  const hintKey = fitsPremiumLimit(limit) ? 'upgrade' : 'makeRoom';
  return (
    <Notice
      tone="warning"
      title={t('backup.limit.title')}
      message={`${t(`backup.limit.${limit.counter}`, values)} ${t(`backup.limit.${hintKey}`)}`}
    />
  );
}

function SkippedRows({ plan: { presentCount, deletedCount } }: { plan: RestorePlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CardGroup>
      <ListRow
        icon="shield-check-outline"
        tone="success"
        title={
          presentCount > 0
            ? t('backup.restore.present', { count: presentCount })
            : t('backup.restore.noOverwrite')
        }
        subtitle={t('backup.restore.presentHint')}
      />
      {deletedCount > 0 && (
        <ListRow
          icon="delete-clock-outline"
          tone="warning"
          title={t('backup.restore.deleted', { count: deletedCount })}
          subtitle={t('backup.restore.deletedHint')}
          onPress={() => navigation.navigate('DeletedRecords')}
        />
      )}
    </CardGroup>
  );
}

export function RestorePreview({ title, plan, onConfirm }: RestorePreviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { newItems, newDocuments, limit } = plan;

  if (newItems.length + newDocuments.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          illustration="checklist"
          title={t('backup.restore.nothingTitle')}
          message={t('backup.restore.nothingMessage')}
        />
        <SkippedRows plan={plan} />
      </Screen>
    );
  }

  const footer =
    limit !== null && fitsPremiumLimit(limit) ? (
      <Button
        icon="crown-outline"
        label={t('common.seePlans')}
        onPress={() => navigation.navigate('Plan', { limit: 'assets' })}
      />
    ) : (
      <Button label={t('backup.restore.confirm')} isDisabled={limit !== null} onPress={onConfirm} />
    );
  return (
    <Screen title={title} footer={footer}>
      <BackupHero
        eyebrow={t('backup.restore.eyebrow')}
        title={t('backup.restore.headline')}
        itemCount={newItems.length}
        documents={newDocuments}
      />
      {limit !== null && <LimitNotice limit={limit} />}
      <SkippedRows plan={plan} />
      <Notice
        tone="neutral"
        icon="account-multiple-outline"
        message={t('backup.restore.sharing')}
      />
    </Screen>
  );
}
