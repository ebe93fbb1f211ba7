import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, Skeleton, SkeletonList } from '../../../components';
import { radii } from '../../../theme';

/** Rendered while an item loads, or once the reader cannot open or edit it. */
export function ItemPlaceholderScreen({
  cause,
}: {
  cause: 'loading' | 'unavailable' | 'readOnly';
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      {cause === 'loading' ? (
        <>
          <Skeleton height={148} radius={radii.card} />
          <SkeletonList />
        </>
      ) : (
        <EmptyState
          illustration="search"
          title={t(`vault.detail.${cause}Title`)}
          message={t(`vault.detail.${cause}Message`)}
          action={{ label: t('vault.detail.goBack'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
