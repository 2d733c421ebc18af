import { LANGUAGES, type Language } from '@berthbook/domain/languages';
import { getLocales } from 'expo-localization';

/** Older systems report Tagalog for Filipino, and Android a legacy code for Indonesian. */
const LANGUAGES_BY_LEGACY_CODE: Record<string, Language> = { tl: 'fil', in: 'id' };

/** The first of the device's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const language =
      LANGUAGES.find((code) => code === languageCode) ?? LANGUAGES_BY_LEGACY_CODE[languageCode ?? ''];
    if (language) return language;
  }
  return 'en';
}
