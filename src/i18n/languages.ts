export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pt', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pt: 'Português',
  tr: 'Türkçe',
};

/** Returns the first supported base language of `languageTags`, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const language = LANGUAGES.find((candidate) => candidate === languageTag.split('-')[0]);
    if (language) return language;
  }
  return 'en';
}
