import type { DecisionStep, DecisionTexts } from '@/hooks/applications/useApplications';
import type { DialogRequest } from '@/hooks/useFeedback';
import { formatCount } from '@berthbook/domain/english-format';
import { listGaps } from '@berthbook/domain/rules/job-fit';
import type { CompanyApplication } from '@berthbook/domain/schemas/application';
import { formatApplicantNames } from './application-text';

function getOfferConfirmation(applications: CompanyApplication[]): DialogRequest {
  const applicationsWithGaps = applications.filter(
    ({ applicant }) => applicant && listGaps(applicant.fit).length > 0,
  );
  const sentences = [
    'They are told at once, and accept or decline in the app.',
    applications.length > 1 && 'Every one of them can accept.',
    applicationsWithGaps.length > 0 &&
      `Not every requirement is met by ${formatApplicantNames(applicationsWithGaps)}.`,
  ];
  return {
    title: `Offer the berth to ${formatApplicantNames(applications)}?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Send offer',
    isDestructive: false,
  };
}

function getRejectConfirmation(applications: CompanyApplication[]): DialogRequest {
  const acceptedApplications = applications.filter(({ status }) => status === 'accepted');
  const sentences = [
    acceptedApplications.length > 0 &&
      `You are calling off the berth that ${formatApplicantNames(acceptedApplications)} accepted.`,
    'This cannot be undone. If someone joined only to apply, their record closes with their last open application.',
  ];
  return {
    title: `Reject ${formatCount(applications.length, 'application')}?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Reject',
  };
}

export const DECISION_TEXTS: Record<DecisionStep, DecisionTexts> = {
  shortlist: { label: 'Shortlist', noun: 'application', outcome: 'shortlisted' },
  offer: { label: 'Offer', noun: 'offer', outcome: 'sent', getConfirmation: getOfferConfirmation },
  retract: {
    label: 'Retract offer',
    noun: 'offer',
    outcome: 'retracted',
    getConfirmation: (applications) => ({
      title: `Retract the offer to ${formatApplicantNames(applications)}?`,
      message: 'They are told at once, and stay on the shortlist.',
      confirmLabel: 'Retract offer',
    }),
  },
  reject: {
    label: 'Reject',
    noun: 'application',
    outcome: 'rejected',
    getConfirmation: getRejectConfirmation,
  },
};
