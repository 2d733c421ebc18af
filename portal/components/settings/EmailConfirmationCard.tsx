import { CodeField } from '@/components/form/CodeField';
import { FormDialog } from '@/components/form/FormDialog';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/hooks/auth/useSession';
import { useEmailConfirmationForm, useSendConfirmationCode } from '@/hooks/settings/useAccountSettings';
import { Mail } from 'lucide-react';
import { useState, type ReactElement } from 'react';

function EmailConfirmationDialog({ email, onClose }: { email: string; onClose: () => void }): ReactElement {
  const { form, submission } = useEmailConfirmationForm(onClose);
  const sendCode = useSendConfirmationCode();
  return (
    <FormDialog
      title="Confirm e-mail"
      description={`Enter the code that we sent to ${email}.`}
      submission={submission}
      onClose={onClose}
    >
      <CodeField control={form.control} name="code" />
      <Button
        variant="link"
        label="Send a new code"
        className="self-start"
        isBusy={sendCode.isBusy}
        onClick={() => sendCode.runAction()}
      />
    </FormDialog>
  );
}

export function EmailConfirmationCard(): ReactElement | null {
  const { email, emailConfirmedAt } = useSession().user;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (emailConfirmedAt) return null;
  return (
    <div className="flex flex-wrap items-center gap-3 border border-link bg-card p-3">
      <Mail size={20} className="text-link" />
      <p className="min-w-0 flex-1 basis-48">
        Is <b>{email}</b> your address? Confirm it, so that the daily mail and password resets reach you.
      </p>
      <Button variant="secondary" isCompact label="Confirm e-mail" onClick={() => setIsDialogOpen(true)} />
      {isDialogOpen && <EmailConfirmationDialog email={email} onClose={() => setIsDialogOpen(false)} />}
    </div>
  );
}
