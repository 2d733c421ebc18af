export const berths = {
  fit: {
    title: 'Kecocokan Anda',
    ready: 'Siap',
    gaps: 'Kurang: {{total}}',
    met: 'Syarat terpenuhi: {{total}}',
    explanation:
      'Dokumen harus berlaku selama kontrak, dan paspor enam bulan lebih lama. Ketuk kekurangan untuk melengkapinya, atau tetap melamar.',
  },
  fitReasons: {
    documentHeld: '{{subject}}',
    documentMissing: '{{subject}} belum ada',
    documentLapses: '{{subject}} habis pada {{date}}',
    rankService: 'Bulan sebagai {{subject}}: {{servedMonths}} dari {{requiredMonths}}',
    vesselService: 'Bulan di {{subject}}: {{servedMonths}} dari {{requiredMonths}}',
    available: 'Tersedia pada tanggal naik kapal',
    onBoard: 'Di kapal {{subject}} hingga {{date}}',
    onBoardOpenEnded: 'Di kapal {{subject}}, belum ada tanggal turun',
    availableLater: 'Tersedia mulai {{date}}',
    accepted: 'Sudah menerima {{subject}}',
  },
  offers: {
    accept: 'Terima tawaran',
    decline: 'Tolak tawaran',
    acceptMessage:
      '{{accountName}} diberi tahu bahwa Anda mengambil posisi ini. Anda tetap menjadi anggota, dan data Anda terlihat, sampai Anda keluar.',
    addAssignment: 'Tambahkan ke masa layar',
    assignmentAdded: 'Ditambahkan ke penugasan Anda',
  },
  openings: {
    record: 'Data terakhir dibuka',
    scans: 'Pindaian terakhir dibuka',
    never: 'Belum pernah',
  },
  invitation: {
    title: 'Undangan',
    explanation:
      'Perusahaan ini mengundang {{email}} untuk bergabung. Jika Anda menerima, profil, dokumen, dan masa layar Anda langsung terlihat sampai Anda keluar.',
    accept: 'Terima undangan',
  },
};
