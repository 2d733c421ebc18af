import { CircleAlert, Info, TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { twJoin } from 'tailwind-merge';

const SEVERITIES = {
  info: { Icon: Info, classes: 'border-link text-link' },
  warning: { Icon: TriangleAlert, classes: 'border-warning text-warning' },
  error: { Icon: CircleAlert, classes: 'border-danger text-danger' },
};

interface BannerProps {
  severity: keyof typeof SEVERITIES;
  children: ReactNode;
}

export function Banner({ severity, children }: BannerProps): ReactElement {
  const { Icon, classes } = SEVERITIES[severity];
  return (
    <div
      role={severity === 'error' ? 'alert' : 'status'}
      className={twJoin('flex gap-3 border bg-card p-3', classes)}
    >
      <Icon size={20} />
      <p className="min-w-0 text-foreground">{children}</p>
    </div>
  );
}
