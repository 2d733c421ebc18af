import { IconButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { formatDate, parseDateText } from '@berthbook/domain/dates/date-text';
import { isIsoDate, type IsoDate } from '@berthbook/domain/dates/iso-date';
import { Calendar } from 'lucide-react';
import { useRef, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface CalendarButtonProps {
  date: IsoDate | null;
  onChange: (date: IsoDate) => void;
}

function CalendarButton({ date, onChange }: CalendarButtonProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <input
        ref={inputRef}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={date ?? ''}
        onChange={({ target }) => onChange(target.value)}
        className="pointer-events-none absolute size-full opacity-0"
      />
      <IconButton icon={Calendar} label="Open calendar" onClick={() => inputRef.current?.showPicker()} />
    </>
  );
}

/** The form value is an ISO date, or the raw text when it has no single reading, which the schema then reports. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...frameProps
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [typedText, setTypedText] = useState<string | null>(null);
  const value: string = field.value ?? '';
  const date = isIsoDate(value) ? value : null;

  function handleTextChange(text: string): void {
    setTypedText(text);
    field.onChange(parseDateText(text) ?? text);
  }

  return (
    <FieldFrame {...frameProps} error={fieldState.error}>
      {(attributes) => (
        <Input
          {...attributes}
          {...field}
          autoComplete="off"
          value={typedText ?? (date ? formatDate(date) : value)}
          onChange={({ target }) => handleTextChange(target.value)}
          onBlur={() => setTypedText(null)}
          accessory={<CalendarButton date={date} onChange={field.onChange} />}
        />
      )}
    </FieldFrame>
  );
}
