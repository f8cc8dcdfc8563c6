import { useRef, useState } from 'react';

import { getPreference } from '@/device/preferences';
import { type Editor, useEditor } from '@/hooks/useEditor';
import type { EventForm } from '@/lib/records/calendar';
import { getKeptEdits } from '@/rules/calendar/editsInSheet';
import { getDefaultCalendarId, getEventFormSchema } from '@/rules/calendar/eventForm';

import { type EventStart, type EventSubject, useEventSubject } from './useEventSubject';
import { useSaveEvent } from './useSaveEvent';

export type EventEditorState = Editor<EventForm> & {
  subject: EventSubject;
  /** Takes up another version of the event, or a copy of it, and keeps the user's edits. */
  startFrom: (start: EventStart) => void;
  onPeopleChosen: (personIds: string[]) => void;
  onCalendarChosen: () => void;
};

export function useEventEditor(opening: EventStart): EventEditorState {
  const toSubject = useEventSubject();
  const [start, setStart] = useState(opening);
  const subject = toSubject(start);
  const save = useSaveEvent(subject);
  const editor = useEditor(getEventFormSchema(start.opened?.form ?? null), opening.initial, save);
  const followsPeople = useRef(!opening.opened);

  const { form } = editor;

  return {
    ...editor,
    subject,
    startFrom(next) {
      const edits = getKeptEdits(start.initial, form.getValues(), toSubject(next).may);
      setStart(next);
      form.reset(next.initial);
      form.reset({ ...next.initial, ...edits }, { keepDefaultValues: true });
    },
    onPeopleChosen([firstId]) {
      if (!followsPeople.current || !subject.usable.length) return;
      const first = subject.household.people.find(({ id }) => id === firstId);
      const lastUsedId = getPreference('lastCalendarId');
      form.setValue('calendarId', getDefaultCalendarId(subject.usable, first, lastUsedId));
    },
    onCalendarChosen() {
      followsPeople.current = false;
    }
  };
}
