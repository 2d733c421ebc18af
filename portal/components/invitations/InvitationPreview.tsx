import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { QueryGate } from '@/components/ui/QueryGate';
import { useInvitationPreview, useInviteCrew } from '@/hooks/invitations/useCrewInvitations';
import { formatCount, formatNumber, joinDetails } from '@berthbook/domain/english-format';
import { LIMITS } from '@berthbook/domain/limits';
import type { CrewInvitationPreview } from '@berthbook/domain/schemas/crew-invitation';
import { SendHorizontal } from 'lucide-react';
import type { ReactElement } from 'react';
import { PreviewEntryList } from './PreviewEntryList';

interface InvitationPreviewProps {
  text: string;
  /** `unsentText` holds the invalid entries and the addresses over the daily limit, one per line. */
  onSent: (unsentText: string) => void;
}

interface PreviewResultProps extends Pick<InvitationPreviewProps, 'onSent'> {
  preview: CrewInvitationPreview;
  isOutdated: boolean;
}

function PreviewResult({ preview, isOutdated, onSent }: PreviewResultProps): ReactElement {
  const { entries, remainingToday } = preview;
  const newEmails = entries.flatMap(({ status, email }) => (status === 'new' && email ? [email] : []));
  const invalidTexts = entries.filter(({ status }) => status === 'invalid').map(({ text }) => text);
  const sendableEmails = newEmails.slice(0, remainingToday);
  const excessEmails = newEmails.slice(remainingToday);
  const skippedCount = entries.length - newEmails.length;
  const inviteCrew = useInviteCrew(() => onSent([...invalidTexts, ...excessEmails].join('\n')));

  return (
    <>
      <p role="status" className="font-medium">
        {joinDetails(
          `${formatNumber(newEmails.length)} ready`,
          skippedCount > 0 ? `${formatNumber(skippedCount)} left out` : null,
        )}
      </p>
      <PreviewEntryList entries={entries} />
      {excessEmails.length > 0 && (
        <Banner severity="warning">
          <b>{formatNumber(excessEmails.length)} over today’s limit.</b> Whatever is not sent stays in your
          list, to send tomorrow.
        </Banner>
      )}
      <div className="mt-auto flex flex-wrap items-center justify-between gap-3">
        <p className="text-muted">
          {formatNumber(remainingToday)} of {formatNumber(LIMITS.crewInvitationsPerDay)} left today
        </p>
        <ActionButton
          action={inviteCrew}
          input={sendableEmails}
          disabled={isOutdated || sendableEmails.length === 0}
          isCompact={false}
          icon={SendHorizontal}
          label={`Send ${formatCount(sendableEmails.length, 'invitation')}`}
        />
      </div>
    </>
  );
}

export function InvitationPreview({ text, onSent }: InvitationPreviewProps): ReactElement {
  const { query, isOutdated } = useInvitationPreview(text);
  return (
    <QueryGate query={query}>
      {(preview) => <PreviewResult preview={preview} isOutdated={isOutdated} onSent={onSent} />}
    </QueryGate>
  );
}
