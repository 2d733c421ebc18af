import { AREAS } from '@/components/navigation/areas';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAreaCounts } from '@/hooks/home/useAreaCounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function AreaTiles({ completenessPercent }: { completenessPercent: number }): ReactElement {
  const { t } = useTranslation();
  const counts = useAreaCounts();
  return (
    <View
      role="navigation"
      aria-label={t('common.menu')}
      className="flex-row flex-wrap border-l border-t border-hairline"
    >
      {AREAS.map(({ name, href, icon }) => (
        <Touchable
          key={name}
          href={href}
          className="w-1/3 flex-col-reverse justify-end gap-2 border-b border-r border-hairline bg-card px-2 py-3 min-[360px]:px-3"
        >
          <Text className="text-xs font-medium">{t(`areas.${name}`)}</Text>
          <View className="flex-row items-center justify-between">
            <Icon icon={icon} color="link" size={24} />
            <Text variant="heading">{name === 'profile' ? `${completenessPercent}%` : counts[name]}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
