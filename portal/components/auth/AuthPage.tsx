import { ButtonAnchor } from '@/components/ui/Button';
import { Mark } from '@/components/ui/Mark';
import { Text } from '@/components/ui/Text';
import { usePageTitle } from '@/hooks/usePageTitle';
import { Briefcase, FileBadge, QrCode } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

const BENEFITS = [
  { Icon: QrCode, text: 'Bring your crew in with one join code' },
  { Icon: FileBadge, text: 'Read their current papers and sea time' },
  { Icon: Briefcase, text: 'Post a berth and shortlist who applies' },
];

export function AuthPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  usePageTitle(title);
  return (
    <div className="flex min-h-dvh max-lg:flex-col">
      <header className="navy-block relative flex flex-col overflow-hidden border-gold p-4 max-lg:border-b-4 lg:w-5/12 lg:border-r-4 lg:p-14">
        <Mark className="absolute -bottom-56 -right-48 size-[600px] stroke-foreground/5 max-lg:hidden" />
        <div className="flex items-center gap-2">
          <Mark className="size-12" />
          <Text variant="title">Berthbook</Text>
        </div>
        <div className="my-auto max-w-md pb-12 max-lg:hidden">
          <Text variant="label" className="text-gold">
            For crewing offices
          </Text>
          <Text variant="figure" className="mb-10 mt-3">
            The right crew, with their papers in order.
          </Text>
          <ul className="space-y-5 text-base">
            {BENEFITS.map(({ Icon, text }) => (
              <li key={text} className="flex gap-4">
                <Icon className="text-gold" />
                {text}
              </li>
            ))}
          </ul>
        </div>
      </header>
      <main className="mx-auto flex w-full max-w-md flex-col justify-center gap-4 px-4 py-10">
        <Text as="h1" variant="title">
          {title}
        </Text>
        {children}
        <p className="mt-2 flex flex-wrap items-center justify-center gap-x-2 border-t pt-3 text-muted">
          Are you a seafarer?
          <ButtonAnchor href="/login" variant="link" label="Seafarer sign-in" />
        </p>
      </main>
    </div>
  );
}
