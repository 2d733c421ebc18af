import { ButtonLink } from '@/components/ui/Button';
import { formatTime } from '@/lib/format';
import type { Message } from '@berthbook/domain/schemas/message';
import { Briefcase } from 'lucide-react';
import type { ReactElement } from 'react';
import { twJoin } from 'tailwind-merge';
import { AttachmentCard } from './AttachmentCard';
import { CategoryBadge } from './CategoryBadge';
import { DeliveryState } from './DeliveryState';

const SENDER_CLASSES = {
  seafarer: { item: 'items-start self-start', bubble: 'bg-card' },
  company: { item: 'items-end self-end', bubble: 'navy-block border-navy' },
  system: { item: 'items-center self-center', bubble: 'border-dashed text-center text-muted' },
};

interface MessageItemProps {
  message: Message;
  seafarerName: string;
}

export function MessageItem({ message, seafarerName }: MessageItemProps): ReactElement {
  const { senderRole, senderName, category, body, attachment, jobId, sentAt } = message;
  const senderLabels = { seafarer: seafarerName, company: senderName ?? 'Staff', system: 'Automatic notice' };
  const classes = SENDER_CLASSES[senderRole];
  return (
    <article className={twJoin('flex max-w-[85%] flex-col gap-1.5', classes.item)}>
      <p className="max-w-full text-xs text-muted">
        <bdi className="font-medium text-foreground">{senderLabels[senderRole]}</bdi> ·{' '}
        <time dateTime={sentAt}>{formatTime(sentAt)}</time>
      </p>
      <div className={twJoin('max-w-full space-y-2 border px-4 py-3', classes.bubble)}>
        <CategoryBadge category={category} />
        <p dir="auto" className="whitespace-pre-wrap leading-6 [unicode-bidi:plaintext]">
          {body}
        </p>
        {attachment && <AttachmentCard attachment={attachment} />}
        {jobId && (
          <ButtonLink
            to="/jobs"
            search={{ jobId }}
            isCompact
            variant="secondary"
            icon={Briefcase}
            label="View job"
          />
        )}
      </div>
      {senderRole === 'company' && <DeliveryState message={message} />}
    </article>
  );
}
