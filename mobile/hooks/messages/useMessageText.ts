import { NOTICE_TEXTS } from '@berthbook/domain/notices';
import type { Message } from '@berthbook/domain/schemas/message';
import { useTranslation } from 'react-i18next';

/** A notice that this version of the app does not know is shown in the server's English. */
export function useMessageText(message: Pick<Message, 'body' | 'notice'> | null): string {
  const { t } = useTranslation();
  if (!message?.notice) return message?.body ?? '';
  const { kind, ...values } = message.notice;
  return kind in NOTICE_TEXTS
    ? t(`notices.${kind as keyof typeof NOTICE_TEXTS}`, { accountName: '', jobTitle: '', ...values })
    : message.body;
}
