import type { PDFDocumentLoadingTask, PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import type { PdfViewerProps } from '../../componentTypes';
import { PdfPages } from './PdfPages';

export function PdfViewer({ uri, password, zoom, onPageChange, onError }: PdfViewerProps) {
  const [pages, setPages] = useState<PDFPageProxy[] | null>(null);
  const [viewportSize, setViewportSize] = useState<LayoutRectangle | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    let loadingTask: PDFDocumentLoadingTask | undefined;

    async function loadPages() {
      const { getSharedWorker, loadPdf } = await import('./loadPdf');
      const worker = await getSharedWorker();
      if (!isCurrent) {
        return;
      }
      loadingTask = loadPdf(worker, uri, password);
      const pdf = await loadingTask.promise;
      const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
      setPages(await Promise.all(pageNumbers.map(pageNumber => pdf.getPage(pageNumber))));
    }

    loadPages().catch((error: Error) => {
      if (!isCurrent) {
        return;
      }
      if (loadingTask === undefined) {
        reportError('viewer_unavailable');
      } else {
        reportError(error.name === 'PasswordException' ? 'password_required' : 'damaged');
      }
    });
    return () => {
      isCurrent = false;
      setPages(null);
      void loadingTask?.destroy();
    };
  }, [uri, password]);

  return (
    <View style={styles.container} onLayout={event => setViewportSize(event.nativeEvent.layout)}>
      {pages && viewportSize && viewportSize.width > 0 && (
        <PdfPages
          pages={pages}
          viewportSize={viewportSize}
          zoom={zoom}
          onPageChange={onPageChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
