import { STAFF_ROLE_TEXTS } from '@/components/staff/staff-roles';
import { IconButton } from '@/components/ui/Button';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { useSession, useSignOut } from '@/hooks/auth/useSession';
import { LogOut } from 'lucide-react';
import type { ReactElement } from 'react';
import { AreaLinks } from './AreaLinks';

export function SideBar(): ReactElement {
  const { user, account } = useSession();
  const signOut = useSignOut();
  return (
    <header className="navy-block flex shrink-0 overflow-auto md:w-28 md:flex-col xl:w-60">
      <div className="flex h-18 shrink-0 items-center justify-center gap-2 px-4 xl:justify-start">
        <Mark />
        <Text variant="heading" className="max-xl:hidden">
          Berthbook
        </Text>
      </div>
      <div className="mb-3 border-y border-foreground/15 px-5 py-4 max-xl:hidden">
        <Text variant="label" className="mb-1 text-gold">
          Company
        </Text>
        <p className="font-medium">{account.name}</p>
      </div>
      <AreaLinks />
      <div className="flex items-center justify-center border-foreground/15 p-3 md:mt-auto md:border-t xl:pl-5">
        <div className="min-w-0 flex-1 max-xl:hidden">
          <p className="truncate font-medium">{user.fullName}</p>
          <p className="text-xs text-muted">{STAFF_ROLE_TEXTS[user.role].label}</p>
        </div>
        <IconButton
          icon={LogOut}
          label="Sign out"
          isBusy={signOut.isBusy}
          onClick={() => signOut.runAction()}
        />
      </div>
    </header>
  );
}
