export const career = {
  availability: {
    availableFrom: 'Готовність з',
    nearestAirport: 'Найближчий аеропорт',
  },
  printouts: {
    cvIntroduction: 'Збережений профіль, документи та плавстаж у PDF для будь-якого крюїнгу.',
    shareCv: 'Надіслати резюме',
    pack: 'Пакет PDF',
    packIntroduction: 'Виберіть документи, щоб надіслати їх одним PDF зі змістом і сканами.',
    selectAll: 'Вибрати всі',
    pageCount: 'Сканів: {{total}}',
    notSynced: 'Ще не синхронізовано',
    sharePack: 'Надіслати PDF',
  },
  spreadsheet: {
    import: 'Імпорт',
    export: 'Експорт',
    introductionTitle: 'Імпорт із таблиці',
    introduction:
      'Виберіть файл CSV або XLSX зі стовпцями Company, Rank, Vessel Name, Vessel Type, Sign On і Sign Off. Перед збереженням ви побачите попередній перегляд.',
    chooseFile: 'Вибрати файл',
    dateQuestion: 'Що означає {{date}} у цьому файлі?',
    dayFirst: 'Спочатку день',
    monthFirst: 'Спочатку місяць',
    previewTitle: 'Ще нічого не збережено',
    newRows: 'Нових записів: {{total}}',
    duplicateRows: 'Уже є, буде пропущено: {{total}}',
    badRows: 'Рядків із помилками, які не буде збережено: {{total}}',
    row: 'Рядок {{rowNumber}}',
    imported: 'Додано записів: {{total}}',
  },
  currentShip: {
    toSignOff: 'До списання',
    overdue: 'Понад план списання',
    planSignOff: 'Вкажіть планове списання',
    lapsing: 'Спливають до списання',
    limitWarning: 'MLC 2006 дозволяє {{months}} місяців на борту поспіль. Для вас останній день — {{date}}.',
  },
  checklist: {
    title: 'Чекліст',
    introduction:
      'Документи, звичні для вашої посади. Судно чи компанія можуть вимагати більше. Торкніться відсутнього, щоб сфотографувати його.',
    missing: 'Немає',
  },
  renewal: {
    section: 'Поновлення',
    renew: 'Поновити',
    explanation: 'Поновлення — це новий документ. Старий залишається в архіві.',
    replaces: 'Замінює',
    replacedBy: 'В архіві, замінено на',
    archived: 'В архіві',
    archivedHint: 'Архівний документ не надсилає нагадувань і не показується на головній.',
    printedDateHint: 'Нижче — звичайний строк дії. Чинною завжди є надрукована дата.',
    suggestedLead: 'Довге поновлення: за {{days}} днів',
  },
  progress: {
    method: 'Підрахунок місяців',
    methods: {
      thirtyDays: 'Дні ÷ 30',
      calendar: 'Календарний',
    },
    methodRules: {
      thirtyDays: 'Кожні 30 днів — місяць, як в Австралії та Швеції.',
      calendar:
        'Місяць закінчується напередодні числа посадки, а 30 залишкових днів дають ще один, як у Великій Британії. Якщо такого числа в місяці немає, береться його останній день.',
    },
    nextTicket: 'Наступний диплом: {{ticket}}',
    revalidation: 'Підтвердження: {{ticket}}',
    enough: 'Орієнтовно: плавстажу достатньо',
    remaining: 'Орієнтовно: ще {{duration}}',
    window: 'за останні {{months}} місяців',
    explain: 'Правило і що зараховано',
    disclaimer: 'Ваша держава додає власні правила, курси та іспити.',
    rules: {
      deckWatchOfficer: 'STCW II/1: 12 місяців кадетом за програмою або 36 місяців у палубній команді.',
      chiefMate: 'STCW II/2: 12 місяців вахтовим помічником.',
      master:
        'STCW II/2: 36 місяців вахтовим помічником чи вище або 24, якщо 12 із них — старшим помічником.',
      engineWatchOfficer:
        'STCW III/1: 12 місяців за програмою. Час у майстерні теж зараховується, але тут його немає.',
      secondEngineer: 'STCW III/2: 12 місяців механіком.',
      chiefEngineer: 'STCW III/2: 36 місяців механіком або 24, якщо 12 із них — другим механіком.',
      deckWatchRating: 'STCW II/4: 6 місяців у палубній команді.',
      engineWatchRating: 'STCW III/4: 6 місяців у машинній команді.',
      ableSeafarerDeck: 'STCW II/5: 18 місяців у палубній команді після видачі свідоцтва вахтового матроса.',
      ableSeafarerEngine:
        'STCW III/5: 12 місяців у машинній команді після видачі свідоцтва вахтового моториста.',
      competencyRevalidation:
        'STCW A-I/11: 12 місяців за останні 5 років або 3 місяці за останні 6 на посаді, що відповідає диплому. Інший шлях — курси.',
      tankerRevalidation:
        'STCW A-I/11: 3 місяці на танкері такого типу за останні 5 років. Інший шлях — курси.',
    },
  },
};
