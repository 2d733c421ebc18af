import { z } from 'zod';

export const MEMBERSHIP_STATUSES = ['pending', 'active', 'left'] as const;

export const membershipSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  accountId: z.uuid(),
  accountName: z.string(),
  isDefault: z.boolean(),
  status: z.enum(MEMBERSHIP_STATUSES),
  joinedAt: z.iso.datetime(),
});
export type Membership = z.output<typeof membershipSchema>;
