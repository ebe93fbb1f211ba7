import { useTranslation } from 'react-i18next';

import { type IconName, Tag } from '../../../components';
import type { ShareStatus, ShareView } from '../../../services/sharing/sharingTypes';
import type { Tone } from '../../../theme';
import { useDayFormatter } from '../hooks/useDayFormatter';
import { useShareDirection } from '../hooks/useShareDirection';

const STATUS_APPEARANCES: Record<ShareStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'email-outline', tone: 'neutral' },
  awaiting_keys: { icon: 'key-outline', tone: 'warning' },
  active: { icon: 'check-circle-outline', tone: 'success' },
  key_changed: { icon: 'shield-alert-outline', tone: 'error' },
  invalid_policy: { icon: 'shield-alert-outline', tone: 'error' },
  declined: { icon: 'close-circle-outline', tone: 'neutral' },
  revoked: { icon: 'close-circle-outline', tone: 'neutral' },
};

export function StatusTag({ status }: { status: ShareStatus }) {
  const { t } = useTranslation();
  return <Tag {...STATUS_APPEARANCES[status]} label={t(`sharing.status.${status}`)} />;
}

function EmergencyTag({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const formatDay = useDayFormatter();
  const direction = useShareDirection(share);
  switch (share.emergencyStatus) {
    case null:
      return null;
    case 'closed': {
      const dayCount = share.terms.access_delay_days;
      const label = t(`sharing.tags.emergencyClosed.${direction}`, { dayCount });
      return <Tag tone="warning" icon="timer-sand" label={label} />;
    }
    case 'requested': {
      const date = formatDay(share.record.access_opens_at);
      const tone = direction === 'outgoing' ? 'error' : 'warning';
      return <Tag tone={tone} icon="timer-sand" label={t('sharing.tags.requested', { date })} />;
    }
    case 'open':
      return <Tag tone="warning" icon="lock-open-outline" label={t('sharing.tags.open')} />;
  }
}

/** The terms of an open share. It belongs in a `TagRow`. */
export function ShareTags({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const { permission } = share.terms;
  return (
    <>
      <EmergencyTag share={share} />
      <Tag
        tone="info"
        icon={permission === 'edit' ? 'pencil-outline' : 'eye-outline'}
        label={t(`sharing.permission.${permission}`)}
      />
      {share.isVerified && (
        <Tag tone="success" icon="shield-check" label={t('sharing.tags.verified')} />
      )}
    </>
  );
}
