import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import {
  isRecoveryWord,
  RECOVERY_WORD_COUNT,
  type RecoveryPhraseError,
  splitRecoveryWords,
} from '../domain/recoveryWords';
import type { Bytes, CryptoProvider } from '../platform/types';

const ENTROPY_LENGTH = 32;

export function createRecoveryWords(crypto: CryptoProvider): string[] {
  return encodeRecoveryWords(crypto.getRandomBytes(ENTROPY_LENGTH));
}

export function encodeRecoveryWords(entropy: Uint8Array): string[] {
  return entropyToMnemonic(entropy, wordlist).split(' ');
}

export function parseRecoveryPhrase(
  text: string,
): { entropy: Bytes } | { error: RecoveryPhraseError } {
  const words = splitRecoveryWords(text);
  const unknownWord = words.find(word => !isRecoveryWord(word));
  if (unknownWord !== undefined) {
    const position = words.indexOf(unknownWord) + 1;
    return { error: { code: 'unknown_word', position, word: unknownWord } };
  }
  if (words.length !== RECOVERY_WORD_COUNT) {
    return { error: { code: 'wrong_word_count', wordCount: words.length } };
  }
  const mnemonic = words.join(' ');
  if (!validateMnemonic(mnemonic, wordlist)) {
    return { error: { code: 'invalid_checksum' } };
  }
  return { entropy: new Uint8Array(mnemonicToEntropy(mnemonic, wordlist)) };
}
