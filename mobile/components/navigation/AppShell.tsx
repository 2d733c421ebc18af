import { DialogHost } from '@/components/ui/DialogHost';
import { ThemeRoot } from '@/components/ui/PaletteScope';
import { ToastHost } from '@/components/ui/ToastHost';
import { useColorScheme } from '@/hooks/useColorScheme';
import { useAppRuntime } from '@/lib/app-runtime';
import { PALETTES } from '@berthbook/theme/palettes';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

/** Language, theme, dialog and toast for every screen. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const colorScheme = useColorScheme();
  const navigationTheme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: PALETTES[colorScheme].page },
  };
  return (
    <I18nextProvider i18n={useAppRuntime().i18n}>
      <ThemeProvider value={navigationTheme}>
        <ThemeRoot>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
          {children}
          <ToastHost />
          <DialogHost />
        </ThemeRoot>
      </ThemeProvider>
    </I18nextProvider>
  );
}
