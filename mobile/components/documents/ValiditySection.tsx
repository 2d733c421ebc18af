import { DateField } from '@/components/form/DateField';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import type { SchemaForm } from '@/hooks/form/useSchemaForm';
import { useDateFormat } from '@/hooks/useDateFormat';
import { suggestAlertLeadDays, suggestExpiryDates } from '@berthbook/domain/catalogues/document-validity';
import { isIsoDate } from '@berthbook/domain/dates/iso-date';
import type { DocumentFields, DocumentFormValues } from '@berthbook/domain/schemas/document';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export function ValiditySection({
  form,
}: Pick<SchemaForm<DocumentFormValues, DocumentFields>, 'form'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { control, setValue } = form;
  const [type, issueDate, expiryDate, alertLeadDays] = useWatch({
    control,
    name: ['type', 'issueDate', 'expiryDate', 'alertLeadDays'],
  });
  const expirySuggestions =
    issueDate && isIsoDate(issueDate) && !expiryDate ? suggestExpiryDates(type, issueDate) : [];
  const suggestedLeadDays = suggestAlertLeadDays(type);
  const setOptions = { shouldDirty: true, shouldValidate: true };

  return (
    <FormSection title={t('documents.validitySection')}>
      <DateField control={control} name="issueDate" label={t('documents.issueDate')} />
      <DateField
        control={control}
        name="expiryDate"
        label={t('documents.expiryDate')}
        hint={t(expirySuggestions.length > 0 ? 'renewal.printedDateHint' : 'documents.expiryDateHint')}
      />
      {expirySuggestions.map((suggestion) => (
        <Button
          key={suggestion.years}
          variant="secondary"
          icon={Lightbulb}
          label={`${t('dates.years', { count: suggestion.years })}: ${formatDate(suggestion.expiryDate)}`}
          onPress={() => setValue('expiryDate', suggestion.expiryDate, setOptions)}
        />
      ))}
      <TextField
        control={control}
        name="alertLeadDays"
        label={t('documents.alertLead')}
        hint={t('documents.alertLeadHint')}
        inputMode="numeric"
      />
      {suggestedLeadDays !== null && Number(alertLeadDays) < suggestedLeadDays && (
        <Button
          variant="secondary"
          icon={Lightbulb}
          label={t('renewal.suggestedLead', { days: suggestedLeadDays })}
          onPress={() => setValue('alertLeadDays', String(suggestedLeadDays), setOptions)}
        />
      )}
    </FormSection>
  );
}
