import { type ReactNode, useRef } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import DateTimeInput from '@/components/form/DateTimeInput';
import FieldRow from '@/components/form/FieldRow';
import SwitchRow from '@/components/form/SwitchRow';
import Group from '@/components/layout/Group';
import type { EventForm } from '@/lib/records/calendar';
import { clockTime, isoDate } from '@/lib/records/fields';
import { type EventTimes, getPushedEnd } from '@/rules/calendar/eventForm';

type EventTimeFieldsProps = { form: UseFormReturn<EventForm>; tint: string };

const NAMES = ['allDay', 'startDate', 'endDate', 'startTime', 'endTime'] as const;

function isComplete({ startDate, endDate, startTime, endTime }: EventTimes): boolean {
  return (
    [startDate, endDate].every((date) => isoDate.safeParse(date).success) &&
    [startTime, endTime].every((time) => clockTime.safeParse(time).success)
  );
}

export default function EventTimeFields({ form, tint }: EventTimeFieldsProps): ReactNode {
  const { control } = form;
  const [allDay, startDate, endDate, startTime, endTime] = useWatch({ control, name: NAMES });
  const { errors, isSubmitted } = useFormState({ control });
  // A browser's field passes through half-typed values, which must not push the end around.
  const lastComplete = useRef<EventTimes>(form.getValues());

  function handleChange(changes: Partial<EventTimes>): void {
    let times: EventTimes = { ...form.getValues(), ...changes };
    if (isComplete(times)) {
      if (changes.startDate || changes.startTime)
        times = { ...times, ...getPushedEnd(lastComplete.current, times) };
      lastComplete.current = times;
    }
    NAMES.forEach((name) => form.setValue(name, times[name], { shouldDirty: true }));
    if (isSubmitted) void form.trigger();
  }

  return (
    <Group>
      <SwitchRow
        title="All day"
        value={allDay}
        tint={tint}
        onChange={(value) => handleChange({ allDay: value })}
      />
      <FieldRow label="Starts" error={(errors.startDate ?? errors.startTime)?.message}>
        <DateTimeInput
          mode="date"
          label="Starts"
          value={startDate}
          onChange={(value) => handleChange({ startDate: value })}
        />
        {!allDay && (
          <DateTimeInput
            mode="time"
            label="Start time"
            value={startTime}
            onChange={(value) => handleChange({ startTime: value })}
          />
        )}
      </FieldRow>
      <FieldRow label="Ends" error={(errors.endDate ?? errors.endTime)?.message}>
        <DateTimeInput
          mode="date"
          label="Ends"
          value={endDate}
          onChange={(value) => handleChange({ endDate: value })}
        />
        {!allDay && (
          <DateTimeInput
            mode="time"
            label="End time"
            value={endTime}
            onChange={(value) => handleChange({ endTime: value })}
          />
        )}
      </FieldRow>
    </Group>
  );
}
