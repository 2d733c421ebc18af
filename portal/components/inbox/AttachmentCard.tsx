import { ScanViewer } from '@/components/record/ScanViewer';
import { formatFileSize } from '@/lib/format';
import { joinDetails } from '@berthbook/domain/english-format';
import type { Attachment } from '@berthbook/domain/schemas/message';
import { useState, type ReactElement } from 'react';

export function AttachmentCard({ attachment }: { attachment: Attachment }): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { fileName, contentType, byteSize, thumbnailUrl } = attachment;
  const details = joinDetails(contentType === 'application/pdf' ? 'PDF' : 'Image', formatFileSize(byteSize));
  return (
    <>
      <button
        type="button"
        onClick={() => setIsViewerOpen(true)}
        className="flex w-full items-center gap-3 border border-foreground/25 p-2 pr-4 text-left hover:bg-foreground/10"
      >
        <img
          src={thumbnailUrl}
          alt=""
          loading="lazy"
          className="size-12 shrink-0 bg-inset object-cover object-top"
        />
        <span className="min-w-0">
          <span className="block font-medium">{fileName}</span>
          <span className="text-xs text-muted">{details}</span>
        </span>
      </button>
      {isViewerOpen && (
        <ScanViewer
          title={fileName}
          description={details}
          pages={[attachment]}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
