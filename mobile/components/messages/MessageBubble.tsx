import { ActionButton } from '@/components/ui/ActionButton';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { mergeClasses } from '@/components/ui/merge-classes';
import { NavyBlock } from '@/components/ui/PaletteScope';
import { Text } from '@/components/ui/Text';
import { useMessageText } from '@/hooks/messages/useMessageText';
import { useAction } from '@/hooks/useAction';
import { useDateFormat } from '@/hooks/useDateFormat';
import { requiresAcknowledgement } from '@berthbook/domain/rules/acknowledgement';
import type { Message } from '@berthbook/domain/schemas/message';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentButton } from './AttachmentButton';
import { CategoryTag } from './CategoryTag';

interface MessageBubbleProps {
  message: Message;
  onAcknowledge: (messageId: string) => Promise<void>;
}

function Acknowledgement({ message, onAcknowledge }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const action = useAction(() => onAcknowledge(message.id));
  if (message.acknowledgedAt)
    return <Badge icon={CheckCheck} tone="success" label={t('messages.acknowledged')} />;
  return <ActionButton icon={Check} label={t('messages.acknowledge')} action={action} />;
}

export function MessageBubble({ message, onAcknowledge }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const { senderRole, senderName, attachment, jobId } = message;
  const isOwn = senderRole === 'seafarer';
  const details = [
    senderName,
    formatTime(message.sentAt),
    isOwn && t(message.readAt ? 'messages.read' : 'messages.sent'),
  ];

  const content = (
    <>
      <CategoryTag category={message.category} />
      <Text selectable>{useMessageText(message)}</Text>
      {attachment && <AttachmentButton attachment={attachment} />}
      {jobId ? (
        <Button variant="secondary" icon={Briefcase} label={t('messages.viewJob')} href={`/jobs/${jobId}`} />
      ) : null}
      {requiresAcknowledgement(message) && (
        <Acknowledgement message={message} onAcknowledge={onAcknowledge} />
      )}
      <Text variant="detail" className="text-xs">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </>
  );

  if (isOwn) return <NavyBlock className="ml-8 gap-2 p-3">{content}</NavyBlock>;
  return (
    <Card className={mergeClasses('gap-2 p-3', senderRole === 'system' ? 'bg-inset' : 'mr-8')}>
      {content}
    </Card>
  );
}
