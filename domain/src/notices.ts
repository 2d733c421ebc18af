import { fillTemplate } from './text';

/** The English text of each system notice. `{{name}}` stands for a field of the message's `notice`. */
export const NOTICE_TEXTS = {
  welcome:
    'Welcome to Berthbook. Add your documents and sea service, then join your company with its code. News about your requests and applications arrives here.',
  membership_activated:
    '{{accountName}} accepted you. It can now see your record, and you can write to its staff here.',
  membership_declined: '{{accountName}} declined your request to join.',
  membership_removed: '{{accountName}} ended your membership and can no longer see your record.',
  membership_lapsed:
    'Your last application to {{accountName}} has ended, so it can no longer see your record.',
  application_viewed: '{{accountName}} viewed your application for {{jobTitle}}.',
  application_shortlisted: '{{accountName}} shortlisted you for {{jobTitle}}.',
  application_offered:
    '{{accountName}} offers you the berth {{jobTitle}}. Open the job to accept or decline.',
  offer_retracted: '{{accountName}} took back its offer for {{jobTitle}}. You are still shortlisted.',
  berth_filled: '{{accountName}} has filled the berth {{jobTitle}}. Thank you for applying.',
  application_rejected: '{{accountName}} will not go ahead with your application for {{jobTitle}}.',
} as const;

export interface Notice {
  kind: keyof typeof NOTICE_TEXTS;
  accountName?: string;
  jobTitle?: string;
}

export function formatNotice(notice: Notice): string {
  return fillTemplate(NOTICE_TEXTS[notice.kind], { ...notice });
}
