import { EmptyState } from '@/components/ui/EmptyState';
import { PanelSection } from '@/components/ui/PanelSection';
import { useToday } from '@/hooks/useToday';
import { DOCUMENT_CATEGORIES, type DocumentCategory } from '@berthbook/domain/catalogues/document-types';
import { partitionByArchived } from '@berthbook/domain/rules/document-archive';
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
  const { current, archived } = partitionByArchived(documents);
  const groups = [
    ...DOCUMENT_CATEGORIES.map((category) => ({
      title: CATEGORY_TITLES[category],
      items: current.filter((document) => document.category === category),
      isInArchive: false,
    })),
    { title: 'Archived', items: archived, isInArchive: true },
  ].filter(({ items }) => items.length > 0);

  return groups.map(({ title, items, isInArchive }) => (
    <PanelSection key={title} title={title}>
      <ul aria-label={title} className="divide-y border">
        {items.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            check={record.documentChecks.find(({ documentId }) => documentId === document.id)}
            today={today}
            isInArchive={isInArchive}
          />
        ))}
      </ul>
    </PanelSection>
  ));
}
