// What saving the editor changes in an event's row.
import { dequal } from 'dequal';

import { Refusal } from '@/lib/errors';
import {
  type EventContent,
  type EventForm,
  type EventRow,
  THIS_PHONE
} from '@/lib/records/calendar';
import { addDays, getDaysBetween } from '@/utils/dates';

import {
  getChangedFields,
  getContent,
  getContentChanges,
  pickFields,
  replaceAlert
} from './content';
import { getFormContent, getFormWhen } from './eventForm';
import { getOpenedDate, type OpenedEvent } from './openedEvent';
import { getMovedDate, getMovedStart, getNextDates } from './series';
import { afterEdit, afterWithdrawal, getBase } from './syncState';

/** Only what the user changed, so that whatever family changed meanwhile still holds. */
function getEdits(row: EventRow, opened: OpenedEvent, values: EventForm): Partial<EventContent> {
  const { form, household, hasHtmlNotes, peopleStayHere } = opened;
  const typed = getFormContent(values, household.people);
  const edits = pickFields(typed, getChangedFields(getFormContent(form, household.people), typed));
  if (edits.alerts) edits.alerts = replaceAlert(row.alerts, form.alert, values.alert);
  if (hasHtmlNotes) delete edits.notes;
  if (peopleStayHere) delete edits.noteName;
  return edits;
}

/** The form shows one date of a series. Its other dates, the skipped ones too, move in step. */
function reshapeSeries(
  row: EventRow,
  opened: OpenedEvent,
  values: EventForm
): Pick<EventContent, 'when'> & Pick<EventRow, 'skippedDates'> {
  const { when, repeat } = getFormContent(values, []);
  if (!repeat) return { when, skippedDates: [] };
  const move = { from: getOpenedDate(opened), to: values.startDate };
  const startDate = getMovedStart(row.startDate, repeat, move);
  const endDate = addDays(startDate, getDaysBetween(values.startDate, values.endDate));
  const skippedDates = row.skippedDates
    .map((date) => getMovedDate(date, row.repeat ?? repeat, move))
    .filter((date) => getNextDates(startDate, repeat, date, 1)[0] === date);
  return { when: getFormWhen({ ...values, startDate, endDate }), skippedDates };
}

/** `calendarId` is given only when the user chose another. Null when nothing is to be synced or stored. */
export function planEdit(
  row: EventRow,
  opened: OpenedEvent,
  values: EventForm,
  calendarId?: string
): Partial<EventRow> | null {
  const edits = getEdits(row, opened, values);
  if (!calendarId && !Object.keys(edits).length) return null;
  const isReshaped = !!edits.when || edits.repeat !== undefined;
  if (row.seriesId && calendarId !== THIS_PHONE && (isReshaped || calendarId)) {
    throw new Refusal(
      'This series is in the phone’s calendar now. Change its times, rhythm or calendar there.'
    );
  }
  const { when = edits.when, skippedDates = row.skippedDates } =
    row.repeat && isReshaped ? reshapeSeries(row, opened, values) : {};
  if (calendarId && calendarId !== THIS_PHONE && skippedDates.length)
    throw new Refusal(
      'A series with skipped or changed dates can’t be added to a calendar as it is.'
    );
  const changes = { ...getContentChanges(row, { ...edits, when }), skippedDates };
  if (calendarId === THIS_PHONE) return { ...changes, ...afterWithdrawal(row) };

  // A field that a refresh changed under the editor is compared with what the user saw.
  const [seen, present] = [getContent(opened.subject), getContent(row)];
  const overwritten = getChangedFields(seen, present).filter(
    (field) => field in edits && field !== 'alerts' && !dequal(edits[field], present[field])
  );
  const base = { ...(getBase(row) ?? present), ...pickFields(seen, overwritten) };
  // On Android a date of a series may know an alert that the series' own row does not.
  if (edits.alerts && !row.alerts.some((minutes) => minutes === opened.form.alert))
    base.alerts = replaceAlert(base.alerts, null, opened.form.alert);
  return {
    ...changes,
    ...(calendarId && { parentId: null }),
    sync: afterEdit(row, base, calendarId)
  };
}
