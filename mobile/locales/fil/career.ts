export const career = {
  availability: {
    availableFrom: 'Available mula',
    nearestAirport: 'Pinakamalapit na paliparan',
  },
  printouts: {
    cvIntroduction:
      'Ang naka-save mong profile, dokumento at sea service bilang PDF para sa alinmang crewing office.',
    shareCv: 'Ibahagi ang CV',
    pack: 'PDF pack',
    packIntroduction: 'Pumili ng mga dokumentong ipapadala bilang iisang PDF, na may talaan at mga scan.',
    selectAll: 'Piliin lahat',
    pageCount: 'Mga scan: {{total}}',
    notSynced: 'Hindi pa naka-sync',
    sharePack: 'Ibahagi ang PDF',
  },
  spreadsheet: {
    import: 'I-import',
    export: 'I-export',
    introductionTitle: 'Mag-import mula sa spreadsheet',
    introduction:
      'Pumili ng CSV o XLSX na may mga column na Company, Rank, Vessel Name, Vessel Type, Sign On at Sign Off. May preview bago mag-save.',
    chooseFile: 'Pumili ng file',
    dateQuestion: 'Ano ang ibig sabihin ng {{date}} sa file na ito?',
    dayFirst: 'Araw muna',
    monthFirst: 'Buwan muna',
    previewTitle: 'Wala pang naka-save',
    newRows: 'Mga bagong assignment: {{total}}',
    duplicateRows: 'Naroon na, kaya lalaktawan: {{total}}',
    badRows: 'Mga row na may problema at hindi ise-save: {{total}}',
    row: 'Row {{rowNumber}}',
    imported: 'Mga naidagdag na assignment: {{total}}',
  },
  currentShip: {
    toSignOff: 'Bago mag-sign off',
    overdue: 'Lampas sa planong sign-off',
    planSignOff: 'Ilagay ang planong sign-off',
    lapsing: 'Hindi aabot sa sign-off',
    limitWarning:
      'Hanggang {{months}} buwang tuloy-tuloy sa barko ang pinapayagan ng MLC 2006. Para sa iyo, hanggang {{date}} iyon.',
  },
  checklist: {
    title: 'Checklist',
    introduction:
      'Ang mga karaniwang dokumento para sa ranggo mo. Maaaring humingi pa ang barko o kumpanya. I-tap ang kulang para kunan ng litrato.',
    missing: 'Kulang',
  },
  renewal: {
    section: 'Pag-renew',
    renew: 'I-renew',
    explanation: 'Bagong dokumento ang renewal. Itinatabi sa archive ang luma.',
    replaces: 'Kapalit ng',
    noExpiryWarning:
      'May petsa ng pag-expire ang lumang dokumento. Kung wala nito ang bago, wala kang matatanggap na paalala.',
    replacedBy: 'Naka-archive, at pinalitan ng',
    archived: 'Naka-archive',
    archivedHint: 'Walang paalala ang naka-archive na dokumento at hindi ito lalabas sa Home.',
    printedDateHint: 'Nasa ibaba ang karaniwang bisa. Ang nakalimbag na petsa ang laging masusunod.',
    suggestedLead: 'Matagal i-renew: gawing {{days}} araw',
  },
  progress: {
    method: 'Pagbilang ng buwan',
    methods: {
      thirtyDays: 'Araw ÷ 30',
      calendar: 'Kalendaryo',
    },
    methodRules: {
      thirtyDays: 'Isang buwan ang bawat 30 araw, gaya sa Australia at Sweden.',
      calendar:
        'Nagtatapos ang buwan isang araw bago muling dumating ang petsa ng pagsampa, at isa pang buwan ang 30 sobrang araw, gaya sa UK. Kung wala ang petsang iyon sa buwan, ang huling araw nito ang gamit.',
    },
    nextTicket: 'Susunod na lisensya: {{ticket}}',
    revalidation: 'Revalidation ng {{ticket}}',
    enough: 'Tantiya: sapat na ang sea time mo',
    remaining: 'Tantiya: {{duration}} pa',
    window: 'sa huling {{months}} buwan',
    explain: 'Ang tuntunin at ang nabilang',
    disclaimer: 'May sariling tuntunin, kurso at pagsusulit pa ang bansa mo.',
    rules: {
      deckWatchOfficer: 'STCW II/1: 12 buwan bilang kadete sa programa, o kaya 36 na buwan sa deck.',
      chiefMate: 'STCW II/2: 12 buwan bilang watch officer.',
      master:
        'STCW II/2: 36 na buwan bilang watch officer o mas mataas, o 24 kung 12 rito ay bilang chief mate.',
      engineWatchOfficer:
        'STCW III/1: 12 buwan sa programa. Bilang din ang oras sa workshop, na hindi kasama rito.',
      secondEngineer: 'STCW III/2: 12 buwan bilang engineer officer.',
      chiefEngineer:
        'STCW III/2: 36 na buwan bilang engineer officer, o 24 kung 12 rito ay bilang second engineer.',
      deckWatchRating: 'STCW II/4: 6 na buwan sa deck.',
      engineWatchRating: 'STCW III/4: 6 na buwan sa makina.',
      ableSeafarerDeck: 'STCW II/5: 18 buwan sa deck matapos maibigay ang watch rating.',
      ableSeafarerEngine: 'STCW III/5: 12 buwan sa makina matapos maibigay ang watch rating.',
      competencyRevalidation:
        'STCW A-I/11: 12 buwan sa huling 5 taon, o 3 buwan sa huling 6, sa tungkuling akma sa sertipiko. Puwede rin ang kurso.',
      tankerRevalidation:
        'STCW A-I/11: 3 buwan sa ganoong uri ng tanker sa huling 5 taon. Puwede rin ang kurso.',
    },
  },
};
