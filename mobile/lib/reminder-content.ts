import type { Reminder } from '@/services/reminders/reminder-service';
import type { DialogContent } from '@/store/feedback-store';
import type { ExpiringDocument } from '@/sync/reminder-reconciler';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { getDocumentStatus } from '@berthbook/domain/rules/document-status';
import type { DatedReminder } from '@berthbook/domain/rules/reminders';
import type { TFunction } from 'i18next';
import { createDateFormat } from './date-format';

function describeExpiry(t: TFunction, document: ExpiringDocument, today: IsoDate): string {
  const isExpired = getDocumentStatus(document, today) === 'expired';
  return t(isExpired ? 'reminders.expiredOn' : 'reminders.expiresOn', {
    title: document.title,
    date: createDateFormat(t).formatDate(document.expiryDate),
  });
}

export function formatNotification(
  t: TFunction,
  { document, date }: DatedReminder<ExpiringDocument>,
): Pick<Reminder, 'title' | 'body'> {
  return {
    title: t(date === document.expiryDate ? 'reminders.expiryDayTitle' : 'reminders.leadTitle'),
    body: describeExpiry(t, document, date),
  };
}

export function formatOverdueDialog(
  t: TFunction,
  documents: readonly ExpiringDocument[],
  today: IsoDate,
): DialogContent {
  return {
    title: t('reminders.dueTitle', { count: documents.length }),
    message: documents.map((document) => describeExpiry(t, document, today)).join('\n'),
    confirmLabel: t('reminders.open', { count: documents.length }),
    cancelLabel: t('common.close'),
  };
}
