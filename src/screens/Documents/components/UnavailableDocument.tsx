import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, SkeletonList } from '../../../components';
import { useIsVaultLoading } from '../../../hooks/useIsVaultLoading';

/** Replaces a screen whose document is still syncing, was deleted or is no longer shared. */
export function UnavailableDocument({ vaultId }: { vaultId: string }) {
  const { t } = useTranslation();
  const isLoading = useIsVaultLoading(vaultId);
  return (
    <Screen title={t('documents.detail.title')}>
      {isLoading ? (
        <SkeletonList rowCount={3} />
      ) : (
        <EmptyState
          illustration="documents"
          title={t('documents.detail.unavailableTitle')}
          message={t('documents.detail.unavailableMessage')}
        />
      )}
    </Screen>
  );
}
