import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Picture';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDocumentForm } from '@/hooks/documents/useDocumentForm';
import { useFileUri } from '@/hooks/useFileUri';
import { DOCUMENT_CATEGORIES, DOCUMENT_TYPES } from '@berthbook/domain/catalogues/document-types';
import type { DocumentRecord } from '@berthbook/domain/schemas/document';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function DocumentForm({ document }: { document?: DocumentRecord }): ReactElement {
  const { t } = useTranslation();
  const { form, submission, pickedFile, pickAction, deleteAction, selectType } = useDocumentForm(document);
  const { control } = form;
  const firstPage = document?.pages[0];
  const savedUri = useFileUri(
    (firstPage?.contentType === 'image/jpeg' ? firstPage.url : firstPage?.thumbnailUrl) ?? null,
  );
  const pickedUri = pickedFile?.contentType === 'image/jpeg' ? pickedFile.uri : null;

  return (
    <FormPage submission={{ ...submission, isSubmitting: submission.isSubmitting || pickAction.isRunning }}>
      <FormSection title={t('documents.scanSection')}>
        {(pickedFile ?? firstPage) && (
          <Picture
            uri={pickedFile ? pickedUri : savedUri}
            label={t('documents.page', { number: 1 })}
            placeholderIcon={FileText}
            contentFit="contain"
            className="h-56"
          />
        )}
        {pickAction.errorMessage ? <Banner severity="error" message={pickAction.errorMessage} /> : null}
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            className="grow"
            icon={Images}
            label={t('media.gallery')}
            onPress={() => pickAction.runAction('gallery')}
          />
          <Button
            variant="secondary"
            className="grow"
            icon={Paperclip}
            label={t('media.files')}
            onPress={() => pickAction.runAction('files')}
          />
        </View>
      </FormSection>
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
      <FormSection title={t('documents.validitySection')}>
        <DateField control={control} name="issueDate" label={t('documents.issueDate')} />
        <DateField
          control={control}
          name="expiryDate"
          label={t('documents.expiryDate')}
          hint={t('documents.expiryDateHint')}
        />
        <TextField
          control={control}
          name="alertLeadDays"
          label={t('documents.alertLead')}
          hint={t('documents.alertLeadHint')}
          inputMode="numeric"
        />
      </FormSection>
      {document && (
        <ActionButton variant="danger" icon={Trash} label={t('common.delete')} action={deleteAction} />
      )}
    </FormPage>
  );
}
