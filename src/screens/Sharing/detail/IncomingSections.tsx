import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardGroup, ListRow, Section } from '../../../components';
import type { ShareView } from '../../../services/sharing/sharingTypes';
import { useOwnVaultId } from '../../../store/vaultStore';
import { SummaryRow } from '../components/SummaryRow';
import { canOpenVault } from '../shareGroups';
import { describeScope, getPeerLabel } from '../text/shareText';
import { EmergencyCard } from './EmergencyCard';
import { IncomingNotices } from './IncomingNotices';
import { KeyChangeCard } from './KeyChangeCard';
import { StatusCard } from './StatusCard';

/** What the invited or trusted person sees of an open share. */
export function IncomingSections({
  share,
  onCompare,
}: {
  share: ShareView;
  onCompare: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVaultOpen = canOpenVault(share, useOwnVaultId());
  const { status, terms } = share;
  const vaultId = share.record.vault_id;
  const name = getPeerLabel(share);
  if (status === 'key_changed') {
    return <KeyChangeCard share={share} onCompare={onCompare} />;
  }
  return (
    <>
      <IncomingNotices share={share} />
      {status === 'pending' && (
        <StatusCard
          icon="email-heart-outline"
          tone="primary"
          texts={t('sharing.invitation.received', { name, returnObjects: true })}
        />
      )}
      {status === 'awaiting_keys' && (
        <StatusCard
          icon="key-outline"
          tone="warning"
          texts={t('sharing.detail.awaitingKeys.incoming', { name, returnObjects: true })}
        />
      )}
      <EmergencyCard share={share} />
      <Section title={t('sharing.detail.scope')}>
        <CardGroup>
          <ListRow
            icon="treasure-chest-outline"
            title={describeScope(t, terms, 'incoming')}
            subtitle={t(`sharing.detail.permission.${terms.permission}`)}
            onPress={
              isVaultOpen ? () => navigation.navigate('SharedVault', { vaultId }) : undefined
            }
          />
          {isVaultOpen && <SummaryRow vaultId={vaultId} />}
          {status !== 'pending' && (
            <ListRow
              icon="printer-outline"
              tone="neutral"
              title={t('sharing.recoveryOffer.rowTitle')}
              subtitle={t('sharing.recoveryOffer.rowHint')}
              onPress={() => navigation.navigate('RecoverySheet')}
            />
          )}
        </CardGroup>
      </Section>
    </>
  );
}
