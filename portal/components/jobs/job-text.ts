import { formatCount, formatNumber, joinDetails } from '@/lib/format';
import type { CompanyJob } from '@berthbook/domain/schemas/job';

export function describeBerth({ rank, vesselType, vesselName }: CompanyJob): string {
  return joinDetails(rank, vesselType, vesselName);
}

export function formatPay({ monthlyPay, payCurrency }: CompanyJob): string | null {
  return monthlyPay === null ? null : `${payCurrency} ${formatNumber(monthlyPay)}`;
}

export function formatDuration({ durationMonths }: CompanyJob): string | null {
  return durationMonths === null ? null : formatCount(durationMonths, 'month');
}
