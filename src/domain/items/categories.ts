import type { ItemCategory, ItemKind } from '../records';
import { ASSET_CATEGORIES, OPTIONAL_NOMINATION } from './categories/assetCategories';
import {
  type CategoryDefinition,
  type CategoryId,
  type CategorySettings,
  OTHER_ASSET_SUBTYPES,
} from './categories/categoryTypes';
import { LIABILITY_CATEGORIES } from './categories/liabilityCategories';
import { OTHER_ASSET_CATEGORIES } from './categories/otherAssetCategories';
import { ALL_FIELDS, type FieldDefinition, type FieldKey, getField } from './fields';

/** In display order. */
const CATEGORY_SETTINGS: Record<CategoryId, CategorySettings> = {
  ...ASSET_CATEGORIES,
  ...OTHER_ASSET_CATEGORIES,
  ...LIABILITY_CATEGORIES,
  entitlement: {
    kind: 'entitlement',
    category: 'other',
    group: 'entitlement',
    icon: 'hand-heart-outline',
    institutionTypes: ['government', 'bank'],
    headlineKey: 'benefit_inr',
    totalKeys: {},
    nomination: OPTIONAL_NOMINATION,
    mainFields: ['claim_process', 'benefit_inr', 'identifier', 'holders'],
    moreFields: ['renewal_date'],
  },
};

const COMMON_KEYS: FieldKey[] = [
  'branch',
  'original_location',
  'contact_name',
  'contact_phone',
  'notes',
];

/** The amounts that go out of date, and therefore have a `valuation_date`. */
export const VALUATION_KEYS = ['value_inr', 'outstanding_inr'] as const;

function resolveField(field: FieldKey | FieldDefinition): FieldDefinition {
  return typeof field === 'string' ? getField(field) : field;
}

function createDefinition(id: CategoryId): CategoryDefinition {
  const settings = CATEGORY_SETTINGS[id];
  const ownFields = [...settings.mainFields, ...settings.moreFields].map(resolveField);
  const hasField = (key: FieldKey) => ownFields.some(field => field.key === key);
  const valuationKeys: FieldKey[] = VALUATION_KEYS.some(hasField) ? ['valuation_date'] : [];
  const commonKeys = COMMON_KEYS.filter(key => !hasField(key));

  return {
    ...settings,
    id,
    mainFields: settings.mainFields.map(resolveField),
    moreFields: [...settings.moreFields, ...valuationKeys, ...commonKeys].map(resolveField),
  };
}

export const CATEGORY_IDS = Object.keys(CATEGORY_SETTINGS) as CategoryId[];

export const CATEGORY_DEFINITIONS = Object.fromEntries(
  CATEGORY_IDS.map(id => [id, createDefinition(id)]),
) as Record<CategoryId, CategoryDefinition>;

export interface CategoryReference {
  kind: ItemKind;
  category: ItemCategory;
  /** Absent for an item that could not be decrypted. */
  payload?: { subtype?: string };
}

function getCategoryId({ kind, category, payload }: CategoryReference): CategoryId {
  if (category !== 'other') {
    return category;
  }
  if (kind === 'asset') {
    return OTHER_ASSET_SUBTYPES.find(subtype => subtype === payload?.subtype) ?? 'other_asset';
  }
  return kind === 'liability' ? 'other_liability' : 'entitlement';
}

export function getCategoryDefinition(item: CategoryReference): CategoryDefinition {
  return CATEGORY_DEFINITIONS[getCategoryId(item)];
}

export function listCategories(kind: ItemKind): CategoryDefinition[] {
  return Object.values(CATEGORY_DEFINITIONS).filter(definition => definition.kind === kind);
}

/** The `subtype` that a new item of the category starts with. */
export function getInitialSubtype(definition: CategoryDefinition): string | undefined {
  return (
    OTHER_ASSET_SUBTYPES.find(subtype => subtype === definition.id) ?? definition.defaultSubtype
  );
}

export function listCategoryFields(definition: CategoryDefinition): FieldDefinition[] {
  return [...definition.mainFields, ...definition.moreFields];
}

export function findCategoryField(
  definition: CategoryDefinition,
  key: FieldKey,
): FieldDefinition | undefined {
  return listCategoryFields(definition).find(field => field.key === key);
}

/**
 * The fields that `definition` lacks. An item that was moved from another category keeps its values
 * in them, where they stay visible and editable and add to no total.
 */
export function listForeignFields(definition: CategoryDefinition): FieldDefinition[] {
  const ownKeys = new Set(listCategoryFields(definition).map(field => field.key));
  return ALL_FIELDS.filter(field => field.key !== 'subtype' && !ownKeys.has(field.key));
}
