import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { formatDistance } from '@/lib/format';
import { formatDate } from '@berthbook/domain/dates/date-text';
import type { IsoDate } from '@berthbook/domain/dates/iso-date';
import { joinDetails } from '@berthbook/domain/english-format';
import { getDocumentStatus, type DocumentStatus } from '@berthbook/domain/rules/document-status';
import { Archive, Check, Clock, TriangleAlert } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { DocumentCheckControl, type DocumentCheckProps } from './DocumentCheckControl';
import { ScanViewer } from './ScanViewer';

const STATUS_BADGES: Record<DocumentStatus | 'archived', BadgeProps> = {
  valid: { label: 'Valid', icon: Check, tone: 'success' },
  expiring: { label: 'Expiring', icon: Clock, tone: 'warning' },
  expired: { label: 'Expired', icon: TriangleAlert, tone: 'danger' },
  archived: { label: 'Archived', icon: Archive, tone: 'muted' },
};

interface DocumentRowProps extends DocumentCheckProps {
  today: IsoDate;
  /** Archived by hand or by a renewal. */
  isInArchive: boolean;
}

export function DocumentRow({ document, check, today, isInArchive }: DocumentRowProps): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { title, number, issuer, issueDate, expiryDate, pages } = document;
  const [firstPage] = pages;
  const details = joinDetails(number, issuer, issueDate && `Issued ${formatDate(issueDate)}`);
  const checkControl = <DocumentCheckControl document={document} check={check} />;

  return (
    <li className="relative flex gap-3 p-3 has-[button:hover]:bg-inset/60">
      {firstPage ? (
        <button
          type="button"
          aria-label={`View scan of ${title}`}
          onClick={() => setIsViewerOpen(true)}
          className="size-16 shrink-0 border after:absolute after:inset-0"
        >
          <img src={firstPage.thumbnailUrl} alt="" loading="lazy" className="size-full object-cover" />
        </button>
      ) : (
        <p className="flex size-16 shrink-0 items-center justify-center bg-inset text-xs text-muted">
          No scan
        </p>
      )}
      <div className="min-w-0 flex-1 space-y-0.5">
        <div className="flex items-start justify-between gap-2">
          <p className="min-w-0 font-medium">{title}</p>
          <Badge {...STATUS_BADGES[isInArchive ? 'archived' : getDocumentStatus(document, today)]} />
        </div>
        <p className="text-muted">
          {expiryDate
            ? joinDetails(formatDate(expiryDate), formatDistance(expiryDate, today))
            : 'Does not expire'}
        </p>
        <p className="text-xs text-muted">{details}</p>
        {checkControl}
      </div>
      {isViewerOpen && (
        <ScanViewer
          title={title}
          description={joinDetails(details, expiryDate && `Expiry ${formatDate(expiryDate)}`)}
          pages={pages}
          footer={checkControl}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </li>
  );
}
