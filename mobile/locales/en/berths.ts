import { FIT_TEXTS } from '@berthbook/domain/fit-texts';

export const berths = {
  fit: {
    title: 'Your fit',
    ready: 'Ready',
    gaps: 'Gaps: {{total}}',
    met: 'Requirements met: {{total}}',
    explanation:
      'Documents must last the contract, and a passport six months more. Tap a gap to mend it, or apply anyway.',
  },
  fitReasons: FIT_TEXTS,
  offers: {
    accept: 'Accept offer',
    decline: 'Decline offer',
    acceptMessage:
      '{{accountName}} is told that you take this berth. You stay its member, and it sees your record, until you leave.',
    addAssignment: 'Add to my sea service',
    assignmentAdded: 'Added to your assignments',
  },
  openings: {
    record: 'Record last opened',
    scans: 'Scans last opened',
    never: 'Never',
  },
  invitation: {
    title: 'Invitation',
    explanation:
      'This company invited {{email}} to join. If you accept, it sees your profile, documents and sea service at once, until you leave.',
    accept: 'Accept invitation',
  },
};
