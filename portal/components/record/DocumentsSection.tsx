import { EmptyState } from '@/components/ui/EmptyState';
import { PanelSection } from '@/components/ui/PanelSection';
import { useToday } from '@/hooks/useToday';
import type { DocumentCategory } from '@berthbook/domain/catalogues/document-types';
import { sortByCategory } from '@berthbook/domain/rules/document-list';
import type { SeafarerRecord } from '@berthbook/domain/schemas/crew';
import { FileBadge } from 'lucide-react';
import type { ReactNode } from 'react';
import { DocumentRow } from './DocumentRow';

const CATEGORY_TITLES: Record<DocumentCategory, string> = {
  certificate: 'Certificates',
  travel: 'Travel',
  other: 'Other',
};

export function DocumentsSection({ record }: { record: SeafarerRecord }): ReactNode {
  const today = useToday();
  const documents = sortByCategory(record.documents);
  if (documents.length === 0) {
    return (
      <EmptyState
        icon={FileBadge}
        title="No documents yet"
        message="They appear here as soon as the seafarer adds them."
      />
    );
  }
  const categories = [...new Set(documents.map(({ category }) => category))];
  return categories.map((category) => (
    <PanelSection key={category} title={CATEGORY_TITLES[category]}>
      <ul className="divide-y border">
        {documents
          .filter((document) => document.category === category)
          .map((document) => (
            <DocumentRow key={document.id} document={document} today={today} />
          ))}
      </ul>
    </PanelSection>
  ));
}
