import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ModalPage } from '@/components/ui/ModalPage';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useColorScheme } from '@/hooks/useColorScheme';
import { toIsoDate } from '@berthbook/domain/dates/iso-date';
import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toPickerValue, type CalendarButtonProps } from './calendar-button-props';

/** The iOS calendar reports every change of month or year, so the choice is confirmed with Done. */
export function CalendarButton({ label, date, onChange }: CalendarButtonProps): ReactElement {
  const { t } = useTranslation();
  const colorScheme = useColorScheme();
  const [selection, setSelection] = useState<Date | null>(null);

  function confirmSelection(pickedDate: Date): void {
    onChange(toIsoDate(pickedDate));
    setSelection(null);
  }

  return (
    <>
      <IconButton icon={Calendar} label={label} onPress={() => setSelection(toPickerValue(date))} />
      {selection && (
        <ModalPage title={label} onClose={() => setSelection(null)}>
          <ScrollPage>
            <DateTimePicker
              mode="date"
              display="inline"
              themeVariant={colorScheme}
              style={{ alignSelf: 'center' }}
              value={selection}
              onValueChange={(_event, pickedDate) => setSelection(pickedDate)}
            />
            <Button label={t('common.done')} onPress={() => confirmSelection(selection)} />
          </ScrollPage>
        </ModalPage>
      )}
    </>
  );
}
