import type { SQLiteDatabase } from 'expo-sqlite';

/** The columns that format 1 kept an event's sync state in. */
type OldEvent = {
  id: string;
  title: string;
  allDay: number;
  start: string;
  end: string;
  noteName: string | null;
  deviceCalendarId: string | null;
  state: 'shown' | 'deleting' | 'gone';
  linked: number;
  held: number;
  pending: number;
  synced: string | null;
  sent: string | null;
  attempt: string | null;
  targetCalendarId: string | null;
};

const NEW_COLUMNS = `
alter table events add column sync text not null default '{"state":"shared"}';
`;

const EVENTS_NOT_SIMPLY_SHARED = `
select *, coalesce(startAt, startDate) as start, coalesce(endAt, endDate) as "end" from events
where pending or not linked or state != 'shown'
`;

const CLEAN_UP = `
drop index eventsPending;
drop index eventsHeld;
drop index eventsWithProblem;
alter table events drop column state;
alter table events drop column linked;
alter table events drop column synced;
alter table events drop column sent;
alter table events drop column attempt;
alter table events drop column targetCalendarId;
alter table events drop column held;
alter table events drop column pending;
alter table events drop column problem;
alter table events drop column theirs;
create index eventsByState on events (json_extract(sync, '$.state'));
`;

function parse(json: string | null): Record<string, unknown> | null {
  return JSON.parse(json ?? 'null') as Record<string, unknown> | null;
}

/** Problems are left out, because the next sync finds them again. */
function toSyncState(old: OldEvent): object {
  const { title, allDay, start, end, noteName, targetCalendarId } = old;
  const base = parse(old.synced);
  const copy = parse(old.attempt);
  const queued = { base, copy, sent: parse(old.sent), problem: null, theirs: null };
  const agreed = base ?? { title, when: { allDay: !!allDay, start, end }, noteName };

  if (old.state === 'gone') return { state: 'gone' };
  if (old.state === 'deleting')
    return { state: 'deleting', ...queued, base: old.linked ? agreed : null };
  if (old.linked) return { state: 'updating', ...queued, base: agreed, moveTo: targetCalendarId };
  if (old.held) return { state: 'held', base };
  const calendarId = targetCalendarId ?? copy?.calendarId;
  if (old.pending && calendarId) return { state: 'creating', ...queued, calendarId };
  return { state: old.deviceCalendarId ? 'restored' : 'local', base };
}

export async function upgradeCalendar(sqlite: SQLiteDatabase): Promise<void> {
  await sqlite.execAsync(NEW_COLUMNS);
  const events = await sqlite.getAllAsync<OldEvent>(EVENTS_NOT_SIMPLY_SHARED);
  await sqlite.runAsync(
    'update events set sync = states.value from json_each(?) as states where events.id = states.key',
    JSON.stringify(Object.fromEntries(events.map((old) => [old.id, toSyncState(old)])))
  );
  await sqlite.execAsync(CLEAN_UP);
}
