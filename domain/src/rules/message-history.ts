import type { Message } from '../schemas/message';

type SequencedMessage = Pick<Message, 'sequence' | 'readAt' | 'acknowledgedAt'>;

/**
 * Joins pages and live events of one thread into a history, newest first, with each message once. It ends at
 * the first gap in `sequence`, so that loading earlier messages fills the gap.
 */
export function mergeMessages<Item extends SequencedMessage>(messages: readonly Item[]): Item[] {
  const messagesBySequence = new Map<number, Item>();
  let newestSequence = 0;
  for (const message of messages) {
    const otherCopy = messagesBySequence.get(message.sequence);
    // These times are set once, so the copy that has one is the newer.
    const readAt = message.readAt ?? otherCopy?.readAt ?? null;
    const acknowledgedAt = message.acknowledgedAt ?? otherCopy?.acknowledgedAt ?? null;
    messagesBySequence.set(message.sequence, { ...message, readAt, acknowledgedAt });
    newestSequence = Math.max(newestSequence, message.sequence);
  }

  const history: Item[] = [];
  let nextMessage = messagesBySequence.get(newestSequence);
  while (nextMessage) {
    history.push(nextMessage);
    nextMessage = messagesBySequence.get(nextMessage.sequence - 1);
  }
  return history;
}
