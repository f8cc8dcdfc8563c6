import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import MenuRow from '@/components/form/MenuRow';
import TextField from '@/components/form/TextField';
import Group from '@/components/layout/Group';
import { formatTime } from '@/device/formats';
import type { EventEditorState } from '@/hooks/calendar/useEventEditor';
import { getCalendarChoices, THIS_PHONE_CHOICE } from '@/rules/calendar/calendarNames';

import FactRow from './FactRow';
import { describeAlert } from './fieldWords';
import HandOverRow from './HandOverRow';

type FieldsProps = { editor: EventEditorState };

const USUAL_ALERTS = [0, 10, 15, 30, 60, 120, 1440, 10_080];
// An all-day event starts at midnight, when nobody wants to hear of it.
const MORNING_BEFORE = 900;

function AlertMenu({ editor: { form, subject } }: FieldsProps): ReactNode {
  const { field } = useController({ control: form.control, name: 'alert' });
  const allDay = useWatch({ control: form.control, name: 'allDay' });

  const describe = (minutes: number | null): string =>
    allDay && minutes === MORNING_BEFORE
      ? `The day before at ${formatTime('09:00')}`
      : describeAlert(minutes);
  const known = [
    ...USUAL_ALERTS,
    allDay ? MORNING_BEFORE : null,
    subject.initial.alert,
    field.value
  ];
  const offered = [...new Set(known)].filter((each) => each !== null).sort((a, b) => a - b);
  const set = [field.value, ...(subject.opened?.otherAlerts ?? [])].filter((each) => each !== null);

  return (
    <MenuRow
      label="Alert"
      icon="bell-outline"
      choices={[null, ...offered].map((value) => ({ value, label: describe(value) }))}
      value={field.value}
      summary={set.map(describe).join(', ') || undefined}
      onChange={field.onChange}
    />
  );
}

function CalendarMenu({ editor: { form, subject, onCalendarChosen } }: FieldsProps): ReactNode {
  const { field } = useController({ control: form.control, name: 'calendarId' });

  const { usable, may, household } = subject;
  const choices = [...getCalendarChoices(usable), ...(may.keepOnPhone ? [THIS_PHONE_CHOICE] : [])];
  // The event's own calendar is named even when it can no longer be chosen.
  const unoffered = household.calendars.find(
    (each) => each.id === field.value && !usable.includes(each)
  );

  function handleChange(calendarId: string | null): void {
    field.onChange(calendarId);
    onCalendarChosen();
  }

  return (
    <MenuRow
      label="Calendar"
      icon="calendar-blank-outline"
      choices={choices}
      value={field.value}
      summary={unoffered?.title}
      onChange={handleChange}
    />
  );
}

export default function EventDetailFields({ editor }: FieldsProps): ReactNode {
  const { control } = editor.form;
  const { opened, may, usable } = editor.subject;
  return (
    <Group>
      <TextField control={control} name="place" label="Place" icon="map-marker-outline" />
      {opened?.hasHtmlNotes ? (
        <FactRow icon="text" text={opened.form.notes} />
      ) : (
        <TextField control={control} name="notes" label="Notes" icon="text" multiline />
      )}
      {opened?.hasHtmlNotes && (
        <HandOverRow
          event={opened.event}
          title="Edit the notes in Calendar"
          reason="Their links and formatting would be lost here."
        />
      )}
      <AlertMenu editor={editor} />
      {may.changeCalendar && usable.length > 0 && <CalendarMenu editor={editor} />}
    </Group>
  );
}
