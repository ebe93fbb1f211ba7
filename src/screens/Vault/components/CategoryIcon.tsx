import { IconTile } from '../../../components';
import { type CategoryReference, getCategoryDefinition } from '../../../domain/items/categories';
import type { CategoryGroup } from '../../../domain/items/categories/categoryTypes';
import { findEntitlementTemplate } from '../../../domain/items/entitlementTemplates';
import type { Tone } from '../../../theme';

export const GROUP_TONES: Record<CategoryGroup, Tone> = {
  bank: 'bank',
  investment: 'investment',
  insurance: 'insurance',
  property: 'property',
  retirement: 'retirement',
  other: 'primary',
  liability: 'error',
  entitlement: 'success',
};

export function CategoryIcon({ item, size }: { item: CategoryReference; size?: number }) {
  const { icon, group } = getCategoryDefinition(item);
  const template = findEntitlementTemplate(item.payload?.subtype);
  return <IconTile icon={template?.icon ?? icon} tone={GROUP_TONES[group]} size={size} />;
}
