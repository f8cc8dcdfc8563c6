import type { SQLiteDatabase } from 'expo-sqlite';

import { type OldSeries, planSeriesUpgrades } from '@/rules/backup/version2/taskSeries';
import { getLocalDate } from '@/utils/dates';

const ADD_COLUMNS = `
alter table tasks add column time text;
alter table tasks add column "order" real not null default 0;
alter table tasks add column ownDetails text not null default '[]';

alter table taskSeries add column time text;
alter table taskSeries add column "order" real not null default 0;
alter table taskSeries add column weekdays text not null default '[]';
alter table taskSeries add column partOf text references taskSeries;
alter table taskSeries add column anchorDate text;
alter table taskSeries add column missedFrom text;
`;

const READ_SERIES = `
select taskSeries.*,
  min(ifnull(occurrenceDate, date)) as firstSlot, max(ifnull(occurrenceDate, date)) as lastSlot
from taskSeries left join tasks on seriesId = taskSeries.id
group by taskSeries.rowid order by taskSeries.rowid
`;

const UPGRADE_SERIES = `
update taskSeries
set "order" = value ->> 'order', partOf = value ->> 'partOf', missedFrom = value ->> 'missedFrom'
from json_each(?) where taskSeries.id = value ->> 'id'
`;

const UPGRADE_TASKS = `
update tasks set "order" = rowid;

update tasks set
  "order" = iif(
    date = ifnull(occurrenceDate, date) and date between startDate and ifnull(endDate, '2999-12-31'),
    series."order", tasks."order"),
  ownDetails = case
    when tasks.title <> series.title and tasks.tag is not series.tag then '["title","tag"]'
    when tasks.title <> series.title then '["title"]'
    when tasks.tag is not series.tag then '["tag"]'
    else '[]' end,
  seriesId = ifnull(partOf, seriesId)
from taskSeries as series where series.id = seriesId;

-- Format 1 could step just past the dates that a backup accepts.
update tasks set date = '2999-12-31' where date > '2999-12-31';
update tasks set date = '1600-01-01' where date < '1600-01-01';
delete from habitChecks where date > '2999-12-31' or date < '1600-01-01';

create index tasksByOrder on tasks ("order");
create index tasksBySeriesDate on tasks (seriesId, date) where seriesId is not null;
create index taskSeriesByOrder on taskSeries ("order");
create index taskSeriesByFirstPart on taskSeries (partOf) where partOf is not null;
`;

export async function upgradePlanner(sqlite: SQLiteDatabase): Promise<void> {
  const series = await sqlite.getAllAsync<OldSeries>(READ_SERIES);
  const upgrades = [...planSeriesUpgrades(series, getLocalDate(new Date()))];
  await sqlite.execAsync(ADD_COLUMNS);
  await sqlite.runAsync(
    UPGRADE_SERIES,
    JSON.stringify(upgrades.map(([id, upgrade]) => ({ id, ...upgrade })))
  );
  await sqlite.execAsync(UPGRADE_TASKS);
}
