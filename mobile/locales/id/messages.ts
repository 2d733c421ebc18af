export const messages = {
  notices: {
    welcome:
      'Selamat datang di Berthbook. Tambahkan dokumen dan riwayat berlayar Anda, lalu gabung dengan perusahaan Anda memakai kodenya. Kabar tentang permintaan dan lamaran Anda muncul di sini.',
    membership_activated:
      '{{accountName}} menerima Anda. Mereka kini bisa melihat data Anda, dan Anda bisa menulis kepada stafnya di sini.',
    membership_declined: '{{accountName}} menolak permintaan bergabung Anda.',
    membership_removed: '{{accountName}} mengakhiri keanggotaan Anda dan tidak bisa lagi melihat data Anda.',
    membership_lapsed:
      'Lamaran terakhir Anda ke {{accountName}} sudah berakhir, jadi mereka tidak bisa lagi melihat data Anda.',
    application_viewed: '{{accountName}} telah melihat lamaran Anda untuk {{jobTitle}}.',
    application_shortlisted: '{{accountName}} memasukkan Anda ke daftar kandidat untuk {{jobTitle}}.',
    application_offered:
      '{{accountName}} menawarkan posisi {{jobTitle}} kepada Anda. Buka lowongan untuk menerima atau menolak.',
    offer_retracted: '{{accountName}} menarik tawarannya untuk {{jobTitle}}. Anda masih dalam daftar pendek.',
    berth_filled: '{{accountName}} telah mengisi posisi {{jobTitle}}. Terima kasih telah melamar.',
    application_rejected: '{{accountName}} tidak melanjutkan lamaran Anda untuk {{jobTitle}}.',
  },
  messages: {
    emptyTitle: 'Belum ada pesan perusahaan',
    emptyMessage:
      'Gabung dengan perusahaan untuk menerima pemberitahuan perjalanan dan penugasan serta menulis kepada stafnya.',
    categories: { general: 'Umum', assignment: 'Penugasan', travel: 'Perjalanan', system: 'Sistem' },
    unread_other: '{{count}} baru',
    readOnly: 'Hanya baca',
    noticesOnly: 'Pemberitahuan ini berasal dari Berthbook dan tidak bisa dibalas.',
    message: 'Pesan',
    placeholder: 'Tulis pesan',
    send: 'Kirim',
    sent: 'Terkirim',
    read: 'Dibaca',
    loadEarlier: 'Muat pesan sebelumnya',
    acknowledge: 'Konfirmasi',
    acknowledged: 'Dikonfirmasi',
    viewJob: 'Lihat lowongan',
    pushChannel: 'Pesan',
  },
};
