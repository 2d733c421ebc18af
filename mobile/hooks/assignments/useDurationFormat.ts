import type { ServiceDuration } from '@berthbook/domain/rules/sea-months';
import { useTranslation } from 'react-i18next';

export function useDurationFormat(): (duration: ServiceDuration) => string {
  const { t } = useTranslation();
  return ({ months, days }) =>
    [
      months > 0 && t('dates.months', { count: months }),
      (days > 0 || months === 0) && t('dates.days', { count: days }),
    ]
      .filter(Boolean)
      .join(' ');
}
