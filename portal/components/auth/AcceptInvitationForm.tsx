import { Form } from '@/components/form/Form';
import { useAcceptInvitationForm } from '@/hooks/auth/useAuthForms';
import type { InvitationPreview } from '@berthbook/domain/schemas/company';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { UserFields } from './UserFields';

interface AcceptInvitationFormProps {
  token: string;
  invitation: InvitationPreview;
}

export function AcceptInvitationForm({ token, invitation }: AcceptInvitationFormProps): ReactElement {
  const { form, submission } = useAcceptInvitationForm(token, invitation.email);
  return (
    <Form submission={submission} submitLabel="Accept invitation">
      <p className="leading-6 text-muted">
        You are invited to the staff of <b className="text-foreground">{invitation.accountName}</b>.
      </p>
      <FormProvider {...form}>
        <UserFields isEmailReadOnly />
      </FormProvider>
    </Form>
  );
}
