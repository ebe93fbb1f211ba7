import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, TextField } from '../../../components';
import type { CategoryDefinition } from '../../../domain/items/categories/categoryTypes';
import {
  type InstitutionSuggestion,
  suggestInstitutions,
} from '../../../domain/items/institutions';
import { joinParts } from '../../../domain/text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme';
import { useFormInput } from './useFormInput';

interface InstitutionInputProps {
  definition: CategoryDefinition;
  autoFocus: boolean;
}

/** Free text with suggestions. At normal text size they take one line, to stay above the keyboard. */
export function InstitutionInput({ definition, autoFocus }: InstitutionInputProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const label = t(`categories.types.${definition.id}.institution`);
  const input = useFormInput({ name: 'institution', label, nextName: 'title' });
  const [chosenSuggestion, setChosenSuggestion] = useState<InstitutionSuggestion>();
  const suggestions = suggestInstitutions(input.value, definition.institutionTypes);
  const isComplete = suggestions.some(({ name }) => name === input.value);
  const describeFormerName = ({ formerName }: InstitutionSuggestion) =>
    formerName && t('vault.editor.formerName', { name: formerName });

  function chooseSuggestion(suggestion: InstitutionSuggestion) {
    setChosenSuggestion(suggestion);
    input.onChangeText(suggestion.name);
  }

  return (
    <View style={styles.field}>
      <TextField
        {...input}
        icon={definition.institutionTypes.length > 0 ? 'bank-outline' : undefined}
        hint={chosenSuggestion?.name === input.value ? describeFormerName(chosenSuggestion) : null}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && !isComplete && (
        <ChipRow isWrapped={isLargeText}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion.name}
              label={joinParts([suggestion.name, describeFormerName(suggestion)])}
              onPress={() => chooseSuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
