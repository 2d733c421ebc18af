import { Mark } from '@/components/ui/Mark';
import { NavyBlock } from '@/components/ui/PaletteScope';
import { SafeFrame } from '@/components/ui/SafeFrame';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Text } from '@/components/ui/Text';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function AuthPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  usePageTitle(title);

  const brand = (
    <NavyBlock className="border-b-4 border-gold">
      <View className="w-full max-w-column gap-2 self-center px-4 py-8">
        <View className="-ml-1.5 flex-row items-center gap-1">
          <Mark size={56} />
          <Text variant="figure" className="text-[32px]" maxFontSizeMultiplier={1.2}>
            {t('common.appName')}
          </Text>
        </View>
        <Text className="text-muted">{t('auth.tagline')}</Text>
      </View>
    </NavyBlock>
  );

  return (
    <SafeFrame>
      {isFocused && <StatusBar style="light" />}
      <View className="bg-navy" style={{ height: insets.top }} />
      <View role="main" className="flex-1">
        <ScrollPage header={brand}>
          <Text variant="title" headingLevel={1} className="mt-2">
            {title}
          </Text>
          {children}
        </ScrollPage>
      </View>
    </SafeFrame>
  );
}
