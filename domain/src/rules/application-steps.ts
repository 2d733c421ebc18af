export const APPLICATION_STATUSES = [
  'submitted',
  'viewed',
  'shortlisted',
  'offered',
  'accepted',
  'rejected',
  'withdrawn',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const OPEN_APPLICATION_STATUSES: ApplicationStatus[] = [
  'submitted',
  'viewed',
  'shortlisted',
  'offered',
];

const APPLICATION_STEPS = {
  view: { from: ['submitted'], to: 'viewed' },
  shortlist: { from: ['submitted', 'viewed'], to: 'shortlisted' },
  offer: { from: ['submitted', 'viewed', 'shortlisted'], to: 'offered' },
  retract: { from: ['offered'], to: 'shortlisted' },
  accept: { from: ['offered'], to: 'accepted' },
  // Either side can call off an accepted berth, which frees the seafarer for another.
  reject: { from: [...OPEN_APPLICATION_STATUSES, 'accepted'], to: 'rejected' },
  withdraw: { from: [...OPEN_APPLICATION_STATUSES, 'accepted'], to: 'withdrawn' },
} satisfies Record<string, { from: ApplicationStatus[]; to: ApplicationStatus }>;
export type ApplicationStep = keyof typeof APPLICATION_STEPS;

/** Null when `step` is not allowed from `status`. */
export function getNextApplicationStatus(
  status: ApplicationStatus,
  step: ApplicationStep,
): ApplicationStatus | null {
  const { from, to } = APPLICATION_STEPS[step];
  return from.some((allowedStatus) => allowedStatus === status) ? to : null;
}
