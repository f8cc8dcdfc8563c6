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

const NEW_TABLES = `
alter table people add column ownsCalendar integer not null default 0;
alter table people add column formerNames text not null default '[]';
update people set ownsCalendar = 1
where deviceCalendarId in (select deviceCalendarId from people group by 1 having count(*) = 1);

create table oldEvents as select * from events order by rowid;
drop table events;
create table events (
  id text primary key not null, title text not null, startDate text not null,
  endDate text not null check (endDate >= startDate), allDay integer not null,
  startTime text, endTime text, startAt text, endAt text,
  personId text references people on delete set null, personIds text,
  deviceEventId text, deviceCalendarId text, marker text, noteName text,
  place text not null default '', notes text not null default '', alerts text not null default '[]',
  repeat text, skippedDates text not null default '[]', parentId text,
  keptLocal integer not null default 0, origin text not null default 'app', seriesId text,
  isOccurrence integer not null default 0, sync text not null default '{"state":"shared"}'
);
insert into events (
  id, title, startDate, endDate, allDay, startTime, endTime, startAt, endAt, personId,
  deviceCalendarId, marker, noteName, origin, seriesId, deviceEventId, isOccurrence
)
select
  id, title, startDate, endDate, allDay, startTime, endTime, startAt, endAt, personId,
  deviceCalendarId, marker, noteName, origin, seriesId, coalesce(seriesId, deviceEventId),
  seriesId is not null
from oldEvents order by rowid;

create table oldEventPeople as select * from eventPeople order by rowid;
drop table eventPeople;
create table eventPeople (
  id text primary key not null, personId text references people on delete set null,
  deviceCalendarId text not null, deviceEventId text not null, title text not null, start text,
  linked integer not null default 0, personIds text
);
insert into eventPeople select *, null from oldEventPeople order by rowid;
`;

const EVENTS_NOT_SIMPLY_SHARED = `
select *, coalesce(startAt, startDate) as start, coalesce(endAt, endDate) as "end" from oldEvents
where pending or not linked or state != 'shown'
`;

const FINISH = `
drop table oldEvents;
drop table oldEventPeople;
update events set keptLocal = 1 where json_extract(sync, '$.state') = 'local';
create index eventsByEnd on events (endDate, startDate);
create index eventsByDeviceId on events (deviceEventId);
create index eventsByCalendar on events (deviceCalendarId);
create index eventsByMarker on events (substr(marker, 1, 10));
create index eventsByPerson on events (personId);
create index eventsByState on events (json_extract(sync, '$.state'));
create index eventsBySeries on events (isOccurrence, seriesId) where seriesId is not null;
create index eventsThatRepeat on events (isOccurrence, repeat) where repeat is not null;
create index eventsByParent on events (parentId) where parentId is not null;
create index eventPeopleByEvent on eventPeople (deviceEventId);
create index eventPeopleByTitle on eventPeople (title);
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
  await sqlite.execAsync(NEW_TABLES);
  const events = await sqlite.getAllAsync<OldEvent>(EVENTS_NOT_SIMPLY_SHARED);
  await sqlite.runAsync(
    'update events set sync = states.value from json_each(?) as states where events.id = states.key',
    JSON.stringify(Object.fromEntries(events.map((old) => [old.id, toSyncState(old)])))
  );
  await sqlite.execAsync(FINISH);
}
