import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, Card, Tag, TagRow, Text } from '../../../components';
import { getCategoryDefinition } from '../../../domain/items/categories';
import type { ItemContent } from '../../../domain/vaultContent';
import type { DisplayField } from '../text/displayFields';
import { ItemTitleRow } from './ItemTitleRow';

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
      <ItemTitleRow item={item} title={item.payload.title} subtitle={institutionText} />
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
