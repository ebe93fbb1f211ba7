import { useTranslation } from 'react-i18next';

import {
  Button,
  CardRow,
  EmptyState,
  ListRow,
  ListScreen,
  Screen,
  SectionHeader,
  showErrorToast,
  showToast,
  SkeletonList,
  Text,
} from '../../components';
import { countRetentionDays } from '../../domain/items/softDeletion';
import { SOFT_DELETE_RETENTION_DAYS } from '../../domain/limits';
import type { VaultItem } from '../../domain/vaultContent';
import { useIsVaultLoading } from '../../hooks/useIsVaultLoading';
import { useSyncActions } from '../../store/syncStore';
import { useOwnVaultId, useVaultActions, useVaultItems } from '../../store/vaultStore';
import {
  DeletedDocumentsSection,
  useDeletedDocuments,
} from '../Documents/components/DeletedDocumentsSection';
import { CategoryIcon } from './components/CategoryIcon';
import { useAssetLimitGuard } from './hooks/useAssetLimitGuard';

function DeletedItemRow({ item, dayCount }: { item: VaultItem; dayCount: number }) {
  const { t } = useTranslation();
  const { restoreItem } = useVaultActions();
  const guardAssetLimit = useAssetLimitGuard();
  const { title } = item.payload;

  function requestRestoration() {
    restoreItem(item.id).then(
      () => showToast(t('vault.deleted.restored', { title })),
      (error: unknown) => showErrorToast(t, error),
    );
  }

  return (
    <ListRow
      leading={<CategoryIcon item={item} />}
      title={title}
      subtitle={t('vault.deleted.daysLeft', { count: dayCount })}
      trailing={
        <Button
          variant="tonal"
          isCompact
          label={t('vault.deleted.restore')}
          accessibilityLabel={t('vault.deleted.restoreNamed', { title })}
          onPress={() => guardAssetLimit(item.kind, requestRestoration)}
        />
      }
    />
  );
}

export function DeletedRecordsScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSyncActions();
  const vaultId = useOwnVaultId();
  const isLoading = useIsVaultLoading(vaultId);
  const now = useSyncActions().getServerTime();
  const rows = (useVaultItems(vaultId)?.deletedItems ?? [])
    .map(item => ({ item, dayCount: countRetentionDays(item.deleted_at ?? now, now) }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort((first, second) => (second.item.deleted_at ?? now) - (first.item.deleted_at ?? now));
  const documentRows = useDeletedDocuments(vaultId);
  const retention = { dayCount: SOFT_DELETE_RETENTION_DAYS };

  if (rows.length === 0 && documentRows.length === 0) {
    return (
      <Screen onRefresh={syncNow} title={t('vault.deleted.title')}>
        {isLoading ? (
          <SkeletonList />
        ) : (
          <EmptyState
            illustration="bin"
            title={t('vault.deleted.emptyTitle')}
            message={t('vault.deleted.emptyMessage', retention)}
          />
        )}
      </Screen>
    );
  }
  return (
    <ListScreen
      onRefresh={syncNow}
      title={t('vault.deleted.title')}
      data={rows}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: row, index }) => (
        <>
          {index === 0 && <SectionHeader isInList title={t('vault.deleted.records')} />}
          <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
            <DeletedItemRow {...row} />
          </CardRow>
        </>
      )}
      listHeader={<Text color="onSurfaceVariant">{t('vault.deleted.explanation', retention)}</Text>}
      listFooter={documentRows.length > 0 && <DeletedDocumentsSection rows={documentRows} />}
    />
  );
}
