import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useSharingStore } from '../../store/sharingStore';
import { listHomeNotices } from './homeNotices';
import { useDayFormatter } from './hooks/useDayFormatter';
import { getPeerLabel } from './text/shareText';

/** What Vault Home says about shares that need the user. */
export function ShareNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useDayFormatter();
  const notices = listHomeNotices(useSharingStore(state => state));

  return notices.map(({ type, list, tone, icon, share, shareCount }) => {
    const section = list === 'incomingShares' ? 'shared_with_me' : 'sharing';
    return (
      <Notice
        key={type}
        tone={tone}
        icon={icon}
        message={t(`sharing.home.${type}`, {
          count: shareCount,
          name: getPeerLabel(share),
          date: formatDay(share.record.access_opens_at),
        })}
        onPress={() =>
          shareCount === 1
            ? navigation.navigate('ShareDetail', { shareId: share.record.id })
            : navigation.navigate('Tabs', { screen: 'Family', params: { section } })
        }
      />
    );
  });
}
