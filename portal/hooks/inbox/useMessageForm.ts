import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/form/useUnsavedChangesGuard';
import { refetchInbox } from '@/lib/queries';
import { useSessionScope } from '@/lib/session-scope';
import { ERROR_MESSAGES } from '@berthbook/domain/errors';
import { LIMITS } from '@berthbook/domain/limits';
import { messageDraftSchema, type CompanyMessage } from '@berthbook/domain/schemas/message';
import { useEffect, useRef } from 'react';
import { z } from 'zod';

const messageFormSchema = messageDraftSchema.omit({ id: true }).extend({
  file: z.file().max(LIMITS.fileBytes, ERROR_MESSAGES.file_too_large).nullable(),
});
export type MessageFormValues = z.output<typeof messageFormSchema>;

export interface MessageForm extends SchemaForm<MessageFormValues> {
  hasDraft: boolean;
  confirmDiscard: () => Promise<boolean>;
}

export function useMessageForm(
  sendMessage: (message: CompanyMessage) => Promise<void>,
  initialBody = '',
): MessageForm {
  const { api, queryClient } = useSessionScope();
  const lastUpload = useRef<{ file: File; id: string }>(null);
  const lastAttempt = useRef<{ contentKey: string; id: string }>(null);

  async function uploadFileOnce(file: File): Promise<string> {
    if (lastUpload.current?.file !== file) {
      const { id } = await api.uploadAttachment(file);
      lastUpload.current = { file, id };
    }
    return lastUpload.current.id;
  }

  /** A failed attempt may have been stored, so a retry with the same `content` reuses its id. */
  function getMessageId(content: CompanyMessage): string {
    const contentKey = JSON.stringify(content);
    if (lastAttempt.current?.contentKey !== contentKey) {
      lastAttempt.current = { contentKey, id: crypto.randomUUID() };
    }
    return lastAttempt.current.id;
  }

  async function submitDraft({ file, ...draft }: MessageFormValues): Promise<void> {
    const content = { ...draft, attachmentId: file ? await uploadFileOnce(file) : undefined };
    await sendMessage({ ...content, id: getMessageId(content) });
    lastAttempt.current = null;
    void refetchInbox(queryClient);
  }

  const { form, submission } = useSchemaForm(
    messageFormSchema,
    { category: 'general', body: initialBody, file: null },
    submitDraft,
  );
  const { isDirty, isSubmitSuccessful } = form.formState;
  useEffect(() => {
    if (isSubmitSuccessful) form.reset();
  }, [isSubmitSuccessful, form]);

  const { confirmDiscard } = useUnsavedChangesGuard(isDirty);
  return { form, submission, hasDraft: isDirty, confirmDiscard };
}
