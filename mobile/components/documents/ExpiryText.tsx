import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function ExpiryText({
  expiryDate,
  today,
}: {
  expiryDate: IsoDate | null;
  today: IsoDate;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useDateFormat();
  return (
    <Text variant="detail">
      {expiryDate === null
        ? t('documents.noExpiry')
        : `${formatDate(expiryDate)} · ${formatDistance(expiryDate, today)}`}
    </Text>
  );
}
