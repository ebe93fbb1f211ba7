import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, showToast, Text } from '../../../components';
import { getResendTime } from '../../../domain/shareRecords';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useSharingActions } from '../../../store/sharingStore';
import { useSyncActions } from '../../../store/syncStore';
import { useChangeLabels } from '../../Sync/useChangeLabels';
import { useDayFormatter } from '../hooks/useDayFormatter';
import { StatusCard } from './StatusCard';

export function PendingInvitationCard({ share: { record } }: { share: ShareView }) {
  const { t } = useTranslation();
  const { resendInvitation } = useSharingActions();
  const formatDay = useDayFormatter();
  const isOffline = useIsOffline();
  const { formatTime } = useChangeLabels();
  const resendTime = getResendTime(record);
  const canResend = useSyncActions().getServerTime() >= resendTime;
  const isSent = record.invitation_sent_at !== null;
  const resend = useAsyncAction(async () => {
    await resendInvitation(record.id);
    showToast(t('sharing.invitation.resent'));
  });
  return (
    <StatusCard
      icon={isSent ? 'email-fast-outline' : 'email-alert-outline'}
      tone={isSent ? 'info' : 'warning'}
      texts={t(isSent ? 'sharing.invitation.sent' : 'sharing.invitation.notSent', {
        date: formatDay(record.invitation_sent_at),
        returnObjects: true,
      })}
    >
      <ErrorNotice message={resend.errorMessage} />
      {canResend ? (
        <Button
          variant="tonal"
          label={t('sharing.invitation.resend')}
          isBusy={resend.isBusy}
          isDisabled={isOffline}
          onPress={() => resend.run()}
        />
      ) : (
        <Text variant="caption" color="onSurfaceVariant">
          {t('sharing.invitation.resendAfter', { time: formatTime(resendTime) })}
        </Text>
      )}
    </StatusCard>
  );
}
