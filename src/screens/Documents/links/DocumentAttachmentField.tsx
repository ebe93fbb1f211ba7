import { useTranslation } from 'react-i18next';

import { CardGroup, IconButton, ListRow, Section } from '../../../components';
import type { LinkChanges } from '../../../domain/documents/documentPatch';
import { useAddedDocuments } from '../../../store/documentIntakeStore';
import { useVaultDocuments } from '../../../store/documentStore';
import { useOwnVaultId } from '../../../store/vaultStore';
import { formatFileSummary } from '../components/documentAppearance';
import { DocumentThumbnail } from '../components/DocumentThumbnail';
import { AttachDocumentRow } from './AttachDocumentRow';

interface DocumentAttachmentFieldProps {
  /** Null for a new item. */
  itemId: string | null;
  /** By document id. The editor keeps it in its draft and applies it when it saves. */
  value: LinkChanges;
  onChange: (value: LinkChanges) => void;
}

/** The owner's field in the Item Editor. A newly added document stays even if the draft is dropped. */
export function DocumentAttachmentField({ itemId, value, onChange }: DocumentAttachmentFieldProps) {
  const { t } = useTranslation();
  const documents = useVaultDocuments(useOwnVaultId())?.documents ?? [];
  const linkedDocuments = documents.filter(
    ({ id, item_ids }) => value[id] ?? (itemId !== null && item_ids.includes(itemId)),
  );
  const mergeChanges = (changes: LinkChanges) => onChange({ ...value, ...changes });

  useAddedDocuments(
    target => target.type === 'draft' && target.itemId === itemId,
    documentIds => mergeChanges(Object.fromEntries(documentIds.map(id => [id, true]))),
  );

  return (
    <Section title={t('documents.title')}>
      <CardGroup>
        {linkedDocuments.map(document => (
          <ListRow
            key={document.id}
            title={document.payload.file_name}
            subtitle={formatFileSummary(t, document)}
            leading={<DocumentThumbnail document={document} />}
            trailing={
              <IconButton
                variant="plain"
                icon="close"
                label={t('documents.attach.detach', { name: document.payload.file_name })}
                onPress={() => mergeChanges({ [document.id]: false })}
              />
            }
          />
        ))}
        <AttachDocumentRow
          documents={documents}
          linkedIds={linkedDocuments.map(({ id }) => id)}
          target={{ type: 'draft', itemId }}
          onChange={mergeChanges}
        />
      </CardGroup>
    </Section>
  );
}
