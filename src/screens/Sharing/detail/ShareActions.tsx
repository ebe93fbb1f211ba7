import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../components';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useSharingActions } from '../../../store/sharingStore';
import { ConfirmedActionButton } from '../components/ConfirmedActionButton';
import { ConnectionNotice } from '../components/ConnectionNotice';
import { getPeerLabel } from '../text/shareText';

/** The owner can always end an open share, and can change it unless a key or policy is in doubt. */
export function OwnerFooter({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { revokeShare } = useSharingActions();
  const isOffline = useIsOffline();
  const { status, record } = share;
  const ending = record.state === 'pending' ? 'cancel' : 'revoke';
  const texts = t(`sharing.${ending}`, { name: getPeerLabel(share), returnObjects: true });
  return (
    <>
      <ConnectionNotice />
      <ButtonRow>
        <ConfirmedActionButton
          variant="dangerTonal"
          isDestructive
          label={texts.confirm}
          texts={texts}
          onConfirm={() => revokeShare(record.id)}
        />
        {status !== 'key_changed' && status !== 'invalid_policy' && (
          <Button
            icon="tune-variant"
            label={t('sharing.detail.change')}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('ShareEditor', { shareId: record.id })}
          />
        )}
      </ButtonRow>
    </>
  );
}

export function LeaveButton({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const { leaveShare } = useSharingActions();
  return (
    <>
      <ConfirmedActionButton
        variant="dangerTonal"
        isDestructive
        icon="exit-to-app"
        label={t('sharing.leave.label')}
        texts={t('sharing.leave', { name: getPeerLabel(share), returnObjects: true })}
        onConfirm={() => leaveShare(share.record.id)}
      />
      <ConnectionNotice />
    </>
  );
}
