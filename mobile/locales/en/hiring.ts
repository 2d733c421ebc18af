export const hiring = {
  accounts: {
    status: { active: 'Active', pending: 'Pending', left: 'Left' },
    defaultHint:
      'Your default account. It brings you community vacancies, and no one reads your record through it.',
  },
  jobs: {
    emptyTitle: 'No open jobs',
    emptyMessage: 'Vacancies from the community and from companies that you join appear here.',
  },
  messages: {
    emptyTitle: 'No messages yet',
    emptyMessage: 'Join a company to get its travel and assignment notices and to write to its staff.',
  },
};
