import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components';
import type { Nominee } from '../../../../domain/items/itemPayload';
import { listNomineeSuggestions } from '../../../../domain/items/people';
import { foldText } from '../../../../domain/text';
import { useVaultItems } from '../../../../store/vaultStore';
import { spacing } from '../../../../theme';
import { useOwnerName } from '../../hooks/useOwnerName';

const MAX_SUGGESTION_COUNT = 8;

interface NomineeSuggestionsProps {
  vaultId: string;
  excludedNames: string[];
  /** Null adds an empty row. */
  onAdd: (nominee: Nominee | null) => void;
}

export function NomineeSuggestions({ vaultId, excludedNames, onAdd }: NomineeSuggestionsProps) {
  const { t } = useTranslation();
  const ownerName = useOwnerName(vaultId);
  const items = useVaultItems(vaultId)?.items;
  const people = useMemo(() => listNomineeSuggestions(items ?? [], ownerName), [items, ownerName]);
  const excludedKeys = excludedNames.map(foldText);

  return (
    <View style={styles.row}>
      {people
        .filter(({ name }) => !excludedKeys.includes(foldText(name)))
        .slice(0, MAX_SUGGESTION_COUNT)
        .map(person => (
          <Button
            variant="tonal"
            isCompact
            key={person.name}
            icon="plus"
            label={person.name}
            accessibilityLabel={t('vault.nominees.addNamed', { name: person.name })}
            onPress={() => onAdd(person)}
          />
        ))}
      <Button
        variant="tonal"
        isCompact
        icon="account-plus-outline"
        label={t('vault.nominees.add')}
        onPress={() => onAdd(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
