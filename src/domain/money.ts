import { normalizeNumericText } from './text';

export const PAISE_PER_RUPEE = 100;
const PAISE_DIGIT_COUNT = 2;

const CURRENCY = '(?:₹|₨|rupees?|inr|rs|re|रुपये|रुपए|रुपया|रूपये|रूपए|रु|रू)';
const PREFIX_PATTERN = new RegExp(`^(?:₹ ?|${CURRENCY} ?[.:॰]? ?)`);
const SUFFIX_PATTERN = new RegExp(`(?: ?(?:${CURRENCY}\\.?|/ ?[-–—=]?|only\\.?|मात्र))+$`);

/** Each unit with its power of ten. */
const UNITS = [
  { pattern: /^(?:crores?|crs?|करोड\u093c?)$/, exponent: 7 },
  { pattern: /^(?:millions?|mn)$/, exponent: 6 },
  { pattern: /^(?:lakhs?|lacs?|l|लाख)$/, exponent: 5 },
  { pattern: /^(?:thousands?|k|हज\u093c?ार)$/, exponent: 3 },
];

/** A number and the unit after it, such as `1.5 cr`. */
const UNIT_TERM_PATTERN = /([\d.,][\d., ]*?) ?([^\d., ]+)\.?(?: |$)/g;
const UNGROUPED_PATTERN = /^\d*$/;
const INDIAN_GROUPING_PATTERN = /^[1-9]\d?([, ])(?:\d{2}\1)*\d{3}$/;
const WESTERN_GROUPING_PATTERN = /^[1-9]\d{0,2}([, ])(?:\d{3}\1)*\d{3}$/;

/** Multiplies by shifting digits, so no floating-point error can arise. */
function convertToPaise(numberText: string, exponent: number): number | null {
  const [whole = '', fraction = '', ...extraParts] = numberText.split('.');
  const fractionLength = exponent + PAISE_DIGIT_COUNT;
  const isValid =
    extraParts.length === 0 &&
    whole + fraction !== '' &&
    [UNGROUPED_PATTERN, INDIAN_GROUPING_PATTERN, WESTERN_GROUPING_PATTERN].some(pattern =>
      pattern.test(whole),
    ) &&
    UNGROUPED_PATTERN.test(fraction) &&
    fraction.length <= fractionLength;

  return isValid ? Number(whole.replace(/\D/g, '') + fraction.padEnd(fractionLength, '0')) : null;
}

/** Sums terms such as `1 crore 20 lakh`. Each term must be smaller than the unit before it. */
function sumUnitTerms(text: string): number | null {
  const terms = [...text.matchAll(UNIT_TERM_PATTERN)];
  if (terms.map(([termText]) => termText).join('') !== text) {
    return null;
  }

  let total = 0;
  let upperBound = Infinity;
  for (const [, numberText = '', unitText = ''] of terms) {
    const unit = UNITS.find(({ pattern }) => pattern.test(unitText));
    const paise = unit ? convertToPaise(numberText, unit.exponent) : null;
    if (!unit || paise === null || paise >= upperBound) {
      return null;
    }
    total += paise;
    upperBound = 10 ** unit.exponent * PAISE_PER_RUPEE;
  }
  return total;
}

/** Returns integer paise, or null if `text` is not an amount or has more than one reading. */
export function parseAmount(text: string): number | null {
  const amountText = normalizeNumericText(text.normalize('NFD'))
    .toLowerCase()
    .replace(PREFIX_PATTERN, '')
    .replace(SUFFIX_PATTERN, '');
  const hasUnit = /[^\d., ]/.test(amountText);
  const paise = hasUnit ? sumUnitTerms(amountText) : convertToPaise(amountText, 0);

  return Number.isSafeInteger(paise) ? paise : null;
}

/** Groups a non-negative integer in the Indian way: `12,34,567`. */
export function groupDigits(value: number): string {
  return String(value).replace(/(\d)(?=(?:\d{2})*\d{3}$)/g, '$1,');
}

/** Formats integer paise as `₹12,34,567.00`. */
export function formatAmount(paise: number): string {
  const sign = paise < 0 ? '-' : '';
  const remainder = Math.abs(paise) % PAISE_PER_RUPEE;
  const rupees = (Math.abs(paise) - remainder) / PAISE_PER_RUPEE;

  return `${sign}₹${groupDigits(rupees)}.${String(remainder).padStart(PAISE_DIGIT_COUNT, '0')}`;
}

/** Formats paise for a text field: `5,00,000`, or `5,00,000.50`. */
export function formatAmountInput(paise: number): string {
  return formatAmount(paise).replace('₹', '').replace(/\.00$/, '');
}

export const MASKED_AMOUNT = '₹ ••••';
