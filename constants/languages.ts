export const LANGUAGES = ['en', 'fr', 'de', 'es', 'it', 'pt'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

/** Each language's name in that language. */
export const LANGUAGE_ENDONYMS: LocalizedText = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
};
