import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow } from '../../../components';
import type { LinkChanges } from '../../../domain/documents/documentPatch';
import type { VaultDocument } from '../../../domain/vaultContent';
import type { IntakeTarget } from '../../../services/documents/documentIntakeService';
import { useIntakeActions } from '../../../store/documentIntakeStore';
import { formatFileSummary } from '../components/documentAppearance';
import { DocumentThumbnail } from '../components/DocumentThumbnail';
import { LinkSheet } from './LinkSheet';

interface AttachDocumentRowProps {
  /** Every document of the own vault. */
  documents: VaultDocument[];
  linkedIds: string[];
  /** What a newly added document is attached to. */
  target: IntakeTarget;
  onChange: (changes: LinkChanges) => Promise<void> | void;
}

export function AttachDocumentRow({
  documents,
  linkedIds,
  target,
  onChange,
}: AttachDocumentRowProps) {
  const { t } = useTranslation();
  const intake = useIntakeActions(target);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const shouldAddDocumentRef = useRef(false);

  function closeSheet(shouldAddDocument: boolean) {
    shouldAddDocumentRef.current = shouldAddDocument;
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="paperclip"
        title={t('documents.attach.action')}
        subtitle={linkedIds.length === 0 ? t('documents.attach.actionHint') : null}
        onPress={documents.length === 0 ? intake.openSheet : () => setIsSheetVisible(true)}
      />
      <LinkSheet
        isVisible={isSheetVisible}
        title={t('documents.attach.title')}
        searchPlaceholder={t('documents.list.search')}
        options={documents.map(document => ({
          id: document.id,
          title: document.payload.file_name,
          subtitle: formatFileSummary(t, document),
          leading: <DocumentThumbnail document={document} />,
        }))}
        linkedIds={linkedIds}
        onSave={onChange}
        onClose={() => closeSheet(false)}
        onDismissed={() => shouldAddDocumentRef.current && intake.openSheet()}
      >
        <Button
          variant="tonal"
          icon="plus"
          label={t('documents.attach.addNew')}
          onPress={() => closeSheet(true)}
        />
      </LinkSheet>
    </>
  );
}
