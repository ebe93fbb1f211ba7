import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';

import type { ItemCategory, ItemKind } from '../../records';
import type { AmountKey, FieldDefinition, FieldKey } from '../fields';
import type { InstitutionType } from '../institutions/institutionTypes';

/** Subtypes of an `other` asset. Each has a definition of its own. */
export const OTHER_ASSET_SUBTYPES = [
  'gold',
  'locker',
  'post_office',
  'money_lent',
  'will',
] as const;

/** A stored category, with `other` divided by kind and subtype. It also keys the translations. */
export type CategoryId =
  | Exclude<ItemCategory, 'other'>
  | (typeof OTHER_ASSET_SUBTYPES)[number]
  | 'other_asset'
  | 'other_liability'
  | 'entitlement';

/** Categories of one group share a colour and a segment of the allocation bar. */
export type CategoryGroup =
  | 'bank'
  | 'investment'
  | 'insurance'
  | 'property'
  | 'retirement'
  | 'other'
  | 'liability'
  | 'entitlement';

export type TotalName = 'estimatedValue' | 'debt' | 'lifeCover';

export interface NominationRule {
  /** The product's legal maximum, or null if it has none. Exceeding it only shows a hint. */
  maxCount: number | null;
  /** `choice` lets the holder pick between shares and an order of succession. */
  mode: 'shares' | 'successive' | 'choice';
  /** True if the family is likely to face delays without a nominee, so its absence is flagged. */
  isExpected: boolean;
}

export interface CategorySettings {
  kind: ItemKind;
  category: ItemCategory;
  group: CategoryGroup;
  icon: MaterialDesignIconsIconName;
  /** Offered by autocomplete. Empty when the item has a location instead of an institution. */
  institutionTypes: readonly InstitutionType[];
  /** The amount that rows and the top of the detail screen show. */
  headlineKey: AmountKey | null;
  /** The field that the category adds to each total. */
  totalKeys: Partial<Record<TotalName, AmountKey>>;
  nomination: NominationRule | null;
  defaultSubtype?: string;
  mainFields: readonly (FieldKey | FieldDefinition)[];
  /** Shown under "More details", before the fields that every category has. */
  moreFields: readonly (FieldKey | FieldDefinition)[];
}

export interface CategoryDefinition extends CategorySettings {
  id: CategoryId;
  mainFields: readonly FieldDefinition[];
  moreFields: readonly FieldDefinition[];
}
