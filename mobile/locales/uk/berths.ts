export const berths = {
  fit: {
    title: 'Ваша відповідність',
    ready: 'Готові',
    gaps: 'Бракує: {{total}}',
    met: 'Виконано вимог: {{total}}',
    explanation:
      'Документи мають діяти весь контракт, а паспорт — ще шість місяців. Торкніться пункту, щоб виправити, або подайте заявку й так.',
  },
  fitReasons: {
    documentHeld: '{{subject}}',
    documentMissing: 'Немає: {{subject}}',
    documentLapses: '{{subject}} діє лише до {{date}}',
    rankService: 'Місяців на посаді {{subject}}: {{servedMonths}} із {{requiredMonths}}',
    vesselService: 'Місяців на {{subject}}: {{servedMonths}} із {{requiredMonths}}',
    available: 'Вільні на дату посадки',
    onBoard: 'На борту {{subject}} до {{date}}',
    onBoardOpenEnded: 'На борту {{subject}}, дата списання невідома',
    availableLater: 'Готовність з {{date}}',
    accepted: 'Уже прийнято пропозицію {{subject}}',
  },
  offers: {
    accept: 'Прийняти пропозицію',
    decline: 'Відхилити пропозицію',
    acceptMessage:
      '{{accountName}} дізнається, що ви приймаєте цю посаду. Ви залишаєтеся в компанії, і вона бачить ваші дані, доки ви не вийдете.',
    addAssignment: 'Додати до плавстажу',
    assignmentAdded: 'Додано до вашого плавстажу',
  },
  openings: {
    record: 'Дані відкривали',
    scans: 'Скани відкривали',
    never: 'Ніколи',
  },
  invitation: {
    title: 'Запрошення',
    explanation:
      'Ця компанія запросила {{email}} приєднатися. Якщо ви погодитеся, вона одразу бачитиме ваш профіль, документи та плавстаж, доки ви не вийдете.',
    accept: 'Прийняти запрошення',
  },
};
