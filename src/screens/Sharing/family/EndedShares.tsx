import { useTranslation } from 'react-i18next';

import type { ShareView } from '../../../services/sharing/sharingTypes';
import { ShareCard } from '../components/ShareCard';
import { useDayFormatter } from '../hooks/useDayFormatter';
import { describeEnding, type ShareDirection } from '../text/shareText';
import { ShareSection } from './ShareSection';

export function EndedShares(props: { shares: ShareView[]; direction: ShareDirection }) {
  const { t } = useTranslation();
  const formatDay = useDayFormatter();
  return (
    <ShareSection title={t('sharing.family.ended')}>
      {props.shares.map(share => (
        <ShareCard
          key={share.record.id}
          share={share}
          subtitle={`${describeEnding(t, share, props.direction)} · ${formatDay(share.record.updated_at)}`}
        />
      ))}
    </ShareSection>
  );
}
