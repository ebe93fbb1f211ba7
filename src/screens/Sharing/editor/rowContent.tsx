import type { TFunction } from 'i18next';

import { Tag } from '../../../components';
import type { RowContentProps } from '../../../components/lists/RowContent';
import { getShortInstitutionName } from '../../../domain/items/institutions';
import { isReadable } from '../../../domain/items/itemLists';
import { formatFileSummary } from '../../Documents/components/documentAppearance';
import { DocumentThumbnail } from '../../Documents/components/DocumentThumbnail';
import { CategoryIcon } from '../../Vault/components/CategoryIcon';
import type { RecordRow } from '../recordEntries';

/** How the editor names a record, when choosing and when reviewing. */
export function createRowContent(t: TFunction, row: RecordRow): RowContentProps {
  const unsyncedTag = (
    <Tag tone="neutral" icon="cloud-sync-outline" label={t('vault.item.notSynced')} />
  );
  if (row.type === 'document') {
    const { document } = row;
    return {
      leading: <DocumentThumbnail document={document} />,
      title: document.payload.file_name,
      subtitle: formatFileSummary(t, document),
      tags: document.version === 0 && unsyncedTag,
    };
  }
  const { item } = row;
  const leading = <CategoryIcon item={item} />;
  if (!isReadable(item)) {
    return { leading, title: t('vault.item.unreadableTitle') };
  }
  return {
    leading,
    title: item.payload.title,
    subtitle: getShortInstitutionName(item.payload.institution),
    tags: item.version === 0 && unsyncedTag,
  };
}
