import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import Tap from '@/components/buttons/Tap';
import AppText from '@/components/text/AppText';
import { formatDate, formatTime } from '@/device/formats';
import { region } from '@/device/region';
import { useToday } from '@/hooks/useToday';
import { useNotices } from '@/hooks/useWrite';

import { type DateTimeInputProps, fromPickerDate, toPickerDate } from './pickerValue';

export default function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const today = useToday();
  const { show } = useNotices();

  const { label, mode, value, startsOpen, onChange } = props;
  const text = mode === 'date' ? formatDate(value, 'short', today) : formatTime(value);

  function handleOpen(): void {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(props),
      is24Hour: region.uses24HourClock,
      onValueChange: (_event, picked) => onChange(fromPickerDate(mode, picked)),
      onError: () => show('The picker didn’t open. Try again.')
    });
  }

  const openUnasked = useEffectEvent(handleOpen);
  useEffect(() => {
    if (startsOpen) openUnasked();
  }, [startsOpen]);

  return (
    <Tap
      aria-label={label}
      aria-valuetext={text}
      className="justify-center rounded-md bg-well px-3"
      onPress={handleOpen}
    >
      <AppText variant="control">{text}</AppText>
    </Tap>
  );
}
