import type { SQLiteDatabase } from 'expo-sqlite';

import { VERSION_1_PROMPTS } from './version1Prompts';

const SCHEMA = `
create table settings (
  dictationTipDismissed integer not null, reminderTime text not null, backupLastAt text,
  firstUsedAt text, reviewsCheckedFor text
);
insert into settings values (0, '09:00', null, null, null);

create table prompts (
  id text primary key not null,
  session text not null check (session in ('morning', 'evening', 'free')),
  text text not null check (length(text) between 1 and 200),
  "order" integer not null, active integer not null, used integer not null
);
create index promptsInUse on prompts (session, active, "order");

create table journalEntries (
  id text primary key not null, date text not null,
  session text not null check (session in ('morning', 'evening')),
  createdAt text not null, updatedAt text not null, backfilled integer not null,
  folded text not null, answers text not null, notes text,
  unique (date, session)
);

create table freeWrites (
  id text primary key not null, date text not null, startedAt text not null,
  durationSec integer not null check (durationSec between 0 and 1200),
  completed integer not null, draft integer not null, promptText text not null,
  folded text not null, body text not null
);
create index freeWritesByDate on freeWrites (date);
create index freeWriteDrafts on freeWrites (draft);

create table habits (
  id text primary key not null, name text not null check (length(name) between 1 and 40),
  "order" integer not null check ("order" between 0 and 4),
  archived integer not null, createdAt text not null
);
create index habitsInUse on habits (archived, "order");
create trigger habitCapOnInsert after insert on habits
  when (select count(*) from habits where archived = 0) > 5
  begin select raise(abort, 'more than five active habits'); end;
create trigger habitCapOnUpdate after update of archived on habits
  when (select count(*) from habits where archived = 0) > 5
  begin select raise(abort, 'more than five active habits'); end;

create table habitChecks (
  habitId text not null references habits, date text not null, done integer not null,
  primary key (habitId, date)
);
create index habitChecksByDate on habitChecks (date);

create table reviews (
  id text primary key not null,
  period text not null check (period in ('month', 'quarter', 'year')),
  periodKey text not null unique,
  status text not null check (status in ('scheduled', 'in_progress', 'done')),
  setAside integer not null, steps text not null, habitChoices text not null,
  wentWell text not null, improve text not null
);
create index reviewsOpen on reviews (status, setAside);

create table goals (
  id text primary key not null, reviewId text not null references reviews,
  title text not null check (title <> ''), "plan" text not null check ("plan" <> ''),
  system text not null check (system <> ''), linkedHabitId text references habits,
  status text not null check (status in ('active', 'achieved', 'dropped'))
);

create table wheelScores (
  reviewId text not null references reviews, area text not null,
  score integer not null check (score between 1 and 10),
  primary key (reviewId, area)
);

create table taskSeries (
  id text primary key not null, title text not null check (length(title) between 1 and 120),
  tag text check (tag in ('work', 'hybrid', 'home')), startDate text not null,
  unit text not null check (unit in ('day', 'week', 'month')),
  interval integer not null check (interval between 1 and 52),
  endDate text check (endDate >= startDate),
  anchorDay integer check (anchorDay between 1 and 31), exceptions text not null
);
create index taskSeriesByEnd on taskSeries (ifnull(endDate, '9999'));

create table tasks (
  id text primary key not null, title text not null check (length(title) between 1 and 120),
  date text not null, tag text check (tag in ('work', 'hybrid', 'home')), done integer not null,
  seriesId text references taskSeries, reviewId text references reviews, occurrenceDate text,
  unique (seriesId, occurrenceDate)
);
create index tasksByDate on tasks (date);
create index tasksByOccurrence on tasks (occurrenceDate) where occurrenceDate is not null;
create index tasksUnfinished on tasks (date) where done = 0 and seriesId is null;

create table dayTypes (weekdayDefaults text not null);
insert into dayTypes values
  ('{"0":"home","1":"work","2":"work","3":"work","4":"work","5":"work","6":"home"}');

create table dayOverrides (
  date text primary key not null,
  type text not null check (type in ('work', 'hybrid', 'home', 'off'))
);

create table dayLabels (
  date text primary key not null, text text not null check (length(text) between 1 and 40),
  folded text not null
);

create table calendars (
  id text primary key not null, title text not null, account text not null,
  accountType text not null, color text not null, shown integer not null,
  present integer not null default 0, writable integer not null default 0,
  phoneOnly integer not null default 0, staleReason text
);

create table people (
  id text primary key not null, name text not null, color text not null, deviceCalendarId text
);

create table events (
  id text primary key not null, title text not null, startDate text not null,
  endDate text not null check (endDate >= startDate), allDay integer not null,
  startTime text, endTime text, startAt text, endAt text,
  personId text references people on delete set null, deviceEventId text, deviceCalendarId text,
  marker text, noteName text,
  origin text not null default 'app', state text not null default 'shown',
  linked integer not null default 0, seriesId text, synced text, sent text, attempt text,
  targetCalendarId text, held integer not null default 0, pending integer not null default 0,
  problem text, theirs text
);
create index eventsByEnd on events (endDate, startDate);
create index eventsByDeviceId on events (deviceEventId);
create index eventsByCalendar on events (deviceCalendarId);
create index eventsByMarker on events (substr(marker, 1, 10));
create index eventsByPerson on events (personId);
create index eventsPending on events (pending);
create index eventsHeld on events (held);
create index eventsWithProblem on events (problem);

create table eventPeople (
  id text primary key not null, personId text not null references people on delete cascade,
  deviceCalendarId text not null, deviceEventId text not null, title text not null, start text,
  linked integer not null default 0
);
create index eventPeopleByEvent on eventPeople (deviceEventId);
create index eventPeopleByTitle on eventPeople (title);

create table anniversaries (
  id text primary key not null, name text not null,
  kind text not null check (kind in ('birthday', 'anniversary', 'other')),
  month integer not null check (month between 1 and 12),
  day integer not null check (day between 1 and 31), year integer,
  leadDays integer not null check (leadDays between 0 and 60), notificationIds text not null
);
create index anniversariesByMonth on anniversaries (month, day);

create table safetyCopy (part text not null, json text not null);
`;

export async function createVersion1(sqlite: SQLiteDatabase): Promise<void> {
  await sqlite.execAsync(SCHEMA);
  const prompts = Object.entries(VERSION_1_PROMPTS).flatMap(([session, texts]) =>
    texts.map((text, order) => [`${session}-${order + 1}`, session, text, order])
  );
  await sqlite.runAsync(
    `insert into prompts values ${prompts.map(() => '(?, ?, ?, ?, 1, 0)').join()}`,
    prompts.flat()
  );
}
