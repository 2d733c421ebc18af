import { Banner } from '@/components/ui/Banner';
import { ButtonAnchor, IconButton } from '@/components/ui/Button';
import { Modal } from '@/components/ui/Modal';
import type { StoredFile } from '@berthbook/domain/schemas/document';
import { ExternalLink, X } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';

interface ScanViewerProps {
  title: string;
  description: string;
  pages: StoredFile[];
  footer?: ReactNode;
  onClose: () => void;
}

function PageContent({ page, label }: { page: StoredFile; label: string }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <Banner severity="error">
        This page could not be loaded. You may be offline, or it is no longer shared with you.
      </Banner>
    );
  }
  if (page.contentType === 'application/pdf')
    return <iframe src={page.url} title={label} className="size-full" />;
  return (
    <img src={page.url} alt={label} onError={() => setHasFailed(true)} className="size-full object-contain" />
  );
}

export function ScanViewer({ pages, footer, ...modalProps }: ScanViewerProps): ReactElement | null {
  const [selectedPageId, setSelectedPageId] = useState<string | null>(null);
  const page = pages.find(({ id }) => id === selectedPageId) ?? pages[0];
  if (!page) return null;

  const headerActions = (
    <>
      <ButtonAnchor
        href={page.url}
        target="_blank"
        variant="secondary"
        icon={ExternalLink}
        label="Open full size"
      />
      <IconButton icon={X} label="Close viewer" onClick={modalProps.onClose} />
    </>
  );
  return (
    <Modal {...modalProps} headerActions={headerActions} className="h-full max-w-6xl gap-4">
      <div className="flex min-h-0 flex-1 items-center justify-center bg-inset">
        <PageContent
          key={page.id}
          page={page}
          label={`${modalProps.title}, page ${pages.indexOf(page) + 1} of ${pages.length}`}
        />
      </div>
      {pages.length > 1 && (
        <div className="flex shrink-0 gap-2 overflow-x-auto p-1">
          {pages.map(({ id, thumbnailUrl }, index) => (
            <button
              key={id}
              type="button"
              aria-pressed={id === page.id}
              onClick={() => setSelectedPageId(id)}
              className="shrink-0 border p-1 text-xs font-medium aria-pressed:border-gold aria-pressed:bg-gold aria-pressed:text-on-gold"
            >
              <img src={thumbnailUrl} alt="" loading="lazy" className="mb-1 h-12 w-16 object-cover" />
              Page {index + 1}
            </button>
          ))}
        </div>
      )}
      {footer}
    </Modal>
  );
}
