import { type ReactNode, useState } from 'react';

import TextButton from '@/components/buttons/TextButton';
import DateTimeInput from '@/components/form/DateTimeInput';
import FieldRow from '@/components/form/FieldRow';
import Group from '@/components/layout/Group';
import Sheet from '@/components/layout/Sheet';
import { useToday } from '@/hooks/useToday';
import { isoDate } from '@/lib/records/fields';
import { openDay, type ScreenProps } from '@/lib/routes';

export default function GoToDateSheet({ route }: ScreenProps<'GoToDate'>): ReactNode {
  const today = useToday();
  const [date, setDate] = useState(route.params.date);
  const error = isoDate.safeParse(date).error?.issues[0]?.message;
  return (
    <Sheet title="Jump to a day">
      <Group>
        <FieldRow label="Date" error={error}>
          <DateTimeInput mode="date" label="Date" value={date} startsOpen onChange={setDate} />
        </FieldRow>
      </Group>
      <TextButton
        look="filled"
        label="Go"
        disabled={!!error}
        onPress={() => openDay(date, today)}
      />
    </Sheet>
  );
}
