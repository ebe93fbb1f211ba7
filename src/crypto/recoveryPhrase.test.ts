import { encodeRecoveryWords, parseRecoveryPhrase } from './recoveryPhrase';

const entropy = Uint8Array.from({ length: 32 }, (_, index) => index * 7);
const words = encodeRecoveryWords(entropy);
const numberedWords = words.map((word, index) => `${index + 1}. ${word}`);
const columnRows = numberedWords
  .slice(0, 12)
  .map((entry, index) => `${entry}\t${numberedWords[index + 12]}`);

describe('parseRecoveryPhrase', () => {
  it('decodes the BIP-39 test vector for 32 zero bytes', () => {
    const phrase = `${'abandon '.repeat(23)}art`;
    expect(parseRecoveryPhrase(phrase)).toEqual({ entropy: new Uint8Array(32) });
  });

  it.each([
    ['single spaces', words.join(' ')],
    ['capitals', words.join(' ').toUpperCase()],
    ['repeated and non-breaking spaces', ` ${words.join(' \u00a0 ')}\u200b `],
    ['line breaks', words.join('\r\n')],
    ['commas', words.join(',')],
    ['a numbered list', numberedWords.join('\n')],
    ['numbers that touch the words', words.map((word, index) => `${index + 1})${word}`).join('')],
    ['a numbered list copied from two columns', columnRows.join('\n')],
  ])('accepts %s', (_description, text) => {
    expect(parseRecoveryPhrase(text)).toEqual({ entropy });
  });

  it('names a misspelt word by position', () => {
    const text = words.map((word, index) => (index === 6 ? 'Sandok' : word)).join(' ');
    expect(parseRecoveryPhrase(text)).toEqual({
      error: { code: 'unknown_word', position: 7, word: 'sandok' },
    });
  });

  it('rejects a valid phrase of 12 words', () => {
    expect(parseRecoveryPhrase(`${'abandon '.repeat(11)}about`)).toEqual({
      error: { code: 'wrong_word_count', wordCount: 12 },
    });
  });

  it('rejects known words with an invalid checksum', () => {
    expect(parseRecoveryPhrase('abandon '.repeat(24))).toEqual({
      error: { code: 'invalid_checksum' },
    });
  });
});
