import { useAtomValue } from 'jotai';
import { useRef, useState } from 'react';

import { calendarAccessAtom } from '@/atoms/calendar';
import { getPreference, setPreference } from '@/device/preferences';
import { useConfirm } from '@/hooks/useAsk';
import { type Editor, useEditor } from '@/hooks/useEditor';
import { type EventForm, eventFormSchema } from '@/lib/records/calendar';
import { generateEventForm, getDefaultCalendarId, toEventForm } from '@/rules/calendar/eventForm';
import type { Household, ShownEvent } from '@/rules/calendar/shownEvents';
import { mayHaveAccess } from '@/rules/calendar/status';
import {
  createEvent,
  deleteEvent,
  editEvent,
  type Resolution,
  resolveProblem
} from '@/storage/calendar/eventEdits';

import { useCalendarWrite } from './useCalendarWrite';

type EventEditor = Editor<EventForm> & {
  onPersonChosen: (personId: string | null) => void;
  onCalendarChosen: () => void;
  onResolve: (resolution: Resolution) => void;
  onDelete?: () => void;
};

export function useEventEditor(
  date: string,
  opened: ShownEvent | null,
  { people, calendars }: Household
): EventEditor {
  const write = useCalendarWrite();
  const confirm = useConfirm();
  const hasAccess = mayHaveAccess(useAtomValue(calendarAccessAtom));
  const followsPerson = useRef(!opened);

  function getUsualCalendarId(personId: string | null): string | null {
    return getDefaultCalendarId(
      calendars,
      people.find(({ id }) => id === personId),
      getPreference('lastCalendarId')
    );
  }

  const [initial] = useState(() =>
    opened
      ? toEventForm(opened.row, opened.person?.id ?? null)
      : generateEventForm(date, getUsualCalendarId(null))
  );

  const editor = useEditor(eventFormSchema, initial, async (values) => {
    await write<unknown>((db) =>
      opened ? editEvent(db, opened.row, initial, values) : createEvent(db, values, hasAccess)
    );
    if (!opened && values.calendarId) setPreference('lastCalendarId', values.calendarId);
  });

  async function remove({ row, title }: ShownEvent): Promise<unknown> {
    const calendar =
      row.linked || row.attempt
        ? calendars.find(({ id }) => id === (row.deviceCalendarId ?? row.targetCalendarId))
        : undefined;
    const reach = calendar
      ? `It will be deleted from ${calendar.title} for everyone who shares that calendar.`
      : 'It will be deleted from this phone.';
    return (
      (await confirm(`Delete “${title}”?`, reach, 'Delete')) &&
      write((db) => deleteEvent(db, row.id))
    );
  }

  return {
    ...editor,
    onPersonChosen(personId) {
      if (followsPerson.current) editor.form.setValue('calendarId', getUsualCalendarId(personId));
    },
    onCalendarChosen() {
      followsPerson.current = false;
    },
    onResolve(resolution) {
      if (!opened) return;
      void editor.finishWith(async () => {
        await write((db) => resolveProblem(db, opened.row.id, resolution));
        // What was typed meanwhile is still to be saved.
        return !editor.form.formState.isDirty;
      });
    },
    onDelete: opened ? () => void editor.finishWith(() => remove(opened)) : undefined
  };
}
