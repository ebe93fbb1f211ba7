import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ListRow, Notice, Tag } from '../../../components';
import { isNomineeMissing } from '../../../domain/items/nominees';
import {
  groupByNominee,
  type Nomination,
  type NomineeGroup,
} from '../../../domain/preparedness/summaryGroups';
import { joinParts } from '../../../domain/text';
import { useToday } from '../../../hooks/useToday';
import { useLanguage } from '../../../store/preferencesStore';
import { spacing } from '../../../theme';
import { CategoryIcon } from '../../Vault/components/CategoryIcon';
import { useAmountFormatters } from '../../Vault/hooks/useAmountFormatters';
import { describeNominee, formatNomineeShare } from '../../Vault/text/nomineeText';
import { createBlockEntry, createGroupEntries, type ListEntry, wrapInCard } from '../listEntries';
import { SummaryItemRow } from './SummaryItemRow';
import { getNominationCondition, listNomineeTotals } from './summaryText';
import type { Summary } from './useSummary';

function NomineeRow({ group }: { group: NomineeGroup }) {
  const { t } = useTranslation();
  const { formatCompact } = useAmountFormatters();
  const description = describeNominee(t, group.nominee, useLanguage(), useToday());
  const totals = listNomineeTotals(t, group, formatCompact);
  return (
    <ListRow
      leading={<Avatar name={group.nominee.name} />}
      title={group.nominee.name}
      subtitle={joinParts([
        description,
        t('preparedness.nominees.namedOn', { count: group.nominations.length }),
      ])}
      tags={totals.length > 0 && totals.map(text => <Tag key={text} tone="primary" label={text} />)}
    />
  );
}

function NominationRow({
  nomination: { item, nominee, index, paise },
}: {
  nomination: Nomination;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCompact } = useAmountFormatters();
  const { title, institution, is_successive_nomination } = item.payload;
  return (
    <ListRow
      leading={
        <View style={styles.icon}>
          <CategoryIcon item={item} size={36} />
        </View>
      }
      title={title}
      subtitle={joinParts([
        formatNomineeShare(t, nominee.share_pct, index, is_successive_nomination),
        getNominationCondition(t, item.payload) ?? institution,
      ])}
      value={paise === undefined ? null : formatCompact(paise)}
      hasChevron={false}
      onPress={() => navigation.navigate('ItemDetail', { vaultId: item.vault_id, itemId: item.id })}
    />
  );
}

function createNomineeCard(group: NomineeGroup): ListEntry[] {
  return [
    { key: `gap/${group.key}`, type: 'gap', element: <View style={styles.gap} /> },
    ...wrapInCard([
      { key: `nominee/${group.key}`, type: 'nominee', element: <NomineeRow group={group} /> },
      ...group.nominations.map(nomination => ({
        key: `nomination/${nomination.item.id}/${nomination.index}`,
        type: 'nomination',
        element: <NominationRow nomination={nomination} />,
      })),
    ]),
  ];
}

/** A card for each nominee, then the assets that have none. Empty if there are neither. */
export function createNomineeEntries(t: TFunction, { items, ownerName }: Summary): ListEntry[] {
  const entries = [
    ...groupByNominee(items, ownerName).flatMap(createNomineeCard),
    ...createGroupEntries(
      { key: 'no_nominee', title: t('preparedness.nominees.missing') },
      items.filter(isNomineeMissing).map(item => ({
        key: item.id,
        type: 'item',
        element: <SummaryItemRow item={item} ownerName={ownerName} />,
      })),
    ),
  ];
  const explanation = <Notice tone="neutral" message={t('claims.nomineeMeaning')} />;
  return entries.length > 0 ? [...entries, createBlockEntry('nominee_meaning', explanation)] : [];
}

const styles = StyleSheet.create({
  gap: { height: spacing.md },
  icon: { paddingHorizontal: spacing.xs },
});
