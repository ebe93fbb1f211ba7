import { useTranslation } from 'react-i18next';

import { ErrorNotice, Skeleton, SkeletonList } from '../../../components';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import { useSyncActions, useSyncStore } from '../../../store/syncStore';
import { radii } from '../../../theme';

/** Shown until this device's first sync, so that an unloaded vault never looks like an empty one. */
export function LoadingVaultState({ hasHeroCard = true }: { hasHeroCard?: boolean }) {
  const { t } = useTranslation();
  const { requestSync } = useSyncActions();
  const errorCode = useSyncStore(state => state.lastErrorCode);
  return (
    <>
      <ErrorNotice message={errorCode && getErrorCodeMessage(t, errorCode)} onRetry={requestSync} />
      {hasHeroCard && (
        <>
          <Skeleton height={224} radius={radii.sheet} />
          <Skeleton height={44} radius={radii.input} />
        </>
      )}
      <SkeletonList />
    </>
  );
}
