import type { BadgeProps } from '@/components/ui/Badge';
import { formatCount } from '@berthbook/domain/english-format';
import type { ApplicationStatus } from '@berthbook/domain/rules/application-steps';
import type { CompanyApplication } from '@berthbook/domain/schemas/application';
import { Eye, Handshake, Inbox, Send, Star, Undo2, X } from 'lucide-react';

const MAX_LISTED_NAMES = 3;

export const APPLICATION_BADGES: Record<ApplicationStatus, BadgeProps> = {
  submitted: { label: 'New', icon: Inbox, tone: 'gold' },
  viewed: { label: 'Viewed', icon: Eye, tone: 'muted' },
  shortlisted: { label: 'Shortlisted', icon: Star, tone: 'link' },
  offered: { label: 'Offered', icon: Send, tone: 'warning' },
  accepted: { label: 'Accepted', icon: Handshake, tone: 'success' },
  rejected: { label: 'Rejected', icon: X, tone: 'danger' },
  withdrawn: { label: 'Withdrawn', icon: Undo2, tone: 'muted' },
};

export function getApplicantName({ applicant, membership }: CompanyApplication): string {
  return (applicant ?? membership).fullName;
}

export function formatApplicantNames(applications: CompanyApplication[]): string {
  return applications.length > MAX_LISTED_NAMES
    ? formatCount(applications.length, 'applicant')
    : new Intl.ListFormat('en').format(applications.map(getApplicantName));
}
