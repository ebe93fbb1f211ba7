import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../../components';
import type { Nominee } from '../../../../domain/items/itemPayload';
import { listNomineeSuggestions } from '../../../../domain/items/people';
import { foldText } from '../../../../domain/text';
import { useVaultItems } from '../../../../store/vaultStore';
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
    <ChipRow isWrapped>
      {people
        .filter(({ name }) => !excludedKeys.includes(foldText(name)))
        .slice(0, MAX_SUGGESTION_COUNT)
        .map(person => (
          <Chip key={person.name} icon="plus" label={person.name} onPress={() => onAdd(person)} />
        ))}
      <Chip
        icon="account-plus-outline"
        label={t('vault.nominees.add')}
        onPress={() => onAdd(null)}
      />
    </ChipRow>
  );
}
