import type { StaffRole } from '@berthbook/domain/schemas/company';

export const STAFF_ROLE_TEXTS: Record<StaffRole, { label: string; description: string }> = {
  admin: {
    label: 'Admin',
    description: 'Does all that a recruiter does, and invites and removes staff.',
  },
  recruiter: { label: 'Recruiter', description: 'Posts jobs, admits members and decides on applications.' },
};
