import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { usePalette } from '@/contexts/theme';
import { dayAt } from '@/domain/days';
import { dayText } from '@/lib/format';

import { Button } from './Button';
import type { DayRange } from './DayField';
import { Dialog } from './Dialog';
import type { ControlProps } from './Field';
import { PickerButton } from './PickerButton';

/** Android's date dialog, or iOS's calendar in a dialog of ours. */
export function DayPicker({
  label,
  value,
  min,
  max,
  invalid,
  onChange,
  onBlur,
}: ControlProps & DayRange): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [marked, setMarked] = useState<Date | null>(null);
  const range = {
    minimumDate: localTime(min, '00:00:00'),
    maximumDate: localTime(max, '23:59:59'),
  };

  function choose(date: Date): void {
    setMarked(null);
    onChange(dayAt(date.getTime(), -date.getTimezoneOffset()));
    onBlur();
  }

  function open(): void {
    const start = localTime(value, '12:00:00') ?? new Date();
    if (Platform.OS === 'ios') setMarked(start);
    else
      DateTimePickerAndroid.open({
        ...range,
        value: start,
        onValueChange: (_, date) => choose(date),
      });
  }

  return (
    <>
      <PickerButton
        label={label}
        text={value ? dayText(value) : undefined}
        icon={Calendar}
        invalid={invalid}
        onPress={open}
      />
      {marked && (
        <Dialog
          title={label}
          onClose={() => setMarked(null)}
          actions={<Button label={t('common.done')} onPress={() => choose(marked)} />}
        >
          <DateTimePicker
            {...range}
            display="inline"
            value={marked}
            onValueChange={(_, date) => setMarked(date)}
            accentColor={palette.tones.gold.ink}
            themeVariant={palette.scheme}
            style={styles.calendar}
          />
        </Dialog>
      )}
    </>
  );
}

function localTime(day: string | undefined, time: string): Date | undefined {
  return day ? new Date(`${day}T${time}`) : undefined;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center', maxWidth: '100%' },
});
