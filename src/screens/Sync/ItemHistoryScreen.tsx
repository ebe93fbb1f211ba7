import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ErrorNotice, Notice, Screen, SkeletonList } from '../../components';
import { MAX_ITEM_HISTORY_LENGTH } from '../../domain/limits';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import type { ItemVersion } from '../../services/vault/vaultTypes';
import { useSyncActions } from '../../store/syncStore';
import { useOwnVaultId, useVaultItem } from '../../store/vaultStore';
import { ItemHeading } from './ItemHeading';
import { RestoreVersionSheet } from './RestoreVersionSheet';
import { useItemHistory } from './useItemHistory';
import { VersionCard } from './VersionCard';

interface VersionListProps {
  itemId: string;
  onRestore(version: ItemVersion): void;
}

function VersionList({ itemId, onRestore }: VersionListProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const item = useVaultItem(useOwnVaultId(), itemId);
  const { result, retryFetch } = useItemHistory(itemId, item?.version);

  if (result.status === 'loaded') {
    return (
      <>
        {item?.is_unsynced && <Notice icon="sync" message={t('sync.history.unsyncedChange')} />}
        {result.versions.map((version, index) => (
          <VersionCard
            key={version.version}
            version={version}
            previousVersion={result.versions[index + 1]}
            isCurrent={version.version === item?.version && !item.is_unsynced}
            onRestore={() => onRestore(version)}
          />
        ))}
      </>
    );
  }
  if (isOffline || item?.version === 0) {
    const reason = isOffline ? 'offline' : 'unsynced';
    return (
      <EmptyState
        illustration="search"
        title={t(`sync.history.${reason}.title`)}
        message={t(`sync.history.${reason}.message`)}
      />
    );
  }
  if (result.status === 'failed') {
    return <ErrorNotice message={getErrorMessage(t, result.error)} onRetry={retryFetch} />;
  }
  return <SkeletonList />;
}

export function ItemHistoryScreen({ route }: RootScreenProps<'ItemHistory'>) {
  const { t } = useTranslation();
  const { syncNow } = useSyncActions();
  const { itemId } = route.params;
  const item = useVaultItem(useOwnVaultId(), itemId);
  // The sheet keeps its version while it closes.
  const [sheet, setSheet] = useState<{ version: ItemVersion; isVisible: boolean } | null>(null);

  return (
    <Screen onRefresh={syncNow} title={t('navigation.pages.ItemHistory')}>
      {item && (
        <Card>
          <ItemHeading
            content={item}
            caption={t('sync.history.caption', { versionCount: MAX_ITEM_HISTORY_LENGTH })}
          />
        </Card>
      )}
      <VersionList itemId={itemId} onRestore={version => setSheet({ version, isVisible: true })} />
      {sheet && (
        <RestoreVersionSheet
          {...sheet}
          itemId={itemId}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
          onDismissed={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
