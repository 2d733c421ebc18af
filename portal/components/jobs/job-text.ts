import { formatDate } from '@berthbook/domain/dates/date-text';
import { formatCount, formatNumber, joinDetails } from '@berthbook/domain/english-format';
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

export function describeRequirements({ requirements, vesselType }: CompanyJob): string {
  const { documents, monthsInRank, monthsOnVesselType } = requirements;
  const passportNote = documents.includes('Passport') ? ' (passport six months beyond)' : '';
  return joinDetails(
    `Needs ${formatCount(documents.length, 'document')} valid to the contract’s end${passportNote}`,
    monthsInRank ? `${formatCount(monthsInRank, 'month')} in rank` : null,
    monthsOnVesselType ? `${formatCount(monthsOnVesselType, 'month')} on ${vesselType}` : null,
  );
}

export function formatInvitation(job: CompanyJob): string {
  const terms = [
    `${job.rank} (${job.vesselName ?? job.vesselType})`,
    job.joiningDate && `joining on ${formatDate(job.joiningDate)}`,
    job.durationMonths && `for ${formatDuration(job)}`,
  ];
  return `We have a berth as ${terms.filter(Boolean).join(', ')}. If you are interested, please open the job and apply.`;
}
