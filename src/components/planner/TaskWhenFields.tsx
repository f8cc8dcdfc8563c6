import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import RoundButton from '@/components/buttons/RoundButton';
import TextButton from '@/components/buttons/TextButton';
import DateTimeInput from '@/components/form/DateTimeInput';
import FieldRow from '@/components/form/FieldRow';
import Group from '@/components/layout/Group';
import { useToday } from '@/hooks/useToday';
import type { TaskForm } from '@/lib/records/planner';
import { suggestTime } from '@/rules/planner/taskForm';
import { addDays } from '@/utils/dates';

type TaskWhenFieldsProps = { control: Control<TaskForm>; needsDate?: boolean };

export default function TaskWhenFields({ control, needsDate }: TaskWhenFieldsProps): ReactNode {
  const today = useToday();
  const date = useController({ control, name: 'date', rules: { deps: 'endDate' } });
  const time = useController({ control, name: 'time' });

  return (
    <Group>
      <FieldRow label="Date" error={date.fieldState.error?.message}>
        <TextButton label="Today" onPress={() => date.field.onChange(today)} />
        <TextButton label="Tomorrow" onPress={() => date.field.onChange(addDays(today, 1))} />
        <DateTimeInput
          mode="date"
          label="Date"
          value={date.field.value}
          startsOpen={needsDate}
          onChange={date.field.onChange}
        />
      </FieldRow>
      <FieldRow label="Time" error={time.fieldState.error?.message}>
        {time.field.value === null ? (
          <TextButton
            label="Add time"
            onPress={() => time.field.onChange(suggestTime(date.field.value, new Date()))}
          />
        ) : (
          <>
            <RoundButton
              icon="close-circle"
              look="bare"
              label="Remove time"
              onPress={() => time.field.onChange(null)}
            />
            <DateTimeInput
              mode="time"
              label="Time"
              value={time.field.value}
              startsOpen={!time.formState.defaultValues?.time}
              onChange={time.field.onChange}
            />
          </>
        )}
      </FieldRow>
    </Group>
  );
}
