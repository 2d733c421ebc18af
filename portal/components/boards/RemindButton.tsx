import { MessageDialog } from '@/components/inbox/MessageDialog';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@berthbook/domain/dates/date-text';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import type { ExpiringDocument } from '@berthbook/domain/schemas/crew';
import { Bell, Check } from 'lucide-react';
import { useState, type ReactElement } from 'react';

function formatReminder({ title, expiryDate }: ExpiringDocument, today: IsoDate): string {
  const verb = expiryDate < today ? 'expired' : 'expires';
  return `Your document “${title}” ${verb} on ${formatDate(expiryDate)}. Please renew it and add the new one in Berthbook.`;
}

export function RemindButton({ document }: { document: ExpiringDocument }): ReactElement {
  const today = useToday();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isSent, setIsSent] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant={isSent ? 'plain' : 'secondary'}
        icon={isSent ? Check : Bell}
        label={isSent ? 'Reminded' : 'Remind'}
        className="relative"
        onClick={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <MessageDialog
          recipients={[document]}
          initialBody={formatReminder(document, today)}
          onSent={() => setIsSent(true)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
