import type { TFunction } from 'i18next';

import { CATEGORY_DEFINITIONS, findCategoryField } from '../../../domain/items/categories';
import type { CategoryId } from '../../../domain/items/categories/categoryTypes';
import type { FieldKey } from '../../../domain/items/fields';
import { getShortInstitutionName } from '../../../domain/items/institutions';
import { collapseWhitespace } from '../../../domain/text';

export function getCategoryName(t: TFunction, categoryId: CategoryId): string {
  return t(`categories.types.${categoryId}.name`);
}

/** The category's own wording, such as "Folio number", or else the field's general label. */
export function getFieldLabel(t: TFunction, categoryId: CategoryId, key: FieldKey): string {
  return t(`categories.types.${categoryId}.fields.${key}`, {
    defaultValue: t(`categories.fields.${key}`),
  });
}

/** An option that a later release added has no translation here, and is shown as stored. */
export function getOptionLabel(t: TFunction, option: string): string {
  return t(`categories.options.${option}`, { defaultValue: option });
}

/** Such as "SBI Savings". Empty until there is an institution. */
export function suggestTitle(
  t: TFunction,
  categoryId: CategoryId,
  institutionText: string,
  subtype: string,
): string {
  const institution = getShortInstitutionName(collapseWhitespace(institutionText));
  if (institution === '') {
    return '';
  }
  if (subtype === '' || !findCategoryField(CATEGORY_DEFINITIONS[categoryId], 'subtype')) {
    return t(`categories.types.${categoryId}.suggestedTitle`, { institution });
  }
  const replace = { institution, subtype: getOptionLabel(t, subtype) };
  return t(`categories.types.${categoryId}.titleWithSubtype`, {
    replace,
    defaultValue: t('categories.titleWithSubtype', { replace }),
  });
}
