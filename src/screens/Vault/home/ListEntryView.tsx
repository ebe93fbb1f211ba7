import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow, SectionHeader } from '../../../components';
import { CATEGORY_DEFINITIONS, getCategoryDefinition } from '../../../domain/items/categories';
import { isReadable, type ItemGroup } from '../../../domain/items/itemLists';
import { computeSubtotal, computeTotal, listSecuredLoans } from '../../../domain/items/totals';
import { isItemInScope } from '../../../domain/shareRecords';
import type { UnreadableItem, VaultItem } from '../../../domain/vaultContent';
import { useSelectedDetailId } from '../../../navigation/selectedDetail';
import { useSharingStore } from '../../../store/sharingStore';
import { useVaultItems } from '../../../store/vaultStore';
import { ItemRow, UnreadableItemRow } from '../components/ItemRow';
import { OwnerMenu } from '../components/OwnerMenu';
import { useAmountFormatters } from '../hooks/useAmountFormatters';
import { getCategoryName } from '../text/categoryText';
import type { ListEntry } from './listEntries';

function GroupHeader({ group: { categoryId, items } }: { group: ItemGroup }) {
  const { t } = useTranslation();
  const { formatExact } = useAmountFormatters();
  const paise = computeSubtotal(items.filter(isReadable), CATEGORY_DEFINITIONS[categoryId]);
  return (
    <SectionHeader
      isInList
      title={t(`categories.types.${categoryId}.plural`)}
      detail={paise === null ? null : formatExact(paise)}
    />
  );
}

function OwnItemRow({ item }: { item: VaultItem }) {
  const navigation = useNavigation();
  const selectedId = useSelectedDetailId();
  const loans = listSecuredLoans(useVaultItems(item.vault_id)?.items ?? [], item.id);
  const isShared = useSharingStore(({ outgoingShares }) =>
    outgoingShares.some(
      ({ status, emergencyStatus, terms }) =>
        status === 'active' &&
        (emergencyStatus === null || emergencyStatus === 'open') &&
        isItemInScope(terms, item.id),
    ),
  );
  return (
    <ItemRow
      item={item}
      isShared={isShared}
      isSelected={selectedId === item.id}
      debtPaise={computeTotal(loans, 'debt').paise}
      onPress={() => navigation.navigate('ItemDetail', { vaultId: item.vault_id, itemId: item.id })}
    />
  );
}

/** Each search keystroke creates new entries, mostly for the same items. */
const MemoizedOwnItemRow = memo(OwnItemRow);

/** An earlier version may still open, so the row leads to the item's history. */
function OwnUnreadableRow({ item }: { item: UnreadableItem }) {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <UnreadableItemRow item={item} onPress={() => setIsMenuVisible(true)} />
      <OwnerMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        itemId={item.id}
        title={getCategoryName(t, getCategoryDefinition(item).id)}
      />
    </>
  );
}

export function ListEntryView({ entry }: { entry: ListEntry }) {
  if (entry.type === 'header') {
    return <GroupHeader group={entry.group} />;
  }
  const { item, isFirst, isLast } = entry;
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      {isReadable(item) ? (
        <MemoizedOwnItemRow item={item} />
      ) : (
        <OwnUnreadableRow key={item.id} item={item} />
      )}
    </CardRow>
  );
}
