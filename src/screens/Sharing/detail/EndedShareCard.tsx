import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { isShareOpen } from '../../../domain/shareRecords';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useSharingStore } from '../../../store/sharingStore';
import { useShareDirection } from '../hooks/useShareDirection';
import { describeEnding } from '../text/shareText';
import { StatusCard } from './StatusCard';

export function EndedShareCard({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const direction = useShareDirection(share);
  const hasNewerShare = useSharingStore(state =>
    state.outgoingShares.some(
      ({ peerEmail, record }) => peerEmail === share.peerEmail && isShareOpen(record),
    ),
  );
  const outcome = share.record.keys_delivered_at === null ? 'neverOpened' : direction;
  return (
    <StatusCard
      icon="lock-outline"
      tone="neutral"
      texts={{
        title: describeEnding(t, share, direction),
        message: t(`sharing.ending.outcome.${outcome}`),
      }}
    >
      {direction === 'outgoing' && !hasNewerShare && (
        <Button
          variant="tonal"
          icon="account-plus-outline"
          label={t('sharing.detail.shareAgain')}
          onPress={() => navigation.navigate('ShareEditor', { shareId: share.record.id })}
        />
      )}
    </StatusCard>
  );
}
