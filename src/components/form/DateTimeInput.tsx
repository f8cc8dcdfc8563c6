import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/usePalette';

import { type DateTimeInputProps, fromPickerDate, toPickerDate } from './pickerValue';

export default function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const palette = usePalette();
  return (
    <DateTimePicker
      accessibilityLabel={props.label}
      display={props.startsOpen ? 'inline' : 'compact'}
      mode={props.mode}
      accentColor={palette.accent}
      value={toPickerDate(props)}
      onValueChange={(_event, picked) => props.onChange(fromPickerDate(props.mode, picked))}
    />
  );
}
