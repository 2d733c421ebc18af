import type { BadgeProps } from '@/components/ui/Badge';
import type { ApplicationStatus } from '@berthbook/domain/rules/application-steps';
import type { CompanyApplication } from '@berthbook/domain/schemas/application';
import { Eye, Inbox, Star, Undo2, X } from 'lucide-react';

export const APPLICATION_BADGES: Record<ApplicationStatus, BadgeProps> = {
  submitted: { label: 'New', icon: Inbox, tone: 'gold' },
  viewed: { label: 'Viewed', icon: Eye, tone: 'link' },
  shortlisted: { label: 'Shortlisted', icon: Star, tone: 'success' },
  rejected: { label: 'Rejected', icon: X, tone: 'danger' },
  withdrawn: { label: 'Withdrawn', icon: Undo2, tone: 'muted' },
};

export function getApplicantName({ applicant, membership }: CompanyApplication): string {
  return (applicant ?? membership).fullName;
}
