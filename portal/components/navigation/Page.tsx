import { CompanyStatusBanner } from '@/components/company/CompanyStatusBanner';
import { Text } from '@/components/ui/Text';
import { usePageTitle } from '@/hooks/usePageTitle';
import type { ReactElement, ReactNode } from 'react';

interface PageProps {
  title: string;
  action?: ReactNode;
  /** Shown beside the content, or instead of it on a narrow screen. */
  panel?: ReactNode;
  children: ReactNode;
}

export function Page({ title, action, panel, children }: PageProps): ReactElement {
  usePageTitle(title);
  return (
    <div className="flex h-full">
      <div
        data-split={Boolean(panel)}
        className="group/page min-w-0 flex-1 scroll-py-24 overflow-y-auto max-lg:data-[split=true]:hidden"
      >
        <div className="sticky top-0 z-30 flex min-h-18 items-center justify-between gap-4 border-b bg-card px-6">
          <Text as="h1" variant="title">
            {title}
          </Text>
          {action}
        </div>
        <div className="isolate flex flex-col gap-4 p-4 md:p-6">
          <CompanyStatusBanner />
          {children}
        </div>
      </div>
      {panel}
    </div>
  );
}
