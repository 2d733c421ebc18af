import { en, type Translation } from '@/locales/en';
import { loadTranslation } from '@/locales/load-translation';
import type { Language } from '@berthbook/domain/languages';
import { createInstance, type i18n } from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** Rejects when a browser is offline and has not downloaded the translation yet. */
export async function switchLanguage(instance: i18n, language: Language): Promise<void> {
  if (language !== 'en') instance.addResourceBundle(language, 'translation', await loadTranslation(language));
  await instance.changeLanguage(language);
}

export async function createI18n(language: Language): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    // React escapes on output.
    interpolation: { escapeValue: false },
  });
  // English is better than an app that does not start.
  await switchLanguage(instance, language).catch(console.warn);
  return instance;
}
