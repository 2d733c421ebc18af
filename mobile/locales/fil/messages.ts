export const messages = {
  notices: {
    welcome:
      'Maligayang pagdating sa Berthbook. Idagdag ang iyong mga dokumento at sea service, saka sumali sa kumpanya mo gamit ang code nito. Dito darating ang balita sa iyong mga request at application.',
    membership_activated:
      'Tinanggap ka ng {{accountName}}. Makikita na nito ang record mo, at puwede kang sumulat dito sa staff nito.',
    membership_declined: 'Tinanggihan ng {{accountName}} ang request mong sumali.',
    membership_removed:
      'Tinapos ng {{accountName}} ang membership mo at hindi na nito makikita ang record mo.',
    membership_lapsed:
      'Natapos na ang huli mong application sa {{accountName}}, kaya hindi na nito makikita ang record mo.',
    application_viewed: 'Tiningnan ng {{accountName}} ang application mo para sa {{jobTitle}}.',
    application_shortlisted: 'Isinama ka ng {{accountName}} sa shortlist para sa {{jobTitle}}.',
    application_offered:
      'Iniaalok sa iyo ng {{accountName}} ang puwestong {{jobTitle}}. Buksan ang trabaho para tanggapin o tanggihan.',
    offer_retracted: 'Binawi ng {{accountName}} ang alok para sa {{jobTitle}}. Nasa shortlist ka pa rin.',
    berth_filled: 'Napunan na ng {{accountName}} ang puwestong {{jobTitle}}. Salamat sa pag-apply.',
    application_rejected: 'Hindi na itutuloy ng {{accountName}} ang application mo para sa {{jobTitle}}.',
  },
  messages: {
    emptyTitle: 'Wala pang mensahe ng kumpanya',
    emptyMessage:
      'Sumali sa kumpanya para makatanggap ng mga abiso sa biyahe at sampa at makasulat sa staff nito.',
    categories: { general: 'Pangkalahatan', assignment: 'Sampa', travel: 'Biyahe', system: 'System' },
    unread_one: '{{count}} bago',
    unread_other: '{{count}} na bago',
    readOnly: 'Read-only',
    noticesOnly: 'Galing sa Berthbook ang mga abisong ito at hindi masasagot.',
    message: 'Mensahe',
    placeholder: 'Sumulat ng mensahe',
    send: 'Ipadala',
    sent: 'Naipadala',
    read: 'Nabasa',
    loadEarlier: 'Mga naunang mensahe',
    acknowledge: 'Kumpirmahin',
    acknowledged: 'Nakumpirma',
    viewJob: 'Tingnan ang trabaho',
    pushChannel: 'Mga mensahe',
  },
};
