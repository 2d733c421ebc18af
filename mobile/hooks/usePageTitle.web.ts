import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

export function usePageTitle(title: string): void {
  const isFocused = useIsFocused();
  const { language } = useTranslation().i18n;
  useEffect(() => {
    if (!isFocused) return;
    document.title = `${title} · Berthbook`;
    document.documentElement.lang = language;
  }, [isFocused, title, language]);
}
