import { FormDialog } from '@/components/form/FormDialog';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/FactList';
import { useSession } from '@/hooks/auth/useSession';
import { useEmailChangeForm, usePasswordChangeForm } from '@/hooks/settings/useAccountSettings';
import { KeyRound, Mail } from 'lucide-react';
import { useState, type ReactElement } from 'react';

function PasswordChangeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { form, submission } = usePasswordChangeForm(onClose);
  return (
    <FormDialog
      title="Change password"
      description="Your other devices will be signed out."
      submission={submission}
      onClose={onClose}
    >
      <PasswordField control={form.control} name="currentPassword" label="Current password" />
      <PasswordField control={form.control} name="password" label="New password" isNew />
    </FormDialog>
  );
}

function EmailChangeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { form, submission } = useEmailChangeForm(onClose);
  return (
    <FormDialog
      title="Change e-mail"
      description="You sign in with the new address from now on. We send a code there to confirm it."
      submission={submission}
      onClose={onClose}
    >
      <TextField control={form.control} name="email" label="New e-mail" type="email" autoComplete="email" />
      <PasswordField control={form.control} name="password" label="Current password" />
    </FormDialog>
  );
}

export function CredentialsCard(): ReactElement {
  const { fullName, email } = useSession().user;
  const [activeDialog, setActiveDialog] = useState<'password' | 'email' | null>(null);
  return (
    <Card title="Your sign-in">
      <FactList valuesByLabel={{ Name: fullName, 'E-mail': email }} />
      <div className="flex flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={KeyRound}
          label="Change password"
          onClick={() => setActiveDialog('password')}
        />
        <Button
          variant="secondary"
          icon={Mail}
          label="Change e-mail"
          onClick={() => setActiveDialog('email')}
        />
      </div>
      {activeDialog === 'password' && <PasswordChangeDialog onClose={() => setActiveDialog(null)} />}
      {activeDialog === 'email' && <EmailChangeDialog onClose={() => setActiveDialog(null)} />}
    </Card>
  );
}
