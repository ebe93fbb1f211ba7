import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardGroup, Chip, ChipRow, Icon, Text, Touchable } from '../../../components';
import { RowContent } from '../../../components/lists/RowContent';
import type { Person } from '../../../domain/items/itemPayload';
import { getPersonName } from '../../../domain/items/people';
import { listClaimSubjects } from '../../../domain/preparedness/claimTasks';
import { spacing } from '../../../theme';
import type { Summary } from '../summary/useSummary';

interface AfterDeathCardProps {
  summary: Summary;
  /** Null while collapsed. */
  deceased: Person | null;
  onToggle: () => void;
  onSelectDeceased: (person: Person) => void;
}

function DeceasedPicker({ summary, deceased, onSelectDeceased }: AfterDeathCardProps) {
  const { t } = useTranslation();
  const { items, ownerName } = summary;
  const people = useMemo(() => listClaimSubjects(items, ownerName), [items, ownerName]);
  return (
    <View style={styles.body}>
      <Text>{t('claims.afterDeath.introduction')}</Text>
      <View style={styles.picker}>
        <Text variant="label">{t('claims.afterDeath.whoDied')}</Text>
        <ChipRow isWrapped>
          {people.map(person => (
            <Chip
              key={person.name}
              label={getPersonName(person, ownerName)}
              isSelected={person.name === deceased?.name}
              onPress={() => onSelectDeceased(person)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

export function AfterDeathCard(props: AfterDeathCardProps) {
  const { t } = useTranslation();
  const isExpanded = props.deceased !== null;
  return (
    <CardGroup>
      <Touchable feedback="highlight" aria-expanded={isExpanded} onPress={props.onToggle}>
        <RowContent
          icon="candle"
          tone="property"
          title={t('claims.afterDeath.title')}
          subtitle={t('claims.afterDeath.hint')}
          accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />}
        />
      </Touchable>
      {isExpanded && <DeceasedPicker {...props} />}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  body: { gap: spacing.md, padding: 14, paddingBottom: spacing.sm },
});
