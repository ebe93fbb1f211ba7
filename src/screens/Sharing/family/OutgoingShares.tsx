import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useSharingStore } from '../../../store/sharingStore';
import { ShareCard } from '../components/ShareCard';
import { useDayFormatter } from '../hooks/useDayFormatter';
import { useRecordsInScope } from '../hooks/useVaultRecords';
import { groupShares } from '../shareGroups';
import { describeScope } from '../text/shareText';
import { EndedShares } from './EndedShares';
import { ShareSection } from './ShareSection';

function OutgoingShareCard({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const formatDay = useDayFormatter();
  const { terms, record } = share;
  const { items, documents } = useRecordsInScope(terms);
  const titles = [
    ...items.map(item => item.payload.title),
    ...documents
      .filter(document => terms.document_ids.includes(document.id))
      .map(document => document.payload.file_name),
  ];
  const scope = describeScope(t, terms, 'outgoing', titles);
  const subtitle =
    record.state === 'pending'
      ? t('sharing.family.invitedOn', { scope, date: formatDay(record.created_at) })
      : scope;
  return <ShareCard share={share} subtitle={subtitle} />;
}

function renderShareCard(share: ShareView) {
  return <OutgoingShareCard key={share.record.id} share={share} />;
}

export function OutgoingShares({ onNewShare }: { onNewShare: () => void }) {
  const { t } = useTranslation();
  const groups = groupShares(useSharingStore(state => state.outgoingShares));
  return (
    <>
      {!groups.hasOpenShares && (
        <EmptyState
          illustration="family"
          title={t('sharing.family.emptyOutgoingTitle')}
          message={t('sharing.family.emptyOutgoingMessage')}
          action={{
            label: t('sharing.newShare'),
            icon: 'account-plus-outline',
            onPress: onNewShare,
          }}
        />
      )}
      <ShareSection title={t('sharing.family.active')}>
        {groups.activeShares.map(renderShareCard)}
      </ShareSection>
      <ShareSection title={t('sharing.family.pending')}>
        {groups.pendingShares.map(renderShareCard)}
      </ShareSection>
      <EndedShares shares={groups.endedShares} direction="outgoing" />
    </>
  );
}
