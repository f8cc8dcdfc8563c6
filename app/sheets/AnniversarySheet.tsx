import type { ReactNode } from 'react';

import ChoiceField from '@/components/form/ChoiceField';
import NumberField from '@/components/form/NumberField';
import TextField from '@/components/form/TextField';
import Group from '@/components/layout/Group';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { formatDate } from '@/device/formats';
import { generateId } from '@/device/ids';
import { useReminderAccess } from '@/hooks/reminders/useReminderAccess';
import { useConfirm } from '@/hooks/useAsk';
import { useEditor } from '@/hooks/useEditor';
import { useSnapshot } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { useWrite } from '@/hooks/useWrite';
import { anniversaryKindLabels } from '@/lib/labels/anniversaries';
import { type Anniversary, anniversarySchema } from '@/lib/records/anniversaries';
import type { ScreenProps } from '@/lib/routes';
import { generateAnniversary } from '@/rules/anniversaries/yearlyDates';
import {
  deleteAnniversary,
  getAnniversaries,
  saveAnniversary
} from '@/storage/anniversaries/anniversaries';
import { getClampedDate, getYear } from '@/utils/dates';

const KINDS = anniversarySchema.shape.kind.options.map((value) => ({
  value,
  label: anniversaryKindLabels[value].name
}));

function AnniversaryEditor({ opened }: { opened?: Anniversary }): ReactNode {
  const today = useToday();
  const write = useWrite();
  const confirm = useConfirm();
  const { ask } = useReminderAccess();
  const thisYear = getYear(today);
  const {
    form: { control },
    failure,
    onSave,
    finishWith
  } = useEditor(
    anniversarySchema.refine(({ year }) => !year || year <= thisYear, {
      path: ['year'],
      message: `The year can’t be in the future. Enter ${thisYear} or earlier.`
    }),
    opened ?? generateAnniversary(generateId(), today),
    async (anniversary) => {
      await write((db) => saveAnniversary(db, anniversary));
      if (!opened) void ask();
    }
  );

  const months = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatDate(getClampedDate(thisYear * 12 + index, 1), 'monthShort')
  }));

  async function remove({ id, name }: Anniversary): Promise<unknown> {
    return (
      (await confirm(`Delete “${name}”?`, 'Its reminders go too.', 'Delete')) &&
      write((db) => deleteAnniversary(db, id))
    );
  }

  return (
    <Sheet
      title={opened ? 'Edit anniversary' : 'New anniversary'}
      failure={failure}
      onSave={onSave}
      onDelete={opened && (() => void finishWith(() => remove(opened)))}
    >
      <TextField control={control} name="name" label="Name" autoFocus={!opened} />
      <ChoiceField control={control} name="kind" label="Kind" choices={KINDS} />
      <ChoiceField control={control} name="month" label="Month" choices={months} />
      <Group>
        <NumberField control={control} name="day" label="Day" />
        <NumberField control={control} name="year" label="Year" placeholder="Optional" />
        <NumberField control={control} name="leadDays" label="Lead days" />
      </Group>
      <Hint>The reminder comes that many days before, from 0 to 60.</Hint>
    </Sheet>
  );
}

export default function AnniversarySheet({ route }: ScreenProps<'Anniversary'>): ReactNode {
  const anniversaries = useSnapshot(getAnniversaries);
  return (
    anniversaries && (
      <AnniversaryEditor opened={anniversaries.find(({ id }) => id === route.params?.id)} />
    )
  );
}
