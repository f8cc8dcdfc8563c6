import type { ReactNode } from 'react';

import ChoiceField from '@/components/form/ChoiceField';
import DateField from '@/components/form/DateField';
import Group from '@/components/layout/Group';
import Sheet from '@/components/layout/Sheet';
import { useEditor } from '@/hooks/useEditor';
import { useToday } from '@/hooks/useToday';
import { useWrite } from '@/hooks/useWrite';
import { getKindChoices } from '@/lib/labels/planner';
import { dayKindSchema, type DayOverride, dayOverrideSchema } from '@/lib/records/planner';
import { setDayOverride } from '@/storage/planner/days';

export default function DayOverrideSheet(): ReactNode {
  const write = useWrite();
  const today = useToday();
  const { form, failure, onSave } = useEditor<DayOverride>(
    dayOverrideSchema,
    { date: today, type: 'off' },
    ({ date, type }) => write((db) => setDayOverride(db, date, type))
  );
  return (
    <Sheet title="New exception" failure={failure} onSave={onSave}>
      <Group>
        <DateField control={form.control} name="date" label="Date" />
      </Group>
      <ChoiceField
        control={form.control}
        name="type"
        label="Day type"
        choices={getKindChoices(dayKindSchema.options)}
      />
    </Sheet>
  );
}
