import type { TFunction } from 'i18next';

import { groupByCategory, type ListedItem } from '../../domain/items/itemLists';
import type { VaultDocument } from '../../domain/vaultContent';

export interface ListedRecords {
  items: ListedItem[];
  documents: VaultDocument[];
}

export type RecordRow =
  | { type: 'item'; key: string; item: ListedItem }
  | { type: 'document'; key: string; document: VaultDocument };

export type RecordEntry =
  | { type: 'header'; key: string; title: string }
  | (RecordRow & { isFirst: boolean; isLast: boolean });

export function createRecordRows({ items = [], documents = [] }: Partial<ListedRecords>) {
  return [
    ...items.map((item): RecordRow => ({ type: 'item', key: item.id, item })),
    ...documents.map((document): RecordRow => ({ type: 'document', key: document.id, document })),
  ];
}

/** A header and its rows, or nothing if there are no rows. */
export function createRecordGroupEntries(
  key: string,
  title: string,
  records: Partial<ListedRecords>,
): RecordEntry[] {
  const rows = createRecordRows(records).map((row, index, { length }) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === length - 1,
  }));
  return rows.length === 0 ? [] : [{ type: 'header', key, title }, ...rows];
}

/** Wills come first, then the items by category, then the other documents. */
export function createRecordEntries(
  t: TFunction,
  { items, documents }: ListedRecords,
): RecordEntry[] {
  const wills = documents.filter(document => document.payload.label === 'will');
  const otherDocuments = documents.filter(document => document.payload.label !== 'will');
  return [
    ...createRecordGroupEntries('wills', t('documents.labels.will'), { documents: wills }),
    ...groupByCategory(items).flatMap(group =>
      createRecordGroupEntries(
        `category-${group.categoryId}`,
        t(`categories.types.${group.categoryId}.plural`),
        group,
      ),
    ),
    ...createRecordGroupEntries('documents', t('documents.title'), { documents: otherDocuments }),
  ];
}
