import { useRef } from 'react';

/** Adds an `id` to the content. A failed attempt may have been stored, so a retry of the same content reuses it. */
export function useIdempotentSend<Content extends { id?: string }>(
  sendContent: (content: Content) => Promise<unknown>,
): (content: Content) => Promise<void> {
  const lastAttempt = useRef<{ contentKey: string; id: string }>(null);
  return async (content) => {
    const contentKey = JSON.stringify(content);
    if (lastAttempt.current?.contentKey !== contentKey) {
      lastAttempt.current = { contentKey, id: crypto.randomUUID() };
    }
    await sendContent({ ...content, id: lastAttempt.current.id });
    lastAttempt.current = null;
  };
}
