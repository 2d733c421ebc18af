import { QueryGate } from '@/components/ui/QueryGate';
import { useSeafarerRecord } from '@/hooks/members/useMembers';
import { Tabs } from 'radix-ui';
import type { ReactElement, ReactNode } from 'react';
import { AssignmentsSection } from './AssignmentsSection';
import { DocumentsSection } from './DocumentsSection';
import { ProfileSection } from './ProfileSection';
import { RecordHeader } from './RecordHeader';
import { SeaTimeSection } from './SeaTimeSection';

const TABS = [
  { value: 'profile', label: 'Profile', Section: ProfileSection },
  { value: 'documents', label: 'Documents', Section: DocumentsSection },
  { value: 'assignments', label: 'Assignments', Section: AssignmentsSection },
  { value: 'sea-time', label: 'Sea time', Section: SeaTimeSection },
];

interface SeafarerRecordViewProps {
  userId: string;
  /** Shown between the header and the tabs. */
  children?: ReactNode;
}

export function SeafarerRecordView({ userId, children }: SeafarerRecordViewProps): ReactElement {
  const query = useSeafarerRecord(userId);
  return (
    <QueryGate
      query={query}
      unavailableMessage="Your company no longer has access to this seafarer’s record."
    >
      {(record) => (
        <Tabs.Root defaultValue="profile">
          <RecordHeader record={record} />
          {children && <div className="space-y-5 border-b py-5">{children}</div>}
          <Tabs.List aria-label="Record" className="mb-5 flex flex-wrap border-b">
            {TABS.map(({ value, label }) => (
              <Tabs.Trigger
                key={value}
                value={value}
                className="-mb-px min-h-12 grow border-b-4 border-transparent px-2 pt-1 font-medium text-muted -outline-offset-2 hover:text-foreground aria-selected:border-gold aria-selected:text-foreground"
              >
                {label}
              </Tabs.Trigger>
            ))}
          </Tabs.List>
          {TABS.map(({ value, Section }) => (
            <Tabs.Content key={value} value={value} className="space-y-5">
              <Section record={record} />
            </Tabs.Content>
          ))}
        </Tabs.Root>
      )}
    </QueryGate>
  );
}
