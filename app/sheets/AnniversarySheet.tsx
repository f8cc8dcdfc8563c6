import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import Choices from '@/components/form/Choices';
import MenuRow from '@/components/form/MenuRow';
import NumberField from '@/components/form/NumberField';
import TextField from '@/components/form/TextField';
import Group from '@/components/layout/Group';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { formatDate, formatTime } from '@/device/formats';
import { useOpenedAnniversary } from '@/hooks/anniversaries/useAnniversaries';
import {
  useAnniversaryEditor,
  useNextAnnouncement
} from '@/hooks/anniversaries/useAnniversaryEditor';
import { useReminderAccess } from '@/hooks/reminders/useReminderAccess';
import { useToday } from '@/hooks/useToday';
import { anniversaryKindLabels } from '@/lib/labels/anniversaries';
import { type Anniversary, anniversarySchema } from '@/lib/records/anniversaries';
import type { ScreenProps } from '@/lib/routes';
import { addMonths } from '@/utils/dates';

const KINDS = anniversarySchema.shape.kind.options.map((value) => ({
  value,
  label: anniversaryKindLabels[value].name
}));

const MONTHS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: formatDate(`${addMonths('2000-01', index)}-01`, 'month')
}));

function NextNotification({ control }: { control: Control<Anniversary> }): ReactNode {
  const today = useToday();
  const { access } = useReminderAccess();
  const next = useNextAnnouncement(control);
  if (!next) return <Hint>You are reminded that many days before, and on the day itself.</Hint>;
  const when = `${formatDate(next.date, 'long', today)} at ${formatTime(next.time)}`;
  const isOff = access === 'denied' || access === 'unavailable';
  return (
    <Hint>
      {isOff
        ? `The next notification would come on ${when}. Notifications are off, so this shows only on Today.`
        : `The next notification comes on ${when}. There is always one on the day itself.`}
    </Hint>
  );
}

function AnniversaryEditor({ opened }: { opened: Anniversary | null }): ReactNode {
  const {
    form: { control, clearErrors },
    failure,
    onSave,
    onDelete
  } = useAnniversaryEditor(opened);
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: month } = useController({ control, name: 'month' });

  function handleMonth(value: number): void {
    month.onChange(value);
    clearErrors('day');
  }

  return (
    <Sheet
      title={opened ? 'Edit anniversary' : 'New anniversary'}
      failure={failure}
      onSave={onSave}
      onDelete={onDelete}
    >
      <TextField control={control} name="name" label="Name" autoFocus={!opened} />
      <Choices label="Kind" choices={KINDS} value={kind.value} onChange={kind.onChange} />
      <Group>
        <NumberField control={control} name="day" label="Day" />
        <MenuRow label="Month" choices={MONTHS} value={month.value} onChange={handleMonth} />
        <NumberField control={control} name="year" label="Year" placeholder="Optional" />
      </Group>
      <Group>
        <NumberField control={control} name="leadDays" label="Remind me" suffix="days before" />
      </Group>
      <NextNotification control={control} />
    </Sheet>
  );
}

export default function AnniversarySheet({ route }: ScreenProps<'Anniversary'>): ReactNode {
  const opened = useOpenedAnniversary(route.params?.id);
  return opened !== undefined && <AnniversaryEditor opened={opened} />;
}
