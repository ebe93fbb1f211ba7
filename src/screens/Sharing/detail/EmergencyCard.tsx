import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ButtonRow, ProgressBar, Text } from '../../../components';
import { DAY_MS } from '../../../domain/primitives';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useSharingActions } from '../../../store/sharingStore';
import { useSyncActions } from '../../../store/syncStore';
import { spacing } from '../../../theme';
import { useChangeLabels } from '../../Sync/useChangeLabels';
import { ConfirmedActionButton } from '../components/ConfirmedActionButton';
import { useShareDirection } from '../hooks/useShareDirection';
import { getPeerLabel } from '../text/shareText';
import { StatusCard } from './StatusCard';

function DelayProgress({ share: { record } }: { share: ShareView }) {
  const { t } = useTranslation();
  const { getServerTime } = useSyncActions();
  const { access_requested_at: startTime, access_opens_at: endTime } = record;
  if (startTime === null || endTime === null) {
    return null;
  }
  const currentTime = getServerTime();
  const elapsedFraction = (currentTime - startTime) / (endTime - startTime);
  const remainingDayCount = Math.max(1, Math.ceil((endTime - currentTime) / DAY_MS));
  return (
    <View style={styles.progress}>
      <Text variant="captionStrong">
        {t('sharing.emergency.daysLeft', { count: remainingDayCount })}
      </Text>
      <ProgressBar tone="warning" value={elapsedFraction} label={t('sharing.emergency.progress')} />
    </View>
  );
}

function OwnerActions({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const { approveEmergencyAccess, closeEmergencyAccess } = useSharingActions();
  const name = getPeerLabel(share);
  const shareId = share.record.id;
  const closeAction = share.emergencyStatus === 'open' ? 'close' : 'decline';
  const closeTexts = t(`sharing.emergency.${closeAction}`, { name, returnObjects: true });
  return (
    <ButtonRow>
      <ConfirmedActionButton
        variant="dangerTonal"
        isDestructive
        label={closeTexts.confirm}
        texts={closeTexts}
        onConfirm={() => closeEmergencyAccess(shareId)}
      />
      {share.emergencyStatus === 'requested' && share.status !== 'key_changed' && (
        <ConfirmedActionButton
          label={t('sharing.emergency.approve.confirm')}
          texts={t('sharing.emergency.approve', { name, returnObjects: true })}
          onConfirm={() => approveEmergencyAccess(shareId)}
        />
      )}
    </ButtonRow>
  );
}

/** The state of an accepted emergency share, with what this side can do about it. */
export function EmergencyCard({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const { requestEmergencyAccess } = useSharingActions();
  const { formatTime } = useChangeLabels();
  const direction = useShareDirection(share);
  const { record, emergencyStatus } = share;
  if (emergencyStatus === null || record.state !== 'active') {
    return null;
  }
  const values = {
    name: getPeerLabel(share),
    dayCount: record.access_delay_days,
    time: record.access_opens_at === null ? '' : formatTime(record.access_opens_at),
    returnObjects: true,
  } as const;
  const isOwner = direction === 'outgoing';
  return (
    <StatusCard
      icon={emergencyStatus === 'open' ? 'lock-open-outline' : 'timer-sand'}
      tone={isOwner && emergencyStatus === 'requested' ? 'error' : 'warning'}
      texts={t(`sharing.emergency.${direction}.${emergencyStatus}`, values)}
    >
      {emergencyStatus === 'requested' && <DelayProgress share={share} />}
      {isOwner && emergencyStatus !== 'closed' && <OwnerActions share={share} />}
      {!isOwner && emergencyStatus === 'closed' && (
        <ConfirmedActionButton
          icon="hand-heart-outline"
          label={t('sharing.emergency.request.label')}
          texts={t('sharing.emergency.request', values)}
          onConfirm={() => requestEmergencyAccess(record.id)}
        />
      )}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
});
