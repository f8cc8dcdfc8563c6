import { dequal } from 'dequal';
import { useAtomValue } from 'jotai';

import { calendarAccessAtom } from '@/atoms/calendar';
import { formatDate } from '@/device/formats';
import { setPreference } from '@/device/preferences';
import { useReminderAccess } from '@/hooks/reminders/useReminderAccess';
import { useToday } from '@/hooks/useToday';
import { useNotices } from '@/hooks/useWrite';
import { type EventForm, THIS_PHONE } from '@/lib/records/calendar';
import { concernsWholeSeries } from '@/rules/calendar/editsInSheet';
import { showsEvent } from '@/rules/calendar/eventFilter';
import { mayHaveAccess } from '@/rules/calendar/status';
import { createEvent, editEvent } from '@/storage/calendar/eventEdits';
import { clearExceptions } from '@/storage/calendar/localSeries';

import { useCalendarFilter } from './useCalendarFilter';
import { useCalendarWrite } from './useCalendarWrite';
import { useEventQuestions } from './useEventQuestions';
import type { EventSubject } from './useEventSubject';

/** Asks what is still open, stores the event and says where it went. False if the user backs out. */
export function useSaveEvent(subject: EventSubject): (values: EventForm) => Promise<boolean> {
  const today = useToday();
  const write = useCalendarWrite();
  const notices = useNotices();
  const questions = useEventQuestions();
  const { askForTimed } = useReminderAccess();
  const { chosen } = useCalendarFilter();
  const hasAccess = mayHaveAccess(useAtomValue(calendarAccessAtom));

  const { opened, initial, household, usable, may } = subject;

  async function create(values: EventForm): Promise<EventForm | null> {
    const calendarId =
      values.calendarId ?? (usable.length ? await questions.askCalendar(usable) : null);
    if (calendarId === undefined) return null;
    const saved = { ...values, calendarId };
    await write((db) => createEvent(db, saved, hasAccess, household.calendars));
    if (calendarId) setPreference('lastCalendarId', calendarId);
    return saved;
  }

  async function edit(
    event: NonNullable<typeof opened>,
    values: EventForm
  ): Promise<EventForm | null> {
    const hasScope =
      event.event.repeats && may.editOneDate && !concernsWholeSeries(initial, values);
    const scope = hasScope ? await questions.askEditScope() : 'series';
    if (!scope) return null;

    const target = event.hasExceptions && usable.find(({ id }) => id === values.calendarId);
    const isShared = target ? await questions.askToShareSeries(target) : false;
    if (isShared === undefined) return null;
    const saved = target && !isShared ? { ...values, calendarId: THIS_PHONE } : values;
    await write(async (db) => {
      if (isShared) await clearExceptions(db, event);
      await editEvent(db, event, saved, scope);
    });
    return saved;
  }

  function announce({ title, startDate, personIds, calendarId }: EventForm): void {
    const isHidden = !showsEvent(chosen, {
      people: personIds.map((id) => ({ id })),
      calendars: calendarId ? [{ id: calendarId }] : []
    });
    if (startDate === initial.startDate && !isHidden) return;
    const where = `“${title || 'Untitled'}” is on ${formatDate(startDate, 'long', today)}.`;
    notices.show(isHidden ? `${where} The Calendar’s filter hides it.` : where);
  }

  return async (values) => {
    if (opened && dequal(values, initial)) return true;
    const saved = await (opened ? edit(opened, values) : create(values));
    if (!saved) return false;
    announce(saved);
    const isLocal = !household.calendars.some(({ id }) => id === saved.calendarId);
    if (isLocal && saved.alert !== null) void askForTimed();
    return true;
  };
}
