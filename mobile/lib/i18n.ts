import { en, type Translation } from '@/locales/en';
import { createInstance, type i18n } from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export async function createI18n(): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    // React escapes on output.
    interpolation: { escapeValue: false },
  });
  return instance;
}
