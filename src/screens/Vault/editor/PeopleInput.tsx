import { useMemo, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, TextField } from '../../../components';
import type { FieldOfType } from '../../../domain/items/fields';
import type { ItemFormValues } from '../../../domain/items/form/formValues';
import type { Person } from '../../../domain/items/itemPayload';
import {
  getPersonKey,
  getPersonName,
  listKnownPeople,
  OWNER,
  removeDuplicatePeople,
} from '../../../domain/items/people';
import { collapseWhitespace } from '../../../domain/text';
import { useVaultItems } from '../../../store/vaultStore';
import { useOwnerName } from '../hooks/useOwnerName';
import { ChipField } from './ChipField';

const COLLAPSED_PEOPLE_COUNT = 5;

interface PeopleInputProps {
  field: FieldOfType<'people'>;
  label: string;
  vaultId: string;
}

export function PeopleInput({ field, label, vaultId }: PeopleInputProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<ItemFormValues>();
  const { value, onChange } = useController({ control, name: `people.${field.key}` }).field;
  const ownerName = useOwnerName(vaultId);
  const items = useVaultItems(vaultId)?.items;
  const knownPeople = useMemo(() => listKnownPeople(items ?? [], ownerName), [items, ownerName]);
  /** The selection from before the name field opened. Null while that field is closed. */
  const [previousPeople, setPreviousPeople] = useState<Person[] | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const getKey = (person: Person) => getPersonKey(person, ownerName);
  const selectedPeople = value.length === 0 && field.isOwnerByDefault ? [OWNER] : value;
  const isSelected = (person: Person) => selectedPeople.map(getKey).includes(getKey(person));
  const allPeople = removeDuplicatePeople([...knownPeople, ...selectedPeople], ownerName);
  const visiblePeople = allPeople.filter(
    (person, index) => isExpanded || index < COLLAPSED_PEOPLE_COUNT || isSelected(person),
  );
  const hiddenCount = allPeople.length - visiblePeople.length;

  function selectPeople(people: Person[]) {
    const uniquePeople = removeDuplicatePeople(people, ownerName);
    const selection = field.isSingle ? uniquePeople.slice(-1) : uniquePeople;
    const isDefault = field.isOwnerByDefault && selection.every(person => person.name === null);
    onChange(isDefault ? [] : selection);
  }

  function togglePerson(person: Person) {
    setPreviousPeople(null);
    selectPeople(
      isSelected(person)
        ? selectedPeople.filter(other => getKey(other) !== getKey(person))
        : [...selectedPeople, person],
    );
  }

  /** The name is selected as it is typed, so pressing Save straight afterwards cannot lose it. */
  function selectTypedName(text: string) {
    const name = collapseWhitespace(text);
    const person = knownPeople.find(known => getKey(known) === getKey({ name })) ?? { name };
    selectPeople([...(previousPeople ?? []), ...(name ? [person] : [])]);
  }

  return (
    <>
      <ChipField label={label}>
        {visiblePeople.map(person => (
          <Chip
            key={getKey(person)}
            label={getPersonName(person, ownerName)}
            icon={isSelected(person) ? 'check' : undefined}
            isSelected={isSelected(person)}
            onPress={() => togglePerson(person)}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            icon="chevron-down"
            label={t('vault.editor.morePeople', { hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <Chip
          icon="plus"
          label={t('vault.editor.someoneElse')}
          onPress={() => setPreviousPeople(selectedPeople)}
        />
      </ChipField>
      {previousPeople && (
        <TextField
          // Pressing "Someone else" again starts an empty field for one more person.
          key={previousPeople.map(getKey).join()}
          label={t('vault.editor.personName')}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={selectTypedName}
          onSubmitEditing={() => setPreviousPeople(null)}
        />
      )}
    </>
  );
}
