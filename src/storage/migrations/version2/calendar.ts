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
alter table events add column isOccurrence integer not null default 0;
alter table events add column personIds text;
alter table events add column place text not null default '';
alter table events add column notes text not null default '';
alter table events add column alerts text not null default '[]';
alter table events add column repeat text;
alter table events add column skippedDates text not null default '[]';
alter table events add column parentId text;
alter table events add column keptLocal integer not null default 0;
update events set isOccurrence = 1, deviceEventId = seriesId
where seriesId is not null and origin = 'phone';

alter table people add column ownsCalendar integer not null default 0;
alter table people add column formerNames text not null default '[]';
update people set ownsCalendar = 1
where deviceCalendarId in (select deviceCalendarId from people group by 1 having count(*) = 1);

create table newEventPeople (
  id text primary key not null, personId text references people on delete set null, personIds text,
  deviceCalendarId text not null, deviceEventId text not null, title text not null, start text,
  linked integer not null default 0
);
insert into newEventPeople (id, personId, deviceCalendarId, deviceEventId, title, start, linked)
select id, personId, deviceCalendarId, deviceEventId, title, start, linked from eventPeople order by rowid;
drop table eventPeople;
alter table newEventPeople rename to eventPeople;
create index eventPeopleByEvent on eventPeople (deviceEventId);
create index eventPeopleByTitle on eventPeople (title);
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
create index eventsBySeries on events (isOccurrence, seriesId) where seriesId is not null;
create index eventsThatRepeat on events (isOccurrence, repeat) where repeat is not null;
create index eventsByParent on events (parentId) where parentId is not null;
update events set keptLocal = 1 where json_extract(sync, '$.state') = 'local';
`;

function parse(json: string | null): Record<string, unknown> | null {
  return JSON.parse(json ?? 'null') as Record<string, unknown> | null;
}

/** The new fields start empty on both sides of a merge, so the phone's values are taken. */
function addNewFields(content: unknown): object | null {
  return content ? { ...content, repeat: null, place: '', notes: '', alerts: [] } : null;
}

/** Problems are left out, because the next sync finds them again. */
function toSyncState(old: OldEvent): object {
  const { title, allDay, start, end, noteName, targetCalendarId } = old;
  const base = addNewFields(parse(old.synced));
  const { extras, ...attempt } = parse(old.attempt) ?? {};
  const copy = old.attempt
    ? { ...attempt, content: addNewFields(attempt.content), url: null }
    : null;
  const queued = { base, copy, sent: parse(old.sent), problem: null, theirs: null };
  const agreed = base ?? addNewFields({ title, when: { allDay: !!allDay, start, end }, noteName });

  if (old.state === 'gone') return { state: 'gone' };
  if (old.state === 'deleting')
    return {
      state: 'deleting',
      ...queued,
      base: old.linked ? agreed : null,
      isOnward: false,
      isConfirmed: true
    };
  if (old.linked) return { state: 'updating', ...queued, base: agreed, moveTo: targetCalendarId };
  if (old.held) return { state: 'held', base };
  const calendarId = targetCalendarId ?? attempt.calendarId;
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
