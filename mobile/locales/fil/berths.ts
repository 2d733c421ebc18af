export const berths = {
  fit: {
    title: 'Akma ka ba',
    ready: 'Handa',
    gaps: 'Kulang: {{total}}',
    met: 'Mga natugunan: {{total}}',
    explanation:
      'Dapat umabot ang mga dokumento sa dulo ng kontrata, at anim na buwan pa ang pasaporte. I-tap ang kulang para ayusin, o mag-apply pa rin.',
  },
  fitReasons: {
    documentHeld: '{{subject}}',
    documentMissing: 'Wala pang {{subject}}',
    documentLapses: 'Hanggang {{date}} lang ang {{subject}}',
    rankService: 'Mga buwan bilang {{subject}}: {{servedMonths}} sa {{requiredMonths}}',
    vesselService: 'Mga buwan sa {{subject}}: {{servedMonths}} sa {{requiredMonths}}',
    available: 'Libre sa petsa ng pagsampa',
    onBoard: 'Sakay ng {{subject}} hanggang {{date}}',
    onBoardOpenEnded: 'Sakay ng {{subject}}, wala pang petsa ng sign-off',
    availableLater: 'Available mula {{date}}',
    accepted: 'Tinanggap na para sa {{subject}}',
  },
  offers: {
    accept: 'Tanggapin ang alok',
    decline: 'Tanggihan ang alok',
    acceptMessage:
      'Malalaman ng {{accountName}} na tinatanggap mo ang puwestong ito. Mananatili kang miyembro, at makikita nila ang rekord mo, hanggang umalis ka.',
    addAssignment: 'Idagdag sa sea service ko',
    assignmentAdded: 'Naidagdag sa mga assignment mo',
  },
  openings: {
    record: 'Huling binuksan ang rekord',
    scans: 'Huling binuksan ang scan',
    never: 'Hindi pa',
  },
  invitation: {
    title: 'Imbitasyon',
    explanation:
      'Inimbitahan ng kumpanyang ito ang {{email}} na sumali. Kapag tinanggap mo, makikita agad nila ang profile, dokumento at sea service mo hanggang umalis ka.',
    accept: 'Tanggapin ang imbitasyon',
  },
};
