import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ProgressBar, Screen, Text } from '../../../components';
import { isRetryableError } from '../../../domain/errors';
import type { DocumentSummary } from '../../../domain/vaultContent';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { type DocumentOpener, useOpenedDocument } from '../../../store/documentStore';
import { OpenedDocumentView } from './OpenedDocumentView';
import { PageSkeleton } from './PageSkeleton';

interface DocumentViewerProps {
  document: DocumentSummary;
  openFile: DocumentOpener;
}

export function DocumentViewer({ document, openFile }: DocumentViewerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { openState, retryOpen } = useOpenedDocument(openFile);
  const title = document.payload.file_name;

  switch (openState.status) {
    case 'opened':
      return <OpenedDocumentView document={document} file={openState.file} />;

    case 'loading':
      return (
        <Screen
          title={title}
          leading="close"
          body="fixed"
          footer={
            <>
              <Text variant="label" isTabular>
                {t('documents.viewer.opening', { percent: Math.round(openState.progress * 100) })}
              </Text>
              <ProgressBar value={openState.progress} label={t('documents.viewer.progressLabel')} />
              <Button
                variant="tonal"
                label={t('common.cancel')}
                onPress={() => navigation.goBack()}
              />
            </>
          }
        >
          <PageSkeleton />
        </Screen>
      );

    case 'failed': {
      const isInterrupted = isOffline && isRetryableError(openState.error);
      return (
        <Screen title={title} leading="close">
          <EmptyState
            illustration="documents"
            title={t(
              isInterrupted ? 'documents.viewer.interruptedTitle' : 'documents.viewer.failedTitle',
            )}
            message={
              isInterrupted
                ? t('documents.viewer.interruptedMessage')
                : getErrorMessage(t, openState.error)
            }
            action={{ label: t('common.retry'), icon: 'refresh', onPress: retryOpen }}
          />
        </Screen>
      );
    }
  }
}
