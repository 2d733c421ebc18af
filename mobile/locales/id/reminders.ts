export const reminders = {
  reminders: {
    channelName: 'Pengingat masa berlaku',
    leadTitle: 'Ada dokumen yang perlu diperpanjang',
    expiryDayTitle: 'Ada dokumen yang habis berlaku hari ini',
    expiresOn: '{{title}} berlaku sampai {{date}}.',
    expiredOn: '{{title}} sudah habis berlaku pada {{date}}.',
    dueTitle_other: '{{count}} pengingat masa berlaku',
    open_other: 'Buka dokumen',
    off: 'Pengingat mati karena notifikasi tidak diizinkan. Beranda tetap menampilkan dokumen yang segera habis berlaku.',
    openSettings: 'Aktifkan di pengaturan',
    browserSettingsHint: 'Untuk mengaktifkannya, izinkan notifikasi situs ini di pengaturan browser Anda.',
  },
};
