import { AppError, ERROR_CODES } from '../domain/errors';
import { createI18n } from './createI18n';
import { en } from './en';
import { getErrorMessage } from './errorMessages';
import { hi } from './hi';
import { selectLanguage } from './languages';

function flattenMessages(resource: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(resource).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function getPlaceholders(message = ''): string {
  return [...new Set(message.match(/{{[^}]+}}/g))].sort().join();
}

const englishMessages = new Map(flattenMessages(en));
const hindiMessages = new Map(flattenMessages(hi));
const englishKeys = [...englishMessages.keys()];

describe('Hindi messages', () => {
  it('cover every English key', () => {
    expect(englishKeys.filter(key => !hindiMessages.get(key))).toEqual([]);
  });

  it('have no key that English lacks', () => {
    expect([...hindiMessages.keys()].filter(key => !englishMessages.has(key))).toEqual([]);
  });

  it('keep the placeholders of the English message', () => {
    // Hindi uses the `_one` form for 0 as well, so it needs what the English `_other` form has.
    const mismatchedKeys = englishKeys.filter(key =>
      [key, key.replace(/_one$/, '_other')].every(
        englishKey =>
          getPlaceholders(englishMessages.get(englishKey)) !==
          getPlaceholders(hindiMessages.get(key)),
      ),
    );

    expect(mismatchedKeys).toEqual([]);
  });
});

describe('error messages', () => {
  const { t } = createI18n('en');

  it('exist for every error code', () => {
    expect(ERROR_CODES.filter(code => !englishMessages.has(`errors.${code}`))).toEqual([]);
  });

  it('are chosen by the code of an AppError', () => {
    expect(getErrorMessage(t, new AppError('timeout', 'saveItem timed out'))).toBe(
      en.errors.timeout,
    );
  });

  it('never show the text of an unexpected exception', () => {
    expect(getErrorMessage(t, new TypeError('x is undefined'))).toBe(en.errors.unknown);
  });
});

describe('selectLanguage', () => {
  it('picks the first supported language of the device', () => {
    expect(selectLanguage(['mr-IN', 'hi-IN', 'en-IN'])).toBe('hi');
  });

  it('falls back to English', () => {
    expect(selectLanguage(['ta-IN'])).toBe('en');
  });
});
