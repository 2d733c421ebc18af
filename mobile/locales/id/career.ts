export const career = {
  availability: {
    availableFrom: 'Tersedia mulai',
    nearestAirport: 'Bandara terdekat',
  },
  printouts: {
    cvIntroduction:
      'Profil, dokumen, dan masa layar Anda yang tersimpan sebagai PDF untuk kantor pengawakan mana pun.',
    shareCv: 'Bagikan CV',
    pack: 'Paket PDF',
    packIntroduction: 'Pilih dokumen untuk dikirim sebagai satu PDF, dengan daftar isi dan pindaiannya.',
    selectAll: 'Pilih semua',
    pageCount: 'Pindaian: {{total}}',
    notSynced: 'Belum disinkronkan',
    sharePack: 'Bagikan PDF',
  },
  spreadsheet: {
    import: 'Impor',
    export: 'Ekspor',
    introductionTitle: 'Impor dari spreadsheet',
    introduction:
      'Pilih berkas CSV atau XLSX dengan kolom Company, Rank, Vessel Name, Vessel Type, Sign On, dan Sign Off. Ada pratinjau sebelum apa pun disimpan.',
    chooseFile: 'Pilih berkas',
    dateQuestion: 'Apa arti {{date}} dalam berkas ini?',
    dayFirst: 'Tanggal dahulu',
    monthFirst: 'Bulan dahulu',
    previewTitle: 'Belum ada yang disimpan',
    newRows: 'Penugasan baru: {{total}}',
    duplicateRows: 'Sudah ada, jadi dilewati: {{total}}',
    badRows: 'Baris bermasalah, yang tidak akan disimpan: {{total}}',
    row: 'Baris {{rowNumber}}',
    imported: 'Penugasan ditambahkan: {{total}}',
  },
  currentShip: {
    toSignOff: 'Hingga turun kapal',
    overdue: 'Lewat rencana turun',
    planSignOff: 'Isi rencana turun kapal',
    lapsing: 'Habis sebelum turun kapal',
    limitWarning:
      'MLC 2006 mengizinkan {{months}} bulan berturut-turut di kapal. Bagi Anda, batasnya {{date}}.',
  },
  checklist: {
    title: 'Daftar cek',
    introduction:
      'Dokumen yang lazim untuk jabatan Anda. Kapal atau perusahaan dapat meminta lebih. Ketuk yang belum ada untuk memotretnya.',
    missing: 'Belum ada',
  },
  renewal: {
    section: 'Perpanjangan',
    renew: 'Perbarui',
    explanation: 'Perpanjangan adalah dokumen baru. Yang lama disimpan di arsip.',
    replaces: 'Menggantikan',
    noExpiryWarning:
      'Dokumen lama punya tanggal kedaluwarsa. Tanpa tanggal pada dokumen baru, Anda tidak mendapat pengingat.',
    replacedBy: 'Diarsipkan, dan digantikan oleh',
    archived: 'Diarsipkan',
    archivedHint: 'Dokumen yang diarsipkan tidak memicu pengingat dan tidak tampil di Beranda.',
    printedDateHint: 'Masa berlaku yang lazim ada di bawah. Tanggal yang tercetak selalu menjadi acuan.',
    suggestedLead: 'Lama diperpanjang: pakai {{days}} hari',
  },
  progress: {
    method: 'Cara menghitung bulan',
    methods: {
      thirtyDays: 'Hari ÷ 30',
      calendar: 'Kalender',
    },
    methodRules: {
      thirtyDays: 'Setiap 30 hari dihitung satu bulan, seperti di Australia dan Swedia.',
      calendar:
        'Satu bulan berakhir sehari sebelum tanggal naik kapal berulang, dan 30 hari sisa menjadi satu bulan lagi, seperti di Inggris. Jika tanggal itu tidak ada dalam suatu bulan, dipakai hari terakhirnya.',
    },
    nextTicket: 'Ijazah berikutnya: {{ticket}}',
    revalidation: 'Revalidasi {{ticket}}',
    enough: 'Perkiraan: masa layar Anda cukup',
    remaining: 'Perkiraan: kurang {{duration}}',
    window: 'dalam {{months}} bulan terakhir',
    explain: 'Aturan dan yang dihitung',
    disclaimer: 'Negara Anda menambahkan aturan, kursus, dan ujiannya sendiri.',
    rules: {
      deckWatchOfficer: 'STCW II/1: 12 bulan sebagai kadet dalam program, atau 36 bulan di dek.',
      chiefMate: 'STCW II/2: 12 bulan sebagai perwira jaga.',
      master:
        'STCW II/2: 36 bulan sebagai perwira jaga atau lebih tinggi, atau 24 jika 12 di antaranya sebagai mualim I.',
      engineWatchOfficer:
        'STCW III/1: 12 bulan dalam program. Waktu di bengkel juga dihitung, tetapi tidak termasuk di sini.',
      secondEngineer: 'STCW III/2: 12 bulan sebagai perwira mesin.',
      chiefEngineer:
        'STCW III/2: 36 bulan sebagai perwira mesin, atau 24 jika 12 di antaranya sebagai masinis II.',
      deckWatchRating: 'STCW II/4: 6 bulan di dek.',
      engineWatchRating: 'STCW III/4: 6 bulan di kamar mesin.',
      ableSeafarerDeck: 'STCW II/5: 18 bulan di dek setelah sertifikat rating jaga terbit.',
      ableSeafarerEngine: 'STCW III/5: 12 bulan di kamar mesin setelah sertifikat rating jaga terbit.',
      competencyRevalidation:
        'STCW A-I/11: 12 bulan dalam 5 tahun terakhir, atau 3 bulan dalam 6 bulan terakhir, pada tugas yang sesuai dengan sertifikat. Kursus adalah jalur lain.',
      tankerRevalidation:
        'STCW A-I/11: 3 bulan di jenis tanker itu dalam 5 tahun terakhir. Kursus adalah jalur lain.',
    },
  },
};
