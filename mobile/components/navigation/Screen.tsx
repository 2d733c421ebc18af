import { IconButton } from '@/components/ui/IconButton';
import { SafeFrame } from '@/components/ui/SafeFrame';
import { TopBar } from '@/components/ui/TopBar';
import { usePageTitle } from '@/hooks/usePageTitle';
import { navigateBack } from '@/lib/navigation';
import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export interface ScreenProps {
  title: string;
  /** Where Back leads when the screen was opened directly, as from a link. */
  parentHref?: Href;
  /** Replaces the Back button. */
  leading?: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, parentHref = '/', leading, action, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  usePageTitle(title);
  const backButton = (
    <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => navigateBack(parentHref)} />
  );
  return (
    <SafeFrame>
      <View role="banner">
        <TopBar title={title} leading={leading ?? backButton} trailing={action} />
      </View>
      <View role="main" className="flex-1">
        {children}
      </View>
    </SafeFrame>
  );
}
