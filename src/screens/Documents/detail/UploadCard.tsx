import { useTranslation } from 'react-i18next';

import { Button, Card, ErrorNotice, Notice, ProgressBar, Text } from '../../../components';
import type { VaultDocument } from '../../../domain/vaultContent';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import type { UploadStatus } from '../../../services/documents/documentTypes';
import { useDocumentActions } from '../../../store/documentStore';

interface UploadCardProps {
  document: VaultDocument;
  upload: UploadStatus;
  onCancel: () => void;
}

export function UploadCard({ document, upload, onCancel }: UploadCardProps) {
  const { t } = useTranslation();
  const retry = useAsyncAction(useDocumentActions().retryUpload);
  const cancelLabel = t('documents.upload.cancel');

  switch (upload.phase) {
    case 'queued':
      return (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title={t('documents.upload.queued')}
          message={t('documents.upload.queuedMessage')}
          action={{ label: cancelLabel, onPress: onCancel }}
        />
      );

    case 'uploading':
      return (
        <Card>
          <Text variant="rowTitle" isTabular>
            {t('documents.upload.uploading', { percent: Math.round(upload.progress * 100) })}
          </Text>
          <ProgressBar
            value={upload.progress}
            label={t('documents.upload.progressLabel', { name: document.payload.file_name })}
          />
          <Button isCompact variant="tonal" label={cancelLabel} onPress={onCancel} />
        </Card>
      );

    case 'refused':
      return (
        <>
          <Notice
            tone="error"
            title={t('documents.upload.refused')}
            message={t('documents.upload.refusedMessage', {
              reason: getErrorCodeMessage(t, upload.errorCode),
            })}
            action={{ label: t('common.retry'), onPress: () => retry.run(document.id) }}
          />
          <ErrorNotice message={retry.errorMessage} />
          <Button isCompact variant="tonal" label={cancelLabel} onPress={onCancel} />
        </>
      );
  }
}
