import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Language } from '@/constants/languages';
import { supportsOnDeviceRecognition } from '@/modules/device-privacy';

/** Below Android 13 the offline flag is only a preference, so audio could leave the device. */
const MIN_ANDROID_API_LEVEL = 33;
const LOCALE_QUERY_TIMEOUT_MS = 3000;

const COMMON_LOCALES: Record<Language, string[]> = {
  en: ['en-US', 'en-GB'],
  fr: ['fr-FR', 'fr-CA'],
  de: ['de-DE'],
  es: ['es-ES', 'es-MX', 'es-US'],
  it: ['it-IT'],
  pt: ['pt-PT', 'pt-BR'],
};

/** The device's own regional variants come first, since they match the user's accent. */
function listPreferredLocales(language: Language): string[] {
  const deviceLocales = getLocales()
    .filter(({ languageCode }) => languageCode === language)
    .map(({ languageTag }) => languageTag);
  return [...deviceLocales, ...COMMON_LOCALES[language]];
}

function queryInstalledLocales(): Promise<string[]> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`getSupportedLocales exceeded ${LOCALE_QUERY_TIMEOUT_MS} ms`)),
      LOCALE_QUERY_TIMEOUT_MS,
    );
    ExpoSpeechRecognitionModule.getSupportedLocales({})
      .then(({ installedLocales }) => resolve(installedLocales), reject)
      .finally(() => clearTimeout(timer));
  });
}

async function findAndroidLocale(language: Language): Promise<string | undefined> {
  if (Number(Platform.Version) < MIN_ANDROID_API_LEVEL) return undefined;
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return undefined;
  const installedLocales = await queryInstalledLocales();
  return (
    listPreferredLocales(language).find((locale) => installedLocales.includes(locale)) ??
    installedLocales.find((locale) => locale.startsWith(`${language}-`))
  );
}

/**
 * The library drops `requiresOnDeviceRecognition` for a locale without on-device support, and its own
 * checks cover only the default locale, so the app's module is asked about the exact one.
 */
function findIosLocale(language: Language): string | undefined {
  return listPreferredLocales(language).find((locale) => supportsOnDeviceRecognition(locale));
}

/** Returns a full locale tag that is recognised without a server. Fails closed: any error gives undefined. */
export async function findOnDeviceLocale(language: Language): Promise<string | undefined> {
  try {
    return Platform.OS === 'android' ? await findAndroidLocale(language) : findIosLocale(language);
  } catch {
    return undefined;
  }
}
