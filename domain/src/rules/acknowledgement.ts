import type { Message, MessageCategory } from '../schemas/message';

export const ACKNOWLEDGEABLE_CATEGORIES: MessageCategory[] = ['assignment', 'travel'];

export function requiresAcknowledgement({
  senderRole,
  category,
}: Pick<Message, 'senderRole' | 'category'>): boolean {
  return senderRole === 'company' && ACKNOWLEDGEABLE_CATEGORIES.includes(category);
}
