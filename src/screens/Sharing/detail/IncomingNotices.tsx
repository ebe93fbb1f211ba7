import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useDayFormatter } from '../hooks/useDayFormatter';
import { getPeerLabel } from '../text/shareText';

/** Warns the grantee of an active share that its records may no longer be kept current. */
export function IncomingNotices({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useDayFormatter();
  const { id, owner_superseded_at, replacement_grantee } = share.record;
  const name = getPeerLabel(share);
  if (share.status === 'key_changed') {
    return (
      <Notice
        tone="error"
        icon="shield-alert-outline"
        message={t('sharing.home.ownerKeyChanged', { name, count: 1 })}
        onPress={() => navigation.navigate('ShareDetail', { shareId: id })}
      />
    );
  }
  return (
    <>
      {owner_superseded_at !== null && (
        <Notice
          tone="warning"
          {...t('sharing.superseded.owner', {
            name,
            date: formatDay(owner_superseded_at),
            returnObjects: true,
          })}
        />
      )}
      {replacement_grantee !== null && (
        <Notice
          tone="warning"
          {...t('sharing.superseded.grantee', { name, returnObjects: true })}
        />
      )}
    </>
  );
}
