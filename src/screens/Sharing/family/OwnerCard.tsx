import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useOwnVaultId } from '../../../store/vaultStore';
import { RecordLinkRow } from '../components/recordList';
import { ShareCard } from '../components/ShareCard';
import { SummaryRow } from '../components/SummaryRow';
import { useVaultRecords } from '../hooks/useVaultRecords';
import { createRecordEntries } from '../recordEntries';
import { canOpenVault, isAwaitingRenewal } from '../shareGroups';
import { describeScope, formatRecordCounts, getPeerLabel } from '../text/shareText';

const MAX_PREVIEW_ROW_COUNT = 3;

function OpenVaultCard({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vaultId = share.record.vault_id;
  const records = useVaultRecords(vaultId);
  const rows = createRecordEntries(t, records).filter(entry => entry.type !== 'header');
  return (
    <ShareCard share={share} subtitle={describeScope(t, share.terms, 'incoming')}>
      <SummaryRow vaultId={vaultId} />
      {rows.slice(0, MAX_PREVIEW_ROW_COUNT).map(row => (
        <RecordLinkRow key={row.key} row={row} />
      ))}
      <ListRow
        icon="format-list-bulleted"
        title={t('sharing.family.seeAll')}
        subtitle={formatRecordCounts(t, records.items.length, records.documents.length)}
        onPress={() => navigation.navigate('SharedVault', { vaultId })}
      />
    </ShareCard>
  );
}

function getWaitingReason(share: ShareView, userId: string) {
  if (isAwaitingRenewal(share, userId)) {
    return 'renewal';
  }
  if (share.record.keys_delivered_at === null) {
    return 'keys';
  }
  return share.emergencyStatus === 'requested' ? 'delay' : 'request';
}

/** An accepted share: its first records, or what has to happen before they open. */
export function OwnerCard({ share }: { share: ShareView }) {
  const { t } = useTranslation();
  const userId = useOwnVaultId();
  if (canOpenVault(share, userId)) {
    return <OpenVaultCard share={share} />;
  }
  const reason = getWaitingReason(share, userId);
  return (
    <ShareCard
      share={share}
      subtitle={t(`sharing.family.waiting.${reason}`, { name: getPeerLabel(share) })}
    />
  );
}
