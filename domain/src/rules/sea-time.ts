import type { Catalogue } from '../catalogues/catalogue';
import { RANKS } from '../catalogues/ranks';
import { VESSEL_TYPES } from '../catalogues/vessel-types';
import { countDaysInclusive, getEarlierDate, getLaterDate, getYear, type IsoDate } from '../dates/iso-date';
import { computeServiceSpans, type ServicePeriod, type ServiceSpan } from './service-spans';

export interface SeaService extends ServicePeriod {
  rank: string;
  vesselType: string;
}

export interface DayTotal {
  label: string;
  days: number;
}

export interface SeaTime {
  totalDays: number;
  /** The part of `totalDays` up to and including today. */
  servedDays: number;
  byRank: DayTotal[];
  byVesselType: DayTotal[];
  byYear: DayTotal[];
}

type Span = ServiceSpan<SeaService>;

function sumByCatalogueEntry(spans: Span[], field: 'rank' | 'vesselType', catalogue: Catalogue): DayTotal[] {
  const totalsByKey = new Map<string, DayTotal>();
  for (const { assignment, start, end } of spans) {
    const key = catalogue.resolveKey(assignment[field]);
    const total = totalsByKey.get(key) ?? { label: catalogue.resolveName(assignment[field]), days: 0 };
    total.days += countDaysInclusive(start, end);
    totalsByKey.set(key, total);
  }
  return [...totalsByKey.values()].sort((first, second) => second.days - first.days);
}

function sumByYear(spans: Span[]): DayTotal[] {
  const daysByYear = new Map<number, number>();
  for (const { start, end } of spans) {
    for (let year = getYear(start); year <= getYear(end); year++) {
      const days = countDaysInclusive(
        getLaterDate(start, `${year}-01-01`),
        getEarlierDate(end, `${year}-12-31`),
      );
      daysByYear.set(year, (daysByYear.get(year) ?? 0) + days);
    }
  }

  const totals: DayTotal[] = [];
  const lastYear = Math.max(...daysByYear.keys());
  for (let year = Math.min(...daysByYear.keys()); year <= lastYear; year++) {
    totals.push({ label: String(year), days: daysByYear.get(year) ?? 0 });
  }
  return totals;
}

export function computeSeaTime(assignments: readonly SeaService[], today: IsoDate): SeaTime {
  const spans = computeServiceSpans(assignments, today);
  return {
    totalDays: spans.reduce((sum, { start, end }) => sum + countDaysInclusive(start, end), 0),
    servedDays: spans.reduce(
      (sum, { start, end }) => sum + countDaysInclusive(start, getEarlierDate(end, today)),
      0,
    ),
    byRank: sumByCatalogueEntry(spans, 'rank', RANKS),
    byVesselType: sumByCatalogueEntry(spans, 'vesselType', VESSEL_TYPES),
    byYear: sumByYear(spans),
  };
}

/** The days of one assignment, before any overlap is removed. */
export function countSeaDays({ signOn, signOff }: ServicePeriod, today: IsoDate): number {
  return countDaysInclusive(signOn, signOff ?? today);
}
