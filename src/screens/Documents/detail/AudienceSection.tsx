import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, CardGroup, ListRow, Section, Tag } from '../../../components';
import { isDocumentInScope, isShareOpen, type ShareTerms } from '../../../domain/shareRecords';
import type { VaultDocument } from '../../../domain/vaultContent';
import { useSharingStore } from '../../../store/sharingStore';

function getAccessReason(terms: ShareTerms, documentId: string) {
  if (terms.scope === 'full_vault') {
    return 'full_vault';
  }
  return terms.document_ids.includes(documentId) ? 'chosen' : 'attached';
}

/** Tells the owner whose shares cover the document, and why. */
export function AudienceSection({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shares = useSharingStore(state => state.outgoingShares).filter(
    share => isShareOpen(share.record) && isDocumentInScope(share.terms, document),
  );

  return (
    <Section title={t('documents.detail.audience')}>
      <CardGroup>
        {shares.length === 0 && (
          <ListRow icon="lock-outline" title={t('documents.detail.onlyYou')} />
        )}
        {shares.map(({ record, terms, status, emergencyStatus, peerName, peerEmail }) => {
          const isPending = status === 'pending';
          const isClosed = emergencyStatus !== null && emergencyStatus !== 'open';
          const condition = isPending ? 'afterAccepting' : 'inEmergency';
          return (
            <ListRow
              key={record.id}
              leading={<Avatar name={peerName} />}
              title={peerName ?? peerEmail}
              subtitle={t(`documents.detail.reason.${getAccessReason(terms, document.id)}`)}
              tags={
                (isPending || isClosed) && (
                  <Tag
                    tone="warning"
                    icon="timer-sand"
                    label={t(`documents.detail.${condition}`)}
                  />
                )
              }
              onPress={() => navigation.navigate('ShareDetail', { shareId: record.id })}
            />
          );
        })}
      </CardGroup>
    </Section>
  );
}
