import type { QueryState } from '@/hooks/query-state';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineStrip({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const isOnline = useIsOnline();
  if (isOnline && !query.error) return null;

  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 border-b border-hairline bg-inset px-4 py-2"
    >
      <Icon icon={CloudOff} color="muted" size={16} />
      <Text variant="detail" className="shrink text-xs">
        {t('common.offlineSince', { time: formatDateTime(query.dataUpdatedAt) })}
      </Text>
    </View>
  );
}
