import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorNotice, IconButton, Screen } from '../../../components';
import { MIN_ZOOM } from '../../../domain/documents/zoomLevels';
import type { DocumentSummary } from '../../../domain/vaultContent';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ViewerFailure } from '../../../platform/componentTypes';
import type { OpenedDocument } from '../../../services/documents/documentTypes';
import { useDependencies } from '../../../store/appContext';
import { type AppTheme, spacing, useThemedStyles } from '../../../theme';
import { PageSkeleton } from './PageSkeleton';
import { PasswordPrompt } from './PasswordPrompt';
import { StaticImage } from './StaticImage';
import { type PagePosition, ViewerToolbar } from './ViewerToolbar';

// The import rejects in a browser that went offline before it showed its first photo.
const ZoomableImage = lazy(() => import('./ZoomableImage').catch(() => ({ default: StaticImage })));

interface OpenedDocumentViewProps {
  document: DocumentSummary;
  file: OpenedDocument;
}

export function OpenedDocumentView({ document, file }: OpenedDocumentViewProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { PdfViewer } = useDependencies().components;
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [page, setPage] = useState<PagePosition | null>(null);
  const [password, setPassword] = useState<string | null>(null);
  const [failure, setFailure] = useState<ViewerFailure | null>(null);
  const share = useAsyncAction(file.shareFile);
  const title = document.payload.file_name;

  function submitPassword(value: string) {
    setPassword(value);
    setFailure(null);
  }

  if (failure === 'password_required') {
    return <PasswordPrompt title={title} rejectedPassword={password} onSubmit={submitPassword} />;
  }

  const content =
    document.mime === 'application/pdf' ? (
      <>
        <PdfViewer
          uri={file.uri}
          password={password}
          zoom={zoom}
          onPageChange={(pageNumber, pageCount) => setPage({ pageNumber, pageCount })}
          onError={setFailure}
        />
        {page === null && <PageSkeleton />}
      </>
    ) : (
      <Suspense fallback={<PageSkeleton />}>
        <ZoomableImage
          uri={file.uri}
          label={title}
          zoom={zoom}
          onZoomChange={setZoom}
          onError={() => setFailure('damaged')}
        />
      </Suspense>
    );

  return (
    <Screen
      title={title}
      leading="close"
      body="fixed"
      header={<ErrorNotice message={share.errorMessage} />}
      actions={
        <IconButton
          icon="tray-arrow-down"
          label={t('documents.viewer.saveCopy')}
          onPress={() => share.run()}
        />
      }
      footer={failure === null && <ViewerToolbar page={page} zoom={zoom} onZoomChange={setZoom} />}
    >
      {failure === null && <View style={styles.canvas}>{content}</View>}
      {failure === 'damaged' && (
        <EmptyState
          illustration="documents"
          title={t('documents.viewer.failedTitle')}
          message={t('documents.viewer.damaged')}
        />
      )}
      {failure === 'viewer_unavailable' && (
        <EmptyState
          illustration="documents"
          title={t('documents.viewer.interruptedTitle')}
          message={t('documents.viewer.viewerUnavailable')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => setFailure(null) }}
        />
      )}
    </Screen>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    // The negative margins cancel the screen's padding, so that a page uses the whole width.
    canvas: {
      flex: 1,
      overflow: 'hidden',
      marginHorizontal: -spacing.lg,
      marginBottom: -spacing.xxl,
      backgroundColor: colors.surfaceVariant,
    },
  });
