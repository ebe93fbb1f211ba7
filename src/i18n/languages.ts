import { LANGUAGES, type Language } from '../domain/language';

/** Each name is in its own language, so that its readers find it whatever the current one is. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: string[]): Language {
  const [language = 'en'] = languageTags.flatMap(tag =>
    LANGUAGES.filter(supportedLanguage => tag.split('-')[0] === supportedLanguage),
  );
  return language;
}
