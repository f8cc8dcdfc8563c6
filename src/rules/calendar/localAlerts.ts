import type { EventRow } from '@/lib/records/calendar';
import type { DateRange } from '@/lib/records/fields';
import { toLocalMoment } from '@/utils/dates';

import { listEventDates } from './shownEvents';

export type LocalAlert = {
  /** Opens the event's sheet on that date. */
  id: string;
  title: string;
  place: string;
  date: string;
  startTime: string | null;
  minutesBefore: number;
  fireAt: Date;
};

const MINUTE_MS = 60_000;

/** The app gives an alert only where the phone's calendar does not. */
function isAlertedByApp({ sync, deviceEventId }: EventRow): boolean {
  if (sync.state === 'creating') return !!sync.problem && !sync.copy?.eventId;
  if (sync.state === 'withdrawing') return !sync.copy?.eventId;
  // A restored event keeps its old id until a search has shown that it is not on this phone.
  if (sync.state === 'restored') return !deviceEventId;
  return sync.state === 'local' || sync.state === 'held';
}

/** For events that start in the range, soonest first. An all-day event starts at midnight. */
export function listLocalAlerts(rows: EventRow[], range: DateRange): LocalAlert[] {
  const stored = {
    rows: rows.filter((row) => row.alerts.length && isAlertedByApp(row)),
    assigned: {}
  };
  return listEventDates(stored, { people: [], calendars: [] }, range)
    .filter(({ from }) => from >= range.from)
    .flatMap(({ id, title, place, from: date, startTime, when, row }) => {
      const start = when.allDay ? toLocalMoment(date, '00:00') : new Date(when.start);
      return row.alerts.map((minutesBefore) => {
        const fireAt = new Date(+start - minutesBefore * MINUTE_MS);
        return { id, title, place, date, startTime, minutesBefore, fireAt };
      });
    })
    .sort((a, b) => +a.fireAt - +b.fireAt);
}
