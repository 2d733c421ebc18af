import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/form/useUnsavedChangesGuard';
import { useIdempotentSend } from '@/hooks/useIdempotentSend';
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
  const sendMessageOnce = useIdempotentSend(sendMessage);

  async function uploadFileOnce(file: File): Promise<string> {
    if (lastUpload.current?.file !== file) {
      const { id } = await api.uploadAttachment(file);
      lastUpload.current = { file, id };
    }
    return lastUpload.current.id;
  }

  async function submitDraft({ file, ...draft }: MessageFormValues): Promise<void> {
    const content = { ...draft, attachmentId: file ? await uploadFileOnce(file) : undefined };
    await sendMessageOnce(content);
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
