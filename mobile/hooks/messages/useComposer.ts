import { useUnsavedChangesGuard } from '@/hooks/form/useUnsavedChangesGuard';
import { useAction, type Action } from '@/hooks/useAction';
import { useSessionScope } from '@/lib/session-context';
import { ApiError } from '@berthbook/client/api-error';
import { messageDraftSchema, type MessageDraft } from '@berthbook/domain/schemas/message';
import { useRef, useState } from 'react';

type Category = MessageDraft['category'];

interface Composer {
  body: string;
  category: Category;
  setBody: (body: string) => void;
  setCategory: (category: Category) => void;
  sendAction: Action;
}

export function useComposer(threadId: string): Composer {
  const { device, sendMessage } = useSessionScope();
  const [body, setBody] = useState('');
  const [category, setCategory] = useState<Category>('general');
  const [isErrorDismissed, setIsErrorDismissed] = useState(false);
  const unconfirmedDraftRef = useRef<MessageDraft | null>(null);
  useUnsavedChangesGuard(body.trim() !== '');

  const sendAction = useAction(async () => {
    setIsErrorDismissed(false);
    const result = messageDraftSchema.safeParse({ category, body });
    if (!result.success)
      throw new ApiError(422, { code: 'validation_failed', message: result.error.issues[0]?.message ?? '' });

    // The same draft keeps its id, so sending it again after a lost acknowledgement makes no duplicate.
    const previousDraft = unconfirmedDraftRef.current;
    const isResend = previousDraft?.body === result.data.body && previousDraft.category === category;
    const draft = { ...result.data, id: isResend ? previousDraft.id : device.generateId() };
    unconfirmedDraftRef.current = draft;
    await sendMessage({ ...draft, threadId });
    unconfirmedDraftRef.current = null;
    // Keeps what was typed while the message was in flight.
    setBody((latestBody) =>
      latestBody.startsWith(body) ? latestBody.slice(body.length).trimStart() : latestBody,
    );
  });

  function editBody(text: string): void {
    setBody(text);
    if (sendAction.errorMessage) setIsErrorDismissed(true);
  }

  const errorMessage = isErrorDismissed ? null : sendAction.errorMessage;
  return { body, category, setBody: editBody, setCategory, sendAction: { ...sendAction, errorMessage } };
}
