import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Icon, Text } from '../../../components';
import { RECOVERY_WORD_COUNT } from '../../../domain/recoveryWords';
import { useDependencies } from '../../../store/appContext';
import { radii, spacing, useThemedStyles, type AppTheme } from '../../../theme';

const COLUMN_LENGTH = RECOVERY_WORD_COUNT / 2;
/** Fits two digits at a font scale of 1. */
const POSITION_WIDTH = 18;
/** The window width that fits two 8-letter words side by side at a font scale of 1. */
const TWO_COLUMN_MIN_WIDTH = 320;

interface RecoveryWordGridProps {
  words: string[];
  invalidWords?: string[];
}

/** The 24 numbered positions, in two columns where they fit. It blocks screenshots while it is mounted. */
export function RecoveryWordGrid({ words, invalidWords = [] }: RecoveryWordGridProps) {
  const { t } = useTranslation();
  const { screenPrivacy } = useDependencies();
  const styles = useThemedStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < TWO_COLUMN_MIN_WIDTH;
  const positionStyle = { minWidth: POSITION_WIDTH * fontScale };
  useEffect(() => screenPrivacy.blockScreenshots(), [screenPrivacy]);

  function renderWord(index: number) {
    const word = words[index] ?? '';
    const isInvalid = invalidWords.includes(word);
    return (
      <View
        accessible
        key={index}
        role="listitem"
        style={[styles.cell, isInvalid && styles.invalid]}
      >
        <Text
          variant="caption"
          color="onSurfaceVariant"
          align="right"
          isTabular
          style={positionStyle}
        >
          {index + 1}
        </Text>
        <Text variant="button" color={isInvalid ? 'error' : 'onSurface'} style={styles.word}>
          {word}
        </Text>
        {isInvalid && <Icon name="alert-circle" color="error" size={16} />}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View
        role="list"
        aria-label={t('account.phrase.wordList')}
        style={isNarrow ? styles.stack : styles.columns}
      >
        {[0, COLUMN_LENGTH].map(firstIndex => (
          <View key={firstIndex} style={[styles.stack, !isNarrow && styles.column]}>
            {Array.from({ length: COLUMN_LENGTH }, (_, offset) => renderWord(firstIndex + offset))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    card: { padding: spacing.md },
    columns: { flexDirection: 'row', gap: spacing.sm },
    column: { flex: 1 },
    stack: { gap: spacing.xs },
    cell: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 32,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.tag,
      backgroundColor: colors.background,
    },
    invalid: { backgroundColor: colors.errorContainer },
    word: { flex: 1 },
  });
