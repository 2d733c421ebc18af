import { useDateFormat } from '@/hooks/useDateFormat';
import { isIsoDate, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InputBox } from '@/components/ui/InputBox';
import { CalendarButton } from './CalendarButton';
import { FieldFrame, type FieldProps } from './FieldFrame';

/**
 * A date that is typed in any usual spelling or picked from the calendar. The form holds an ISO date, or the
 * raw text when that has no single reading, for the schema to name the cause.
 */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, parseDate } = useDateFormat();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState<string | null>(null);

  const formValue = String(value ?? '');
  const date = isIsoDate(formValue) ? formValue : null;
  const toFormValue = (text: string): string => parseDate(text) ?? text;
  const isTyping = typedText !== null && toFormValue(typedText) === formValue;
  const displayText = date ? formatDate(date) : formValue;

  function handleTextChange(text: string): void {
    setTypedText(text);
    onChange(toFormValue(text));
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <InputBox
        ref={ref}
        label={label}
        isInvalid={fieldState.invalid}
        placeholder={t('form.datePlaceholder')}
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        value={isTyping ? typedText : displayText}
        onChangeText={handleTextChange}
        onBlur={() => setTypedText(null)}
        accessory={
          <CalendarButton
            label={`${t('form.openCalendar')}: ${label}`}
            date={date}
            onChange={(pickedDate: IsoDate) => onChange(pickedDate)}
          />
        }
      />
    </FieldFrame>
  );
}
