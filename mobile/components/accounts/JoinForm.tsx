import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { useJoinForm } from '@/hooks/accounts/useJoinForm';
import { useSessionScope } from '@/lib/session-context';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function JoinForm({ initialCode }: { initialCode: string }): ReactElement {
  const { t } = useTranslation();
  const { session } = useSessionScope();
  const { form, submission } = useJoinForm(initialCode);
  return (
    <FormPage submission={submission} submitLabel={t('accounts.findCompany')}>
      <FormSection>
        <TextField
          control={form.control}
          name="joinCode"
          label={t('accounts.joinCode')}
          hint={t('accounts.joinCodeHint')}
          autoCapitalize="characters"
          autoComplete="off"
          enterKeyHint="go"
          onSubmitEditing={submission.submitForm}
        />
      </FormSection>
      <Banner severity="info" message={t('accounts.requestDisclosure', { email: session.user.email })} />
    </FormPage>
  );
}
