import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Illustration, Text } from '../../../components';
import type { PickResult } from '../../../platform/fileTypes';
import { useDependencies } from '../../../store/appContext';
import { useIntakeActions } from '../../../store/documentIntakeStore';
import { type AppTheme, radii, spacing, useThemedStyles } from '../../../theme';

/** In a browser, files that are dropped on `children` become documents. */
export function DocumentDropZone({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { FileDropZone } = useDependencies().components;
  const intake = useIntakeActions({ type: 'vault' });
  const [isDragging, setIsDragging] = useState(false);

  function addDroppedFiles(result: PickResult) {
    intake.openSheet();
    intake.acceptPick('files', result);
  }

  return (
    <FileDropZone onDrop={addDroppedFiles} onDragChange={setIsDragging}>
      {children}
      {isDragging && (
        <View style={styles.overlay}>
          <Illustration name="documents" />
          <Text variant="header">{t('documents.list.dropTitle')}</Text>
          <Text color="onPrimaryContainer">{t('documents.add.limits')}</Text>
        </View>
      )}
    </FileDropZone>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      inset: spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderRadius: radii.sheet,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
      pointerEvents: 'none',
    },
  });
