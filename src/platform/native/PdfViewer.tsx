import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { MAX_ZOOM } from '../../domain/documents/zoomLevels';
import type { PdfViewerProps } from '../componentTypes';

const FIT_WIDTH_POLICY = 0;

/** react-native-pdf has no error codes. Both platforms send this message. */
const PASSWORD_MESSAGE = 'Password required or incorrect password';

const renderNothing = () => <View />;

export function PdfViewer({ uri, password, zoom, onPageChange, onError }: PdfViewerProps) {
  const currentPageNumber = useRef(1);

  return (
    <Pdf
      source={{ uri }}
      password={password ?? ''}
      fitPolicy={FIT_WIDTH_POLICY}
      scale={zoom}
      maxScale={MAX_ZOOM}
      style={styles.viewer}
      renderActivityIndicator={renderNothing}
      onLoadComplete={pageCount => onPageChange(currentPageNumber.current, pageCount)}
      onPageChanged={(pageNumber, pageCount) => {
        currentPageNumber.current = pageNumber;
        onPageChange(pageNumber, pageCount);
      }}
      onError={error =>
        onError(String(error).includes(PASSWORD_MESSAGE) ? 'password_required' : 'damaged')
      }
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
