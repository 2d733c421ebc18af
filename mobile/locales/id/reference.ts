export const reference = {
  resources: {
    helpSection: 'Siapa yang bisa membantu',
    organizations: {
      ISWAN: 'Bantuan gratis dan rahasia bagi pelaut dan keluarganya, siang dan malam',
      ITF: 'Inspektur serikat pekerja untuk gaji yang tidak dibayar, kontrak, dan penelantaran',
      IMO: 'Aturan STCW tentang pelatihan dan sertifikat',
    },
    introduction:
      'Ringkasan hak utama Anda menurut Konvensi Ketenagakerjaan Maritim (MLC 2006). Negara bendera atau kontrak Anda bisa memberi lebih.',
    rights: {
      recruitment: {
        heading: 'Tanpa biaya penempatan',
        text: 'Agen dilarang memungut biaya untuk mencarikan Anda pekerjaan atau membuat daftar hitam. Anda hanya membayar paspor, buku pelaut, dan sertifikat kesehatan wajib. Visa ditanggung pemilik kapal.',
      },
      agreement: {
        heading: 'Perjanjian tertulis',
        text: 'Anda berhak membaca perjanjian kerja laut (PKL) dan meminta nasihat sebelum menandatanganinya. Anda memegang satu naskah asli bertanda tangan, dan mendapat catatan masa kerja yang tidak menyebut gaji atau penilaian kerja Anda.',
      },
      wages: {
        heading: 'Gaji setiap bulan',
        text: 'Anda digaji paling sedikit sebulan sekali, disertai rinciannya, dan boleh mengirim sebagian atau seluruh gaji kepada keluarga.',
      },
      rest: {
        heading: 'Istirahat dan cuti',
        text: 'Anda mendapat istirahat minimal 10 jam dalam setiap 24 jam dan 77 jam dalam setiap 7 hari, serta cuti berbayar minimal 2,5 hari per bulan.',
      },
      repatriation: {
        heading: 'Pemulangan',
        text: 'Anda dipulangkan tanpa biaya saat kontrak berakhir. Anda tidak seharusnya bekerja di kapal lebih dari 11 bulan berturut-turut.',
      },
      care: {
        heading: 'Makanan dan perawatan medis',
        text: 'Makanan, air minum, dan perawatan medis di kapal gratis, dan Anda berhak menemui dokter di pelabuhan.',
      },
      complaints: {
        heading: 'Pengaduan',
        text: 'Anda boleh mengadu di kapal, ke negara bendera, atau ke inspektur di pelabuhan, dan tidak boleh dihukum karenanya.',
      },
    },
  },
  legal: {
    terms: {
      title: 'Syarat penggunaan',
      sections: {
        service: {
          heading: 'Layanan',
          text: 'Berthbook menyimpan profil, dokumen, dan riwayat berlayar pelaut, serta menghubungkan pelaut dengan perusahaan yang merekrut. Berthbook bukan pemberi kerja atau agen awak kapal, dan bukan pihak dalam kontrak apa pun yang Anda buat.',
        },
        records: {
          heading: 'Data Anda',
          text: 'Masukkan hanya data yang benar dan dokumen milik Anda sendiri, dan rahasiakan kata sandi Anda. Yang Anda masukkan tetap milik Anda. Simpan dokumen asli Anda: scan tidak menggantikannya.',
        },
        estimates: {
          heading: 'Pengingat dan perkiraan',
          text: 'Pengingat dan angka masa layar berasal dari tanggal yang Anda masukkan. Keduanya alat bantu, bukan keputusan resmi: otoritas maritim Anda yang menentukan apa yang diakui.',
        },
        companies: {
          heading: 'Perusahaan',
          text: 'Perusahaan hanya boleh memakai data pelaut untuk pengawakan, hanya boleh memasang lowongan yang nyata, dan dilarang meminta biaya dari pelaut. Pengelola layanan ini menyetujui setiap perusahaan dan dapat menangguhkannya.',
        },
        ending: {
          heading: 'Berhenti',
          text: 'Pelaut dapat meninggalkan perusahaan atau meminta penghapusan data kapan saja.',
        },
      },
    },
    privacy: {
      title: 'Kebijakan privasi',
      sections: {
        stored: {
          heading: 'Yang disimpan',
          text: 'Alamat email Anda, hash kata sandi Anda, dan yang Anda masukkan: profil, dokumen dan scan, riwayat berlayar, keanggotaan, lamaran, dan pesan. Data lokasi dan kamera dihapus dari gambar. Tidak ada iklan dan tidak ada pelacakan.',
        },
        access: {
          heading: 'Siapa yang melihat',
          text: 'Perusahaan hanya melihat data Anda selama keanggotaan Anda di sana aktif. Permintaan bergabung, yang juga dikirim saat Anda melamar lowongannya, memperlihatkan nama dan alamat email Anda. Setelah Anda keluar, perusahaan tetap menyimpan nama Anda, percakapan dengan Anda, hasil lamaran Anda, dan apa pun yang sudah diunduhnya. Perusahaan tidak pernah melihat keanggotaan atau lamaran Anda yang lain. Pengelola layanan ini menjalankan server yang menyimpan data Anda.',
        },
        transit: {
          heading: 'Saat dikirim dan di perangkat Anda',
          text: 'Data dienkripsi saat dikirim. Notifikasi push melewati Apple atau Google dan hanya menyebut nama perusahaan. Perangkat Anda sendiri menyimpan salinan untuk dipakai offline sampai Anda keluar. Komputer bersama tidak menyimpan apa pun setelah tab ditutup, kecuali scan yang belum terkirim.',
        },
        control: {
          heading: 'Kendali Anda',
          text: 'Di Pengaturan, pelaut dapat mengunduh semua data atau meminta penghapusan. Begitu penghapusan diminta, perusahaan langsung kehilangan akses, dan data serta scan Anda dihapus setelah {{days}} hari. Cadangan milik pengelola menyimpannya sampai cadangan itu kedaluwarsa.',
        },
      },
    },
  },
};
