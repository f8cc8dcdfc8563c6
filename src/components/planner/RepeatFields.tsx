import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import ChoiceField from '@/components/form/ChoiceField';
import DateField from '@/components/form/DateField';
import NumberField from '@/components/form/NumberField';
import SwitchRow from '@/components/form/SwitchRow';
import Group from '@/components/layout/Group';
import Hint from '@/components/text/Hint';
import { formatDate } from '@/device/formats';
import { useToday } from '@/hooks/useToday';
import { isoDate } from '@/lib/records/fields';
import { type TaskForm, taskFormSchema, type Unit } from '@/lib/records/planner';
import { generateRhythm, type TaskInSeries } from '@/rules/planner/occurrences';
import { describeRhythm, getFirstOccurrences } from '@/rules/planner/recurrence';
import { addDays } from '@/utils/dates';

type RepeatFieldsProps = { form: UseFormReturn<TaskForm>; opened: TaskInSeries | null };

const UNITS = [
  { value: null, label: 'Never' },
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' }
] as const;

const SUGGESTED_SPAN_DAYS = 91;

export default function RepeatFields({ form, opened }: RepeatFieldsProps): ReactNode {
  const today = useToday();
  const values = useWatch({ control: form.control }) as TaskForm;

  const { control } = form;
  const { unit, interval, date, endDate } = values;
  // The preview needs only the rule to be right, not the title.
  const rule = taskFormSchema.safeParse({ ...values, title: 'Preview' }).data;
  const rhythm = rule && generateRhythm(opened, rule);

  function handleUnit(chosen: Unit | null): void {
    if (chosen) return;
    form.setValue('interval', 1);
    form.setValue('endDate', null);
  }

  function handleEndSwitch(hasEnd: boolean): void {
    const suggestion = addDays(isoDate.safeParse(date).data ?? today, SUGGESTED_SPAN_DAYS);
    form.setValue('endDate', hasEnd ? suggestion : null, { shouldDirty: true });
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="unit"
        label="Repeat"
        choices={UNITS}
        onChosen={handleUnit}
      />
      {unit && (
        <Group>
          <NumberField
            control={control}
            name="interval"
            label="Every"
            suffix={interval === 1 ? unit : `${unit}s`}
          />
          <SwitchRow title="Stop repeating" value={endDate !== null} onChange={handleEndSwitch} />
          {endDate !== null && <DateField control={control} name="endDate" label="Ends" />}
        </Group>
      )}
      {rhythm && (
        <Hint>
          {describeRhythm(rhythm, formatDate(rhythm.startDate, 'weekday'))}
          {rhythm.endDate && `, until ${formatDate(rhythm.endDate, 'dayMonth', today)}`}.{'\n'}
          Next:{' '}
          {getFirstOccurrences(rhythm, 3)
            .map((next) => formatDate(next, 'short', today))
            .join(' · ')}
        </Hint>
      )}
    </>
  );
}
