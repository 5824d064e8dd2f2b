import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useColor } from '@/config/colors';
import { Button } from './Button';
import type { TimeFieldProps } from './TimeField.types';

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  const leaf = useColor('leaf');
  const picker = {
    mode: 'time',
    // A day on which no clocks change, so that every time exists.
    value: parseISO(`2020-01-15T${value}`),
    onValueChange: (_event: unknown, time: Date) => onChange(format(time, 'HH:mm')),
  } as const;

  return Platform.OS === 'android' ? (
    <Button
      variant="secondary"
      icon="clock"
      label={value}
      spokenLabel={`${label}, ${value}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  ) : (
    <DateTimePicker {...picker} accessibilityLabel={label} accentColor={leaf} />
  );
}
