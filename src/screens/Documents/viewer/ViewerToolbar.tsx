import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '../../../components';
import { MAX_ZOOM, MIN_ZOOM, ZOOM_STEP } from '../../../domain/documents/zoomLevels';
import { MAX_BAR_FONT_SCALE, spacing } from '../../../theme';

export interface PagePosition {
  pageNumber: number;
  pageCount: number;
}

interface ViewerToolbarProps {
  /** Null for a photo, and until a PDF has loaded. */
  page: PagePosition | null;
  zoom: number;
  onZoomChange: (zoom: number) => void;
}

export function ViewerToolbar({ page, zoom, onZoomChange }: ViewerToolbarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      {page && (
        <Text
          variant="label"
          isTabular
          aria-live="polite"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.page}
        >
          {t('documents.viewer.page', { ...page })}
        </Text>
      )}
      <IconButton
        icon="magnify-minus-outline"
        label={t('documents.viewer.zoomOut')}
        isDisabled={zoom <= MIN_ZOOM}
        onPress={() => onZoomChange(Math.max(MIN_ZOOM, zoom - ZOOM_STEP))}
      />
      <Text
        variant="label"
        isTabular
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.zoom}
      >
        {`${Math.round(zoom * 100)}%`}
      </Text>
      <IconButton
        icon="magnify-plus-outline"
        label={t('documents.viewer.zoomIn')}
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onZoomChange(Math.min(MAX_ZOOM, zoom + ZOOM_STEP))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  page: { flex: 1 },
  zoom: { minWidth: 48 },
});
