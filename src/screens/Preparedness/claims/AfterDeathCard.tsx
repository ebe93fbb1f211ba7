import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardGroup, Chip, ChipRow, Icon, IconTile, Text, Touchable } from '../../../components';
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
      <View>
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
      <Touchable
        feedback="highlight"
        aria-expanded={isExpanded}
        onPress={props.onToggle}
        style={styles.toggle}
      >
        <IconTile icon="candle" tone="property" />
        <View style={styles.title}>
          <Text variant="rowTitle">{t('claims.afterDeath.title')}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('claims.afterDeath.hint')}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isExpanded && <DeceasedPicker {...props} />}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  body: { gap: spacing.md, padding: 14, paddingBottom: spacing.sm },
});
