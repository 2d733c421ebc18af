import { FieldFrame } from '@/components/form/FieldFrame';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { INPUT_CLASSES } from '@/components/ui/Input';
import { PanelSection } from '@/components/ui/PanelSection';
import { QueryGate } from '@/components/ui/QueryGate';
import { useNoteForm, useNotes } from '@/hooks/applications/useNotes';
import { formatDateTime } from '@/lib/format';
import type { Note } from '@berthbook/domain/schemas/application';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { twMerge } from 'tailwind-merge';

function NoteItem({ note: { authorName, body, createdAt } }: { note: Note }): ReactElement {
  return (
    <article className="space-y-1 bg-inset p-3">
      <p className="text-xs text-muted">
        <bdi className="font-medium text-foreground">{authorName}</bdi> ·{' '}
        <time dateTime={createdAt}>{formatDateTime(createdAt)}</time>
      </p>
      <p dir="auto" className="whitespace-pre-wrap leading-6">
        {body}
      </p>
    </article>
  );
}

function NoteForm({ applicationId }: { applicationId: string }): ReactElement {
  const { form, submission } = useNoteForm(applicationId);
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  return (
    <form noValidate onSubmit={submission.submitForm} className="space-y-3">
      <FieldFrame label="New note" hint="Only your company’s staff see notes." error={fieldState.error}>
        {(attributes) => (
          <div className="flex items-end gap-2">
            <textarea
              {...attributes}
              {...field}
              dir="auto"
              readOnly={submission.isSubmitting}
              className={twMerge(INPUT_CLASSES, 'max-h-64 min-w-0 resize-none py-2 [field-sizing:content]')}
            />
            <Button type="submit" variant="secondary" label="Add note" isBusy={submission.isSubmitting} />
          </div>
        )}
      </FieldFrame>
      {submission.errorMessage && <Banner severity="error">{submission.errorMessage}</Banner>}
    </form>
  );
}

export function ApplicationNotes({ applicationId }: { applicationId: string }): ReactElement {
  const list = useNotes(applicationId);
  return (
    <PanelSection title="Private notes">
      <QueryGate query={list}>
        {(notes) => notes.map((note) => <NoteItem key={note.id} note={note} />)}
      </QueryGate>
      <NoteForm applicationId={applicationId} />
    </PanelSection>
  );
}
