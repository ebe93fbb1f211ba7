import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, Skeleton, SkeletonList } from '../../../components';
import { useSyncStore } from '../../../store/syncStore';
import { radii } from '../../../theme';

/** Rendered while a share or a shared vault loads, or once it is no longer available. */
export function SharePlaceholderScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSyncing = useSyncStore(state => state.isSyncing);
  return (
    <Screen>
      {isSyncing ? (
        <>
          <Skeleton height={148} radius={radii.card} />
          <SkeletonList />
        </>
      ) : (
        <EmptyState
          illustration="search"
          title={t('sharing.unavailable.title')}
          message={t('sharing.unavailable.message')}
          action={{ label: t('vault.detail.goBack'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
