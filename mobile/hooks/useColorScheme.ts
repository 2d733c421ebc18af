import type { ColorScheme } from '@berthbook/theme/palettes';
import { useColorScheme as useSystemColorScheme } from 'react-native';
import { useSetting } from './useSetting';

export function useColorScheme(): ColorScheme {
  const [theme] = useSetting('theme');
  const systemScheme = useSystemColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? systemScheme : theme;
}
