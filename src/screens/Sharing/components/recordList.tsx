import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CardRow, SectionHeader } from '../../../components';
import { isReadable } from '../../../domain/items/itemLists';
import { useSelectedDetailId } from '../../../navigation/selectedDetail';
import { DocumentRow } from '../../Documents/components/DocumentRow';
import { ItemRow, UnreadableItemRow } from '../../Vault/components/ItemRow';
import type { RecordEntry, RecordRow } from '../recordEntries';

/** Opens the item's or the document's detail. */
export function RecordLinkRow({ row }: { row: RecordRow }) {
  const navigation = useNavigation();
  const selectedId = useSelectedDetailId();
  if (row.type === 'document') {
    return <DocumentRow document={row.document} />;
  }
  const { item } = row;
  if (!isReadable(item)) {
    return <UnreadableItemRow item={item} />;
  }
  return (
    <ItemRow
      item={item}
      isSelected={selectedId === item.id}
      onPress={() => navigation.navigate('ItemDetail', { vaultId: item.vault_id, itemId: item.id })}
    />
  );
}

/** The `ListScreen` props that show `entries`, each row drawn by `renderRow`. */
export function createRecordListProps(
  entries: RecordEntry[],
  renderRow: (row: RecordRow) => ReactNode = row => <RecordLinkRow row={row} />,
) {
  return {
    data: entries,
    keyExtractor: (entry: RecordEntry) => entry.key,
    getItemType: (entry: RecordEntry) => entry.type,
    renderItem: ({ item: entry }: { item: RecordEntry }) =>
      entry.type === 'header' ? (
        <SectionHeader isInList title={entry.title} />
      ) : (
        <CardRow isFirst={entry.isFirst} isLast={entry.isLast}>
          {renderRow(entry)}
        </CardRow>
      ),
  };
}
