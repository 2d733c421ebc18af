import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useInviteStaffForm } from '@/hooks/staff/useStaffInvitations';
import { STAFF_ROLES } from '@berthbook/domain/schemas/company';
import { Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { STAFF_ROLE_TEXTS } from './staff-roles';

function InviteStaffDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { form, submission } = useInviteStaffForm(onClose);
  return (
    <FormDialog
      title="Invite staff"
      description="They get a link that works once, and only for this address."
      submission={submission}
      submitLabel="Send invitation"
      onClose={onClose}
    >
      <TextField control={form.control} name="email" label="E-mail" type="email" autoComplete="off" />
      <fieldset className="space-y-2">
        <Text as="legend" variant="label">
          Role
        </Text>
        {STAFF_ROLES.map((role) => (
          <label
            key={role}
            className="flex cursor-pointer items-center gap-3 border p-3 has-[:checked]:border-link has-[:checked]:bg-inset"
          >
            <input
              type="radio"
              value={role}
              {...form.register('role')}
              className="size-5 shrink-0 accent-link"
            />
            <span className="font-medium">
              {STAFF_ROLE_TEXTS[role].label}
              <span className="block text-xs font-normal text-muted">
                {STAFF_ROLE_TEXTS[role].description}
              </span>
            </span>
          </label>
        ))}
      </fieldset>
    </FormDialog>
  );
}

export function InviteStaffButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon={Plus} label="Invite staff" onClick={() => setIsOpen(true)} />
      {isOpen && <InviteStaffDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
