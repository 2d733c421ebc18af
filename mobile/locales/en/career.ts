export const career = {
  availability: {
    availableFrom: 'Available from',
    nearestAirport: 'Nearest airport',
  },
  printouts: {
    cvIntroduction: 'Your saved profile, documents and sea service as a PDF for any crewing office.',
    shareCv: 'Share CV',
    pack: 'PDF pack',
    packIntroduction: 'Choose documents to send as one PDF, with an index and their scans.',
    selectAll: 'Select all',
    pageCount: 'Scans: {{total}}',
    notSynced: 'Not synced yet',
    sharePack: 'Share PDF',
  },
  spreadsheet: {
    import: 'Import',
    export: 'Export',
    introductionTitle: 'Import from a spreadsheet',
    introduction:
      'Choose a CSV or XLSX file with columns for company, rank, vessel name, vessel type, sign-on and sign-off. You see a preview before anything is saved.',
    chooseFile: 'Choose a file',
    dateQuestion: 'What does {{date}} mean in this file?',
    dayFirst: 'Day first',
    monthFirst: 'Month first',
    previewTitle: 'Nothing is saved yet',
    newRows: 'New assignments: {{total}}',
    duplicateRows: 'Already there, so skipped: {{total}}',
    badRows: 'Rows with a problem, which will not be saved: {{total}}',
    row: 'Row {{rowNumber}}',
    imported: 'Assignments added: {{total}}',
  },
  currentShip: {
    toSignOff: 'To sign-off',
    overdue: 'Past planned sign-off',
    planSignOff: 'Add your planned sign-off',
    lapsing: 'Lapsing before sign-off',
    limitWarning: 'MLC 2006 allows {{months}} months on board at a stretch. For you that ends on {{date}}.',
  },
  checklist: {
    title: 'Checklist',
    introduction:
      'The documents that are usual for your rank. A ship or company may ask for more. Tap a missing one to photograph it.',
    missing: 'Missing',
  },
  renewal: {
    section: 'Renewal',
    renew: 'Renew',
    explanation: 'A renewal is a new document. The old one is kept in the archive.',
    replaces: 'Replaces',
    noExpiryWarning:
      'The old document had an expiry date. Without one on the new document, you get no reminders.',
    replacedBy: 'Archived, and replaced by',
    archived: 'Archived',
    archivedHint: 'An archived document raises no reminders and stays off Home.',
    printedDateHint: 'The usual validity is offered below. The printed date always counts.',
    suggestedLead: 'Slow to renew: use {{days}} days',
  },
  progress: {
    method: 'Months counted by',
    methods: {
      thirtyDays: 'Days ÷ 30',
      calendar: 'Calendar',
    },
    methodRules: {
      thirtyDays: 'Every 30 days make a month, as in Australia and Sweden.',
      calendar:
        'A month ends the day before your joining date comes round, and 30 spare days make one more, as in the UK. If a month lacks that date, its last day stands in.',
    },
    nextTicket: 'Next ticket: {{ticket}}',
    revalidation: 'Revalidating {{ticket}}',
    enough: 'Estimate: you have the sea time',
    remaining: 'Estimate: {{duration}} to go',
    window: 'in the last {{months}} months',
    explain: 'The rule, and what counted',
    disclaimer: 'Your state adds its own rules, courses and exams.',
    rules: {
      deckWatchOfficer: 'STCW II/1: 12 months as a cadet in a programme, otherwise 36 months on deck.',
      chiefMate: 'STCW II/2: 12 months as a watch officer.',
      master: 'STCW II/2: 36 months as a watch officer or higher, or 24 if 12 of them were as chief mate.',
      engineWatchOfficer:
        'STCW III/1: 12 months in a programme. Workshop time also counts, and is not included here.',
      secondEngineer: 'STCW III/2: 12 months as an engineer officer.',
      chiefEngineer:
        'STCW III/2: 36 months as an engineer officer, or 24 if 12 of them were as second engineer.',
      deckWatchRating: 'STCW II/4: 6 months on deck.',
      engineWatchRating: 'STCW III/4: 6 months in the engine room.',
      ableSeafarerDeck: 'STCW II/5: 18 months on deck after the watch rating was issued.',
      ableSeafarerEngine: 'STCW III/5: 12 months in the engine room after the watch rating was issued.',
      competencyRevalidation:
        'STCW A-I/11: 12 months in the last 5 years, or 3 months in the last 6, in duties that fit the certificate. A course is another route.',
      tankerRevalidation:
        'STCW A-I/11: 3 months on that kind of tanker in the last 5 years. A course is another route.',
    },
  },
};
