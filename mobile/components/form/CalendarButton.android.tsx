import { IconButton } from '@/components/ui/IconButton';
import { toIsoDate } from '@berthbook/domain/dates/iso-date';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { toPickerValue, type CalendarButtonProps } from './calendar-button-props';

export function CalendarButton({ label, date, onChange }: CalendarButtonProps): ReactElement {
  function openPicker(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerValue(date),
      onValueChange: (_event, pickedDate) => onChange(toIsoDate(pickedDate)),
    });
  }
  return <IconButton icon={Calendar} label={label} onPress={openPicker} />;
}
