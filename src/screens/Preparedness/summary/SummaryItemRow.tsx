import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, ListRow, Tag, Text } from '../../../components';
import { getCategoryDefinition } from '../../../domain/items/categories';
import { isNomineeMissing } from '../../../domain/items/nominees';
import { getPersonName } from '../../../domain/items/people';
import { getHeadlineAmount } from '../../../domain/items/totals';
import type { VaultItem } from '../../../domain/vaultContent';
import { spacing } from '../../../theme';
import { CategoryIcon } from '../../Vault/components/CategoryIcon';
import { useAmountFormatters } from '../../Vault/hooks/useAmountFormatters';
import { getCategoryName } from '../../Vault/text/categoryText';
import { joinParts } from '../../Vault/text/nomineeText';
import { getGuideTitle } from '../claims/claimText';
import { formatNomineeShares } from './summaryText';

export function SummaryItemRow({ item, ownerName }: { item: VaultItem; ownerName: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCompact } = useAmountFormatters();
  const { title, holders = [], original_location, branch, emi_inr } = item.payload;
  const params = { vaultId: item.vault_id, itemId: item.id };
  const paise = getHeadlineAmount(item);
  const location = original_location ?? branch;
  const guideTitle = getGuideTitle(t, item);
  const tags = [
    holders.some(({ name }) => name !== null) && (
      <Tag
        key="holders"
        tone="neutral"
        label={t('preparedness.summary.heldBy', {
          names: holders.map(holder => getPersonName(holder, ownerName)).join(', '),
        })}
      />
    ),
    isNomineeMissing(item) && (
      <Tag key="nominee" tone="warning" label={t('vault.item.noNominee')} />
    ),
  ].filter(Boolean);
  const description = joinParts([
    getCategoryName(t, getCategoryDefinition(item).id),
    emi_inr !== undefined && `${t('categories.fields.emi_inr')} ${formatCompact(emi_inr)}`,
  ]);

  return (
    <>
      <ListRow
        leading={<CategoryIcon item={item} />}
        title={title}
        subtitle={formatNomineeShares(t, item.payload) || description}
        value={paise === undefined ? null : formatCompact(paise)}
        tags={tags.length > 0 && tags}
        onPress={() => navigation.navigate('ItemDetail', params)}
      />
      <View style={styles.footer}>
        {location ? (
          <View style={styles.location}>
            <Icon name="map-marker-outline" size={18} color="onSurfaceVariant" />
            <Text variant="caption" color="onSurfaceVariant" style={styles.locationText}>
              {location}
            </Text>
          </View>
        ) : null}
        <Button
          variant="text"
          isCompact
          label={guideTitle}
          accessibilityLabel={`${guideTitle}: ${title}`}
          onPress={() => navigation.navigate('ClaimGuide', params)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: -spacing.sm,
    paddingLeft: 14,
  },
  location: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  locationText: { flex: 1 },
});
