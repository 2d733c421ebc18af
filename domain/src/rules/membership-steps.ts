export const MEMBERSHIP_STATUSES = ['pending', 'active', 'left'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

const MEMBERSHIP_STEPS = {
  request: { from: ['left'], to: 'pending' },
  activate: { from: ['pending'], to: 'active' },
  decline: { from: ['pending'], to: 'left' },
  remove: { from: ['active'], to: 'left' },
  leave: { from: ['pending', 'active'], to: 'left' },
  /** The last open application of a membership that an application made has ended. */
  lapse: { from: ['pending', 'active'], to: 'left' },
} satisfies Record<string, { from: MembershipStatus[]; to: MembershipStatus }>;
export type MembershipStep = keyof typeof MEMBERSHIP_STEPS;

/** Null when `step` is not allowed from `status`. */
export function getNextMembershipStatus(
  status: MembershipStatus,
  step: MembershipStep,
): MembershipStatus | null {
  const { from, to } = MEMBERSHIP_STEPS[step];
  return from.some((allowedStatus) => allowedStatus === status) ? to : null;
}
