import { DOCUMENT_TYPES, type DocumentTypeName } from '../catalogues/document-types';
import { isRankAmong } from '../catalogues/ranks';
import {
  CAREER_PATHS,
  REVALIDATION_RULES,
  SERVICE_ROUTES,
  type RevalidationRule,
  type ServiceCondition,
  type TicketRuleName,
} from '../catalogues/service-rules';
import { findRankTicket } from '../catalogues/usual-documents';
import { listCreditedVesselTypeKeys, VESSEL_TYPES } from '../catalogues/vessel-types';
import { getLaterDate, shiftByDays, shiftByMonths, type IsoDate } from '../dates/iso-date';
import type { DocumentRecord } from '../schemas/document';
import {
  DAYS_PER_SERVICE_MONTH,
  measureService,
  toServiceDays,
  type MonthMethod,
  type ServiceDuration,
} from './sea-months';
import type { SeaService } from './sea-time';
import { computeServedSpans, type ServiceSpan } from './service-spans';

export interface Career<Service> {
  rank: string;
  currentDocuments: readonly Pick<DocumentRecord, 'type' | 'issueDate' | 'expiryDate'>[];
  assignments: readonly Service[];
}

export interface ConditionProgress<Service> extends ServiceCondition {
  served: ServiceDuration;
  remainingDays: number;
  countedSpans: ServiceSpan<Service>[];
}

interface Goal {
  kind: 'nextTicket' | 'revalidation';
  ticket: DocumentTypeName;
  rule: TicketRuleName | RevalidationRule['rule'];
  routes: ServiceCondition[][];
}

/** An estimate from sea service alone, along the route with the fewest days left. */
export interface TicketProgress<Service> extends Omit<Goal, 'routes'> {
  remainingDays: number;
  conditions: ConditionProgress<Service>[];
}

/** Sailing in a rank implies its ticket, except that an Ordinary Seafarer may still be earning it. */
function isTicketHeld({ rank, currentDocuments }: Career<unknown>, ticket: DocumentTypeName): boolean {
  const isImpliedByRank = findRankTicket(rank) === ticket && !isRankAmong(rank, ['Ordinary Seafarer']);
  return isImpliedByRank || currentDocuments.some(({ type }) => DOCUMENT_TYPES.resolveName(type) === ticket);
}

function listGoals(career: Career<unknown>): Goal[] {
  const steps = CAREER_PATHS.find(({ ranks }) => isRankAmong(career.rank, ranks))?.steps ?? [];
  const nextStep = steps[steps.findLastIndex(({ ticket }) => isTicketHeld(career, ticket)) + 1];
  const goals: Goal[] = nextStep
    ? [{ ...nextStep, kind: 'nextTicket', routes: SERVICE_ROUTES[nextStep.rule] }]
    : [];
  for (const { tickets, rule, routes } of REVALIDATION_RULES) {
    const ticket = tickets.find((name) => isTicketHeld(career, name));
    if (ticket) goals.push({ kind: 'revalidation', ticket, rule, routes });
  }
  return goals;
}

function matchesCondition(
  { rank, vesselType }: SeaService,
  { ranks, vesselTypes }: ServiceCondition,
): boolean {
  if (ranks && !isRankAmong(rank, ranks)) return false;
  return (
    !vesselTypes ||
    vesselTypes.some((name) => listCreditedVesselTypeKeys(vesselType).includes(VESSEL_TYPES.resolveKey(name)))
  );
}

export function computeTicketProgress<Service extends SeaService>(
  career: Career<Service>,
  method: MonthMethod,
  today: IsoDate,
): TicketProgress<Service>[] {
  const servedSpans = computeServedSpans(career.assignments, today);

  function findFirstCountedDate(
    { windowMonths, sinceTicket }: ServiceCondition,
    date: IsoDate,
  ): IsoDate | null {
    if (windowMonths) return shiftByDays(shiftByMonths(date, -windowMonths), 1);
    return (
      career.currentDocuments.find(({ type }) => DOCUMENT_TYPES.resolveName(type) === sinceTicket)
        ?.issueDate ?? null
    );
  }

  /** The served spans that still count toward `condition` on `date`. */
  function listCountedSpans(condition: ServiceCondition, date: IsoDate): ServiceSpan<Service>[] {
    const firstDate = findFirstCountedDate(condition, date);
    return servedSpans
      .map((span) => ({ ...span, start: getLaterDate(span.start, firstDate ?? span.start) }))
      .filter(({ assignment, start, end }) => start <= end && matchesCondition(assignment, condition));
  }

  /** Assumes continuous service from tomorrow, during which the oldest days drop out of `windowMonths`. */
  function countRemainingDays(condition: ServiceCondition): number {
    let remainingDays = 0;
    while (true) {
      const spans = listCountedSpans(condition, shiftByDays(today, remainingDays));
      const missingDays =
        condition.months * DAYS_PER_SERVICE_MONTH - toServiceDays(measureService(spans, method));
      if (missingDays <= remainingDays) return remainingDays;
      remainingDays = missingDays;
    }
  }

  function measureCondition(condition: ServiceCondition): ConditionProgress<Service> {
    const countedSpans = listCountedSpans(condition, today);
    return {
      ...condition,
      served: measureService(countedSpans, method),
      countedSpans,
      remainingDays: countRemainingDays(condition),
    };
  }

  return listGoals(career).map(({ routes, ...goal }) => {
    const measuredRoutes = routes.map((route) => {
      const conditions = route.map(measureCondition);
      return {
        ...goal,
        conditions,
        remainingDays: Math.max(...conditions.map(({ remainingDays }) => remainingDays)),
      };
    });
    return measuredRoutes.reduce((best, route) => (route.remainingDays < best.remainingDays ? route : best));
  });
}
