import type { TFunction } from 'i18next';

import { filterByQuery, sortWillFirst } from '../../../domain/documents/documentLists';
import { groupByCategory, isReadable, sortByTitle } from '../../../domain/items/itemLists';
import type { VaultItem } from '../../../domain/vaultContent';
import type { OpenedBackup, StoredDocument } from '../../../services/backup/readBackup';

export type ContentEntry =
  | { type: 'header'; key: string; title: string }
  | {
      type: 'row';
      key: string;
      record: VaultItem | StoredDocument;
      isFirst: boolean;
      isLast: boolean;
    };

function createSection(title: string, records: (VaultItem | StoredDocument)[]): ContentEntry[] {
  const rows = records.map((record, index): ContentEntry => ({
    type: 'row',
    key: record.id,
    record,
    isFirst: index === 0,
    isLast: index === records.length - 1,
  }));
  return rows.length === 0 ? [] : [{ type: 'header', key: title, title }, ...rows];
}

/** The items that match `query`, by category, and then the matching documents. */
export function createContentEntries(
  t: TFunction,
  backup: OpenedBackup,
  query: string,
): ContentEntry[] {
  const items = filterByQuery(backup.items, query, ({ payload }) => [
    payload.title,
    payload.institution,
    payload.identifier,
  ]);
  const documents = filterByQuery(backup.documents, query, ({ payload }) => [
    payload.file_name,
    payload.label ? t(`documents.labels.${payload.label}`) : '',
  ]);
  return [
    ...groupByCategory(sortByTitle(items)).flatMap(group =>
      createSection(
        t(`categories.types.${group.categoryId}.plural`),
        group.items.filter(isReadable),
      ),
    ),
    ...createSection(t('documents.title'), sortWillFirst(documents)),
  ];
}
