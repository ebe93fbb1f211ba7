import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardGroup, ListRow, Notice, Section } from '../../../components';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useChangeLabels } from '../../Sync/useChangeLabels';
import { RecordLinkRow } from '../components/recordList';
import { useRecordsInScope } from '../hooks/useVaultRecords';
import { createRecordRows } from '../recordEntries';
import { shouldCompareCodes } from '../shareGroups';
import { formatRecordCounts, getPeerLabel } from '../text/shareText';
import { EmergencyCard } from './EmergencyCard';
import { KeyChangeCard } from './KeyChangeCard';
import { PendingInvitationCard } from './PendingInvitationCard';
import { StatusCard } from './StatusCard';

const COLLAPSED_ROW_COUNT = 4;

function ScopeSection({ share: { terms, record } }: { share: ShareView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useChangeLabels();
  const records = useRecordsInScope(terms);
  const isFullVault = terms.scope === 'full_vault';
  const rows = isFullVault ? [] : createRecordRows(records);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section
      title={t('sharing.detail.scope')}
      detail={formatRecordCounts(t, records.items.length, records.documents.length)}
    >
      <CardGroup>
        {isFullVault && (
          <ListRow
            icon="treasure-chest-outline"
            title={t('sharing.editor.scope.full_vault.label')}
            subtitle={t('sharing.editor.scope.full_vault.description')}
          />
        )}
        {visibleRows.map(row => (
          <RecordLinkRow key={row.key} row={row} />
        ))}
        {visibleRows.length < rows.length && (
          <Button
            variant="text"
            isCompact
            label={t('sharing.detail.showMore', { rowCount: rows.length - visibleRows.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <ListRow
          icon="eye-outline"
          tone="info"
          title={t('sharing.detail.preview')}
          subtitle={t('sharing.detail.previewHint')}
          onPress={() =>
            navigation.navigate('PreparednessSummary', {
              vaultId: record.vault_id,
              previewShareId: record.id,
            })
          }
        />
        {record.keys_delivered_at !== null && (
          <ListRow
            icon="key-outline"
            tone="success"
            title={t('sharing.detail.keysDelivered')}
            subtitle={formatTime(record.keys_delivered_at)}
          />
        )}
      </CardGroup>
    </Section>
  );
}

/** What the owner sees of an open share. */
export function OutgoingSections({
  share,
  onCompare,
}: {
  share: ShareView;
  onCompare: () => void;
}) {
  const { t } = useTranslation();
  const { status } = share;
  const name = getPeerLabel(share);
  if (status === 'invalid_policy') {
    const texts = t('sharing.detail.invalidPolicy', { returnObjects: true });
    return <StatusCard icon="shield-alert-outline" tone="error" texts={texts} />;
  }
  return (
    <>
      {status === 'key_changed' && <KeyChangeCard share={share} onCompare={onCompare} />}
      {status === 'pending' && <PendingInvitationCard share={share} />}
      {status === 'awaiting_keys' && (
        <StatusCard
          icon="key-outline"
          tone="warning"
          texts={t('sharing.detail.awaitingKeys.outgoing', { name, returnObjects: true })}
        />
      )}
      <EmergencyCard share={share} />
      {status === 'pending' && share.terms.scope === 'full_vault' && (
        <Notice tone="primary" message={t('sharing.code.promptLater')} />
      )}
      {shouldCompareCodes(share) && (
        <Notice tone="primary" message={t('sharing.code.prompt', { name })} onPress={onCompare} />
      )}
      <ScopeSection share={share} />
    </>
  );
}
