import { useTranslation } from 'react-i18next';

import { CardGroup, Section } from '../../../components';
import { sortWillFirst } from '../../../domain/documents/documentLists';
import { useDocumentActions, useVaultDocuments } from '../../../store/documentStore';
import { useOwnVaultId } from '../../../store/vaultStore';
import { DocumentRow } from '../components/DocumentRow';
import { AttachDocumentRow } from './AttachDocumentRow';

/** The documents of one item, for Item Detail. Only the owner can attach more. */
export function LinkedDocumentsSection({ vaultId, itemId }: { vaultId: string; itemId: string }) {
  const { t } = useTranslation();
  const isOwner = useOwnVaultId() === vaultId;
  const documents = sortWillFirst(useVaultDocuments(vaultId)?.documents ?? []);
  const { updateItemDocuments } = useDocumentActions();
  const linkedDocuments = documents.filter(({ item_ids }) => item_ids.includes(itemId));

  if (!isOwner && linkedDocuments.length === 0) {
    return null;
  }
  return (
    <Section title={t('documents.title')}>
      <CardGroup>
        {linkedDocuments.map(document => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {isOwner && (
          <AttachDocumentRow
            documents={documents}
            linkedIds={linkedDocuments.map(({ id }) => id)}
            target={{ type: 'item', itemId }}
            onChange={changes => updateItemDocuments(vaultId, itemId, changes)}
          />
        )}
      </CardGroup>
    </Section>
  );
}
