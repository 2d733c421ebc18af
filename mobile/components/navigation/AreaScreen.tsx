import { IconButton } from '@/components/ui/IconButton';
import { Mark } from '@/components/ui/Mark';
import { Touchable } from '@/components/ui/Touchable';
import { navigateToArea } from '@/lib/navigation';
import Menu from 'lucide-react-native/icons/menu';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaDrawer } from './AreaDrawer';
import { Screen, type ScreenProps } from './Screen';

/** The top screen of an area: the mark leads Home, and the menu to the other areas. */
export function AreaScreen({
  title,
  action,
  children,
}: Pick<ScreenProps, 'title' | 'action' | 'children'>): ReactElement {
  const { t } = useTranslation();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  return (
    <Screen
      title={title}
      leading={
        <Touchable aria-label={t('areas.home')} onPress={() => navigateToArea('/')} className="p-1">
          <Mark />
        </Touchable>
      }
      action={
        <>
          {action}
          <IconButton icon={Menu} label={t('common.menu')} onPress={() => setIsDrawerOpen(true)} />
        </>
      }
    >
      {children}
      {isDrawerOpen && <AreaDrawer onClose={() => setIsDrawerOpen(false)} />}
    </Screen>
  );
}
