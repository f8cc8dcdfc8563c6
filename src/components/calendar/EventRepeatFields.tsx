import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import RoundButton from '@/components/buttons/RoundButton';
import TextButton from '@/components/buttons/TextButton';
import DateTimeInput from '@/components/form/DateTimeInput';
import FieldRow from '@/components/form/FieldRow';
import MenuRow from '@/components/form/MenuRow';
import NumberField from '@/components/form/NumberField';
import Hint from '@/components/text/Hint';
import { formatDate } from '@/device/formats';
import { useToday } from '@/hooks/useToday';
import type { EventForm } from '@/lib/records/calendar';
import { getComingDates } from '@/rules/calendar/eventForm';

import { describeRepeat, RHYTHMS } from './fieldWords';

const UNITS = ['day', 'week', 'month', 'year'] as const;
const CHOICES = [
  { value: null, label: 'Never' },
  ...UNITS.map((unit) => ({ value: unit, label: RHYTHMS[unit] }))
];

/** The Repeat menu, and the rows that appear once the event repeats. */
export default function EventRepeatFields({ control }: { control: Control<EventForm> }): ReactNode {
  const today = useToday();
  const unit = useController({ control, name: 'repeatUnit' }).field;
  const { field: until, fieldState } = useController({ control, name: 'repeatUntil' });
  const interval = useWatch({ control, name: 'repeatInterval' });
  const coming = useWatch({ control, compute: (form: EventForm) => getComingDates(form, today) });

  const summary =
    unit.value && coming.length
      ? describeRepeat({ unit: unit.value, interval, until: until.value }, today)
      : undefined;

  function handleUnit(chosen: EventForm['repeatUnit']): void {
    unit.onChange(chosen);
    if (!chosen) until.onChange(null);
  }

  return (
    <View>
      <MenuRow
        label="Repeat"
        icon="repeat"
        choices={CHOICES}
        value={unit.value}
        summary={summary}
        onChange={handleUnit}
      />
      {unit.value && (
        <View className="pl-8">
          <Divider />
          <NumberField
            control={control}
            name="repeatInterval"
            label="Every"
            suffix={interval === 1 ? unit.value : `${unit.value}s`}
          />
          <Divider />
          <FieldRow label="Last date" error={fieldState.error?.message}>
            {until.value === null ? (
              <TextButton
                label="None"
                name="Last date, None"
                onPress={() => until.onChange(coming.at(-1) ?? today)}
              />
            ) : (
              <>
                <DateTimeInput
                  mode="date"
                  label="Last date"
                  value={until.value}
                  onChange={until.onChange}
                />
                <RoundButton
                  icon="close"
                  look="bare"
                  label="No last date"
                  onPress={() => until.onChange(null)}
                />
              </>
            )}
          </FieldRow>
        </View>
      )}
      {coming.length > 0 && (
        <View className="px-3 pb-3">
          <Hint>{`Next: ${coming.map((date) => formatDate(date, 'short', today)).join(' · ')}`}</Hint>
        </View>
      )}
    </View>
  );
}
