import { createDateFormat, type DateFormat } from '@/lib/date-format';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  return useMemo(() => createDateFormat(t), [t]);
}
