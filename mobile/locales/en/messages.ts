import { NOTICE_TEXTS } from '@berthbook/domain/notices';

export const messages = {
  notices: NOTICE_TEXTS,
  messages: {
    emptyTitle: 'No company messages yet',
    emptyMessage: 'Join a company to get its travel and assignment notices and to write to its staff.',
    categories: { general: 'General', assignment: 'Assignment', travel: 'Travel', system: 'System' },
    unread_one: '{{count}} unread',
    unread_other: '{{count}} unread',
    readOnly: 'Read-only',
    noticesOnly: 'These notices come from Berthbook and take no replies.',
    message: 'Message',
    placeholder: 'Write a message',
    send: 'Send',
    sent: 'Sent',
    read: 'Read',
    loadEarlier: 'Load earlier messages',
    acknowledge: 'Acknowledge',
    acknowledged: 'Acknowledged',
    viewJob: 'View job',
    pushChannel: 'Messages',
  },
};
