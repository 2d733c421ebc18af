import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { useSession } from '@/hooks/auth/useSession';
import { useUpdatePreferences } from '@/hooks/settings/useAccountSettings';
import type { ReactElement } from 'react';

export function DailyMailCard(): ReactElement {
  const { notificationsEnabled } = useSession().user;
  const updatePreferences = useUpdatePreferences();
  return (
    <Card title="Daily mail" className="gap-2">
      <p className="leading-6 text-muted">
        One mail a day that counts what is waiting for you. Nothing is sent when nothing is waiting.
      </p>
      <label className="flex min-h-11 cursor-pointer items-center gap-3">
        <Checkbox
          checked={notificationsEnabled}
          onChange={({ target }) => updatePreferences.runAction({ notificationsEnabled: target.checked })}
        />
        Send me the daily mail
      </label>
    </Card>
  );
}
