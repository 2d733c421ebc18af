export const reminders = {
  reminders: {
    channelName: 'Mga paalala sa expiry',
    leadTitle: 'May dokumentong dapat nang i-renew',
    expiryDayTitle: 'May dokumentong mag-e-expire ngayong araw',
    expiresOn: 'Mag-e-expire ang {{title}} sa {{date}}.',
    expiredOn: 'Nag-expire ang {{title}} noong {{date}}.',
    dueTitle_one: '{{count}} paalala sa expiry',
    dueTitle_other: '{{count}} na paalala sa expiry',
    open_one: 'Buksan ang dokumento',
    open_other: 'Buksan ang pinaka-urgent',
    off: 'Naka-off ang mga paalala dahil hindi pinapayagan ang mga notification. Makikita pa rin sa Home ang mga mag-e-expire.',
    openSettings: 'I-on sa settings',
    browserSettingsHint: 'Para i-on, payagan ang mga notification ng site na ito sa settings ng browser mo.',
  },
};
