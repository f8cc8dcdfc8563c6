import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { calendarAccessAtom } from '@/atoms/calendar';
import ChoiceField from '@/components/form/ChoiceField';
import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { useEventEditor } from '@/hooks/calendar/useEventEditor';
import { useInk } from '@/hooks/useInk';
import { isUsable } from '@/rules/calendar/eventForm';
import type { Household, ShownEvent } from '@/rules/calendar/shownEvents';
import { mayHaveAccess, needsAttention } from '@/rules/calendar/status';

import { getCalendarChoices, getPersonChoices } from './choices';
import EventStatusLine from './EventStatusLine';
import EventTimeFields from './EventTimeFields';

type EventEditorProps = { date: string; opened: ShownEvent | null; household: Household };

export default function EventEditor({ date, opened, household }: EventEditorProps): ReactNode {
  const ink = useInk();
  const hasAccess = mayHaveAccess(useAtomValue(calendarAccessAtom));
  const editor = useEventEditor(date, opened, household);
  const { control, formState } = editor.form;
  const personId = useWatch({ control, name: 'personId' });

  const { people, calendars } = household;
  const row = opened?.row;
  const tint = ink(people.find(({ id }) => id === personId)?.color ?? null);
  const calendarChoices = hasAccess
    ? getCalendarChoices(calendars, formState.defaultValues?.calendarId ?? null)
    : [];
  const mayStayLocal = !row?.linked && !row?.attempt;
  const status = row && <EventStatusLine id={row.id} onResolve={editor.onResolve} />;
  const isStatusFirst = !!row && needsAttention(row);

  return (
    <Sheet
      title={opened ? 'Edit event' : 'New event'}
      tint={tint}
      failure={editor.failure}
      onSave={editor.onSave}
      onDelete={editor.onDelete}
    >
      {isStatusFirst && status}
      <TextField
        control={control}
        name="title"
        label="Title"
        autoFocus={!opened}
        onSubmit={editor.onSave}
      />
      {people.length > 0 && (
        <ChoiceField
          control={control}
          name="personId"
          label="Person"
          choices={getPersonChoices(people)}
          onChosen={editor.onPersonChosen}
        />
      )}
      <EventTimeFields form={editor.form} tint={tint} />
      {calendarChoices.length > 0 && (
        <ChoiceField
          control={control}
          name="calendarId"
          label="Calendar"
          choices={
            mayStayLocal
              ? [...calendarChoices, { value: null, label: 'This phone only' }]
              : calendarChoices
          }
          onChosen={editor.onCalendarChosen}
        />
      )}
      {!isStatusFirst && status}
      {!opened && !(hasAccess && calendars.some(isUsable)) && (
        <Hint>No shared calendar is connected, so this event stays on this phone.</Hint>
      )}
    </Sheet>
  );
}
