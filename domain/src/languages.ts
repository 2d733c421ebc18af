export const LANGUAGES = ['en', 'fil', 'id', 'uk'] as const;
export type Language = (typeof LANGUAGES)[number];
