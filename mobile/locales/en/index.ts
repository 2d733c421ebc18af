import { account } from './account';
import { assignments } from './assignments';
import { berths } from './berths';
import { career } from './career';
import { common } from './common';
import { documents } from './documents';
import { errors } from './errors';
import { hiring } from './hiring';
import { messages } from './messages';
import { profile } from './profile';
import { reference } from './reference';
import { reminders } from './reminders';
import { scanner } from './scanner';

export const en = {
  ...common,
  ...errors,
  ...account,
  ...profile,
  ...documents,
  ...scanner,
  ...reminders,
  ...assignments,
  ...career,
  ...berths,
  ...hiring,
  ...messages,
  ...reference,
};

export type Translation = typeof en;
