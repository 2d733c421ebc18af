import { useFeedback } from '@/hooks/useFeedback';
import { useSessionScope } from '@/lib/session-scope';
import { formatCount } from '@berthbook/domain/english-format';
import type { CrewMember } from '@berthbook/domain/schemas/crew';
import type { CompanyMessage } from '@berthbook/domain/schemas/message';

export type Recipient = Pick<CrewMember, 'userId' | 'fullName'>;

export function useSendToMembers(recipients: Recipient[]): (message: CompanyMessage) => Promise<void> {
  const { api } = useSessionScope();
  const { showToast } = useFeedback();

  async function broadcastMessage(message: CompanyMessage): Promise<void> {
    const userIds = recipients.map(({ userId }) => userId);
    const { updatedIds, skippedIds } = await api.broadcastMessage({ ...message, userIds });
    const summary = `Sent to ${formatCount(updatedIds.length, 'member')}`;
    const skippedNames = recipients
      .filter(({ userId }) => skippedIds.includes(userId))
      .map(({ fullName }) => fullName);
    if (skippedNames.length === 0) showToast(summary);
    else
      showToast(`${summary}. Not sent to ${skippedNames.join(', ')}, whose membership has ended.`, 'error');
  }

  return async (message) => {
    const [recipient] = recipients;
    if (!recipient || recipients.length > 1) return broadcastMessage(message);
    // A broadcast skips a former member, whereas this request rejects, which keeps the draft.
    await api.sendMessage(recipient.userId, message);
    showToast('Message sent');
  };
}
