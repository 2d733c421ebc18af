export const messages = {
  notices: {
    welcome:
      'Вітаємо в Berthbook. Додайте документи та плавстаж, а потім приєднайтеся до своєї компанії за її кодом. Сюди надходитимуть новини про ваші запити й заявки.',
    membership_activated:
      'Компанія {{accountName}} прийняла ваш запит. Тепер вона бачить ваші дані, а ви можете писати тут її працівникам.',
    membership_declined: 'Компанія {{accountName}} відхилила ваш запит на приєднання.',
    membership_removed: 'Компанія {{accountName}} припинила ваше членство й більше не бачить ваших даних.',
    membership_lapsed:
      'Вашу останню заявку до {{accountName}} закрито, тож компанія більше не бачить ваших даних.',
    application_viewed: 'Компанія {{accountName}} переглянула вашу заявку на «{{jobTitle}}».',
    application_shortlisted: 'Компанія {{accountName}} внесла вас до шортлиста на «{{jobTitle}}».',
    application_offered:
      '{{accountName}} пропонує вам посаду {{jobTitle}}. Відкрийте вакансію, щоб прийняти або відхилити.',
    offer_retracted:
      '{{accountName}} відкликає пропозицію щодо {{jobTitle}}. Ви залишаєтеся у короткому списку.',
    berth_filled: '{{accountName}} закриває вакансію {{jobTitle}}. Дякуємо за заявку.',
    application_rejected: 'Компанія {{accountName}} відхилила вашу заявку на «{{jobTitle}}».',
  },
  messages: {
    emptyTitle: 'Повідомлень від компаній ще немає',
    emptyMessage:
      'Приєднайтеся до компанії, щоб отримувати повідомлення про поїздки та призначення й писати її працівникам.',
    categories: { general: 'Загальне', assignment: 'Призначення', travel: 'Поїздка', system: 'Системне' },
    unread_one: '{{count}} нове',
    unread_few: '{{count}} нові',
    unread_many: '{{count}} нових',
    unread_other: '{{count}} нового',
    readOnly: 'Лише читання',
    noticesOnly: 'Ці повідомлення надсилає Berthbook, відповісти на них не можна.',
    message: 'Повідомлення',
    placeholder: 'Ваше повідомлення',
    send: 'Надіслати',
    sent: 'Надіслано',
    read: 'Прочитано',
    loadEarlier: 'Показати попередні',
    acknowledge: 'Підтвердити',
    acknowledged: 'Підтверджено',
    viewJob: 'До вакансії',
    pushChannel: 'Повідомлення',
  },
};
