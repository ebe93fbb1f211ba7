import { type CalendarDate, parseCalendarDate } from '../../calendarDate';
import { parseAmount } from '../../money';
import { collapseWhitespace, countCharacters } from '../../text';
import { CATEGORY_DEFINITIONS, listCategoryFields } from '../categories';
import type { FieldDefinition } from '../fields';
import { matchesFormat } from '../identifiers';
import { FULL_SHARE_BASIS_POINTS, parseShare, sumShares } from '../nominees';
import {
  isSuccessiveNomination,
  type ItemFormValues,
  itemFormValuesSchema,
  listCarriedFields,
} from './formValues';

const MAX_TITLE_LENGTH = 80;
/** A location can be a postal address. */
const MAX_INSTITUTION_LENGTH = 200;
/** ₹99,99,99,99,999.99 */
const MAX_AMOUNT_PAISE = 9_999_999_999_999;

/** Each is the `message` of an issue, and the key of its translation. */
export type FormErrorCode =
  | 'title_required'
  | 'title_too_long'
  | 'institution_required'
  | 'institution_too_long'
  | 'amount_invalid'
  | 'amount_too_large'
  | 'date_invalid'
  | 'date_in_future'
  | 'card_digits_invalid'
  | 'nominee_name_required'
  | 'share_invalid'
  | 'share_total_invalid';

interface FormCheck {
  path: (string | number)[];
  errorCode: FormErrorCode | null;
}

function validateTitle(title: string): FormErrorCode | null {
  const length = countCharacters(collapseWhitespace(title));
  if (length === 0) {
    return 'title_required';
  }
  return length > MAX_TITLE_LENGTH ? 'title_too_long' : null;
}

function validateInstitution(institution: string): FormErrorCode | null {
  const length = countCharacters(collapseWhitespace(institution));
  if (length === 0) {
    return 'institution_required';
  }
  return length > MAX_INSTITUTION_LENGTH ? 'institution_too_long' : null;
}

function validateAmount(text: string): FormErrorCode | null {
  const paise = parseAmount(text);
  if (paise === null) {
    return 'amount_invalid';
  }
  return paise > MAX_AMOUNT_PAISE ? 'amount_too_large' : null;
}

function validateDate(text: string, latestDate: CalendarDate | null): FormErrorCode | null {
  const date = parseCalendarDate(text);
  if (date === null) {
    return 'date_invalid';
  }
  return latestDate !== null && date > latestDate ? 'date_in_future' : null;
}

function validateField(
  field: FieldDefinition,
  text: string,
  today: CalendarDate,
): FormErrorCode | null {
  if (text.trim() === '') {
    return null;
  }
  switch (field.type) {
    case 'amount':
      return validateAmount(text);
    case 'date':
      return validateDate(text, field.role === 'past' ? today : null);
    case 'identifier':
      // The one format that blocks saving, because a full card number must never be stored.
      return field.format === 'card_last_digits' && !matchesFormat(text, field.format)
        ? 'card_digits_invalid'
        : null;
    default:
      return null;
  }
}

function checkNominees({ nominees }: ItemFormValues, today: CalendarDate): FormCheck[] {
  return nominees.flatMap(({ name, is_minor, date_of_birth }, index): FormCheck[] => [
    { path: ['nominees', index, 'name'], errorCode: name.trim() ? null : 'nominee_name_required' },
    {
      path: ['nominees', index, 'date_of_birth'],
      errorCode: is_minor && date_of_birth.trim() ? validateDate(date_of_birth, today) : null,
    },
  ]);
}

export function validateShares(shareTexts: string[]): FormErrorCode | null {
  if (shareTexts.some(text => parseShare(text) === null)) {
    return 'share_invalid';
  }
  const isTotalValid = shareTexts.length === 0 || sumShares(shareTexts) === FULL_SHARE_BASIS_POINTS;
  return isTotalValid ? null : 'share_total_invalid';
}

/** The error is reported on the last share, so that the form has an input to focus. */
function checkShares({ nominees }: ItemFormValues): FormCheck {
  return {
    path: ['nominees', nominees.length - 1, 'share'],
    errorCode: validateShares(nominees.map(nominee => nominee.share)),
  };
}

function checkForm(values: ItemFormValues, today: CalendarDate): FormCheck[] {
  const fields = [
    ...listCategoryFields(CATEGORY_DEFINITIONS[values.category_id]),
    ...listCarriedFields(values),
  ];
  return [
    { path: ['title'], errorCode: validateTitle(values.title) },
    { path: ['institution'], errorCode: validateInstitution(values.institution) },
    ...fields.map(field => ({
      path: ['texts', field.key],
      errorCode: validateField(field, values.texts[field.key] ?? '', today),
    })),
    ...checkNominees(values, today),
    ...(isSuccessiveNomination(values) ? [] : [checkShares(values)]),
  ];
}

/** The rules of the item editor. The server cannot repeat them, since it sees only ciphertext. */
export function createItemFormSchema(today: CalendarDate) {
  return itemFormValuesSchema.superRefine((values, context) => {
    for (const { path, errorCode } of checkForm(values, today)) {
      if (errorCode) {
        context.addIssue({ code: 'custom', path, message: errorCode });
      }
    }
  });
}
