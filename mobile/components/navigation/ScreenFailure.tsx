import { Button } from '@/components/ui/Button';
import { Mark } from '@/components/ui/Mark';
import { ThemeRoot } from '@/components/ui/PaletteScope';
import { Text } from '@/components/ui/Text';
import { useAppRuntime } from '@/lib/app-runtime';
import { reloadScreen } from '@/lib/reload-screen';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

/** Replaces a screen that threw, as when its code could not be downloaded. */
export function ScreenFailure({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useAppRuntime().i18n;
  return (
    <ThemeRoot className="items-center justify-center gap-4 bg-page p-6">
      <Mark size={56} />
      <Text variant="heading" headingLevel={1}>
        {t('common.loadFailed')}
      </Text>
      <Text variant="detail" className="text-center">
        {t('common.screenFailure')}
      </Text>
      <Button label={t('common.retry')} onPress={() => reloadScreen(retry)} />
    </ThemeRoot>
  );
}
