import { LANGUAGES } from '@/constants/languages';
import type { Language } from '@/constants/languages';

/** Returns the first supported language among the device's BCP 47 `languageTags`, or English. */
export function resolveDeviceLanguage(languageTags: string[]): Language {
  const supportedLanguages = languageTags.map((tag) =>
    LANGUAGES.find((language) => language === tag.split('-')[0].toLowerCase()),
  );
  return supportedLanguages.find(Boolean) ?? 'en';
}
