import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, CardGroup, ListRow, Notice, Screen } from '../../../components';
import type { RestoreLimit } from '../../../domain/backup/restoreLimits';
import { formatFileSize } from '../../../domain/documents/fileSize';
import { PLAN_LIMITS } from '../../../domain/plans';
import type { RestorePlan } from '../../../services/backup/restorePlan';
import { BackupHero } from './BackupHero';
import { ResultScreen } from './ResultScreen';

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

function hasNewContent({ newItems, newDocuments }: RestorePlan): boolean {
  return newItems.length + newDocuments.length > 0;
}

function PlanFacts({ plan }: { plan: RestorePlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { presentCount, deletedCount } = plan;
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
      {hasNewContent(plan) && (
        <ListRow
          icon="account-multiple-outline"
          tone="info"
          title={t('backup.restore.sharingTitle')}
          subtitle={t('backup.restore.sharing')}
        />
      )}
    </CardGroup>
  );
}

export function RestorePreview({ title, plan, onConfirm }: RestorePreviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { newItems, newDocuments, limit } = plan;

  if (!hasNewContent(plan)) {
    return (
      <ResultScreen
        title={title}
        illustration="checklist"
        heading={t('backup.restore.nothingTitle')}
        message={t('backup.restore.nothingMessage')}
      >
        <PlanFacts plan={plan} />
      </ResultScreen>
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
      <PlanFacts plan={plan} />
    </Screen>
  );
}
