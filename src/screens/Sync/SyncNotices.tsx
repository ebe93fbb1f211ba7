import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useDamagedChanges } from '../../store/damagedChangeStore';
import { useSyncActions, useSyncStore } from '../../store/syncStore';
import { useVaultStore } from '../../store/vaultStore';

/** The automatic retry usually repairs a single failure within seconds. */
const PERSISTENT_FAILURE_COUNT = 2;

function FailedMutationsNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedCount = useVaultStore(state => state.failedMutations.length);
  if (failedCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="sync-alert"
      title={t('sync.notice.failedTitle', { count: failedCount })}
      message={t('sync.notice.failedMessage')}
      onPress={() => navigation.navigate('FailedMutations')}
    />
  );
}

function DamagedChangesNotice() {
  const { t } = useTranslation();
  const { count, acknowledgeChanges } = useDamagedChanges();
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="error"
      title={t('sync.notice.damagedTitle', { count })}
      message={t('sync.notice.damagedMessage')}
      action={{ label: t('common.close'), onPress: acknowledgeChanges }}
    />
  );
}

function SyncFailureNotice() {
  const { t } = useTranslation();
  const { requestSync } = useSyncActions();
  const isFailing = useSyncStore(state => state.failureCount >= PERSISTENT_FAILURE_COUNT);
  const isOffline = useSyncStore(state => state.isOffline);
  const isStorageFull = useSyncStore(state => state.lastErrorCode === 'storage_failed');
  const unsyncedCount = useVaultStore(state => state.unsyncedCount);
  // With an empty queue, this notice would repeat the offline banner.
  if (!isFailing || (isOffline && unsyncedCount === 0)) {
    return null;
  }
  const status =
    unsyncedCount > 0
      ? t('sync.notice.waiting', { count: unsyncedCount })
      : t('sync.notice.outOfDate');
  const hint = t(isStorageFull ? 'sync.notice.freeSpace' : 'sync.notice.keepsTrying');
  return (
    <Notice
      tone="error"
      icon="cloud-alert-outline"
      title={t('sync.notice.failingTitle')}
      message={`${status} ${hint}`}
      action={{ label: t('common.retry'), onPress: requestSync }}
    />
  );
}

export function SyncNotices() {
  return (
    <>
      <DamagedChangesNotice />
      <FailedMutationsNotice />
      <SyncFailureNotice />
    </>
  );
}
