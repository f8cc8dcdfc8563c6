import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { useEventActions } from '@/hooks/calendar/useEventActions';
import { useEventEditor } from '@/hooks/calendar/useEventEditor';
import type { EventStart } from '@/hooks/calendar/useEventSubject';
import { useInk } from '@/hooks/useInk';
import type { OpenedEvent } from '@/rules/calendar/openedEvent';

import EventDetailFields from './EventDetailFields';
import EventFooter from './EventFooter';
import EventProblem from './EventProblem';
import EventTimeFacts from './EventTimeFacts';
import EventTimeFields from './EventTimeFields';
import EventTwins from './EventTwins';
import HandOverRow from './HandOverRow';
import PeopleChoice from './PeopleChoice';

type EventEditorProps = {
  start: EventStart;
  /** The event as it is now, which may differ from what the form began with. */
  live?: OpenedEvent | null;
};

export default function EventEditor({ start, live = null }: EventEditorProps): ReactNode {
  const ink = useInk();
  const editor = useEventEditor(start);
  const actions = useEventActions(editor, live);
  const { control } = editor.form;
  const { field: personIds, fieldState } = useController({ control, name: 'personIds' });
  const calendarId = useWatch({ control, name: 'calendarId' });

  const { opened, household, may, usable } = editor.subject;
  // The keyboard hides the Calendar menu, so the heading names where a new event will go.
  const calendar = usable.find(({ id }) => id === calendarId);
  const tint = ink(household.people.find(({ id }) => id === personIds.value[0])?.color ?? null);

  function handlePeople(ids: string[]): void {
    personIds.onChange(ids);
    editor.onPeopleChosen(ids);
  }

  return (
    <Sheet
      title={opened ? 'Edit event' : 'New event'}
      subtitle={!opened && calendar ? `in ${calendar.title}` : undefined}
      tint={tint}
      failure={editor.failure}
      footer={actions && <EventFooter live={live} onDuplicate={actions.onDuplicate} />}
      onSave={editor.onSave}
      onDelete={actions?.onDelete}
    >
      {actions && live && <EventProblem live={live} onResolve={actions.onResolve} />}
      <TextField
        control={control}
        name="title"
        label="Title"
        autoFocus={!start.opened && !start.initial.title}
        onSubmit={editor.onSave}
      />
      <PeopleChoice people={household.people} value={personIds.value} onChange={handlePeople} />
      {opened?.peopleStayHere && fieldState.isDirty && (
        <Hint>Someone else made this event, so your choice of people stays on this phone.</Hint>
      )}
      {!opened || may.editTimes ? (
        <EventTimeFields form={editor.form} tint={tint} />
      ) : (
        <EventTimeFacts opened={opened}>
          <HandOverRow
            event={opened.event}
            title="Change in Calendar"
            reason="Edits here reach every date. Only the phone’s calendar can safely change one date, or a shared series’ times, rhythm or calendar."
          />
        </EventTimeFacts>
      )}
      <EventDetailFields editor={editor} />
      {opened?.hasExceptions && usable.length > 0 && (
        <Hint>Some of its dates were skipped or changed, so it can’t be shared as it is.</Hint>
      )}
      {opened && <EventTwins twins={opened.twins} />}
      {!opened && !usable.length && (
        <Hint>No shared calendar is connected, so this event stays on this phone.</Hint>
      )}
    </Sheet>
  );
}
