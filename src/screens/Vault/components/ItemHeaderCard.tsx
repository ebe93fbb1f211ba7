import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountText, Card, Tag, TagRow, Text } from '../../../components';
import { getCategoryDefinition } from '../../../domain/items/categories';
import type { ItemContent } from '../../../domain/vaultContent';
import { spacing } from '../../../theme';
import type { DisplayField } from '../text/displayFields';
import { CategoryIcon } from './CategoryIcon';

interface ItemHeaderCardProps {
  item: ItemContent & { is_unsynced?: boolean };
  headline: DisplayField | undefined;
  valuationDate: DisplayField | undefined;
}

export function ItemHeaderCard({ item, headline, valuationDate }: ItemHeaderCardProps) {
  const { t } = useTranslation();
  const { id, institutionTypes } = getCategoryDefinition(item);
  const { institution } = item.payload;
  // An institution's name needs no label. A person's name or a location does.
  const institutionText =
    institutionTypes.length > 0
      ? institution
      : `${t(`categories.types.${id}.institution`)}: ${institution}`;

  return (
    <Card>
      <View style={styles.titleRow}>
        <CategoryIcon item={item} />
        <View style={styles.titleText}>
          <Text variant="header" isHeading selectable>
            {item.payload.title}
          </Text>
          <Text color="onSurfaceVariant" selectable>
            {institutionText}
          </Text>
        </View>
      </View>
      {headline && (
        <View>
          <Text color="onSurfaceVariant">{headline.label}</Text>
          <AmountText text={headline.text} />
          {valuationDate && (
            <Text variant="caption" color="onSurfaceVariant">
              {t('vault.item.asOf', { date: valuationDate.text })}
            </Text>
          )}
        </View>
      )}
      {item.is_unsynced && (
        <TagRow>
          <Tag tone="neutral" icon="cloud-sync-outline" label={t('vault.item.notSynced')} />
        </TagRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleText: { flex: 1 },
});
