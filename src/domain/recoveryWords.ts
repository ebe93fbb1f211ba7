import { wordlist } from '@scure/bip39/wordlists/english.js';

export const RECOVERY_WORD_COUNT = 24;
const KNOWN_WORDS = new Set(wordlist);

export type RecoveryPhraseError =
  /** `position` starts at 1. */
  | { code: 'unknown_word'; position: number; word: string }
  | { code: 'wrong_word_count'; wordCount: number }
  | { code: 'invalid_checksum' };

/** Returns the words in the order of their numbers, or null unless they are numbered 1 to n. */
function readNumberedWords(text: string): string[] | null {
  const entries = [...text.matchAll(/(\d+)[^\p{L}\d]*([\p{L}\p{M}]+)/gu)]
    .map(([, position = '', word = '']) => ({ position: Number(position), word }))
    .sort((first, second) => first.position - second.position);
  const isSequence = entries.every((entry, index) => entry.position === index + 1);
  return isSequence ? entries.map(entry => entry.word) : null;
}

/**
 * Extracts lower-case words from `text`, ignoring numbers, punctuation and spacing. A numbered
 * list that was copied from columns (`1. a 13. m 2. b ...`) is put back in order.
 */
export function splitRecoveryWords(text: string): string[] {
  const normalizedText = text.normalize('NFKC').toLowerCase();
  const words = normalizedText.match(/[\p{L}\p{M}]+/gu) ?? [];
  const numberedWords = readNumberedWords(normalizedText);
  return numberedWords?.length === words.length ? numberedWords : words;
}

export function isRecoveryWord(word: string): boolean {
  return KNOWN_WORDS.has(word);
}

export function suggestRecoveryWords(prefix: string, maxCount: number): string[] {
  return prefix === '' ? [] : wordlist.filter(word => word.startsWith(prefix)).slice(0, maxCount);
}
