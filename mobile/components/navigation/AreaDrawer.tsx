import { UnreadCount } from '@/components/messages/UnreadCount';
import { Avatar } from '@/components/profile/Avatar';
import { Icon } from '@/components/ui/Icon';
import { mergeClasses } from '@/components/ui/merge-classes';
import { NavyBlock, ThemeRoot } from '@/components/ui/PaletteScope';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUnreadCount } from '@/hooks/messages/useThreads';
import { useProfile } from '@/hooks/profile/useProfile';
import { useFileUri } from '@/hooks/useFileUri';
import { navigateToArea } from '@/lib/navigation';
import { usePathname, type Href } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AREAS } from './areas';

const DESTINATIONS = [
  { name: 'home', href: '/', icon: House },
  ...AREAS,
  { name: 'resources', href: '/resources', icon: LifeBuoy },
  { name: 'settings', href: '/settings', icon: Settings },
] as const;

function DrawerHeader(): ReactElement {
  const profile = useProfile().data;
  return (
    <View className="flex-row items-center gap-3 border-b-4 border-gold p-5">
      <Avatar uri={useFileUri(profile?.photoUrl ?? null)} className="h-14 w-14" />
      <View className="flex-1 gap-1">
        <Text variant="heading">{profile?.fullName}</Text>
        {profile?.rank ? (
          <Text variant="label" className="text-gold">
            {profile.rank}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function AreaDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const pathname = usePathname();
  const unreadCount = useUnreadCount();
  const insets = useSafeAreaInsets();

  function openDestination(href: Href): void {
    onClose();
    if (href !== pathname) navigateToArea(href);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('common.menu')}
      onRequestClose={onClose}
    >
      <ThemeRoot className="flex-row">
        <Touchable aria-label={t('common.close')} onPress={onClose} className="flex-1 bg-scrim/60" />
        <NavyBlock className="w-72 max-w-[85%]">
          <ScrollView contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
            <DrawerHeader />
            <View role="navigation" className="py-2">
              {DESTINATIONS.map(({ name, href, icon }) => (
                <Touchable
                  key={name}
                  onPress={() => openDestination(href)}
                  className={mergeClasses(
                    'min-h-14 flex-row items-center gap-4 border-l-4 border-navy px-4',
                    href === pathname && 'border-gold bg-on-navy/10',
                  )}
                >
                  <Icon icon={icon} color={href === pathname ? 'gold' : 'muted'} />
                  <Text variant="strong" className="flex-1">
                    {t(`areas.${name}`)}
                  </Text>
                  {name === 'messages' && (
                    <View>
                      <UnreadCount count={unreadCount} />
                    </View>
                  )}
                </Touchable>
              ))}
            </View>
          </ScrollView>
        </NavyBlock>
      </ThemeRoot>
    </Modal>
  );
}
