import { Checkbox } from '@/components/ui/Checkbox';
import { useScanTransfers } from '@/hooks/documents/useScanTransfers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** In a list it appears only while it matters: when scans are held or waiting. */
export function HoldScansControl({
  isAlwaysVisible = false,
}: {
  isAlwaysVisible?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isHeld, setIsHeld, waitingMegabytes } = useScanTransfers();
  if (!isAlwaysVisible && !isHeld && waitingMegabytes === 0) return null;
  const hint =
    waitingMegabytes > 0
      ? t('sync.megabytesWaiting', { megabytes: waitingMegabytes })
      : t('sync.holdScansHint');
  return <Checkbox label={t('sync.holdScans')} hint={hint} isChecked={isHeld} onChange={setIsHeld} />;
}
