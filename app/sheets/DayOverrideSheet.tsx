import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import DateField from '@/components/form/DateField';
import DateTimeInput from '@/components/form/DateTimeInput';
import FieldRow from '@/components/form/FieldRow';
import Group from '@/components/layout/Group';
import Sheet from '@/components/layout/Sheet';
import DayKindChoices from '@/components/planner/DayKindChoices';
import { useDaySpanEditor } from '@/hooks/planner/useDayTypes';
import type { ScreenProps } from '@/lib/routes';

export default function DayOverrideSheet({ route }: ScreenProps<'DayOverride'>): ReactNode {
  const { form, failure, onSave, onDelete } = useDaySpanEditor(route.params);
  const { control } = form;
  const from = useController({ control, name: 'from', rules: { deps: 'to' } });
  const type = useController({ control, name: 'type' });

  function handleStart(date: string): void {
    if (date > form.getValues('to')) form.setValue('to', date);
    from.field.onChange(date);
  }

  return (
    <Sheet
      title={onDelete ? 'Edit exception' : 'New exception'}
      failure={failure}
      onSave={onSave}
      onDelete={onDelete}
    >
      <Group>
        <FieldRow label="Starts" error={from.fieldState.error?.message}>
          <DateTimeInput
            mode="date"
            label="Starts"
            value={from.field.value}
            onChange={handleStart}
          />
        </FieldRow>
        <DateField control={control} name="to" label="Ends" />
      </Group>
      <DayKindChoices value={type.field.value} onChange={type.field.onChange} />
    </Sheet>
  );
}
