import type { Language } from '@berthbook/domain/languages';

/** Each language in its own words. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fil: 'Filipino',
  id: 'Indonesia',
  uk: 'Українська',
};

const TRANSLATION_LOADERS = {
  fil: () => import('./fil'),
  id: () => import('./id'),
  uk: () => import('./uk'),
} satisfies Record<Exclude<Language, 'en'>, () => Promise<object>>;

export async function loadTranslation(language: Exclude<Language, 'en'>): Promise<object> {
  return (await TRANSLATION_LOADERS[language]()).translation;
}
