import { CheckboxField } from '@/components/form/CheckboxField';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { ActionButton } from '@/components/ui/ActionButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDocumentForm } from '@/hooks/documents/useDocumentForm';
import { useToday } from '@/hooks/useToday';
import type { DocumentView } from '@/sync/outbox/document-view';
import { DOCUMENT_CATEGORIES, DOCUMENT_TYPES } from '@berthbook/domain/catalogues/document-types';
import type { DocumentFields } from '@berthbook/domain/schemas/document';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DocumentStatusBadge } from './DocumentStatusBadge';
import { PagesSection } from './PagesSection';
import { RenewalCard } from './RenewalCard';
import { SyncStateBadge } from './SyncStateBadge';
import { ValiditySection } from './ValiditySection';

interface DocumentFormProps {
  document?: DocumentView;
  initialFields?: Partial<DocumentFields>;
}

export function DocumentForm({ document, initialFields }: DocumentFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { form, submission, pagesDraft, deleteAction, selectType } = useDocumentForm(document, initialFields);
  const { replacesId } = document ?? initialFields ?? {};
  const { control } = form;

  return (
    <FormPage
      submission={{ ...submission, isSubmitting: submission.isSubmitting || pagesDraft.pickAction.isRunning }}
    >
      {document && (
        <View className="flex-row flex-wrap gap-2">
          <DocumentStatusBadge document={document} today={today} />
          <SyncStateBadge document={document} />
        </View>
      )}
      <PagesSection
        title={document?.title ?? t('documents.newTitle')}
        draft={pagesDraft}
        startsWithCamera={Boolean(initialFields?.type) && !replacesId}
      />
      <FormSection title={t('documents.detailsSection')}>
        <PickerField
          control={control}
          name="type"
          label={t('documents.type')}
          catalogue={DOCUMENT_TYPES}
          onSelect={selectType}
        />
        <TextField control={control} name="title" label={t('documents.title')} />
        <Controller
          control={control}
          name="category"
          render={({ field }) => (
            <SegmentedControl
              label={t('documents.category')}
              options={DOCUMENT_CATEGORIES}
              getOptionLabel={(category) => t(`documents.categories.${category}`)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <TextField
          control={control}
          name="number"
          label={t('documents.number')}
          autoCapitalize="characters"
          autoComplete="off"
        />
        <TextField control={control} name="issuer" label={t('documents.issuer')} autoCapitalize="words" />
      </FormSection>
      <ValiditySection form={form} />
      <RenewalCard documentId={document?.id} replacesId={replacesId} />
      {document && (
        <CheckboxField
          control={control}
          name="isArchived"
          label={t('renewal.archived')}
          hint={t('renewal.archivedHint')}
        />
      )}
      {document && (
        <ActionButton variant="danger" icon={Trash} label={t('common.delete')} action={deleteAction} />
      )}
    </FormPage>
  );
}
