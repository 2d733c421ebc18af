import { useSchemaForm, type SchemaForm } from '@/hooks/form/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/form/useUnsavedChangesGuard';
import { useIdempotentSend } from '@/hooks/useIdempotentSend';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { useSessionScope } from '@/lib/session-scope';
import { noteCreateSchema, type Note, type NoteCreate } from '@berthbook/domain/schemas/application';
import { useEffect } from 'react';

const NOTES_QUERY_NAME = 'notes';

export function useNotes(applicationId: string): PagedList<Note> {
  const { api } = useSessionScope();
  return usePagedList({
    queryKey: [NOTES_QUERY_NAME, applicationId],
    fetchPage: () => api.listNotes(applicationId),
  });
}

export function useNoteForm(applicationId: string): SchemaForm<NoteCreate> {
  const { api, queryClient } = useSessionScope();
  const sendNote = useIdempotentSend((note: NoteCreate) => api.createNote(applicationId, note));
  const { form, submission } = useSchemaForm(noteCreateSchema, { body: '' }, async (note) => {
    await sendNote(note);
    await queryClient.invalidateQueries({ queryKey: [NOTES_QUERY_NAME, applicationId] });
  });

  const { isDirty, isSubmitSuccessful } = form.formState;
  useUnsavedChangesGuard(isDirty);
  useEffect(() => {
    if (isSubmitSuccessful) form.reset();
  }, [isSubmitSuccessful, form]);

  return { form, submission };
}
