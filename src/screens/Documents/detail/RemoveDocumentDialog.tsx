import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, showToast } from '../../../components';
import { SOFT_DELETE_RETENTION_DAYS } from '../../../domain/limits';
import type { VaultDocument } from '../../../domain/vaultContent';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDocumentActions, useDocumentStore } from '../../../store/documentStore';

interface RemoveDocumentDialogProps {
  document: VaultDocument;
  isVisible: boolean;
  onRemoveStart: () => void;
  onClose: () => void;
}

/** Deletes a stored document, or cancels the upload of one that the server does not have yet. */
export function RemoveDocumentDialog({
  document,
  isVisible,
  onRemoveStart,
  onClose,
}: RemoveDocumentDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteDocument, cancelUpload } = useDocumentActions();
  const isQueued = useDocumentStore(state => document.id in state.uploads);
  const name = document.payload.file_name;

  const removal = useAsyncAction(async () => {
    onRemoveStart();
    await (isQueued ? cancelUpload : deleteDocument)(document.id);
    onClose();
    navigation.goBack();
    showToast(t(isQueued ? 'documents.upload.cancelled' : 'documents.delete.deleted', { name }));
  });

  const texts = isQueued
    ? {
        title: t('documents.upload.cancelTitle'),
        message: t('documents.upload.cancelMessage', { name }),
        confirmLabel: t('documents.upload.cancel'),
      }
    : {
        title: t('documents.delete.title', { name }),
        message: t('vault.detail.deleteMessage', { dayCount: SOFT_DELETE_RETENTION_DAYS }),
        confirmLabel: t('common.delete'),
      };
  return (
    <ConfirmDialog
      {...texts}
      isDestructive
      icon="trash-can-outline"
      cancelLabel={t('documents.upload.keep')}
      isVisible={isVisible}
      isBusy={removal.isBusy}
      errorMessage={removal.errorMessage}
      onConfirm={() => removal.run()}
      onCancel={onClose}
    />
  );
}
