import { FieldFrame } from '@/components/form/FieldFrame';
import { Card } from '@/components/ui/Card';
import { INPUT_CLASSES } from '@/components/ui/Input';
import { useUnsavedChangesGuard } from '@/hooks/form/useUnsavedChangesGuard';
import { LIMITS } from '@berthbook/domain/limits';
import { invitationTextSchema } from '@berthbook/domain/schemas/crew-invitation';
import { ListChecks } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';
import { InvitationPreview } from './InvitationPreview';

function PreviewPlaceholder(): ReactElement {
  return (
    <div className="flex flex-1 flex-col items-center justify-center gap-3 bg-inset px-6 py-10 text-center text-muted">
      <ListChecks size={32} className="text-link" />
      <p className="max-w-sm leading-6">
        Each address is checked here before anything is sent. You can invite {LIMITS.crewInvitationsPerDay} a
        day, and whoever accepts is a member at once.
      </p>
    </div>
  );
}

export function InviteCrewForm(): ReactElement {
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const { data: request, error } = invitationTextSchema.safeParse({ text });
  const issue = hasText ? error?.issues[0] : undefined;
  useUnsavedChangesGuard(hasText);

  return (
    <div className="grid gap-4 lg:grid-cols-2">
      <Card title="Paste your crew list">
        <FieldFrame
          label="E-mail addresses"
          hint="A column from a spreadsheet, or a list from your mail program."
          error={issue && { type: issue.code, message: issue.message }}
        >
          {(attributes) => (
            <textarea
              {...attributes}
              value={text}
              onChange={({ target }) => setText(target.value)}
              spellCheck={false}
              autoCapitalize="none"
              placeholder={'ana@example.com\nJon Example <jon@example.com>'}
              className={twMerge(INPUT_CLASSES, 'h-80 py-2 leading-7')}
            />
          )}
        </FieldFrame>
      </Card>
      <Card title="Check and send">
        {request ? <InvitationPreview text={request.text} onSent={setText} /> : <PreviewPlaceholder />}
      </Card>
    </div>
  );
}
