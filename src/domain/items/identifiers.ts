import { normalizeNumericText } from '../text';

const FORMAT_PATTERNS = {
  account_number: /^\d{9,18}$/,
  ifsc: /^[A-Z]{4}0[A-Z\d]{6}$/,
  uan: /^\d{12}$/,
  pran: /^\d{12}$/,
  demat: /^(?:\d{16}|IN\d{14})$/,
  registration: /^(?:[A-Z]{2}\d{1,2}[A-Z]{0,3}\d{1,4}|\d{2}BH\d{4}[A-Z]{1,2})$/,
  card_last_digits: /^\d{4}$/,
};

export type IdentifierFormat = keyof typeof FORMAT_PATTERNS;

const NUMERIC_FORMATS: IdentifierFormat[] = ['account_number', 'uan', 'pran', 'card_last_digits'];
const MAX_VISIBLE_LENGTH = 4;
const MASK = '••••';

export function removeSeparators(identifier: string): string {
  return normalizeNumericText(identifier).replace(/[ -]/g, '');
}

export function isNumericFormat(format: IdentifierFormat): boolean {
  return NUMERIC_FORMATS.includes(format);
}

/** Ignores case, spaces and hyphens. A mismatch is a hint: institutions do issue other formats. */
export function matchesFormat(identifier: string, format: IdentifierFormat): boolean {
  return FORMAT_PATTERNS[format].test(removeSeparators(identifier).toUpperCase());
}

/** Shows the last four characters, and at most half of a short identifier. */
export function maskIdentifier(identifier: string, format?: IdentifierFormat): string {
  const characters = removeSeparators(identifier);
  const visibleLength =
    format === 'card_last_digits'
      ? MAX_VISIBLE_LENGTH
      : Math.min(MAX_VISIBLE_LENGTH, Math.floor(characters.length / 2));

  return visibleLength === 0 ? MASK : `${MASK} ${characters.slice(-visibleLength)}`;
}

/** The first run of digits that can be dialled, or null. Later numbers in `text` are ignored. */
export function getDialableNumber(text: string): string | null {
  const numberText = normalizeNumericText(text).replace(/[ ().-]/g, '');
  return /\+?\d{3,}/.exec(numberText)?.[0] ?? null;
}
