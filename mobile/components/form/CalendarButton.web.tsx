import { IconButton } from '@/components/ui/IconButton';
import Calendar from 'lucide-react-native/icons/calendar';
import { useRef, type ReactElement } from 'react';
import type { CalendarButtonProps } from './calendar-button-props';

export function CalendarButton({ label, date, onChange }: CalendarButtonProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <IconButton icon={Calendar} label={label} onPress={() => inputRef.current?.showPicker()} />
      <input
        ref={inputRef}
        type="date"
        value={date ?? ''}
        onChange={(event) => onChange(event.target.value)}
        style={{ position: 'absolute', left: 0, bottom: 0, visibility: 'hidden' }}
      />
    </>
  );
}
