import { Image, StyleSheet } from 'react-native';

import { IconTile } from '../../../components';
import type { DocumentSummary } from '../../../domain/vaultContent';
import { type AppTheme, useThemedStyles } from '../../../theme';
import { LABEL_APPEARANCES } from './documentAppearance';

interface DocumentThumbnailProps {
  document: DocumentSummary;
  size?: number;
}

/** A photo shows itself. A PDF shows the icon of its label. */
export function DocumentThumbnail({ document, size = 44 }: DocumentThumbnailProps) {
  const styles = useThemedStyles(createStyles);
  const { thumbnail, label } = document.payload;
  if (thumbnail !== null) {
    return (
      <Image
        aria-hidden
        source={{ uri: `data:image/jpeg;base64,${thumbnail}` }}
        style={[styles.image, { width: size, height: size, borderRadius: size * 0.28 }]}
      />
    );
  }
  if (label !== null) {
    return <IconTile {...LABEL_APPEARANCES[label]} size={size} />;
  }
  return document.mime === 'application/pdf' ? (
    <IconTile icon="file-pdf-box" tone="error" size={size} />
  ) : (
    <IconTile icon="image-outline" tone="info" size={size} />
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    image: { borderWidth: 1, borderColor: colors.outlineVariant },
  });
