/** The digits of Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada, Malayalam. */
const INDIC_DIGIT_PATTERN = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const LATIN_ACCENT_PATTERN = /[\u0300-\u036f]/g;
const PUNCTUATION_PATTERN = /[.,:;'’"“”()/&·•₹_–—-]/g;
const NUKTA_PATTERN = /\u093c/g;
const CHANDRABINDU_PATTERN = /\u0901/g;
const ANUSVARA = '\u0902';

/** In each of these Unicode blocks, the code point of zero ends in hexadecimal 6. */
function convertIndicDigit(digit: string): string {
  return String((digit.charCodeAt(0) % 16) - 6);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Converts digits to ASCII, and removes the invisible characters and extra spaces of pasted text. */
export function normalizeNumericText(text: string): string {
  return collapseWhitespace(
    text.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(INDIC_DIGIT_PATTERN, convertIndicDigit),
  );
}

/** A comparison key that ignores case, accents, punctuation and Devanagari spelling variants. */
export function foldText(text: string): string {
  return normalizeNumericText(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(LATIN_ACCENT_PATTERN, '')
      .replace(NUKTA_PATTERN, '')
      .replace(CHANDRABINDU_PATTERN, ANUSVARA)
      .replace(PUNCTUATION_PATTERN, ''),
  );
}

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Joins the parts that are not empty with a middle dot. */
export function joinParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** For display only: a zero-width space lets a long address wrap at its "@", not inside a word. */
export function formatEmail(email: string): string {
  return email.replace('@', '\u200b@');
}
