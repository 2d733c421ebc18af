import { createLink } from '@tanstack/react-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

interface RowSummaryProps {
  avatar?: ReactNode;
  detail?: string | null;
  children: ReactNode;
}

export function RowSummary({ avatar, detail, children }: RowSummaryProps): ReactElement {
  return (
    <div className="flex min-w-36 items-center gap-3">
      {avatar}
      <div className="[overflow-wrap:anywhere]">
        <div className="font-medium">{children}</div>
        {detail && <div className="mt-0.5 text-xs text-muted">{detail}</div>}
      </div>
    </div>
  );
}

function RowAnchor(anchorProps: ComponentProps<'a'>): ReactElement {
  return <a {...anchorProps} className="after:absolute after:inset-0 hover:text-link" />;
}

/** A link whose click target covers its whole row. */
export const RowLink = createLink(RowAnchor);
