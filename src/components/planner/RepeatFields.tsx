import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import ChoiceField from '@/components/form/ChoiceField';
import DateField from '@/components/form/DateField';
import NumberField from '@/components/form/NumberField';
import SwitchRow from '@/components/form/SwitchRow';
import Group from '@/components/layout/Group';
import { useToday } from '@/hooks/useToday';
import type { TaskForm, Unit } from '@/lib/records/planner';
import { suggestEnd } from '@/rules/planner/taskForm';

import WeekdayField from './WeekdayField';

const UNITS = [
  { value: null, label: 'Never' },
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' }
] as const;

const AS_AN_EDIT = { shouldDirty: true, shouldValidate: true };

export default function RepeatFields({ form }: { form: UseFormReturn<TaskForm> }): ReactNode {
  const { control } = form;
  const today = useToday();
  const [unit, interval, endDate] = useWatch({ control, name: ['unit', 'interval', 'endDate'] });

  function handleUnit(chosen: Unit | null): void {
    // The fields that appear would be under the keyboard.
    if (chosen) return Keyboard.dismiss();
    // A hidden field must not hold a fault that blocks the save.
    form.setValue('interval', 1, AS_AN_EDIT);
    form.setValue('weekdays', [], AS_AN_EDIT);
    form.setValue('endDate', null, AS_AN_EDIT);
  }

  function handleEndSwitch(hasEnd: boolean): void {
    form.setValue('endDate', hasEnd ? suggestEnd(form.getValues(), today) : null, AS_AN_EDIT);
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
          {unit === 'week' && <WeekdayField control={control} />}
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
    </>
  );
}
