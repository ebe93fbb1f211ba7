import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';

import { Chip, ChipRow, Text, TextField } from '../../../components';
import {
  isRecoveryWord,
  RECOVERY_WORD_COUNT,
  splitRecoveryWords,
  suggestRecoveryWords,
} from '../../../domain/recoveryWords';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { RECOVERY_INPUT_PROPS } from './recoveryInputProps';
import { RecoveryWordGrid } from './RecoveryWordGrid';

const MAX_SUGGESTION_COUNT = 4;
const TRAILING_WORD = /[a-z]+$/i;

interface RecoveryPhraseFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  error: string | null;
}

/** Takes typed or pasted words, suggests the one being typed, and shows them by position. */
export function RecoveryPhraseField({ value, onChangeText, error }: RecoveryPhraseFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const { fontScale } = useWindowDimensions();
  const words = splitRecoveryWords(value);
  const prefix = TRAILING_WORD.exec(value)?.[0].toLowerCase() ?? '';
  const suggestions = suggestRecoveryWords(prefix, MAX_SUGGESTION_COUNT);
  // The word being typed is not a mistake while it can still be completed.
  const finishedWords = suggestions.length > 0 && error === null ? words.slice(0, -1) : words;

  /** The keyboard covers the grid, so the field also names the first misspelt word. */
  function getSpellingError(): string | null {
    const separatedWords = splitRecoveryWords(value.replace(TRAILING_WORD, ''));
    const index = separatedWords.findIndex(word => !isRecoveryWord(word));
    return index === -1
      ? null
      : t('account.phrase.errors.unknown_word', {
          position: index + 1,
          word: separatedWords[index],
        });
  }

  function completeWord(word: string) {
    onChangeText(value.replace(TRAILING_WORD, `${word} `));
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      {/* Suggestions sit above the field, where the keyboard cannot cover them. */}
      <View style={[styles.suggestions, { minHeight: MIN_TOUCH_SIZE * fontScale }]}>
        {suggestions.length === 0 ? (
          <Text color="onSurfaceVariant">{t('account.phrase.entryHint')}</Text>
        ) : (
          <ChipRow>
            {suggestions.map(word => (
              <Chip key={word} label={word} onPress={() => completeWord(word)} />
            ))}
          </ChipRow>
        )}
      </View>
      <TextField
        {...RECOVERY_INPUT_PROPS}
        ref={inputRef}
        multiline
        isLabelHidden
        label={t('account.phrase.title')}
        placeholder={t('account.phrase.placeholder')}
        hint={t('account.phrase.wordCount', { typed: words.length, total: RECOVERY_WORD_COUNT })}
        error={error ?? getSpellingError()}
        value={value}
        onChangeText={onChangeText}
      />
      <RecoveryWordGrid
        words={words}
        invalidWords={finishedWords.filter(word => !isRecoveryWord(word))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  suggestions: { justifyContent: 'center' },
});
