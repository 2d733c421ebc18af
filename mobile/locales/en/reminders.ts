export const reminders = {
  reminders: {
    channelName: 'Expiry reminders',
    leadTitle: 'A document is due for renewal',
    expiryDayTitle: 'A document expires today',
    expiresOn: '{{title}} expires on {{date}}.',
    expiredOn: '{{title}} expired on {{date}}.',
    dueTitle_one: 'Expiry reminder',
    dueTitle_other: '{{count}} expiry reminders',
    open_one: 'Open document',
    open_other: 'Open the most urgent',
    off: 'Reminders are off because notifications are not allowed. Home still shows what is expiring.',
    openSettings: 'Turn on in settings',
    browserSettingsHint: 'To turn them on, allow notifications for this site in your browser’s settings.',
  },
};
