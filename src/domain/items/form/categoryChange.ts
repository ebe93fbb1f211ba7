import { CATEGORY_DEFINITIONS, getInitialSubtype } from '../categories';
import type { CategoryId } from '../categories/categoryTypes';
import { isSuccessiveNomination, type ItemFormValues } from './formValues';

export type CategoryChangeLoss = 'subtype' | 'nominees' | 'nominee_order' | 'nominee_shares';

/** Every other value is carried over. See `listForeignFields`. */
export function changeCategory(values: ItemFormValues, categoryId: CategoryId): ItemFormValues {
  const definition = CATEGORY_DEFINITIONS[categoryId];
  return {
    ...values,
    category_id: categoryId,
    texts: { ...values.texts, subtype: getInitialSubtype(definition) ?? '' },
    nominees: definition.nomination ? values.nominees : [],
    is_successive_nomination: isSuccessiveNomination(values),
  };
}

/** What `changeCategory` would drop, so that the user can be asked first. */
export function listCategoryChangeLosses(
  values: ItemFormValues,
  categoryId: CategoryId,
): CategoryChangeLoss[] {
  const changedValues = changeCategory(values, categoryId);
  const subtype = values.texts.subtype;
  const wasSuccessive = isSuccessiveNomination(values);
  const losses: CategoryChangeLoss[] = [];

  if (subtype && subtype !== getInitialSubtype(CATEGORY_DEFINITIONS[values.category_id])) {
    losses.push('subtype');
  }
  if (changedValues.nominees.length < values.nominees.length) {
    losses.push('nominees');
  }
  if (
    changedValues.nominees.length > 1 &&
    isSuccessiveNomination(changedValues) !== wasSuccessive
  ) {
    losses.push(wasSuccessive ? 'nominee_order' : 'nominee_shares');
  }
  return losses;
}
