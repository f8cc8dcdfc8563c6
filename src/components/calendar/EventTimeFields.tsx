import { type ReactNode, useEffect, useRef } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import DateTimeInput from '@/components/form/DateTimeInput';
import FieldRow from '@/components/form/FieldRow';
import SwitchRow from '@/components/form/SwitchRow';
import Group from '@/components/layout/Group';
import type { EventForm } from '@/lib/records/calendar';
import { clockTime, isoDate } from '@/lib/records/fields';
import { TIME_FIELDS } from '@/rules/calendar/editsInSheet';
import { changeTimes, type EventTimes } from '@/rules/calendar/eventForm';
import { getRealChanges } from '@/utils/changes';

import EventRepeatFields from './EventRepeatFields';

type EventTimeFieldsProps = { form: UseFormReturn<EventForm>; tint: string };

const ENDS = [
  {
    label: 'Starts',
    timeLabel: 'Start time',
    icon: 'clock-outline',
    date: 'startDate',
    time: 'startTime'
  },
  { label: 'Ends', timeLabel: 'End time', icon: 'clock-end', date: 'endDate', time: 'endTime' }
] as const;

function isComplete({ startDate, endDate, startTime, endTime }: EventTimes): boolean {
  return (
    [startDate, endDate].every((date) => isoDate.safeParse(date).success) &&
    [startTime, endTime].every((time) => clockTime.safeParse(time).success)
  );
}

export default function EventTimeFields({ form, tint }: EventTimeFieldsProps): ReactNode {
  const { control } = form;
  const [allDay, startDate, endDate, startTime, endTime] = useWatch({ control, name: TIME_FIELDS });
  const { errors, isSubmitted } = useFormState({ control });

  const times = { allDay, startDate, endDate, startTime, endTime };

  // A browser's field passes through half-typed values, which must not push the end around.
  const lastComplete = useRef(times);
  useEffect(() => {
    if (isComplete(times)) lastComplete.current = times;
  });

  function handleChange(changes: Partial<EventTimes>): void {
    const typed = { ...times, ...changes };
    const edits = getRealChanges(lastComplete.current, typed);
    const next = edits && isComplete(typed) ? changeTimes(lastComplete.current, edits) : typed;
    TIME_FIELDS.forEach((name) => form.setValue(name, next[name], { shouldDirty: true }));
    if (isSubmitted) void form.trigger();
  }

  return (
    <Group>
      <SwitchRow
        title="All day"
        icon="white-balance-sunny"
        value={allDay}
        tint={tint}
        onChange={(value) => handleChange({ allDay: value })}
      />
      {ENDS.map(({ label, timeLabel, icon, date, time }) => (
        <FieldRow
          key={label}
          label={label}
          icon={icon}
          error={(errors[date] ?? errors[time])?.message}
        >
          <DateTimeInput
            mode="date"
            label={label}
            value={times[date]}
            onChange={(value) => handleChange({ [date]: value })}
          />
          {!allDay && (
            <DateTimeInput
              mode="time"
              label={timeLabel}
              value={times[time]}
              onChange={(value) => handleChange({ [time]: value })}
            />
          )}
        </FieldRow>
      ))}
      <EventRepeatFields control={control} />
    </Group>
  );
}
