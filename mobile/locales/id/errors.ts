import { GIBIBYTE, LIMITS, MEBIBYTE } from '@berthbook/domain/limits';

export const errors = {
  errors: {
    required: 'Wajib diisi.',
    invalid_value: 'Nilai ini tidak dapat diterima.',
    invalid_characters: 'Hapus karakter kontrol tersembunyi dari teks ini.',
    line_too_long: `Maksimal ${LIMITS.lineLength} karakter.`,
    description_too_long: `Maksimal ${LIMITS.descriptionLength} karakter.`,
    summary_too_long: `Maksimal ${LIMITS.summaryLength} karakter.`,
    invalid_date: 'Masukkan tanggal yang benar, misalnya 14 Mar 2027.',
    ambiguous_date: 'Tanggal dan bulan bisa tertukar. Tulis bulan dengan huruf, misalnya 3 Apr 2027.',
    invalid_quantity: 'Masukkan bilangan bulat dari 1 sampai 999999.',

    invalid_email: 'Masukkan alamat email, misalnya nama@example.com.',
    email_taken: 'Alamat email ini sudah terdaftar. Silakan masuk.',
    password_too_short: `Gunakan minimal ${LIMITS.passwordMinLength} karakter.`,
    password_too_long: `Kata sandi maksimal ${LIMITS.passwordMaxLength} karakter.`,
    password_too_common: 'Kata sandi ini terlalu umum dan mudah ditebak. Pilih yang lain.',
    terms_not_accepted: 'Setujui syarat penggunaan untuk melanjutkan.',
    invalid_credentials: 'Alamat email atau kata sandi salah.',

    wrong_password: 'Ini bukan kata sandi Anda saat ini.',
    invalid_code_format: `Masukkan kode ${LIMITS.codeLength} digit dari email.`,
    code_invalid: 'Kode ini salah atau sudah kedaluwarsa. Periksa lagi, atau minta kode baru.',
    document_number_required:
      'Untuk membuktikan bahwa akun ini milik Anda, masukkan nomor salah satu dokumennya.',
    document_number_wrong: 'Tidak ada dokumen dengan nomor ini di akun ini.',

    invalid_phone: 'Masukkan nomor lengkap dengan kode negara, misalnya +62 812 5550 0100.',
    birth_date_in_future: 'Tanggal lahir tidak boleh di masa depan.',
    too_many_languages: `Cantumkan maksimal ${LIMITS.languageCount} bahasa.`,

    invalid_alert_lead: `Masukkan jumlah hari dari 0 sampai ${LIMITS.alertLeadDays}.`,
    expiry_before_issue: 'Tanggal habis berlaku tidak boleh sebelum tanggal terbit.',
    document_limit: `Anda sudah mencapai batas ${LIMITS.documentsPerSeafarer} dokumen.`,
    page_limit: `Satu dokumen memuat maksimal ${LIMITS.pagesPerDocument} halaman.`,

    invalid_imo_format: 'Nomor IMO terdiri dari tujuh digit, misalnya IMO 9319466.',
    invalid_imo_check_digit: 'Digit pemeriksa nomor IMO ini tidak cocok. Periksa apakah ada salah ketik.',
    sign_off_before_sign_on: 'Sign off tidak boleh sebelum sign on.',
    open_assignment_exists:
      'Hanya satu penugasan yang boleh tanpa tanggal sign off. Isi dulu sign off kapal yang lain.',
    assignment_limit: `Anda sudah mencapai batas ${LIMITS.assignmentsPerSeafarer} penugasan.`,

    file_missing: 'Tidak ada file yang terkirim, atau file kosong.',
    file_too_large: `File ini lebih besar dari ${LIMITS.fileBytes / MEBIBYTE} MB.`,
    file_type_unsupported: 'File ini bukan JPEG, PNG, WebP, HEIC, atau PDF.',
    file_corrupt: 'File ini rusak atau tidak lengkap sehingga tidak bisa dibaca.',
    file_encrypted: 'PDF ini dikunci dengan kata sandi. Gunakan salinan yang tidak terkunci.',
    image_required: 'Pilih gambar: JPEG, PNG, WebP, atau HEIC.',
    image_too_large: `Gambar ini lebih besar dari ${LIMITS.imagePixels / 1_000_000} megapiksel.`,
    storage_limit: `Scan Anda sudah mencapai batas ${LIMITS.storageBytesPerSeafarer / GIBIBYTE} GB.`,
    upload_checksum_mismatch: 'Scan ini rusak saat dikirim. Kirim lagi.',
    upload_incomplete: 'Scan ini belum diterima seluruhnya. Coba lagi.',
    upload_offset_conflict: 'Scan ini sedang dikirim. Coba lagi.',
    upload_limit: `Ada ${LIMITS.unfinishedUploadsPerSeafarer} scan yang baru terkirim sebagian. Scan ini harus menunggu.`,

    join_code_unknown: 'Tidak ada perusahaan dengan kode ini. Tanyakan kepada perusahaan.',
    already_member: 'Anda sudah bergabung dengan perusahaan ini.',
    already_requested: 'Anda sudah meminta bergabung dengan perusahaan ini.',
    default_account_required: 'Akun bawaan tidak bisa ditinggalkan.',
    status_changed: 'Statusnya sudah berubah, jadi ini tidak bisa dilakukan lagi.',
    company_not_approved: 'Perusahaan Anda harus disetujui dulu untuk melakukan ini.',
    already_staff: 'Orang ini sudah menjadi staf Anda.',
    last_admin: 'Perusahaan perlu minimal satu admin. Jadikan orang lain admin terlebih dahulu.',
    invitation_invalid: 'Undangan ini sudah kedaluwarsa, sudah dipakai, atau untuk alamat email lain.',

    job_description_too_long: `Keterangan maksimal ${LIMITS.jobDescriptionLength} karakter.`,
    invalid_duration: `Masukkan jumlah bulan dari 1 sampai ${LIMITS.jobDurationMonths}.`,
    invalid_pay: 'Masukkan jumlah bulat, misalnya 4200.',
    invalid_currency: 'Masukkan kode mata uang tiga huruf, misalnya USD.',
    invalid_months: `Masukkan jumlah bulan dari 0 sampai ${LIMITS.requiredMonths}.`,
    too_many_requirements: `Minta paling banyak ${LIMITS.requiredDocuments} dokumen.`,
    invitation_limit: `Perusahaan dapat mengundang ${LIMITS.crewInvitationsPerDay} alamat per hari.`,
    job_closed: 'Lowongan ini sudah ditutup.',
    already_applied: 'Anda sudah melamar lowongan ini.',

    message_too_long: `Satu pesan maksimal ${LIMITS.messageLength} karakter.`,
    thread_read_only: 'Percakapan ini hanya bisa dibaca.',
    attachment_limit: `Lampiran perusahaan Anda sudah mencapai batas ${LIMITS.attachmentBytesPerCompany / GIBIBYTE} GB.`,

    pack_too_large: `Paket dokumen maksimal ${LIMITS.documentPackBytes / MEBIBYTE} MB. Pilih lebih sedikit dokumen.`,

    spreadsheet_too_large: `Spreadsheet ini lebih besar dari ${LIMITS.spreadsheetBytes / MEBIBYTE} MB, atau ${LIMITS.spreadsheetUnpackedBytes / MEBIBYTE} MB setelah diekstrak. Salin masa layar Anda ke file baru.`,
    spreadsheet_row_limit: `Spreadsheet ini berisi lebih dari ${LIMITS.spreadsheetRows} baris, atau sel yang jauh di luar tabel. Salin masa layar Anda ke file baru.`,
    spreadsheet_unreadable:
      'Ini bukan file XLSX atau CSV dalam UTF-8. Buka di aplikasi spreadsheet, lalu simpan sebagai XLSX atau “CSV UTF-8”.',
    spreadsheet_format_unsupported:
      'File XLS, ODS, dan file berkata sandi tidak bisa dibaca. Simpan salinannya sebagai XLSX atau “CSV UTF-8” tanpa kata sandi.',
    spreadsheet_header_missing:
      'Judul kolom tidak ditemukan. Gunakan file CSV atau XLSX dengan judul berikut: Company, Rank, Vessel Name, Vessel Type, Signed On, Signed Off.',
    import_column_missing: 'Kolom ini tidak ada. Tambahkan, atau pakai judul ini pada kolom yang sesuai.',
    import_columns_conflict:
      'Kolom lain berisi nilai berbeda untuk ini. Ganti nama atau hapus salah satunya.',
    import_date_order_mismatch:
      'Urutan tanggal dan bulan di sini terbalik. Tulis bulan dengan huruf, misalnya 14 Mar 2027.',
    import_power_not_kw: 'Ini tenaga kuda. Isi daya dalam kW (1 BHP sekitar 0,746 kW).',
    import_power_column_skipped:
      'Kolom ini dilewati karena mungkin berisi tenaga kuda. Isi daya mesin di kolom berjudul “kW”.',
    import_sheet_skipped:
      'Hanya lembar pertama berisi masa layar yang dibaca. Simpan lembar ini sebagai file tersendiri, lalu impor.',
    import_quote_unbalanced:
      'Tanda kutip di baris ini tidak berpasangan, sehingga baris di bawahnya mungkin ikut hilang. Hapus tanda itu.',
    import_surplus_cells:
      'Sel di baris ini lebih banyak daripada judul kolom. Periksa koma atau titik koma di dalam nilai.',
    import_not_assignment: 'Hanya satu sel yang terisi di baris ini, jadi tidak dibaca sebagai penugasan.',
    import_differs_from_saved:
      'Kapal dan tanggal sign on ini sudah tersimpan dengan jabatan atau sign off lain. Ubah penugasan tersebut.',

    validation_failed: 'Beberapa isian perlu diperbaiki.',
    malformed_request: 'Isi permintaan tidak bisa dibaca.',
    body_too_large: `Permintaan lebih besar dari ${LIMITS.jsonBodyBytes / MEBIBYTE} MB.`,
    unauthorized: 'Masuk untuk melanjutkan.',
    forbidden: 'Anda tidak diizinkan melakukan ini.',
    not_found: 'Data ini tidak ditemukan.',
    record_deleted: 'Data ini sudah dihapus.',
    id_conflict: 'Data ini sudah disimpan dengan rincian lain.',
    stale_update: 'Data ini diubah di perangkat lain.',
    rate_limited: 'Terlalu banyak percobaan. Coba lagi nanti.',
    internal_error: 'Terjadi kesalahan di pihak kami. Coba lagi.',
    offline: 'Anda sedang offline',

    storage_full:
      'Tidak tersimpan: perangkat penuh, atau sistem menghapus file yang dipilih. Kosongkan ruang, lalu coba lagi.',
    scans_held: 'Scan ini belum ada di perangkat, dan transfer scan sedang ditunda.',
    unexpected: 'Tidak berhasil. Coba lagi.',
    camera_denied:
      'Berthbook tidak diizinkan memakai kamera. Izinkan di pengaturan perangkat, atau pilih dari galeri.',
  },
};
