import { useTranslation } from 'react-i18next';

import { ListRow, Tag } from '../../../components';
import { findCategoryField, getCategoryDefinition } from '../../../domain/items/categories';
import { listUrgentDeadlines } from '../../../domain/items/deadlines';
import { maskIdentifier } from '../../../domain/items/identifiers';
import { getShortInstitutionName } from '../../../domain/items/institutions';
import { isNomineeMissing } from '../../../domain/items/nominees';
import { getHeadlineAmount } from '../../../domain/items/totals';
import { joinParts } from '../../../domain/text';
import type { ItemContent, UnreadableItem } from '../../../domain/vaultContent';
import { useToday } from '../../../hooks/useToday';
import { useAmountFormatters } from '../hooks/useAmountFormatters';
import { CategoryIcon } from './CategoryIcon';
import { DeadlineTag } from './DeadlineTag';

const NO_BREAK_SPACE = '\u00a0';

interface ItemRowProps {
  item: ItemContent & { is_unsynced?: boolean };
  onPress?: () => void;
  isShared?: boolean;
  isSelected?: boolean;
  /** The outstanding amount of the loans that are secured on the item. */
  debtPaise?: number;
}

function formatSubtitle(item: ItemContent): string {
  const { institution, identifier } = item.payload;
  const field = findCategoryField(getCategoryDefinition(item), 'identifier');
  const format = field?.type === 'identifier' ? field.format : undefined;
  return joinParts([
    getShortInstitutionName(institution),
    identifier && maskIdentifier(identifier, format).replace(' ', NO_BREAK_SPACE),
  ]);
}

export function ItemRow({ item, onPress, isShared, isSelected, debtPaise }: ItemRowProps) {
  const { t } = useTranslation();
  const { formatExact, formatCompact } = useAmountFormatters();
  const [deadline] = listUrgentDeadlines(item, useToday());
  const paise = getHeadlineAmount(item);
  const tags = [
    item.is_unsynced && (
      <Tag key="sync" tone="neutral" icon="cloud-sync-outline" label={t('vault.item.notSynced')} />
    ),
    deadline && <DeadlineTag key="deadline" deadline={deadline} />,
    isNomineeMissing(item) && (
      <Tag key="nominee" tone="warning" label={t('vault.item.noNominee')} />
    ),
    debtPaise && (
      <Tag
        key="debt"
        tone="neutral"
        label={t('vault.item.owedOnAsset', { amount: formatCompact(debtPaise) })}
      />
    ),
    isShared && (
      <Tag key="shared" tone="info" icon="account-multiple" label={t('vault.item.shared')} />
    ),
  ].filter(Boolean);
  const [firstTag, ...otherTags] = tags;

  return (
    <ListRow
      title={item.payload.title}
      subtitle={formatSubtitle(item)}
      leading={<CategoryIcon item={item} />}
      value={paise === undefined ? null : formatExact(paise)}
      trailing={firstTag}
      tags={otherTags.length > 0 && otherTags}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

export function UnreadableItemRow({
  item,
  onPress,
}: {
  item: UnreadableItem;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('vault.item.unreadableTitle')}
      subtitle={t('vault.item.unreadableMessage')}
      leading={<CategoryIcon item={item} />}
      onPress={onPress}
    />
  );
}
