import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionMenu,
  Button,
  ButtonRow,
  CardGroup,
  DetailRow,
  IconButton,
  Screen,
  Section,
} from '../../components';
import type { VaultDocument } from '../../domain/vaultContent';
import type { RootScreenProps } from '../../navigation/types';
import { useDocumentStore, useVaultDocument } from '../../store/documentStore';
import { useSyncActions } from '../../store/syncStore';
import { useOwnVaultId } from '../../store/vaultStore';
import { UnavailableDocument } from './components/UnavailableDocument';
import { AttachedItemsSection } from './detail/AttachedItemsSection';
import { AudienceSection } from './detail/AudienceSection';
import { DocumentHeader } from './detail/DocumentHeader';
import { EditDocumentSheet } from './detail/EditDocumentSheet';
import { RemoveDocumentDialog } from './detail/RemoveDocumentDialog';
import { UploadCard } from './detail/UploadCard';

export function DocumentDetailScreen({ route }: RootScreenProps<'DocumentDetail'>) {
  const { vaultId, documentId } = route.params;
  // Keeps the screen unchanged between the removal and the end of the back transition.
  const [documentBeingRemoved, setDocumentBeingRemoved] = useState<VaultDocument>();
  const document = useVaultDocument(vaultId, documentId) ?? documentBeingRemoved;
  return document ? (
    <DocumentDetail
      key={document.id}
      document={document}
      onRemoveStart={() => setDocumentBeingRemoved(document)}
    />
  ) : (
    <UnavailableDocument vaultId={vaultId} />
  );
}

interface DocumentDetailProps {
  document: VaultDocument;
  onRemoveStart: () => void;
}

function DocumentDetail({ document, onRemoveStart }: DocumentDetailProps) {
  const { t } = useTranslation();
  const { syncNow } = useSyncActions();
  const navigation = useNavigation();
  const isOwner = useOwnVaultId() === document.vault_id;
  const upload = useDocumentStore(state => state.uploads[document.id]);
  const [overlay, setOverlay] = useState<'menu' | 'edit' | 'remove' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const openEditor = () => setOverlay('edit');
  const confirmRemoval = () => setOverlay('remove');
  const { id: documentId, vault_id: vaultId, payload } = document;

  return (
    <Screen
      onRefresh={syncNow}
      title={t('documents.detail.title')}
      actions={
        isOwner && (
          <IconButton
            icon="dots-horizontal"
            label={t('common.more')}
            onPress={() => setOverlay('menu')}
          />
        )
      }
      footer={
        <ButtonRow>
          {isOwner && (
            <Button
              variant="tonal"
              icon="account-plus-outline"
              label={t('common.share')}
              isDisabled={upload !== undefined}
              onPress={() => navigation.navigate('ShareEditor', { documentId })}
            />
          )}
          <Button
            icon="eye-outline"
            label={t('documents.detail.open')}
            onPress={() => navigation.navigate('DocumentViewer', { vaultId, documentId })}
          />
        </ButtonRow>
      }
    >
      <DocumentHeader document={document} />
      {upload && <UploadCard document={document} upload={upload} onCancel={confirmRemoval} />}
      <Section
        title={t('documents.detail.details')}
        action={isOwner ? { label: t('common.edit'), onPress: openEditor } : undefined}
      >
        <CardGroup>
          <DetailRow
            label={t('documents.detail.label')}
            value={t(
              payload.label ? `documents.labels.${payload.label}` : 'documents.detail.noLabel',
            )}
          />
          <DetailRow
            label={t('documents.detail.location')}
            value={payload.original_location || t('documents.detail.noLocation')}
          />
        </CardGroup>
      </Section>
      <AttachedItemsSection document={document} isOwner={isOwner} />
      {isOwner && <AudienceSection document={document} />}

      <ActionMenu
        isVisible={overlay === 'menu'}
        title={payload.file_name}
        onClose={closeOverlay}
        actions={[
          { icon: 'pencil-outline', label: t('documents.edit.title'), onPress: openEditor },
          {
            icon: 'trash-can-outline',
            label: t(upload ? 'documents.upload.cancel' : 'documents.delete.action'),
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
      {overlay === 'edit' && <EditDocumentSheet document={document} onDismissed={closeOverlay} />}
      <RemoveDocumentDialog
        document={document}
        isVisible={overlay === 'remove'}
        onRemoveStart={onRemoveStart}
        onClose={closeOverlay}
      />
    </Screen>
  );
}
