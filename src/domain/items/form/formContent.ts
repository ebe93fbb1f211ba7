import { type CalendarDate, parseCalendarDate } from '../../calendarDate';
import { parseAmount } from '../../money';
import { collapseWhitespace, normalizeNumericText } from '../../text';
import type { ItemContent } from '../../vaultContent';
import { CATEGORY_DEFINITIONS, findCategoryField, VALUATION_KEYS } from '../categories';
import { ALL_FIELDS, type FieldDefinition } from '../fields';
import type { ItemPayload, Nominee } from '../itemPayload';
import { convertToPercent, FULL_SHARE_BASIS_POINTS, parseShare } from '../nominees';
import { isSuccessiveNomination, type ItemFormValues } from './formValues';

function removeUndefinedValues<Value extends object>(value: Value): Value {
  return Object.fromEntries(
    Object.entries(value).filter(([, fieldValue]) => fieldValue !== undefined),
  ) as Value;
}

/** Undefined for an empty field. */
function parseField(values: ItemFormValues, field: FieldDefinition) {
  const text = values.texts[field.key]?.trim() ?? '';
  switch (field.type) {
    case 'people':
      return values.people[field.key]?.length ? values.people[field.key] : undefined;
    case 'amount':
      return parseAmount(text) ?? undefined;
    case 'date':
      return parseCalendarDate(text) ?? undefined;
    case 'identifier':
      return normalizeNumericText(field.format ? text.toUpperCase() : text) || undefined;
    default:
      return text || undefined;
  }
}

function parseNominees(values: ItemFormValues): Nominee[] {
  const isSuccessive = isSuccessiveNomination(values);
  return values.nominees.map((nominee, index) => {
    const successiveShare = index === 0 ? FULL_SHARE_BASIS_POINTS : 0;
    const share = isSuccessive ? successiveShare : (parseShare(nominee.share) ?? 0);
    return removeUndefinedValues({
      ...nominee.stored_nominee,
      name: collapseWhitespace(nominee.name),
      relation: collapseWhitespace(nominee.relation),
      share_pct: convertToPercent(share),
      date_of_birth: (nominee.is_minor && parseCalendarDate(nominee.date_of_birth)) || undefined,
      guardian_name: (nominee.is_minor && collapseWhitespace(nominee.guardian_name)) || undefined,
    });
  });
}

/** A changed value is dated today, unless the user entered its date in the same edit. */
function resolveValuationDate(
  payload: ItemPayload,
  basePayload: ItemPayload,
  today: CalendarDate,
): CalendarDate | undefined {
  if (VALUATION_KEYS.every(key => payload[key] === undefined)) {
    return undefined;
  }
  const isValueChanged = VALUATION_KEYS.some(key => payload[key] !== basePayload[key]);
  const isDateEntered =
    payload.valuation_date !== undefined && payload.valuation_date !== basePayload.valuation_date;
  return isValueChanged && !isDateEntered ? today : payload.valuation_date;
}

/** Converts validated form values. Keys of `basePayload` that this release lacks are kept. */
export function createItemContent(
  values: ItemFormValues,
  basePayload: ItemPayload,
  today: CalendarDate,
): ItemContent {
  const definition = CATEGORY_DEFINITIONS[values.category_id];
  const fieldValues: Partial<ItemPayload> = Object.fromEntries(
    ALL_FIELDS.map(field => [
      field.key,
      parseField(values, findCategoryField(definition, field.key) ?? field),
    ]),
  );
  const payload: ItemPayload = {
    ...basePayload,
    ...fieldValues,
    title: collapseWhitespace(values.title),
    institution: collapseWhitespace(values.institution),
    identifier: fieldValues.identifier ?? '',
    notes: fieldValues.notes ?? '',
    nominees: parseNominees(values),
    is_successive_nomination:
      (isSuccessiveNomination(values) && values.nominees.length > 0) || undefined,
  };
  payload.valuation_date = resolveValuationDate(payload, basePayload, today);

  return {
    kind: definition.kind,
    category: definition.category,
    payload: removeUndefinedValues(payload),
  };
}
