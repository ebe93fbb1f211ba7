import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getCategoryDefinition } from '../../domain/items/categories';
import type { ItemContent } from '../../domain/vaultContent';
import { ItemTitleRow } from '../Vault/components/ItemTitleRow';
import { getCategoryName } from '../Vault/text/categoryText';

/** Falls back to the category name, because a redacted or unreadable item has an empty title. */
export function getDisplayTitle(t: TFunction, content: ItemContent): string {
  return content.payload.title || getCategoryName(t, getCategoryDefinition(content).id);
}

export function ItemHeading({ content, caption }: { content: ItemContent; caption: string }) {
  const { t } = useTranslation();
  return <ItemTitleRow item={content} title={getDisplayTitle(t, content)} subtitle={caption} />;
}
