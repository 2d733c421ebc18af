import { formatDateTime } from '@/lib/format';
import { requiresAcknowledgement } from '@berthbook/domain/rules/acknowledgement';
import type { Message } from '@berthbook/domain/schemas/message';
import { BadgeCheck, Check, CheckCheck, Clock, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { twJoin } from 'tailwind-merge';

function describeDelivery(message: Message): { Icon: LucideIcon; text: string; className: string } {
  const { readAt, acknowledgedAt } = message;
  if (acknowledgedAt) {
    return {
      Icon: BadgeCheck,
      text: `Acknowledged ${formatDateTime(acknowledgedAt)}`,
      className: 'text-success',
    };
  }
  const readText = readAt ? `Read ${formatDateTime(readAt)}` : 'Sent';
  if (requiresAcknowledgement(message)) {
    return { Icon: Clock, text: `${readText} · Not acknowledged`, className: 'text-warning' };
  }
  return { Icon: readAt ? CheckCheck : Check, text: readText, className: 'text-muted' };
}

export function DeliveryState({ message }: { message: Message }): ReactElement {
  const { Icon, text, className } = describeDelivery(message);
  return (
    <p className={twJoin('flex items-center gap-1 text-xs', className)}>
      <Icon size={14} />
      {text}
    </p>
  );
}
